import { setTimeout as sleep } from "node:timers/promises";
import type { Appearance } from "@car-auction/contract/vehicle-history";
import { SECOND } from "@car-auction/rules/time";
import type { Context } from "../../../platform/context";
import { readLotPhoto } from "../../lot-photos/service";
import { getLot } from "../../lots/service";

export const PHOTOS_PER_APPEARANCE = 4;
const ILLUSTRATED_APPEARANCES = 8;
const PHOTO_WAIT = 8 * SECOND;

export type ReportPhotos = Map<Appearance, Buffer[]>;

async function photosOf(ctx: Context, { lotId, photos }: Appearance): Promise<Buffer[]> {
  const lot = await getLot(ctx, lotId);
  const tooLate = sleep(PHOTO_WAIT, null, { ref: false });
  const read = await Promise.all(
    photos
      .slice(0, PHOTOS_PER_APPEARANCE)
      .map((_, position) =>
        Promise.race([readLotPhoto(ctx, lot, position, "thumb").catch(() => null), tooLate]),
      ),
  );
  return read.filter((photo) => photo !== null);
}

/** Photos of the latest appearances. One that the auction no longer serves is left out. */
export async function readReportPhotos(
  ctx: Context,
  appearances: Appearance[],
): Promise<ReportPhotos> {
  const illustrated = appearances
    .filter(({ photos }) => photos.length > 0)
    .slice(-ILLUSTRATED_APPEARANCES);
  return new Map(
    await Promise.all(illustrated.map(async (one) => [one, await photosOf(ctx, one)] as const)),
  );
}
