import { and, eq, or } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { upsertRows } from "../../platform/database/bulk";
import { type LotChange, onLotChanges } from "../lots/service";
import { type AppearanceRow, appearances } from "./tables";

/** A lot's row has all of this. */
export type AppearingLot = Omit<AppearanceRow, "lotId" | "vin"> & {
  id: string;
  vin: string | null;
};

/** Adds or refreshes the current listing of each lot that has a VIN. */
export function recordAppearances(ctx: Context, lots: AppearingLot[]): Promise<void> {
  const rows = new Map<string, AppearanceRow>();
  for (const lot of lots) {
    const { id, vin, listedAt } = lot;
    if (vin) rows.set(`${vin} ${id} ${listedAt.getTime()}`, { lotId: id, ...lot, vin });
  }
  return upsertRows(ctx, appearances, ["vin", "lotId", "listedAt"], [...rows.values()]);
}

/** A VIN that was corrected within one listing never appeared. */
async function dropMistypedVins(ctx: Context, changes: LotChange[]): Promise<void> {
  const mistyped = changes.flatMap(({ before, after }) =>
    before?.vin &&
    before.vin !== after.vin &&
    before.listedAt.getTime() === after.listedAt.getTime()
      ? and(eq(appearances.vin, before.vin), eq(appearances.lotId, before.id))
      : [],
  );
  if (mistyped.length > 0) await ctx.db.delete(appearances).where(or(...mistyped));
}

export function keepAppearancesCurrent(ctx: Context): void {
  onLotChanges(ctx, async (tx, changes) => {
    await dropMistypedVins(tx, changes);
    await recordAppearances(
      tx,
      changes.map(({ after }) => after),
    );
  });
}
