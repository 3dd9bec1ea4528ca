export const BID_STATUSES = [
  "active_winning",
  "outbid",
  "counter_pending",
  "won",
  "lost",
  "cancelled",
] as const;
export type BidStatus = (typeof BID_STATUSES)[number];

export const BID_SEGMENTS = ["winning", "outbid", "won", "lost", "awaiting"] as const;
export type BidSegment = (typeof BID_SEGMENTS)[number];

export const SEGMENT_OF: Record<BidStatus, BidSegment> = {
  active_winning: "winning",
  outbid: "outbid",
  counter_pending: "awaiting",
  won: "won",
  lost: "lost",
  cancelled: "lost",
};

/** Why a bid is `lost` (the first three) or `cancelled`. */
export const END_REASONS = [
  "not_won",
  "declined",
  "expired",
  "rejected",
  "never_placed",
  "withdrawn",
  "staff",
  "defaulted",
] as const;
export type EndReason = (typeof END_REASONS)[number];

export const SALE_OUTCOMES = ["won", "lost", "counter"] as const;
export type SaleOutcome = (typeof SALE_OUTCOMES)[number];

/** Still waiting for the sale. */
export function isRunning({ status }: { status: BidStatus }): boolean {
  return status === "active_winning" || status === "outbid";
}

/** Holds buying power. */
export function isOpen(bid: { status: BidStatus }): boolean {
  return isRunning(bid) || bid.status === "counter_pending";
}

export function heldBy(bid: { status: BidStatus; maxAmount: number } | null): number {
  return bid && isOpen(bid) ? bid.maxAmount : 0;
}

interface Rival {
  status: BidStatus;
  maxAmount: number;
  /** Counts the bids and raises on one lot, so a lower turn reached its max earlier. */
  turn: number;
}

/** Of our buyers on one lot, the higher max leads and a tie goes to the earlier. */
export function leaderOf<Bid extends Rival>(bids: Bid[]): Bid | undefined {
  return bids.filter(isRunning).sort((a, b) => b.maxAmount - a.maxAmount || a.turn - b.turn)[0];
}

/** One lot's bids, with each running one marked winning or outbid at this price. */
export function withStandings<Bid extends Rival>(bids: Bid[], currentBid: number): Bid[] {
  const leader = leaderOf(bids);
  return bids.map((bid) => {
    const status = bid === leader && bid.maxAmount >= currentBid ? "active_winning" : "outbid";
    return isRunning(bid) && bid.status !== status ? { ...bid, status } : bid;
  });
}
