import { CAR_LIMITS } from "@car-auction/rules/cars";
import { after, HOUR } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import { inTransaction } from "../../platform/database/transaction";
import type { Job } from "../../platform/jobs";
import { readLotPhotos } from "../lot-photos/service";
import { getLot } from "../lots/service";
import { keepFile, preparePhoto, releaseFile } from "../media/service";
import { announceCar, getCar, lockCar } from "./records";
import { carPhotos, cars } from "./tables";

/** After this, the photos that can be had are kept without the rest. */
const WAIT_FOR_ALL = 3 * HOUR;

/** Auctions take a sold lot's photos down, and a claim needs them months later. */
export const copyAuctionPhotos: Job<{ carId: string }> = {
  name: "copy-auction-photos",
  // Backs off for several days.
  options: { retryLimit: 16 },
  async run(ctx, { carId }) {
    const car = await getCar(ctx, carId);
    if (car.photosCopied) return;
    const { photos: originals, complete } = await readLotPhotos(ctx, await getLot(ctx, car.lotId));
    const settles = originals.length > 0 && ctx.clock.now() > after(car.wonAt, WAIT_FOR_ALL);
    if (!complete && !settles) throw new Error("The auction did not give every photo");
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
