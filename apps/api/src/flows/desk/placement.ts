import { isOpen, isRunning } from "@car-auction/rules/bid-states";
import { after, HOUR, MINUTE } from "@car-auction/rules/time";
import { and, eq, isNull, lte } from "drizzle-orm";
import {
  type BidWithLot,
  earlierTerms,
  endBid,
  lockBid,
  saveBid,
  unplacedTerms,
} from "../../features/bids/service";
import { type BidRow, bidIsRunning, bids } from "../../features/bids/tables";
import { lots } from "../../features/lots/tables";
import type { Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import type { Sweep } from "../../platform/sweeps";

/** A sale runs for hours, and staff may bid in it live before they record anything. */
const SALE_LENGTH = 6 * HOUR;

async function changeBid(
  tx: Tx,
  bidId: string,
  change: (bid: BidRow) => BidRow,
): Promise<BidWithLot> {
  const { book, bid } = await lockBid(tx, bidId);
  const changed = change(bid);
  return { lot: book.lot, bid: changed === bid ? bid : await saveBid(tx, book, changed) };
}

/** `maxAmount` is the max that staff saw. If the buyer has raised it since, the raise stays queued. */
export function markPlaced(tx: Tx, bidId: string, maxAmount: number): Promise<BidWithLot> {
  return changeBid(tx, bidId, (bid) => {
    if (!isRunning(bid) || maxAmount > bid.maxAmount) throw refusal("BID_CHANGED");
    if (bid.placed && bid.placed.maxAmount >= maxAmount) return bid;
    const placed = unplacedTerms(bid).find((terms) => terms.maxAmount === maxAmount);
    if (!placed) throw refusal("BID_CHANGED");
    return {
      ...bid,
      placed,
      overtaken: bid.overtaken.filter((terms) => terms.maxAmount > maxAmount),
      queuedAt: maxAmount === bid.maxAmount ? null : bid.queuedAt,
    };
  });
}

/** Goes back to the max before the raise, which stays queued if unplaced, or cancels a first bid. */
export function rejectBid(
  tx: Tx,
  { id, maxAmount, reason }: { id: string; maxAmount: number; reason: string },
): Promise<BidWithLot> {
  return changeBid(tx, id, (bid) => {
    if (!isRunning(bid) || !bid.queuedAt || maxAmount !== bid.maxAmount)
      throw refusal("BID_CHANGED");
    const earlier = earlierTerms(bid);
    if (!earlier) return endBid(bid, "rejected", reason);
    return {
      ...bid,
      ...earlier,
      overtaken: bid.overtaken.slice(0, -1),
      queuedAt: earlier === bid.placed ? null : bid.queuedAt,
      rejectedAmount: maxAmount,
      note: reason,
    };
  });
}

export function cancelBid(tx: Tx, bidId: string, reason: string): Promise<BidWithLot> {
  return changeBid(tx, bidId, (bid) => {
    if (!isOpen(bid)) throw refusal("BID_CHANGED");
    return endBid(bid, "staff", reason);
  });
}

export function markRelayed(tx: Tx, bidId: string): Promise<BidWithLot> {
  return changeBid(tx, bidId, (bid) => {
    if (isOpen(bid)) throw refusal("BID_CHANGED");
    return bid.queuedAt ? { ...bid, queuedAt: null } : bid;
  });
}

export const cancelUnplacedBids: Sweep = {
  name: "cancel-unplaced-bids",
  everyMillis: MINUTE,
  async run(ctx) {
    const salesOverBefore = after(ctx.clock.now(), -SALE_LENGTH);
    const missed = await ctx.db
      .select({ id: bids.id })
      .from(bids)
      .innerJoin(lots, eq(lots.id, bids.lotId))
      .where(
        and(
          // A reversal queues a bid after its sale, and staff then need time for the right result.
          lte(bids.queuedAt, salesOverBefore),
          isNull(bids.placed),
          bidIsRunning,
          lte(lots.saleAt, salesOverBefore),
        ),
      );
    for (const { id } of missed) {
      await inTransaction(ctx, async (tx) => {
        const { book, bid } = await lockBid(tx, id);
        const isOver = [book.lot.saleAt, bid.queuedAt].every((at) => at && at <= salesOverBefore);
        if (!isRunning(bid) || bid.placed || !isOver) return;
        await saveBid(tx, book, endBid(bid, "never_placed"));
      });
    }
  },
};
