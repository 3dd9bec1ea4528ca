import { feeInBand } from "./pricing";
import { laddersOf } from "./rate-lookup";
import type { FeeBand, Rates, ShippingRate } from "./rates";
import { SOURCE_NAMES, SOURCES, VEHICLE_TYPES } from "./vocabulary";

export const RATE_TABLES = ["fees", "shipping", "rules"] as const;
export type RateTable = (typeof RATE_TABLES)[number];

export interface RateProblem {
  table: RateTable;
  /** The position in the table, from 0. Null when the fault is a missing row. */
  row: number | null;
  /** The column, or in `rules` the rule. */
  field: string | null;
  /** A key under `validation` in the language files, filled in from `params`. */
  reason: string;
  params?: Record<string, string | number>;
}

type Fault = Pick<RateProblem, "field" | "reason" | "params">;

function bandFault(band: FeeBand, before: FeeBand | undefined, isLast: boolean): Fault | null {
  if (band.bidTo !== null && band.bidTo < band.bidFrom) {
    return { field: "bidTo", reason: "rates.reversed" };
  }
  const expected = before ? (before.bidTo ?? Number.POSITIVE_INFINITY) + 1 : 0;
  if (band.bidFrom < expected) {
    return { field: "bidFrom", reason: "rates.overlap", params: { from: before?.bidFrom ?? 0 } };
  }
  if (band.bidFrom > expected) {
    return {
      field: "bidFrom",
      reason: "rates.gap",
      params: { from: expected, to: band.bidFrom - 1 },
    };
  }
  if (isLast && band.bidTo !== null) {
    return { field: "bidTo", reason: "rates.noLastBand", params: { to: band.bidTo } };
  }
  // A fee that fell would make a higher bid cheaper, and is nearly always a slip of the hand.
  const below = before ? feeInBand(before, band.bidFrom - 1) : 0;
  return feeInBand(band, band.bidFrom) < below
    ? { field: "auctionFee", reason: "rates.falls", params: { below } }
    : null;
}

/** Each fee part must cover every bid exactly once, and never fall as the bid rises. */
export function findBandProblems(fees: FeeBand[]): RateProblem[] {
  const numbered = fees.map((band, row) => ({ ...band, row }));
  return SOURCES.flatMap((source) => laddersOf(numbered, source)).flatMap((ladder) =>
    ladder.flatMap((band, position): RateProblem[] => {
      const fault = bandFault(band, ladder[position - 1], position === ladder.length - 1);
      return fault ? [{ table: "fees", row: band.row, ...fault }] : [];
    }),
  );
}

export function findRepeatedRoutes(shipping: ShippingRate[]): RateProblem[] {
  const routes = shipping.map((rate) => `${rate.usState} ${rate.vehicleType}`);
  return routes.flatMap((route, row): RateProblem[] =>
    routes.indexOf(route) < row
      ? [{ table: "shipping", row, field: "usState", reason: "rates.repeated" }]
      : [],
  );
}

function findMissingFees(fees: FeeBand[]): RateProblem[] {
  return SOURCES.filter(
    (source) => !fees.some((band) => band.source === source && band.part === "buyer"),
  ).map((source) => ({
    table: "fees",
    row: null,
    field: null,
    reason: "rates.noBuyerFee",
    params: { auction: SOURCE_NAMES[source] },
  }));
}

function findRuleProblems({ shipping, terms }: Rates): RateProblem[] {
  const cheapestOcean = Math.min(
    ...shipping.flatMap((rate) => (rate.vehicleType || rate.ocean === null ? [] : rate.ocean)),
  );
  const faults: Fault[] = VEHICLE_TYPES.filter(
    (type) => cheapestOcean + terms.oceanExtra[type] <= 0,
  ).map((type) => ({ field: `${type}OceanExtra`, reason: "rates.freeOcean" }));
  if (terms.fastestWeeks > terms.slowestWeeks) {
    faults.push({ field: "slowestWeeks", reason: "rates.weeks" });
  }
  return faults.map((fault) => ({ table: "rules", row: null, ...fault }));
}

/** Everything that keeps well-formed rates from being published. */
export function findRateProblems(rates: Rates): RateProblem[] {
  return [
    ...findMissingFees(rates.fees),
    ...findBandProblems(rates.fees),
    ...findRepeatedRoutes(rates.shipping),
    ...findRuleProblems(rates),
  ];
}
