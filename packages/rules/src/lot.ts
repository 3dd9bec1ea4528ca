import { after, HOUR, type Moment, toMillis } from "./time";
import type { LotStatus, Source, TitleType } from "./vocabulary";

export const BID_STEP = 25;

export function lotIdOf(source: Source, lotNumber: string): string {
  return `${source}-${lotNumber}`;
}

export function lotName(lot: { year: number; make: string; model: string }): string {
  return `${lot.year} ${lot.make} ${lot.model}`;
}

export function biddingClosesAt(saleAt: Moment): Date {
  return after(saleAt, -HOUR);
}

export function hasEnded(lot: { status: LotStatus; saleAt: Moment | null }, now: Moment): boolean {
  return lot.status !== "listed" || (lot.saleAt !== null && toMillis(lot.saleAt) <= toMillis(now));
}

/** The first whole step that is at least one step above the current bid. */
export function lowestAllowedBid(currentBid: number): number {
  return Math.ceil(currentBid / BID_STEP) * BID_STEP + BID_STEP;
}

export function isHardToExport(titleType: TitleType): boolean {
  return titleType === "non_repairable" || titleType === "bill_of_sale";
}
