import { BID_STEP } from "./lot";
import type { TitleType } from "./vocabulary";

/** Filters that take a list of values, each with live counts. */
export const MAIN_FACETS = ["source", "make", "model", "damage", "titleType", "usState"] as const;
export const FACETS = [...MAIN_FACETS, "vehicleType", "fuel", "drive"] as const;
export type Facet = (typeof FACETS)[number];

/** A field's name sorts upward, and downward after a minus. Unknown values come last either way. */
export const SORTS = [
  "saleAt",
  "-saleAt",
  "-listedAt",
  "currentBid",
  "-currentBid",
  "delivered",
  "-delivered",
  "withCustoms",
  "-withCustoms",
  "-year",
  "year",
  "odometer",
  "-odometer",
] as const;
export type Sort = (typeof SORTS)[number];

export const DISTANCE_UNITS = ["mi", "km"] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export const KILOMETRES_PER_MILE = 1.609344;

export const SAVED_SEARCH_LIMIT = 30;

/** Papers that we cannot name are not promised to be exportable. */
export const EXPORTABLE_TITLES: TitleType[] = ["clean", "salvage", "rebuilt"];

/** The parameters that make up each filter: what one chip shows, and what dropping it removes. */
export const FILTER_PARAMS = {
  query: ["query"],
  source: ["source"],
  make: ["make"],
  model: ["model"],
  year: ["yearFrom", "yearTo"],
  odometer: ["odometerMax", "odometerUnit"],
  damage: ["damage"],
  titleType: ["titleType"],
  sale: ["saleFrom", "saleTo"],
  usState: ["usState"],
  currentBid: ["bidFrom", "bidTo"],
  delivered: ["deliveredFrom", "deliveredTo", "withCustoms"],
  vehicleType: ["vehicleType"],
  fuel: ["fuel"],
  engineCc: ["engineFrom", "engineTo"],
  drive: ["drive"],
  runsAndDrives: ["runsAndDrives"],
  hasKeys: ["hasKeys"],
  lowExcise: ["lowExcise"],
  registrable: ["registrable"],
  exportable: ["exportable"],
  maxBid: ["maxBid", "withinMaxBid"],
} as const;
export type FilterName = keyof typeof FILTER_PARAMS;
export const FILTER_NAMES = Object.keys(FILTER_PARAMS) as FilterName[];

type FilterValues = Partial<Record<(typeof FILTER_PARAMS)[FilterName][number], unknown>>;

function isSet(value: unknown): boolean {
  if (Array.isArray(value)) return value.length > 0;
  return value !== undefined && value !== false && value !== "";
}

export function activeFilters(values: FilterValues): FilterName[] {
  return FILTER_NAMES.filter((name) =>
    FILTER_PARAMS[name].some(
      (param) => param !== "odometerUnit" && param !== "withCustoms" && isSet(values[param]),
    ),
  );
}

export function withoutFilter<Values extends FilterValues>(
  values: Values,
  name: FilterName,
): Values {
  const rest = { ...values };
  for (const param of FILTER_PARAMS[name]) delete rest[param];
  return rest;
}

/** The highest current bid that a max bid of this amount may be placed on. */
export function highestBeatableBid(maxBid: number): number {
  return Math.floor(maxBid / BID_STEP) * BID_STEP - BID_STEP;
}

/** A search as the parameters of a link: lists joined by commas, and nothing that is unset. */
export function toLinkParams(values: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => isSet(value))
      .map(([name, value]) => [name, String(value)]),
  );
}

/** The app's route for a search. */
export function searchLink(search: object): string {
  return `/?${new URLSearchParams(toLinkParams(search))}`;
}

/** What spellings of one name share: `F-150`, `F 150` and `f150` are all `f150`. */
export function nameKey(name: string): string {
  return name
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** The same for two searches that differ only in sort, or in the order of their values. */
export function searchKey({ sort: _sort, ...filters }: FilterValues & { sort?: Sort }): string {
  return Object.entries(toLinkParams(filters))
    .map(([name, value]) => `${name}=${value.trim().toLowerCase().split(",").sort()}`)
    .sort()
    .join("&");
}

/** The app keeps "within my max bid" as a switch; the API takes the amount. */
export function withMaxBid<Values extends { withinMaxBid?: boolean }>(
  { withinMaxBid, ...filters }: Values,
  buyingPower: number,
): Omit<Values, "withinMaxBid"> & { maxBid?: number } {
  return withinMaxBid ? { ...filters, maxBid: Math.max(0, buyingPower) } : filters;
}
