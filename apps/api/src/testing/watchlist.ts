import { changeLot, lockLot, reactToLotChanges } from "../features/lots/service";
import { type LotRow, lots } from "../features/lots/tables";
import { lockWatchlist } from "../features/watchlist/settings";
import { watchItems } from "../features/watchlist/tables";
import type { Context } from "../platform/context";
import { inTransaction } from "../platform/database/transaction";
import { lotRow } from "./lots";

/** Changes a lot as the desk or an import would, with everything that reacts to it. */
export function reviseLot(ctx: Context, lotId: string, changes: Parameters<typeof changeLot>[2]) {
  return inTransaction(ctx, async (tx) => {
    await reactToLotChanges(tx, [await changeLot(tx, await lockLot(tx, lotId), changes)]);
  });
}

/** Adds a lot, with everything that reacts to a new one. */
export function publishLot(ctx: Context, overrides: Partial<LotRow> = {}) {
  return inTransaction(ctx, async (tx) => {
    const after = lotRow(tx.clock.now(), overrides);
    await tx.db.insert(lots).values(after);
    await reactToLotChanges(tx, [{ before: null, after }]);
    return after;
  });
}

/** Gives a buyer this many stars, on new lots. */
export function fillWatchlist(ctx: Context, userId: string, count: number) {
  return inTransaction(ctx, async (tx) => {
    const addedAt = tx.clock.now();
    const rows = Array.from({ length: count }, () => lotRow(addedAt));
    for (let start = 0; start < count; start += 250) {
      await tx.db.insert(lots).values(rows.slice(start, start + 250));
    }
    await lockWatchlist(tx, userId);
    await tx.db
      .insert(watchItems)
      .values(
        rows.map((lot) => ({ userId, lotId: lot.id, addedAt, bidWhenAdded: lot.currentBid })),
      );
    return rows;
  });
}
