import { draftOf, readDraft } from "@car-auction/contract/rate-draft";
import { estimateCustoms, isTooOldToRegister } from "@car-auction/rules/customs";
import { fullQuoteFor } from "@car-auction/rules/full-quote";
import { quoteFor } from "@car-auction/rules/pricing";
import { describe, expect, test } from "vitest";
import { sampleRates } from "./shipped-rates";

const rates = await sampleRates();
const sedan = { source: "A", vehicleType: "sedan", usState: "NJ", engineCc: 2000, fuel: "petrol" };
const amountsOf = (car, bid) =>
  quoteFor(rates, { ...sedan, ...car }, bid).lines.map((line) => line.amount);
const customsOn = (car) => estimateCustoms(rates, { ...sedan, ...car }, "2027-06-01");

test.each([
  ["A", 2000, 630],
  ["A", 5000, 905],
  ["A", 15_000, 1190],
  ["A", 14_999, 1180],
  ["A", 15_025, 1192],
  ["A", 99, 131],
  ["A", 100, 205],
  ["B", 2000, 625],
])("at source %s a bid of $%i pays a fee of $%i", (source, bid, fee) => {
  expect(amountsOf({ source }, bid)[1]).toBe(fee);
});

test.each([
  ["sedan", [325, 1850, 218]],
  ["pickup", [325, 2150, 248]],
  ["van", [325, 2150, 248]],
  ["motorcycle", [325, 1350, 168]],
])("the sample tariff ships a %s from New Jersey for %j", (vehicleType, lines) => {
  expect(amountsOf({ vehicleType }, 1000).slice(2)).toEqual(lines);
});

test("the rates survive the back office's tables unchanged", () => {
  expect(readDraft(draftOf(rates))).toEqual({ value: rates, problems: [] });
});

describe("customs", () => {
  test.each([
    ["new petrol (recorded)", { year: 2027 }, 3000, 105],
    ["ten-year-old petrol (recorded)", { year: 2017 }, 9000, 150],
    ["new hybrid (recorded)", { year: 2027, fuel: "hybrid" }, 1200, 105],
    ["next year's model", { year: 2028 }, 3000, 105],
    ["six-year-old hybrid", { year: 2021, fuel: "hybrid" }, 1200, 130],
    ["seven-year-old hybrid", { year: 2020, fuel: "hybrid" }, 9000, 135],
    ["right-hand hybrid", { year: 2027, fuel: "hybrid", steering: "right" }, 9000, 105],
    ["electric", { year: 2015, fuel: "electric", engineCc: null }, 0, 0],
    ["right-hand electric", { year: 2024, fuel: "electric", steering: "right" }, 3000, 0],
    ["unknown fuel", { year: 2027, fuel: null }, 3000, 105],
    ["duty of exactly half a lari", { year: 2025, engineCc: 1500 }, 2250, 83],
    ["passenger van", { year: 2027, vehicleType: "van", passengerVan: true }, 3000, 105],
  ])("%s", (_, car, exciseGel, dutyGel) => {
    const totalUsd = Math.round((exciseGel + dutyGel + 480) / 2.61);
    expect(customsOn(car).estimate).toMatchObject({ exciseGel, dutyGel, feesGel: 480, totalUsd });
  });

  test.each([
    [{ vehicleType: "pickup" }, "otherRules"],
    [{ vehicleType: "van" }, "otherRules"],
    [{ vehicleType: "motorcycle" }, "otherRules"],
    [{ engineCc: null }, "needsEngine"],
    [{ year: null }, "needsYear"],
  ])("%j has no estimate: %s", (car, obstacle) => {
    expect(customsOn({ year: 2024, ...car })).toEqual({ estimate: null, edge: null, obstacle });
  });

  test.each([
    [2022, "2027-03-01", 3000, null, null],
    [2021, "2027-03-01", 3000, "mayBeOlder", 9000],
    [2020, "2027-03-01", 9000, null, null],
    [2021, "2027-10-29T19:59:00Z", 3000, "mayBeOlder", 9000],
    [2021, "2027-10-29T20:00:00Z", 9000, "agesAtSea", 3000],
  ])("a %i sold on %s pays %i, with the edge %s at %s", (year, saleAt, excise, cause, atEdge) => {
    const { estimate, edge } = fullQuoteFor(
      rates,
      { ...sedan, year, saleAt },
      1000,
      "2027-01-06",
    ).customs;
    expect([estimate.exciseGel, edge?.cause ?? null, edge?.estimate.exciseGel ?? null]).toEqual([
      excise,
      cause,
      atEdge,
    ]);
  });

  test("cars before 2013 are too old to register", () => {
    expect([2012, 2013].map((year) => isTooOldToRegister(rates, { ...sedan, year }))).toEqual([
      true,
      false,
    ]);
  });
});
