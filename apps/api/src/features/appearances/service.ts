import type { Context } from "../../platform/context";
import { upsertRows } from "../../platform/database/bulk";
import { type LotChange, onLotChanges } from "../lots/service";
import { type AppearanceRow, pastAppearances } from "./tables";

/** A lot that starts a new listing gets a new `listedAt`. Within one, a changed VIN was a typo. */
function endedListing({ before, after }: LotChange): AppearanceRow[] {
  if (!before?.vin || before.listedAt.getTime() === after.listedAt.getTime()) return [];
  return [{ ...before, vin: before.vin, lotId: before.id }];
}

export function keepPastAppearances(ctx: Context): void {
  onLotChanges(ctx, (tx, changes) =>
    upsertRows(tx, pastAppearances, ["vin", "lotId", "listedAt"], changes.flatMap(endedListing)),
  );
}
