import type { Lot } from "@car-auction/contract/lot";
import type { Search, Understood } from "@car-auction/contract/search";
import type { Formatter, Locale } from "@car-auction/locales";
import {
  activeFilters,
  type DistanceUnit,
  FACETS,
  type Facet,
  type FilterName,
  KILOMETRES_PER_MILE,
} from "@car-auction/rules/search";
import { SOURCE_NAMES, type Source } from "@car-auction/rules/vocabulary";

export const isFacet = (name: FilterName): name is Facet => FACETS.some((facet) => facet === name);

export function valueLabel({ lookUp }: Locale, facet: Facet, value: string): string {
  if (facet === "make" || facet === "model") return value;
  if (facet === "source") return SOURCE_NAMES[value as Source];
  return lookUp(`lot.${facet === "usState" ? "state" : facet}.${value}`) ?? value;
}

function distance(format: Formatter, amount: number, unit?: DistanceUnit): string {
  return unit === "km" ? format.kilometres(amount) : format.miles(amount);
}

export function odometerText({ t, format }: Locale, lot: Lot, unit: DistanceUnit): string {
  if (lot.odometer === null) return t("search.card.noOdometer");
  const reading = distance(format, lot.odometer * (unit === "km" ? KILOMETRES_PER_MILE : 1), unit);
  return lot.odometerBrand === "not_actual" ? t("search.card.notActual", { reading }) : reading;
}

function rangeText<Value>(
  { t }: Locale,
  show: (value: Value) => string,
  from?: Value,
  to?: Value,
): string {
  if (from === undefined)
    return to === undefined ? "" : t("search.filters.atMost", { value: show(to) });
  if (to === undefined) return t("search.filters.atLeast", { value: show(from) });
  return from === to ? show(from) : `${show(from)} – ${show(to)}`;
}

const RANGE_TITLES = {
  year: "lot.field.year",
  odometer: "lot.field.odometer",
  sale: "lot.field.saleAt",
  currentBid: "lot.field.currentBid",
  delivered: "search.filters.delivered",
  engineCc: "lot.field.engineCc",
} as const;
export type RangeName = keyof typeof RANGE_TITLES;

const SWITCH_TITLES = {
  runsAndDrives: "lot.runCondition.runs_and_drives",
  hasKeys: "search.filters.hasKeys",
  lowExcise: "search.quick.lowExcise",
  registrable: "search.quick.registrable",
  exportable: "search.quick.exportable",
  maxBid: "search.quick.maxBid",
} as const;

export function filterTitle({ t }: Locale, name: Exclude<FilterName, "query">): string {
  return t(isFacet(name) ? `lot.field.${name}` : { ...RANGE_TITLES, ...SWITCH_TITLES }[name]);
}

/** What a list or a range is set to. Empty when it is not set, and for a switch. */
export function filterValue(locale: Locale, search: Search, name: FilterName): string {
  const { format } = locale;
  if (isFacet(name))
    return (search[name] ?? []).map((value) => valueLabel(locale, name, value)).join(", ");
  switch (name) {
    case "query":
      return search.query ?? "";
    case "year":
      return rangeText<number>(locale, String, search.yearFrom, search.yearTo);
    case "odometer": {
      const show = (most: number): string => distance(format, most, search.odometerUnit);
      return rangeText(locale, show, undefined, search.odometerMax);
    }
    case "sale":
      return rangeText<string>(locale, format.dayMonth, search.saleFrom, search.saleTo);
    case "currentBid":
      return rangeText(locale, format.usd, search.bidFrom, search.bidTo);
    case "delivered":
      return rangeText(locale, format.usd, search.deliveredFrom, search.deliveredTo);
    case "engineCc":
      return rangeText(locale, format.litres, search.engineFrom, search.engineTo);
    default:
      return "";
  }
}

/** A set filter in a few words that stand alone: `Toyota, Kia` or `Year: from 2018`. */
export function filterText(locale: Locale, search: Search, name: FilterName): string {
  const value = filterValue(locale, search, name);
  if (name === "query" || isFacet(name)) return value;
  const title =
    name === "delivered" && search.withCustoms
      ? locale.t("search.filters.deliveredWithCustoms")
      : filterTitle(locale, name);
  return value ? `${title}: ${value}` : title;
}

export function searchText(locale: Locale, search: Search): string {
  return activeFilters(search)
    .map((name) => filterText(locale, search, name))
    .join(" · ");
}

export function understoodText(locale: Locale, { kind, value }: Understood): string {
  if (kind === "fuel" || kind === "vehicleType") return valueLabel(locale, kind, value);
  if (kind === "unknown") return locale.t("search.unknownWord", { word: value });
  if (kind === "lotNumber") return locale.t("search.lotNumber", { number: value });
  return kind === "vin" ? `VIN ${value}` : value;
}
