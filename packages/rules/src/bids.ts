import { type PauseReason, topUpNeeded } from "./buying-power";
import { BID_STEP, biddingClosesAt, lowestAllowedBid } from "./lot";
import { type Moment, toMillis } from "./time";
import type { LotStatus, Source } from "./vocabulary";

export interface BidSituation {
  lot: { status: LotStatus; saleAt: Moment | null; currentBid: number };
  now: Moment;
  balance: number;
  /** Unclamped. */
  buyingPower: number;
  pause: PauseReason | null;
  /** The buyer's open max on this lot, or 0. */
  existingMax: number;
}

export type LotBar = "LOT_WITHDRAWN" | "LOT_UNLISTED" | "LOT_NOT_SCHEDULED" | "BIDDING_CLOSED";

/** Why no amount at all can be bid. Each code is also an API error. */
export type BidBar =
  { code: LotBar | "NO_DEPOSIT" } | { code: "BIDDING_PAUSED"; reason: PauseReason };

/** `nearest` is the closest amount that would pass, if there is one. */
export type BidProblem = { nearest: number | null } & (
  | { code: "BID_NOT_IN_STEPS"; step: number }
  | { code: "BID_TOO_LOW"; lowest: number; currentBid: number }
  | { code: "BID_NOT_RAISED"; existingMax: number }
  | { code: "OVER_BUYING_POWER"; available: number; topUp: number }
);

export function lotBarOf(lot: BidSituation["lot"], now: Moment): LotBar | null {
  if (lot.status === "withdrawn") return "LOT_WITHDRAWN";
  if (lot.status === "unlisted") return "LOT_UNLISTED";
  if (lot.status === "closed") return "BIDDING_CLOSED";
  if (lot.saleAt === null) return "LOT_NOT_SCHEDULED";
  return toMillis(now) >= toMillis(biddingClosesAt(lot.saleAt)) ? "BIDDING_CLOSED" : null;
}

export function bidBarOf({ lot, now, balance, pause }: BidSituation): BidBar | null {
  const code = lotBarOf(lot, now);
  if (code) return { code };
  if (pause) return { code: "BIDDING_PAUSED", reason: pause };
  return balance > 0 ? null : { code: "NO_DEPOSIT" };
}

const downTo = (step: number, amount: number): number => Math.floor(amount / step) * step;

/** The allowed amounts. `lowest` is above `highest` when the lot is out of reach. */
export function bidRangeOf({ lot, buyingPower, existingMax }: BidSituation): {
  lowest: number;
  highest: number;
} {
  return {
    lowest: lowestAllowedBid(Math.max(lot.currentBid, existingMax)),
    highest: Math.max(0, downTo(BID_STEP, buyingPower + existingMax)),
  };
}

export function checkBidAmount(amount: number, situation: BidSituation): BidProblem | null {
  const { lot, buyingPower, existingMax } = situation;
  const { lowest, highest } = bidRangeOf(situation);
  const rounded = Math.round(amount / BID_STEP) * BID_STEP;
  const nearest = lowest > highest ? null : Math.min(highest, Math.max(lowest, rounded));

  if (existingMax > lot.currentBid && amount <= existingMax) {
    return { code: "BID_NOT_RAISED", existingMax, nearest };
  }
  if (amount < lot.currentBid + BID_STEP) {
    return { code: "BID_TOO_LOW", lowest, currentBid: lot.currentBid, nearest };
  }
  if (amount > buyingPower + existingMax) {
    const available = Math.max(0, buyingPower + existingMax);
    const topUp = topUpNeeded(Math.max(amount, lowest), buyingPower, existingMax);
    return { code: "OVER_BUYING_POWER", available, topUp, nearest };
  }
  return amount === rounded ? null : { code: "BID_NOT_IN_STEPS", step: BID_STEP, nearest };
}

const COPART_STEPS = [
  { from: 25_000, step: 250 },
  { from: 5000, step: 100 },
  { from: 1000, step: 50 },
];

function auctionStepAt(source: Source, amount: number): number {
  const tier = source === "A" ? COPART_STEPS.find(({ from }) => amount >= from) : undefined;
  return tier?.step ?? BID_STEP;
}

/** The highest amount that the auction itself accepts and that is not above the buyer's max. */
export function auctionAmountFor(source: Source, maxAmount: number): number {
  return downTo(auctionStepAt(source, maxAmount), maxAmount);
}

/** The lowest allowed max that beats the current bid once it is put in the auction's own steps. */
export function lowestLeadingBid(source: Source, currentBid: number): number {
  const lowest = lowestAllowedBid(currentBid);
  if (auctionAmountFor(source, lowest) > currentBid) return lowest;
  return auctionAmountFor(source, lowest) + auctionStepAt(source, lowest);
}

const SLIP_FLOOR = 10_000;

/** True for a large amount that is far above `reference`, the current bid or the earlier max. */
export function looksLikeSlippedDigit(amount: number, reference: number): boolean {
  return amount >= SLIP_FLOOR && amount >= reference * 8;
}
