import type { BidRow, BidTerms } from "./tables";

const MAX_OVERTAKEN = 20;

function termsOf({ maxAmount, turn, rateVersionId, quotedAs }: BidTerms): BidTerms {
  return { maxAmount, turn, rateVersionId, quotedAs };
}

/** Every max that the desk has not placed, the current one last. */
export function unplacedTerms(bid: BidRow): BidTerms[] {
  if (bid.placed?.maxAmount === bid.maxAmount) return [];
  return [...bid.overtaken, termsOf(bid)].slice(-MAX_OVERTAKEN);
}

/** What a rejection of the current max restores. Null for a first bid. */
export function earlierTerms(bid: BidRow): BidTerms | null {
  return bid.overtaken.at(-1) ?? bid.placed;
}

/** The bid with nothing at the auction, and back in the desk's queue. */
export function queuedAgain(bid: BidRow, now: Date): BidRow {
  const { placed, maxAmount } = bid;
  const overtaken =
    placed && placed.maxAmount < maxAmount ? [placed, ...bid.overtaken] : bid.overtaken;
  return { ...bid, overtaken, placed: null, queuedAt: bid.queuedAt ?? now };
}
