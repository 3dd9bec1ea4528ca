import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findingsOf } from "./findings";
import { FINDING_KINDS, odometerReadings } from "./history";
import { layOutOdometer } from "./odometer-chart";
import { vinCheckDigit } from "./vin";

const VIN = `4T1B11HK${vinCheckDigit("4T1B11HK0KU000001")}KU000001`;
const NOW = "2027-01-06T08:00:00.000Z";

/** Listings a year apart, the last of them next week. */
const listed = (...overrides) =>
  overrides.map((override, position) => ({
    source: "A",
    lotNumber: String(100 + position),
    at: `${2028 - overrides.length + position}-01-13T17:00:00.000Z`,
    year: 2019,
    make: "Toyota",
    odometer: 30_000 + 10_000 * position,
    odometerBrand: "actual",
    damage: "front",
    secondaryDamage: null,
    titleType: "salvage",
    titleFlags: [],
    ...override,
  }));
const providerFacts = (facts) => ({
  titleBrands: [],
  accidents: null,
  owners: null,
  odometerReadings: [],
  ...facts,
});
const find = (listings, provider?) =>
  findingsOf({ vin: VIN, listings, provider: provider ? providerFacts(provider) : null, now: NOW });

const reading = (date, miles) => ({ odometerReadings: [{ date, miles }] });
const brands = (...titleBrands) => ({ titleBrands });
const damages = (...names) => listed(...names.map((damage) => ({ damage })));
const titles = (...names) => listed(...names.map((titleType) => ({ titleType })));

// Each case is [what happened, the severity or null for no finding, listings, provider's facts].
const CASES = {
  flood: [
    ["an old listing's second damage", "serious", listed({ secondaryDamage: "flood" }, {})],
    ["a mark on the title", "serious", listed({ titleFlags: ["flood"] })],
    ["the provider's brand", "serious", [], brands("flood")],
    ["hail and storm", null, damages("hail", "storm"), brands("hail")],
  ],
  fire: [
    ["an engine fire", "serious", damages("burn_engine", "front")],
    ["the provider's brand", "serious", [], brands("fire")],
    ["a flood", null, listed({ damage: "flood", titleFlags: ["flood"] })],
  ],
  odometer_rollback: [
    ["fewer miles later", "serious", listed({ odometer: 98_000 }, { odometer: 41_000 })],
    [
      "a drop across an unknown reading",
      "serious",
      listed({ odometer: 98_000 }, { odometer: null }, {}),
    ],
    ["a higher reading at the provider", "serious", listed({}), reading("2025-03-01", 80_000)],
    ["rising miles", null, listed({}, {}), reading("2024-03-01", 9000)],
    ["a rounded reading", null, listed({ odometer: 40_320 }, { odometer: 40_000 })],
    ["an unreadable dial", null, listed({}, { odometer: 1, odometerBrand: "not_actual" })],
    [
      "an untrue high reading",
      null,
      listed({ odometer: 999_999, odometerBrand: "not_actual" }, {}),
    ],
    ["a dial that wrapped", null, listed({ odometer: 98_000 }, { odometerBrand: "over_limit" })],
    ["two readings of one day", null, listed({}), reading("2027-01-13", 31_000)],
  ],
  odometer_not_actual: [
    ["an old listing's mark", "caution", listed({ odometerBrand: "not_actual" }, {})],
    ["the provider's brand", "caution", listed({}), brands("not_actual")],
    [
      "exempt or unconfirmed",
      null,
      listed({ odometerBrand: "exempt" }, { odometerBrand: "unknown" }),
    ],
  ],
  title_washed: [
    ["salvage, then clean", "serious", titles("salvage", "other", "clean")],
    ["parts only, then salvage", "serious", titles("non_repairable", "salvage")],
    ["clean now, branded at the provider", "serious", titles("clean"), brands("salvage")],
    ["salvage, then rebuilt", null, titles("salvage", "rebuilt")],
    ["clean, then salvage", null, titles("clean", "salvage"), brands("salvage")],
    ["a bill of sale, then its title", null, titles("bill_of_sale", "clean")],
    ["clean years before a brand", null, titles("clean", "clean").slice(0, 1), brands("salvage")],
  ],
  relisted: [
    ["three listings", "caution", listed({}, { source: "B" }, {})],
    ["two listings", null, listed({}, {})],
  ],
  damage_vanished: [
    ["a front hit, then only wear", "caution", damages("front", "wear")],
    ["frame damage, then a front hit", "serious", damages("frame", "front")],
    ["the same damage", null, damages("front", "front")],
    ["primary turned secondary", null, listed({}, { damage: "side", secondaryDamage: "front" })],
    ["a wider name", null, damages("rear", "front_and_rear", "all_over")],
    ["scratches polished out", null, damages("minor", "none")],
    ["damage not stated", null, damages("front", "unknown")],
  ],
  vin_year: [
    ["listed as newer", "caution", listed({ year: 2021 })],
    ["the VIN's year", null, listed({})],
  ],
  vin_make: [
    ["another make", "serious", listed({ make: "Honda" })],
    ["the make in capitals", null, listed({ make: "TOYOTA" })],
  ],
  vin_altered: [
    ["a replaced plate", "serious", damages("vin_replaced", "front")],
    ["theft alone", null, damages("theft")],
  ],
  hard_to_export: [
    ["parts only", "serious", titles("non_repairable")],
    ["a bill of sale", "caution", titles("bill_of_sale")],
    ["junk at the provider", "serious", titles("salvage"), brands("junk")],
    ["a bill of sale since replaced", null, titles("bill_of_sale", "salvage")],
  ],
  accidents: [
    ["two at the provider", "caution", [], { accidents: 2 }],
    ["none at the provider", null, [], { accidents: 0 }],
  ],
};

describe.each(FINDING_KINDS)("%s", (kind) => {
  test.each(CASES[kind])("%s: %s", (_name, severity, listings, provider = null) => {
    const finding = find(listings, provider).find((one) => one.kind === kind);
    expect(finding?.severity ?? null).toBe(severity);
  });
});

test("an ordinary listing, or none, has no findings", () => {
  expect(find(listed({}))).toEqual([]);
  expect(find([])).toEqual([]);
});

test("evidence names the two records that disagree", () => {
  expect(find(listed({}), reading("2025-03-01", 80_000))[0].evidence).toEqual([
    {
      source: "provider",
      lotNumber: null,
      at: "2025-03-01",
      fact: { type: "odometer", miles: 80_000 },
    },
    {
      source: "A",
      lotNumber: "100",
      at: "2027-01-13T17:00:00.000Z",
      fact: { type: "odometer", miles: 30_000 },
    },
  ]);
});

test("findings come worst first, whatever the order of the listings", () => {
  const listings = listed({ damage: "rear" }, { odometer: 1000 }, { titleType: "clean" });
  expect(find(listings).map((finding) => finding.kind)).toEqual([
    "odometer_rollback",
    "title_washed",
    "damage_vanished",
    "relisted",
  ]);
  expect(find(listings.toReversed())).toEqual(find(listings));
});

test("any rising odometer raises no alarm and stays inside its chart", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(999_999), { minLength: 1, maxLength: 9 }), (miles) => {
      const listings = listed(...miles.toSorted((a, b) => a - b).map((odometer) => ({ odometer })));
      expect(find(listings).map((finding) => finding.kind)).not.toContain("odometer_rollback");
      for (const { x, y } of layOutOdometer(odometerReadings(listings, null), 300, 100).points) {
        expect([x >= 0 && x <= 300, y >= 0 && y <= 100]).toEqual([true, true]);
      }
    }),
    { seed: 6 },
  );
});
