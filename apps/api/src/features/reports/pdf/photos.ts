import { setTimeout as sleep } from "node:timers/promises";
import type { Appearance } from "@car-auction/contract/vehicle-history";
import { SECOND } from "@car-auction/rules/time";
import { inArray } from "drizzle-orm";
import type { Context } from "../../../platform/context";
import { readLotPhoto } from "../../lot-photos/service";
import { type LotRow, lots } from "../../lots/tables";

export const PHOTOS_PER_APPEARANCE = 4;
const ILLUSTRATED_APPEARANCES = 8;
const PHOTO_WAIT = 8 * SECOND;

/** JPEGs by lot id. */
export type ReportPhotos = Map<string, Buffer[]>;

async function photosOf(ctx: Context, lot: LotRow): Promise<[string, Buffer[]]> {
  const tooLate = sleep(PHOTO_WAIT, null, { ref: false });
  const read = await Promise.all(
    Array.from({ length: PHOTOS_PER_APPEARANCE }, (_, position) =>
      Promise.race([readLotPhoto(ctx, lot, position, "thumb").catch(() => null), tooLate]),
    ),
  );
  return [lot.id, read.filter((photo) => photo !== null)];
}

/** Photos of the latest appearances. One that the auction no longer serves is left out. */
export async function readReportPhotos(
  ctx: Context,
  appearances: Appearance[],
): Promise<ReportPhotos> {
  const lotIds = appearances
    .filter(({ photos }) => photos.length > 0)
    .slice(-ILLUSTRATED_APPEARANCES)
    .map(({ lotId }) => lotId);
  const illustrated = await ctx.db.select().from(lots).where(inArray(lots.id, lotIds));
  return new Map(await Promise.all(illustrated.map((lot) => photosOf(ctx, lot))));
}
