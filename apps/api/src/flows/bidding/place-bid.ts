import { randomUUID } from "node:crypto";
import { isRunning } from "@car-auction/rules/bid-states";
import { type BidSituation, bidBarOf, checkBidAmount } from "@car-auction/rules/bids";
import {
  type BidWithLot,
  isDecided,
  lockBook,
  saveBid,
  unplacedTerms,
} from "../../features/bids/service";
import type { BidRow, BidTerms } from "../../features/bids/tables";
import { currentRates } from "../../features/calculator/service";
import { lockDeposit } from "../../features/wallet/service";
import type { Context } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import { readBuyingPower } from "../buying-power/service";

interface BidRequest {
  userId: string;
  lotId: string;
  maxAmount: number;
  rateVersionId?: number;
}

function blankBid(
  { userId, lotId }: BidRequest,
  now: Date,
): Omit<BidRow, keyof BidTerms | "overtaken"> {
  return {
    id: randomUUID(),
    userId,
    lotId,
    status: "active_winning",
    placed: null,
    queuedAt: null,
    rejectedAmount: null,
    counterAmount: null,
    counterDeadline: null,
    price: null,
    endReason: null,
    note: null,
    resultId: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Sets or raises a max. The deposit's lock makes one buyer's bids take turns. */
export function placeBid(ctx: Context, request: BidRequest): Promise<BidWithLot> {
  const { userId, maxAmount } = request;
  return inTransaction(ctx, async (tx) => {
    const book = await lockBook(tx, request.lotId);
    const { lot } = book;
    await lockDeposit(tx, userId);
    const power = await readBuyingPower(tx, userId);
    const own = book.bids.find((bid) => bid.userId === userId && isRunning(bid));
    const now = tx.clock.now();
    const situation: BidSituation = { ...power, lot, now, existingMax: own?.maxAmount ?? 0 };

    if (isDecided(book)) throw refusal("BIDDING_CLOSED");
    const problem = bidBarOf(situation) ?? checkBidAmount(maxAmount, situation);
    // The same max again is a repeat of a request whose answer was lost.
    if (problem?.code === "BID_NOT_RAISED" && own?.maxAmount === maxAmount)
      return { bid: own, lot };
    if (problem) {
      const { code, ...data } = problem;
      throw refusal(code, data);
    }

    const rates = await currentRates(tx);
    if (rates.id > (request.rateVersionId ?? rates.id)) throw refusal("RATES_CHANGED");

    const bid = await saveBid(tx, book, {
      ...(own ?? blankBid({ ...request, lotId: lot.id }, now)),
      maxAmount,
      turn: Math.max(0, ...book.bids.map(({ turn }) => turn)) + 1,
      rateVersionId: rates.id,
      quotedAs: { vehicleType: lot.vehicleType, usState: lot.usState },
      overtaken: own ? unplacedTerms(own) : [],
      queuedAt: own?.queuedAt ?? now,
      rejectedAmount: null,
      note: null,
    });
    return { bid, lot };
  });
}
