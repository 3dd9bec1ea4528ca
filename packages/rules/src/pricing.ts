import { type CustomsCar, estimateCustoms, expectedArrival } from "./customs";
import { lowestAllowedBid } from "./lot";
import { feeBandsFor, shippingRateFor } from "./rate-lookup";
import { type FeeBand, type Rates, roundHalfUp } from "./rates";
import type { Moment } from "./time";
import type { Source, UsState, VehicleType } from "./vocabulary";

export const LINE_KEYS = ["bid", "auctionFee", "inland", "ocean", "buffer"] as const;
export type LineKey = (typeof LINE_KEYS)[number];

export interface QuoteLine {
  key: LineKey;
  amount: number;
}

export interface Shipment {
  source: Source;
  vehicleType: VehicleType;
  usState: UsState;
}

export type MissingRate = "inland" | "ocean" | "shipping";

/** Without a shipping rate there is no total, and the lines are the bid and the fee alone. */
export type Quote =
  | { lines: QuoteLine[]; total: number; missing: null }
  | { lines: QuoteLine[]; total: null; missing: MissingRate };

export function feeInBand(band: FeeBand, bid: number): number {
  return band.auctionFee + roundHalfUp((bid * band.percent) / 100);
}

export function sumOf(lines: { amount: number }[]): number {
  return lines.reduce((sum, line) => sum + line.amount, 0);
}

/** The price delivered to Tbilisi. The app, the API, search and invoices all call this. */
export function quoteFor(rates: Rates, shipment: Shipment, bid: number): Quote {
  let auctionFee = 0;
  for (const band of feeBandsFor(rates, shipment.source, bid)) auctionFee += feeInBand(band, bid);
  const lines: QuoteLine[] = [
    { key: "bid", amount: bid },
    { key: "auctionFee", amount: auctionFee },
  ];

  const rate = shippingRateFor(rates, shipment.usState, shipment.vehicleType);
  const inland = rate?.inland ?? null;
  const ocean = rate?.ocean ?? null;
  if (inland === null) {
    return { lines, total: null, missing: ocean === null ? "shipping" : "inland" };
  }
  if (ocean === null) return { lines, total: null, missing: "ocean" };

  lines.push(
    { key: "inland", amount: inland },
    { key: "ocean", amount: ocean },
    { key: "buffer", amount: roundHalfUp(((inland + ocean) * rates.terms.bufferPercent) / 100) },
  );
  return { lines, total: sumOf(lines), missing: null };
}

export interface PricedLot extends Shipment, CustomsCar {
  currentBid: number;
  saleAt: Moment | null;
}

export interface DeliveredPrice {
  /** Null without a shipping rate. */
  total: number | null;
  /** Null without a total, or when customs cannot be estimated in dollars. */
  withCustoms: number | null;
}

/** A lot's two headline figures, by default at the lowest bid that it takes. */
export function deliveredPriceOf(
  rates: Rates,
  lot: PricedLot,
  now: Moment,
  bid: number = lowestAllowedBid(lot.currentBid),
): DeliveredPrice {
  const { total } = quoteFor(rates, lot, bid);
  if (total === null) return { total, withCustoms: null };
  const { estimate } = estimateCustoms(rates, lot, expectedArrival(rates, lot.saleAt ?? now));
  const customs = estimate?.totalUsd ?? null;
  return { total, withCustoms: customs === null ? null : total + customs };
}
