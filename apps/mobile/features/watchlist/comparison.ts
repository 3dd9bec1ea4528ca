import type { Lot } from "@car-auction/contract/lot";
import type { VinPreview } from "@car-auction/contract/report";
import type { Locale } from "@car-auction/locales";
import { fullQuoteFor, showQuote } from "@car-auction/rules/full-quote";
import { hasEnded, lowestAllowedBid } from "@car-auction/rules/lot";
import type { Rates } from "@car-auction/rules/rates";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";

export interface ComparedLot {
  lot: Lot;
  /** Undefined while it loads, and when it cannot be had. */
  history: VinPreview | undefined;
}

export interface ComparisonRow {
  label: string;
  cells: { text: string; isLowest: boolean }[];
  differs: boolean;
}

export interface ComparisonSection {
  title: string;
  rows: ComparisonRow[];
}

export function compareLots(
  compared: ComparedLot[],
  rates: Rates | undefined,
  now: Date,
  { t, format }: Locale,
): ComparisonSection[] {
  const unstated = t("common.unknown");
  const unavailable = t("watchlist.compare.unavailable");

  const rowOf = (label: string, texts: string[], lowest: boolean[] = []): ComparisonRow => {
    const differs = new Set(texts).size > 1;
    const cells = texts.map((text, at) => ({ text, isLowest: differs && Boolean(lowest[at]) }));
    return { label, cells, differs };
  };
  const fact = (label: string, textOf: (lot: Lot) => string | null): ComparisonRow =>
    rowOf(
      label,
      compared.map(({ lot }) => textOf(lot) ?? unstated),
    );
  const price = (label: string, amountOf: (lot: Lot) => number | null): ComparisonRow => {
    const amounts = compared.map(({ lot }) => amountOf(lot));
    const known = amounts.filter((amount) => amount !== null);
    return rowOf(
      label,
      amounts.map((amount) => (amount === null ? unavailable : format.usd(amount))),
      amounts.map((amount) => known.length > 1 && amount === Math.min(...known)),
    );
  };
  const quoteOf = (lot: Lot): ReturnType<typeof showQuote> | undefined =>
    rates && showQuote(fullQuoteFor(rates, lot, lowestAllowedBid(lot.currentBid), now), null);

  const saleOf = (lot: Lot): string => {
    if (hasEnded(lot, now))
      return t(`lot.status.${lot.status === "listed" ? "closed" : lot.status}`);
    return lot.saleAt ? format.dayTime(lot.saleAt) : t("lot.noSaleDate");
  };
  const titleOf = ({ titleType, titleFlags }: Lot): string =>
    [t(`lot.titleType.${titleType}`), ...titleFlags.map((flag) => t(`lot.titleFlag.${flag}`))].join(
      "\n",
    );
  const odometerOf = ({ odometer, odometerBrand }: Lot): string | null => {
    if (odometer === null) return null;
    const doubt = odometerBrand === "actual" ? "" : `\n${t(`lot.odometerBrand.${odometerBrand}`)}`;
    return format.miles(odometer) + doubt;
  };
  const findingsOf = ({ history }: ComparedLot): string => {
    if (!history) return unavailable;
    const titles = history.findings.map(({ kind }) => t(`reports.finding.${kind}.title`));
    return titles.join("\n") || t("watchlist.compare.noFindings");
  };

  return [
    {
      title: t("watchlist.compare.price"),
      rows: [
        price(t("lot.field.currentBid"), (lot) => lot.currentBid),
        price(t("watchlist.compare.delivered"), (lot) => quoteOf(lot)?.total ?? null),
        price(t("watchlist.compare.customs"), (lot) => quoteOf(lot)?.customs ?? null),
        price(t("watchlist.compare.withCustoms"), (lot) => quoteOf(lot)?.withCustoms ?? null),
      ],
    },
    {
      title: t("watchlist.compare.condition"),
      rows: [
        fact(t("lot.field.damage"), (lot) => t(`lot.damage.${lot.damage}`)),
        fact(
          t("lot.field.secondaryDamage"),
          (lot) => lot.secondaryDamage && t(`lot.damage.${lot.secondaryDamage}`),
        ),
        fact(t("lot.field.titleType"), titleOf),
        rowOf(t("watchlist.compare.findings"), compared.map(findingsOf)),
        fact(t("lot.field.odometer"), odometerOf),
        fact(t("lot.field.runCondition"), (lot) => t(`lot.runCondition.${lot.runCondition}`)),
        fact(t("lot.field.hasKeys"), ({ hasKeys }) =>
          hasKeys === null ? null : t(hasKeys ? "common.yes" : "common.no"),
        ),
      ],
    },
    {
      title: t("watchlist.compare.specs"),
      rows: [
        fact(t("lot.field.year"), (lot) => String(lot.year)),
        fact(t("lot.field.vehicleType"), (lot) => t(`lot.vehicleType.${lot.vehicleType}`)),
        fact(t("lot.field.engineCc"), (lot) => (lot.engineCc ? format.litres(lot.engineCc) : null)),
        fact(t("lot.field.fuel"), (lot) => lot.fuel && t(`lot.fuel.${lot.fuel}`)),
        fact(t("lot.field.drive"), (lot) => lot.drive && t(`lot.drive.${lot.drive}`)),
        fact(
          t("lot.field.transmission"),
          (lot) => lot.transmission && t(`lot.transmission.${lot.transmission}`),
        ),
        fact(t("lot.field.color"), (lot) => lot.color && t(`lot.color.${lot.color}`)),
      ],
    },
    {
      title: t("watchlist.compare.sale"),
      rows: [
        fact(t("lot.field.saleAt"), saleOf),
        fact(t("lot.field.source"), (lot) => SOURCE_NAMES[lot.source]),
        fact(t("lot.field.usState"), (lot) => t(`lot.state.${lot.usState}`)),
      ],
    },
  ];
}
