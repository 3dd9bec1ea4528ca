import type { CounterAnswer } from "@car-auction/contract/bids";
import { topUpNeeded } from "@car-auction/rules/buying-power";
import { SECOND } from "@car-auction/rules/time";
import { and, eq, lte } from "drizzle-orm";
import { type BidWithLot, endBid, lockBid, saveBid } from "../../features/bids/service";
import { type BidRow, bids } from "../../features/bids/tables";
import { lockDeposit } from "../../features/wallet/service";
import type { Context, Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import type { Sweep } from "../../platform/sweeps";
import { readBuyingPower } from "../buying-power/service";
import { mailDesk } from "../desk/mail";
import { awardLot } from "../win/award-lot";

interface Answer {
  id: string;
  answer: CounterAnswer;
  amount?: number;
}

const isPastDeadline = (bid: BidRow, now: Date): boolean =>
  bid.status === "counter_pending" && bid.counterDeadline !== null && bid.counterDeadline <= now;

function wasAnswered(bid: BidRow, answer: CounterAnswer): boolean {
  if (bid.counterAmount === null) return false;
  return answer === "accept" ? bid.status === "won" : bid.endReason === "declined";
}

async function requireCover(tx: Tx, bid: BidRow, amount: number): Promise<void> {
  await lockDeposit(tx, bid.userId);
  const { buyingPower } = await readBuyingPower(tx, bid.userId);
  const topUp = topUpNeeded(amount, buyingPower, bid.maxAmount);
  if (topUp === 0) return;
  throw refusal("OVER_BUYING_POWER", {
    available: Math.max(0, buyingPower + bid.maxAmount),
    topUp,
  });
}

/** The lot's lock gives an answer that races the deadline one outcome. */
export function answerCounterOffer(
  ctx: Context,
  userId: string,
  { id, answer, amount }: Answer,
): Promise<BidWithLot> {
  return inTransaction(ctx, async (tx) => {
    const { book, bid } = await lockBid(tx, id, userId);
    const { lot } = book;
    const now = tx.clock.now();
    if (wasAnswered(bid, answer)) return { bid, lot };
    if (bid.endReason === "expired" || isPastDeadline(bid, now)) throw refusal("COUNTER_EXPIRED");
    const offer = bid.status === "counter_pending" ? bid.counterAmount : null;
    if (offer === null) throw refusal("NO_COUNTER_OFFER");
    if (amount !== undefined && amount !== offer) throw refusal("BID_CHANGED");

    await mailDesk(tx, answer === "accept" ? "accepted" : "declined", [{ lot, amount: offer }]);
    if (answer === "decline") {
      return { lot, bid: await saveBid(tx, book, { ...endBid(bid, "declined"), queuedAt: now }) };
    }
    await requireCover(tx, bid, offer);
    return { lot, bid: await awardLot(tx, book, { ...bid, queuedAt: now }, offer) };
  });
}

export const expireCounterOffers: Sweep = {
  name: "expire-counter-offers",
  everyMillis: SECOND,
  async run(ctx) {
    const due = await ctx.db
      .select({ id: bids.id })
      .from(bids)
      .where(and(eq(bids.status, "counter_pending"), lte(bids.counterDeadline, ctx.clock.now())));
    for (const { id } of due) {
      await inTransaction(ctx, async (tx) => {
        const { book, bid } = await lockBid(tx, id);
        if (isPastDeadline(bid, tx.clock.now())) await saveBid(tx, book, endBid(bid, "expired"));
      });
    }
  },
};
