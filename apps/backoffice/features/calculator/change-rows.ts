import type { Locale } from "@car-auction/locales";
import { fullQuoteFor, type QuotedCar, showQuote } from "@car-auction/rules/full-quote";
import type { RateChanges } from "@car-auction/rules/rate-changes";
import type { FeeBand, Rates, ShippingRate } from "@car-auction/rules/rates";
import { SOURCE_NAMES, type Source, type UsState } from "@car-auction/rules/vocabulary";

export interface ChangeRow {
  what: string;
  before: string;
  after: string;
}

const EXAMPLES: [source: Source, bid: number, usState: UsState][] = [
  ["A", 2000, "NJ"],
  ["B", 7500, "TX"],
  ["A", 20_000, "CA"],
];
const EXAMPLE_AGE = 3;

export function describeChanges({ t, format }: Locale, changes: RateChanges): ChangeRow[] {
  const none = t("staff.calculator.preview.none");
  const price = (amount: number | null): string => (amount === null ? none : format.usd(amount));

  const band = (row: FeeBand | null): string => {
    if (!row) return none;
    const parts = [
      (row.auctionFee > 0 || row.percent === 0) && format.usd(row.auctionFee),
      row.percent > 0 && `${format.decimal(row.percent)}%`,
    ];
    const fee = parts.filter(Boolean).join(" + ");
    return row.bidTo === null ? fee : t("staff.calculator.preview.upTo", { fee, to: row.bidTo });
  };
  const route = (row: ShippingRate | null): string => {
    if (!row) return none;
    const prices = t("staff.calculator.preview.route", {
      inland: price(row.inland),
      ocean: price(row.ocean),
    });
    return row.port ? `${prices} (${row.port})` : prices;
  };
  const rule = (value: string | number | null): string =>
    value === null ? none : typeof value === "string" ? format.date(value) : format.decimal(value);

  return [
    ...changes.rules.map(({ name, before, after }) => ({
      what: t(`staff.calculator.rule.${name}`),
      before: rule(before),
      after: rule(after),
    })),
    ...changes.fees.map(({ row, before, after }) => ({
      what: t("staff.calculator.preview.band", {
        auction: SOURCE_NAMES[row.source],
        part: t(`calculator.feePart.${row.part}`),
        from: row.bidFrom,
      }),
      before: band(before),
      after: band(after),
    })),
    ...changes.shipping.map(({ row, before, after }) => ({
      what: `${t(`lot.state.${row.usState}`)} · ${t(row.vehicleType ? `lot.vehicleType.${row.vehicleType}` : "staff.calculator.anyType")}`,
      before: route(before),
      after: route(after),
    })),
  ];
}

/** A few whole quotes under both rates, which show a slipped digit that a single cell may hide. */
export function describeExamples(
  { t, format }: Locale,
  before: Rates,
  after: Rates,
  now: Date,
): ChangeRow[] {
  return EXAMPLES.map(([source, bid, usState]) => {
    const car: QuotedCar = {
      source,
      usState,
      vehicleType: "sedan",
      engineCc: 2000,
      year: now.getFullYear() - EXAMPLE_AGE,
    };
    const under = (rates: Rates): string => {
      const { total, withCustoms } = showQuote(fullQuoteFor(rates, car, bid, now), null);
      if (total === null) return t("calculator.noQuote");
      return withCustoms === null
        ? format.usd(total)
        : t("staff.calculator.preview.withCustoms", { total, withCustoms });
    };
    return {
      what: t("staff.calculator.preview.example", {
        auction: SOURCE_NAMES[source],
        bid,
        state: t(`lot.state.${usState}`),
      }),
      before: under(before),
      after: under(after),
    };
  });
}
