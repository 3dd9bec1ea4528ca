import {
  type Customs,
  type CustomsCar,
  type CustomsEstimate,
  estimateCustoms,
  expectedArrival,
  isTooOldToRegister,
} from "./customs";
import { type Quote, quoteFor, type Shipment, sumOf } from "./pricing";
import { type LariRate, type Rates, toLari } from "./rates";
import type { Moment } from "./time";

export interface QuotedCar extends Shipment, CustomsCar {
  saleAt?: Moment | null;
}

export type FullQuote = Quote & { customs: Customs; arrival: number; tooOld: boolean };

/** A quote with its customs estimate and warning: all that the calculator shows for one car. */
export function fullQuoteFor(rates: Rates, car: QuotedCar, bid: number, now: Moment): FullQuote {
  const arrival = expectedArrival(rates, car.saleAt ?? now);
  const customs = estimateCustoms(rates, car, arrival);
  return { ...quoteFor(rates, car, bid), customs, arrival, tooOld: isTooOldToRegister(rates, car) };
}

/** A quote's figures in one currency. In either, the total is exactly the sum of the lines. */
export interface ShownQuote {
  lines: Quote["lines"];
  total: number | null;
  customs: number | null;
  withCustoms: number | null;
  customsAtEdge: number | null;
  withCustomsAtEdge: number | null;
}

/** In lari at the given rate, or else in dollars. */
export function showQuote(quote: FullQuote, lari: LariRate | null): ShownQuote {
  const lines = lari
    ? quote.lines.map(({ key, amount }) => ({ key, amount: toLari(lari, amount) }))
    : quote.lines;
  const total = quote.missing ? null : sumOf(lines);
  const amountOf = (estimate?: CustomsEstimate | null): number | null =>
    (lari ? estimate?.totalGel : estimate?.totalUsd) ?? null;
  const onTop = (amount: number | null): number | null =>
    total === null || amount === null ? null : total + amount;
  const customs = amountOf(quote.customs.estimate);
  const customsAtEdge = amountOf(quote.customs.edge?.estimate);
  return {
    lines,
    total,
    customs,
    withCustoms: onTop(customs),
    customsAtEdge,
    withCustomsAtEdge: onTop(customsAtEdge),
  };
}
