import { buyingPowerOf, depositBacking } from "./buying-power";

interface Commitments {
  balance: number;
  /** The sum of the max bids that are still open. */
  held: number;
  /** What is left to pay on all invoices. */
  owed: number;
  pendingRefunds: number;
}

/** The part of the deposit that backs no live bid, no unpaid invoice and no earlier request. */
export function refundableOf({ balance, held, owed, pendingRefunds }: Commitments): number {
  return Math.max(0, balance - depositBacking(held) - owed - pendingRefunds);
}

/** How much of the live bids the deposit would no longer cover once `amount` has left it. */
export function uncoveredAfter(
  { balance, held }: Pick<Commitments, "balance" | "held">,
  amount: number,
): number {
  return Math.max(0, -buyingPowerOf(balance - amount, held));
}
