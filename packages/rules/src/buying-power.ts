export const DEPOSIT_MULTIPLE = 10;

export const PAUSE_REASONS = ["staff", "overdue", "unpaid_wins"] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

/** Below zero when the deposit no longer covers the open bids. Decisions use this value. */
export function buyingPowerOf(balance: number, held: number): number {
  return balance * DEPOSIT_MULTIPLE - held;
}

export function shownBuyingPower(buyingPower: number): number {
  return Math.max(0, buyingPower);
}

/** The smallest deposit that backs this much in bids. */
export function depositBacking(amount: number): number {
  return Math.max(0, Math.ceil(amount / DEPOSIT_MULTIPLE));
}

/** The smallest top-up after which `amount` fits. A raise may reuse the lot's existing max. */
export function topUpNeeded(amount: number, buyingPower: number, existingMax = 0): number {
  return depositBacking(amount - existingMax - buyingPower);
}

interface PauseFacts {
  balance: number;
  pausedByStaff: boolean;
  hasOverdueInvoice: boolean;
  /** The sum of the prices of won cars that are not paid for. */
  unpaidWins: number;
}

/** Why new bids and raises are paused, if they are. */
export function pauseReasonOf(facts: PauseFacts): PauseReason | null {
  if (facts.pausedByStaff) return "staff";
  if (facts.hasOverdueInvoice) return "overdue";
  const atLimit = facts.unpaidWins > 0 && facts.unpaidWins >= facts.balance * DEPOSIT_MULTIPLE;
  return atLimit ? "unpaid_wins" : null;
}
