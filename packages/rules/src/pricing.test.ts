import fc from "fast-check";
import { expect, test } from "vitest";
import { bidForBudget } from "./budget";
import { fullQuoteFor, showQuote } from "./full-quote";
import { deliveredPriceOf, LINE_KEYS, quoteFor } from "./pricing";
import { compareRates } from "./rate-changes";
import { findRateProblems } from "./rate-checks";
import { FUELS, SOURCES, VEHICLE_TYPES } from "./vocabulary";

const RUNS = { seed: 20_260_402, numRuns: 400 };
const NOW = "2027-01-06T08:00:00Z";
const int = (min, max) => fc.integer({ min, max });
const hundredths = (min, max) => int(min, max).map((value) => value / 100);

const ladder = (source, part) =>
  fc
    .array(
      fc.tuple(
        int(1, 4000),
        int(0, 200),
        int(0, 1).chain((on) => int(0, on * 300)),
      ),
      { minLength: 1, maxLength: 8 },
    )
    .map((steps) => {
      let [bidFrom, auctionFee, basisPoints] = [0, 0, 0];
      return steps.map(([width, rise, morePoints], position) => {
        auctionFee += rise;
        basisPoints += morePoints;
        const bidTo = position === steps.length - 1 ? null : bidFrom + width - 1;
        const band = { source, part, bidFrom, bidTo, auctionFee, percent: basisPoints / 100 };
        bidFrom += width;
        return band;
      });
    });

const anyRates = fc.record({
  fees: fc
    .tuple(
      ...SOURCES.flatMap((source) =>
        ["buyer", "internet", "gate"].map((part) => ladder(source, part)),
      ),
    )
    .map((ladders) => ladders.flat().reverse()),
  shipping: fc
    .tuple(int(1, 4000), int(600, 4000))
    .map(([inland, ocean]) => [
      { usState: "NJ", vehicleType: null, port: "Newark", inland, ocean },
    ]),
  terms: fc.record({
    bufferPercent: hundredths(0, 2500),
    fastestWeeks: fc.constant(6),
    slowestWeeks: fc.constant(9),
    oceanExtra: fc.record(Object.fromEntries(VEHICLE_TYPES.map((type) => [type, int(-500, 500)]))),
  }),
  customs: fc.constant({
    lowerExcisePerCc: 1.5,
    higherExcisePerCc: 4.5,
    lowerExciseUpToAge: 6,
    hybridDiscountPercent: 60,
    rightHandMultiplier: 3,
    rightHandElectricExcise: 3000,
    dutyPerCc: 0.05,
    dutyPercentPerYear: 5,
    fixedFees: 480,
    oldestRegistrableYear: 2013,
  }),
  lari: fc.record({ perDollar: hundredths(200, 350), asOf: fc.constant("2026-08-31") }),
});

const anyCar = fc.record({
  source: fc.constantFrom(...SOURCES),
  vehicleType: fc.constantFrom(...VEHICLE_TYPES),
  usState: fc.constant("NJ"),
  year: int(2005, 2028),
  engineCc: int(600, 6500),
  fuel: fc.constantFrom(...FUELS),
});
const anyBid = int(0, 40_000);
const holds = (...parts) => fc.assert(fc.property(...parts), RUNS);
const [rates] = fc.sample(anyRates, RUNS);
const sedan = { source: "A", vehicleType: "sedan", usState: "NJ" };

test("the total is the sum of five whole lines, in dollars and in lari", () => {
  holds(anyRates, anyCar, anyBid, fc.boolean(), (rates, car, bid, inLari) => {
    const { lines, total } = showQuote(
      fullQuoteFor(rates, car, bid, NOW),
      inLari ? rates.lari : null,
    );
    expect(lines.map((line) => line.key)).toEqual(LINE_KEYS);
    expect(lines.every((line) => Number.isInteger(line.amount))).toBe(true);
    expect(total).toBe(lines.reduce((sum, line) => sum + line.amount, 0));
  });
});

test("fee and buffer match exact arithmetic, rounded half up", () => {
  const share = (amount, percent) =>
    Number((BigInt(amount) * BigInt(Math.round(percent * 100)) + 5000n) / 10_000n);
  holds(anyRates, anyCar, anyBid, (rates, car, bid) => {
    const [, fee, inland, ocean, buffer] = quoteFor(rates, car, bid).lines.map(
      (line) => line.amount,
    );
    const bands = rates.fees.filter(
      (band) => band.source === car.source && band.bidFrom <= bid && bid <= (band.bidTo ?? bid),
    );
    expect(fee).toBe(
      bands.reduce((sum, band) => sum + band.auctionFee + share(bid, band.percent), 0),
    );
    expect(ocean).toBe(rates.shipping[0].ocean + rates.terms.oceanExtra[car.vehicleType]);
    expect(buffer).toBe(share(inland + ocean, rates.terms.bufferPercent));
  });
});

test("under any rates that can be published, a higher bid never costs less", () => {
  const slip = fc.tuple(fc.nat(), int(-300, 0));
  let refused = 0;
  holds(anyRates, anyCar, slip, (rates, car, [row, change]) => {
    expect(findRateProblems(rates)).toEqual([]);
    const fees = rates.fees.map((band, position) =>
      position === row % rates.fees.length
        ? { ...band, auctionFee: Math.max(0, band.auctionFee + change) }
        : band,
    );
    const edited = { ...rates, fees };
    if (findRateProblems(edited).length > 0) {
      refused++;
      return;
    }
    for (const bid of fees.map((band) => Math.max(1, band.bidFrom))) {
      expect(quoteFor(edited, car, bid).total).toBeGreaterThan(
        quoteFor(edited, car, bid - 1).total,
      );
    }
  });
  expect(refused).toBeGreaterThan(0);
  expect(refused).toBeLessThan(RUNS.numRuns);
});

test("the budget's bid fits and the next step does not", () => {
  const seen = new Set();
  holds(
    anyRates,
    anyCar,
    int(0, 90_000),
    fc.boolean(),
    fc.boolean(),
    (rates, car, amount, inLari, coversCustoms) => {
      const lari = inLari ? rates.lari : null;
      const costOf = (bid) =>
        showQuote(fullQuoteFor(rates, car, bid, NOW), lari)[
          coversCustoms ? "withCustoms" : "total"
        ];
      const answer = bidForBudget(rates, car, { amount, lari, coversCustoms }, NOW);
      seen.add(answer.obstacle ?? "bid");
      if (answer.obstacle === "noCustoms") expect(costOf(25)).toBeNull();
      else if (answer.obstacle) expect(costOf(25)).toBeGreaterThan(amount);
      else {
        expect(answer.bid % 25).toBe(0);
        expect(costOf(answer.bid)).toBeLessThanOrEqual(amount);
        expect(costOf(answer.bid + 25)).toBeGreaterThan(amount);
      }
    },
  );
  expect([...seen].sort()).toEqual(["bid", "noCustoms", "tooSmall"]);
});

test("a budget of exactly a bid's total gives that bid", () => {
  holds(anyRates, anyCar, int(1, 1600), (rates, car, steps) => {
    const budget = {
      amount: quoteFor(rates, car, steps * 25).total,
      lari: null,
      coversCustoms: false,
    };
    expect(bidForBudget(rates, car, budget, NOW)).toEqual({ bid: steps * 25 });
  });
});

test.each([
  [{ inland: null }, "inland"],
  [{ ocean: null }, "ocean"],
  [{ inland: null, ocean: null }, "shipping"],
  [{ usState: "NY" }, "shipping"],
  [{ vehicleType: "suv" }, "shipping"],
])("a rate with %j gives no quote, and names %s", (change, missing) => {
  const lacking = { ...rates, shipping: [{ ...rates.shipping[0], ...change }] };
  expect(quoteFor(lacking, sedan, 1000)).toMatchObject({ total: null, missing });
  expect(deliveredPriceOf(lacking, { ...sedan, currentBid: 0, saleAt: null }, NOW)).toEqual({
    total: null,
    withCustoms: null,
  });
  expect(
    bidForBudget(lacking, sedan, { amount: 9000, lari: null, coversCustoms: false }, NOW),
  ).toEqual({ obstacle: "noQuote", missing });
});

test("a type's own row wins over the state's general one, in either order, and takes no extra", () => {
  const rows = [
    rates.shipping[0],
    { usState: "NJ", vehicleType: "sedan", port: "", inland: 100, ocean: 900 },
  ];
  for (const shipping of [rows, rows.toReversed()]) {
    expect(quoteFor({ ...rates, shipping }, sedan, 0).lines.slice(2, 4)).toEqual([
      { key: "inland", amount: 100 },
      { key: "ocean", amount: 900 },
    ]);
  }
});

test("a comparison lists what was added, removed and changed, and ignores order", () => {
  const [first, ...rest] = rates.fees;
  const { fees, shipping, rules, count } = compareRates(rates, {
    ...rates,
    fees: [...rest, { ...first, auctionFee: 99_999 }],
    shipping: [{ ...rates.shipping[0], usState: "NY" }],
    customs: { ...rates.customs, fixedFees: 500 },
  });
  expect(fees).toMatchObject([{ before: first, after: { auctionFee: 99_999 } }]);
  expect(shipping).toMatchObject([
    { before: { usState: "NJ" }, after: null },
    { before: null, after: { usState: "NY" } },
  ]);
  expect(rules).toEqual([{ name: "fixedFees", before: 480, after: 500 }]);
  expect(count).toBe(4);
});
