import { crc32 } from "node:zlib";
import type { LotFilters } from "@car-auction/contract/search";
import { hasEnded, lowestAllowedBid } from "@car-auction/rules/lot";
import { deliveredPriceOf } from "@car-auction/rules/pricing";
import type { Rates } from "@car-auction/rules/rates";
import { FACETS, type Facet, SORTS, type Sort } from "@car-auction/rules/search";
import { after, DAY, dayAt, HOUR } from "@car-auction/rules/time";
import {
  DRIVES,
  FUELS,
  LOT_STATUSES,
  SOURCES,
  TITLE_TYPES,
  VEHICLE_TYPES,
} from "@car-auction/rules/vocabulary";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sampleLots } from "../../../demo/sample-lots";
import { indexWith, toIndexed } from "../../../testing/lot-index";
import { sampleRates } from "../../calculator/shipped-rates";
import { toLot } from "../../lots/service";
import type { LotRow } from "../../lots/tables";
import { countFacets } from "../facets";
import { searchLots } from "../results";
import { select } from "../select";

// Nine weeks from here is the turn of the year, so lots cross the excise limit as time passes.
const start = new Date("2027-10-25T08:00:00Z");
const firstRates = await sampleRates();
const pool = sampleLots(900, start);

const priced = (row: LotRow, rates: Rates, now: Date) => {
  const { total, withCustoms } = deliveredPriceOf(rates, row, now);
  return { ...row, delivered: total, withCustoms };
};
type Priced = ReturnType<typeof priced>;

const valuesOf = (lot: Priced, facet: Facet) =>
  [lot[facet], facet === "model" ? lot.modelGroup : null].filter((value) => value !== null);
const within = <Value>(value: Value | null, least?: Value, most?: Value) =>
  (least === undefined && most === undefined) ||
  (value !== null && value >= (least ?? value) && value <= (most ?? value));

function passes(lot: Priced, given: LotFilters, now: Date, except?: Facet) {
  const arrivalYear = Number(dayAt(after(lot.saleAt ?? now, 63 * DAY)).slice(0, 4));
  const odometer = lot.odometer && lot.odometer * (given.odometerUnit === "km" ? 1.609344 : 1);
  return (
    !hasEnded(lot, now) &&
    FACETS.every((facet) => {
      const wanted: string[] = given[facet] ?? [];
      return (
        facet === except ||
        !wanted.length ||
        valuesOf(lot, facet).some((value) => wanted.includes(value))
      );
    }) &&
    (!given.query || lot.make === given.query) &&
    within(lot.year, given.yearFrom, given.yearTo) &&
    within(odometer, undefined, given.odometerMax) &&
    within(lot.saleAt && dayAt(lot.saleAt), given.saleFrom, given.saleTo) &&
    within(lot.currentBid, given.bidFrom, given.bidTo) &&
    within(lowestAllowedBid(lot.currentBid), undefined, given.maxBid) &&
    within(
      given.withCustoms ? lot.withCustoms : lot.delivered,
      given.deliveredFrom,
      given.deliveredTo,
    ) &&
    within(lot.engineCc, given.engineFrom, given.engineTo) &&
    (!given.runsAndDrives || lot.runCondition === "runs_and_drives") &&
    (!given.hasKeys || lot.hasKeys === true) &&
    (!given.exportable || ["clean", "salvage", "rebuilt"].includes(lot.titleType)) &&
    (!given.registrable || lot.year >= 2013 || lot.vehicleType === "motorcycle") &&
    (!given.lowExcise || arrivalYear - lot.year <= 6)
  );
}

function sorted(lots: Priced[], sort: Sort) {
  const keyOf = (lot: Priced) => {
    const value = lot[sort.replace("-", "") as keyof Priced];
    return value === null ? Number.MAX_SAFE_INTEGER : Number(value) * (sort[0] === "-" ? -1 : 1);
  };
  return lots.toSorted((a, b) => keyOf(a) - keyOf(b) || (crc32(a.id) | 0) - (crc32(b.id) | 0));
}

const rarely = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 11, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary: value });
const some = <Value>(values: readonly Value[]) =>
  rarely(fc.subarray([...values], { minLength: 1 }));
const between = (min: number, max: number, step = 1) =>
  fc.noBias(fc.integer({ min: min / step, max: max / step })).map((steps) => steps * step);
const day = rarely(between(0, 20).map((days) => dayAt(after(start, days * DAY))));

const filters = fc.record({
  query: rarely(fc.constantFrom("Toyota", "Ford")),
  source: some(SOURCES),
  make: some(["Toyota", "Honda", "BMW", "Nobody"]),
  model: some(["Camry", "RAV4", "X5", "5 Series", "Civic"]),
  damage: some(["front", "rear", "hail", "theft"] as const),
  titleType: some(TITLE_TYPES),
  usState: some(["CA", "TX", "SD", "GA"] as const),
  vehicleType: some(VEHICLE_TYPES),
  fuel: some(FUELS),
  drive: some(DRIVES),
  yearFrom: rarely(between(2005, 2027)),
  yearTo: rarely(between(2005, 2030)),
  odometerMax: rarely(between(0, 200_000)),
  odometerUnit: fc.constantFrom("mi" as const, "km" as const),
  saleFrom: day,
  saleTo: day,
  bidFrom: rarely(between(0, 4000, 100)),
  bidTo: rarely(between(0, 9000, 100)),
  maxBid: rarely(between(0, 5000, 5)),
  deliveredFrom: rarely(between(0, 8000)),
  deliveredTo: rarely(between(3000, 15_000)),
  withCustoms: fc.boolean(),
  engineFrom: rarely(between(1000, 4000, 100)),
  engineTo: rarely(between(1000, 4000, 100)),
  runsAndDrives: rarely(fc.boolean()),
  hasKeys: rarely(fc.boolean()),
  lowExcise: rarely(fc.constant(true)),
  registrable: rarely(fc.constant(true)),
  exportable: rarely(fc.constant(true)),
});

const edit = fc.record({
  target: between(0, pool.length - 1),
  looksLike: between(0, pool.length - 1),
  changes: fc.record(
    {
      currentBid: between(0, 30_000, 25),
      status: fc.constantFrom(...LOT_STATUSES),
      saleAt: fc.option(between(-48, 600).map((hours) => after(start, hours * HOUR))),
      hasKeys: fc.constant(null),
      fuel: fc.constant(null),
    },
    { requiredKeys: [] },
  ),
});

const step = fc.record({
  edits: fc.array(edit, { maxLength: 40, size: "max" }),
  hoursLater: between(0, 40),
  bufferPercent: between(5, 30),
  filters,
  sort: fc.constantFrom(...SORTS),
  page: fc.constantFrom(1, 1, 2, 7),
});

test("the index answers as a plain scan does, through any filters and updates", () => {
  let nonEmpty = 0;
  fc.assert(
    fc.property(between(0, 700), fc.array(step, { minLength: 8, maxLength: 12 }), (size, steps) => {
      const rows = new Map(pool.slice(0, size).map((row) => [row.id, row]));
      const index = indexWith([...rows.values()], firstRates, start);
      let now = start;
      let rates = firstRates;

      for (const { edits, hoursLater, bufferPercent, filters: given, sort, page } of steps) {
        const earlier = now;
        now = after(now, hoursLater * HOUR);
        if (dayAt(now) !== dayAt(earlier)) {
          rates = { ...rates, terms: { ...rates.terms, bufferPercent } };
          index.reprice(0, rows.size, rates, now.getTime());
        }
        for (const { target, looksLike, changes } of edits) {
          const { id, source, lotNumber } = pool[target] as LotRow;
          const row = { ...(pool[looksLike] as LotRow), id, source, lotNumber, ...changes };
          rows.set(id, row);
          index.put([toIndexed(row)], rates, now.getTime());
        }

        const lots = [...rows.values()].map((row) => priced(row, rates, now));
        const expected = sorted(
          lots.filter((lot) => passes(lot, given, now)),
          sort,
        );
        const found = searchLots(index, { ...given, sort, page }, now.getTime());
        expect(found.total).toBe(expected.length);
        expect(found.items).toEqual(expected.slice((page - 1) * 30, page * 30).map(toLot));
        if (found.items.length > 0) nonEmpty++;

        const facets = countFacets(index, select(index, given, now.getTime()), FACETS);
        for (const facet of FACETS) {
          const counts: Record<string, number> = {};
          const counted = lots.filter((lot) => passes(lot, given, now, facet));
          for (const value of counted.flatMap((lot) => valuesOf(lot, facet))) {
            counts[value] = (counts[value] ?? 0) + 1;
          }
          const isCapped = facet === "model" && !given.make && Object.keys(counts).length > 50;
          if (isCapped) expect(Object.keys(facets[facet])).toHaveLength(50);
          if (isCapped) expect(counts).toMatchObject(facets[facet]);
          else expect(facets[facet], facet).toEqual(counts);
        }
      }
    }),
    { seed: 7, numRuns: 30 },
  );
  expect(nonEmpty).toBeGreaterThan(100);
});

test("paging by cursor meets every lot once, in the first page's order, however lots move", () => {
  const moves = fc.array(fc.tuple(between(0, 299), between(0, 9000, 25), between(1, 400)), {
    size: "max",
    maxLength: 30,
  });
  fc.assert(
    fc.property(fc.constantFrom(...SORTS), fc.infiniteStream(moves), (sort, movesByPage) => {
      const rows = pool.slice(0, 300);
      const index = indexWith(rows, firstRates, start);
      const seen = [];
      let cursor: string | undefined;
      do {
        const page = searchLots(index, { sort, page: 1, cursor }, start.getTime());
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor ?? undefined;
        for (const [at, currentBid, hours] of movesByPage.next().value) {
          const moved = { ...(rows[at] as LotRow), currentBid, saleAt: after(start, hours * HOUR) };
          index.put([toIndexed(moved)], firstRates, start.getTime());
        }
      } while (cursor);
      const expected = sorted(
        rows.map((row) => priced(row, firstRates, start)),
        sort,
      );
      expect(seen).toEqual(expected.map(({ id }) => id));
    }),
    { seed: 11, numRuns: 60 },
  );
});
