import type { BareBid, Bid } from "@car-auction/contract/bids";
import { isRunning } from "@car-auction/rules/bid-states";
import { toLot } from "../lots/service";
import type { BidWithLot } from "./reading";
import type { BidRow } from "./tables";

export function toBareBid(bid: BidRow): BareBid {
  return {
    id: bid.id,
    userId: bid.userId,
    lotId: bid.lotId,
    maxAmount: bid.maxAmount,
    status: bid.status,
    isSending: isRunning(bid) && bid.queuedAt !== null,
    rejectedAmount: bid.rejectedAmount,
    counterAmount: bid.counterAmount,
    counterDeadline: bid.counterDeadline?.toISOString() ?? null,
    price: bid.price,
    endReason: bid.endReason,
    note: bid.note,
    createdAt: bid.createdAt.toISOString(),
    updatedAt: bid.updatedAt.toISOString(),
  };
}

export function toBid({ bid, lot }: BidWithLot): Bid {
  const { rateVersionId, quotedAs } = bid;
  return { ...toBareBid(bid), rateVersionId, quotedAs, lot: toLot(lot) };
}
