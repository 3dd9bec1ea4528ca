import type { LotFilters } from "@car-auction/contract/search";
import {
  EXPORTABLE_TITLES,
  FACETS,
  type Facet,
  highestBeatableBid,
  KILOMETRES_PER_MILE,
  nameKey,
} from "@car-auction/rules/search";
import { Bitset, NOTHING } from "./lot-index/bitset";
import type { LotIndex, NumberField } from "./lot-index/lot-index";
import { type OpenLots, openLots } from "./open-lots";
import { saleWindow } from "./sale-window";
import { type Reading, understand } from "./text/understand";

/** The lots that a search finds, and the pieces from which facets are counted. */
export interface Selection {
  reading: Reading;
  open: OpenLots;
  /** What passes everything but the facets' filters. It is `open.slots` when nothing else is set. */
  base: Bitset;
  byFacet: Map<Facet, Bitset>;
  matches: Bitset;
}

type Range = [field: NumberField, least?: number, most?: number];

function rangesOf(filters: LotFilters, { years }: Reading): Range[] {
  const { odometerMax, odometerUnit, maxBid } = filters;
  const unitsPerMile = odometerUnit === "km" ? KILOMETRES_PER_MILE : 1;
  const ranges: Range[] = [
    ["year", years?.from, years?.to],
    ["year", filters.yearFrom, filters.yearTo],
    ["saleAt", ...saleWindow(filters)],
    ["odometer", undefined, odometerMax === undefined ? undefined : odometerMax / unitsPerMile],
    ["currentBid", filters.bidFrom, filters.bidTo],
    ["currentBid", undefined, maxBid === undefined ? undefined : highestBeatableBid(maxBid)],
    [filters.withCustoms ? "withCustoms" : "delivered", filters.deliveredFrom, filters.deliveredTo],
    ["engineCc", filters.engineFrom, filters.engineTo],
  ];
  return ranges.filter(([, least, most]) => least !== undefined || most !== undefined);
}

function requiredSets(index: LotIndex, filters: LotFilters, reading: Reading): Bitset[] {
  const { sets } = index;
  return [
    reading.unknown.length > 0 && NOTHING,
    reading.variants && index.catalogue.lotsOf(reading.variants),
    reading.fuel && sets.fuel.anyOf([reading.fuel]),
    reading.vehicleType && sets.vehicleType.anyOf([reading.vehicleType]),
    filters.runsAndDrives && sets.runCondition.anyOf(["runs_and_drives"]),
    filters.hasKeys && sets.hasKeys.anyOf([true]),
    filters.exportable && sets.titleType.anyOf(EXPORTABLE_TITLES),
    filters.lowExcise && index.lowExcise,
    filters.registrable && index.registrable,
  ].filter((set) => set instanceof Bitset);
}

function choiceOf({ catalogue, sets }: LotIndex, facet: Facet, values: string[]): Bitset {
  if (facet === "make") return catalogue.lotsOfMakes(values.map(nameKey));
  if (facet === "model") return catalogue.lotsOfModels(values.map(nameKey));
  return sets[facet].anyOf(values);
}

/** `base` itself when there is nothing to narrow it by. */
export function narrow(base: Bitset, sets: Bitset[]): Bitset {
  return sets.length === 0 ? base : sets.reduce((kept, set) => kept.keep(set), base.copy());
}

/** The caller must not change any set of the result. */
export function select(
  index: LotIndex,
  filters: LotFilters,
  now: number,
  reading: Reading = understand(index, filters.query),
): Selection {
  const open = openLots(index, now);
  const start = reading.slots ? Bitset.of(reading.slots) : open.slots;
  let base = narrow(start, requiredSets(index, filters, reading));
  for (const [field, least, most] of rangesOf(filters, reading)) {
    base = index.numbers[field].keepBetween(base === start ? base.copy() : base, least, most);
  }

  const byFacet = new Map<Facet, Bitset>();
  for (const facet of FACETS) {
    const values = filters[facet];
    if (values?.length) byFacet.set(facet, choiceOf(index, facet, values));
  }
  return {
    reading,
    open,
    base,
    byFacet,
    matches: narrow(base, [...byFacet.values()]),
  };
}
