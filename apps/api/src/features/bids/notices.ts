import type { NotificationType } from "@car-auction/contract/notifications";
import type { NoticeName } from "@car-auction/locales";
import { type EndReason, isRunning, SEGMENT_OF } from "@car-auction/rules/bid-states";
import { lotName } from "@car-auction/rules/lot";
import type { Notice } from "../notifications/service";
import type { BidMove } from "./books";
import type { BidWithLot } from "./reading";

/** Declining is the buyer's own act, so it needs no notice. */
const END_NOTICES: Record<EndReason, NoticeName | null> = {
  not_won: "bidLost",
  declined: null,
  expired: "counterExpired",
  rejected: "bidRejected",
  never_placed: "bidNeverPlaced",
  withdrawn: "bidLotWithdrawn",
  staff: "bidCancelled",
  defaulted: "purchaseCancelled",
};

export function bidNotice(
  { bid, lot }: BidWithLot,
  notice: NoticeName,
  params: Notice["params"] = {},
  type: NotificationType = "bidUpdate",
): Notice {
  return {
    userId: bid.userId,
    type,
    notice,
    params: { car: lotName(lot), maxAmount: bid.maxAmount, ...params },
    link: `/bids?segment=${SEGMENT_OF[bid.status]}`,
  };
}

/** What a buyer is told about a change. The win flow tells of a win, as it knows the invoice. */
export function noticesFor({ lot, before, after }: BidMove): Notice[] {
  // The answer to a bid or a raise already says where it stands.
  if (!before || after.maxAmount > before.maxAmount) return [];
  const about = { bid: after, lot };
  const reason = after.note ?? "";

  if (after.maxAmount < before.maxAmount) {
    return [bidNotice(about, "raiseRejected", { amount: before.maxAmount, reason })];
  }
  if (after.status === before.status || after.status === "won") return [];
  if (after.endReason) {
    const notice = END_NOTICES[after.endReason];
    return notice ? [bidNotice(about, notice, { reason })] : [];
  }
  if (after.counterAmount && after.counterDeadline) {
    const offer = { amount: after.counterAmount, deadline: after.counterDeadline.toISOString() };
    return [bidNotice(about, "counterOffer", offer, "counterOffer")];
  }
  if (!isRunning(before)) return [bidNotice(about, "resultReversed", { reason })];
  return [
    after.status === "outbid"
      ? bidNotice(about, "outbid", {}, "outbid")
      : bidNotice(about, "leadingAgain"),
  ];
}
