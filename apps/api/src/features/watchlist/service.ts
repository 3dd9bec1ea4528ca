import type { WatchDetails } from "@car-auction/contract/watchlist";
import { hasEnded } from "@car-auction/rules/lot";
import { toMillis } from "@car-auction/rules/time";
import { WATCH_LIMITS } from "@car-auction/rules/watchlist";
import { and, desc, eq, type SQL } from "drizzle-orm";
import { announce } from "../../platform/changes";
import type { Tx } from "../../platform/context";
import { anyOf } from "../../platform/database/bulk";
import { found, refusal } from "../../platform/errors";
import { getLot, lockLot } from "../lots/service";
import { type LotRow, lots } from "../lots/tables";
import { recheckReminders } from "./reminders";
import { lockWatchlist } from "./settings";
import { watchItems } from "./tables";

function starsOn(userId: string, lotIds: string[]): SQL | undefined {
  return and(eq(watchItems.userId, userId), anyOf(watchItems.lotId, lotIds));
}

/** For a lot that has already ended when it is starred: where its VIN is on sale now. */
async function findRelisting(tx: Tx, lot: LotRow): Promise<string | null> {
  const now = tx.clock.now();
  if (!lot.vin || !hasEnded(lot, now)) return null;
  const { id, status, saleAt } = lots;
  const listings = await tx.db
    .select({ id, status, saleAt })
    .from(lots)
    .where(and(eq(lots.vin, lot.vin), eq(status, "listed")))
    .orderBy(desc(lots.listedAt));
  return listings.find((listing) => !hasEnded(listing, now))?.id ?? null;
}

export async function starLot(
  tx: Tx,
  userId: string,
  lotId: string,
  { note, targetPrice, addedAt, bidWhenAdded }: WatchDetails = {},
): Promise<void> {
  // The lock makes a change to the lot either come before this star or see it.
  const lot = await lockLot(tx, lotId);
  await lockWatchlist(tx, userId);
  announce(tx, userId, "watchlist");

  const existing = await tx.db
    .update(watchItems)
    .set({ lotId, note, targetPrice })
    .where(starsOn(userId, [lotId]))
    .returning({ lotId: watchItems.lotId });
  if (existing.length > 0) return;

  if ((await tx.db.$count(watchItems, eq(watchItems.userId, userId))) >= WATCH_LIMITS.lots) {
    throw refusal("WATCHLIST_FULL", { limit: WATCH_LIMITS.lots });
  }
  const now = tx.clock.now();
  await tx.db.insert(watchItems).values({
    userId,
    lotId,
    note,
    targetPrice,
    addedAt: new Date(Math.min(toMillis(addedAt ?? now), now.getTime())),
    bidWhenAdded: bidWhenAdded ?? lot.currentBid,
    relistedLotId: await findRelisting(tx, lot),
  });
  await recheckReminders(tx, [lotId]);
}

export async function unstarLots(tx: Tx, userId: string, lotIds: string[]): Promise<void> {
  await tx.db.delete(watchItems).where(starsOn(userId, lotIds));
  announce(tx, userId, "watchlist");
}

/** If the new lot has a star already, it keeps its own target and gains the old note. */
export async function moveStar(
  tx: Tx,
  userId: string,
  fromLotId: string,
  toLotId: string,
): Promise<void> {
  const to = await lockLot(tx, toLotId);
  const from = await getLot(tx, fromLotId);
  if (from.id === to.id || !from.vin || from.vin !== to.vin) throw refusal("NOT_THE_SAME_CAR");
  await lockWatchlist(tx, userId);

  const stars = await tx.db
    .select()
    .from(watchItems)
    .where(starsOn(userId, [fromLotId, toLotId]));
  const [oldStar, newStar] = [fromLotId, toLotId].map((id) =>
    stars.find((star) => star.lotId === id),
  );
  // With only the new star left, this is a repeat of a move that was made.
  found(oldStar ?? newStar);
  await unstarLots(tx, userId, [fromLotId]);
  await starLot(tx, userId, toLotId, {
    note: [...new Set([newStar?.note, oldStar?.note])].filter(Boolean).join("\n"),
    targetPrice: newStar?.targetPrice ?? oldStar?.targetPrice,
  });
}
