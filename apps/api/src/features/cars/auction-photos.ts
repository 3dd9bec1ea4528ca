import { CAR_LIMITS } from "@car-auction/rules/cars";
import { eq } from "drizzle-orm";
import { inTransaction } from "../../platform/database/transaction";
import type { Job } from "../../platform/jobs";
import { readLotPhotos } from "../lot-photos/service";
import { getLot } from "../lots/service";
import { keepFile, preparePhoto, releaseFile } from "../media/service";
import { announceCar, getCar, lockCar } from "./records";
import { carPhotos, cars } from "./tables";

/** Auctions take a sold lot's photos down, and a claim needs them months later. */
export const copyAuctionPhotos: Job<{ carId: string }> = {
  name: "copy-auction-photos",
  async run(ctx, { carId }) {
    const car = await getCar(ctx, carId);
    if (car.photosCopied) return;
    const originals = await readLotPhotos(ctx, await getLot(ctx, car.lotId));
    if (originals.length === 0) return;

    const mediaIds: string[] = [];
    for (const original of originals.slice(0, CAR_LIMITS.photos / 2)) {
      mediaIds.push(await keepFile(ctx, car.userId, await preparePhoto(original)));
    }
    await inTransaction(ctx, async (tx) => {
      if ((await lockCar(tx, carId)).photosCopied) {
        for (const mediaId of mediaIds) await releaseFile(tx, mediaId);
        return;
      }
      await tx.db
        .insert(carPhotos)
        .values(mediaIds.map((mediaId) => ({ carId, mediaId, group: "auction" as const })));
      await tx.db.update(cars).set({ photosCopied: true }).where(eq(cars.id, carId));
      announceCar(tx, car);
    });
  },
};
