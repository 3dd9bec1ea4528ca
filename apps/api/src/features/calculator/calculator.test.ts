import { MAX_SAVED_QUOTES } from "@car-auction/contract/calculator";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { publishSampleRates } from "../../testing/rates";
import { startTestServer } from "../../testing/server";
import { countRatesWaiting } from "./service";

const server = await startTestServer();
afterAll(() => server.stop());
const staff = (await server.staff()).api.staff.calculator;
const { calculator } = server.anonymous;
const car = { source: "A", vehicleType: "sedan", usState: "NJ" };
const getQuote = async (query) => {
  const response = await fetch(
    `${server.url}/api/calculator/quote?${new URLSearchParams({ ...car, ...query })}`,
  );
  return { status: response.status, ...(await response.json()) };
};

describe("a new installation", () => {
  test("has fees and customs rules, no tariff, and tells staff so", async () => {
    expect(await calculator.rates()).toMatchObject({
      id: 1,
      shipping: [],
      lari: null,
      isSample: false,
      customs: { fixedFees: 480 },
    });
    expect(await getQuote({ bid: 2000 })).toMatchObject({ status: 422, code: "NO_QUOTE" });
    expect((await countRatesWaiting(server.ctx)).count).toBe(2);
  });

  test("quotes once staff load a tariff and publish it, and not before", async () => {
    const file = new File(["State;Inland;Ocean\nNew Jersey;$325;$1,850\n"], "tariff.csv");
    const { shipping } = await staff.readSheet({ file, table: "shipping" });
    expect((await getQuote({ bid: 2000 })).status).toBe(422);

    await staff.publish({
      basedOn: 1,
      rates: { ...(await calculator.rates()), shipping },
      note: "First tariff",
    });
    expect(await getQuote({ bid: 2000, year: 2024, engineCc: 2000 })).toMatchObject({
      total: 5023,
      customs: null,
      rateVersionId: 2,
    });
    expect((await staff.versions({})).items).toMatchObject([
      { id: 2, note: "First tariff", publishedBy: "Test User" },
      { id: 1, publishedBy: null },
    ]);
    expect((await staff.version({ id: 1 })).shipping).toEqual([]);
    const sheet = await staff.exportSheet({ id: 2, table: "shipping", format: "csv" });
    expect(await sheet.text()).toContain("NJ,,,325,1850");
  });
});

describe("with the sample tariff", () => {
  beforeAll(() => publishSampleRates(server.ctx));

  test("a quote has five lines, their sum, and customs apart", async () => {
    expect(
      await getQuote({
        bid: 5000,
        year: 2017,
        engineCc: 2000,
        fuel: "petrol",
        arrival: "2027-06-01",
      }),
    ).toMatchObject({
      lines: [
        { key: "bid", amount: 5000 },
        { key: "auctionFee", amount: 905 },
        { key: "inland", amount: 325 },
        { key: "ocean", amount: 1850 },
        { key: "buffer", amount: 218 },
      ],
      total: 8298,
      customs: { exciseGel: 9000, dutyGel: 150, feesGel: 480, totalUsd: 3690 },
    });
  });

  test("without an arrival date, the age is the one nine weeks from today", async () => {
    const today = server.clock.now();
    server.clock.set("2027-11-15T00:00:00Z");
    const { customs, customsAtEdge } = await getQuote({ bid: 5000, year: 2021, engineCc: 2000 });
    server.clock.set(today);
    expect([customs.exciseGel, customsAtEdge.exciseGel]).toEqual([9000, 3000]);
  });

  test("a state with no rate gets no quote, and the answer names it", async () => {
    expect(await getQuote({ bid: 5000, usState: "SD" })).toMatchObject({
      status: 422,
      data: { missing: "shipping", usState: "SD", vehicleType: "sedan" },
    });
  });

  test.each([
    { bid: "" },
    { bid: -1 },
    { bid: 10.5 },
    { bid: "many" },
    { bid: 1e12 },
    { usState: "ZZ" },
    { year: 21 },
    { arrival: "2027-02-30" },
  ])("%j is refused, naming the field", async (query) => {
    const { status, data } = await getQuote({ bid: 1000, ...query });
    expect([status, data.issues[0].path]).toEqual([400, Object.keys(query)[0]]);
  });

  test("publishing refuses a gap, no change, an old base and a buyer", async () => {
    const rates = await calculator.rates();
    const publish = (changes, basedOn = rates.id, api = staff) =>
      api.publish({ basedOn, rates: { ...rates, ...changes } });
    await expect(publish({ fees: rates.fees.toSpliced(3, 1) })).rejects.toMatchObject({
      code: "RATES_INVALID",
      data: { problems: [{ table: "fees", row: 3, reason: "rates.gap" }] },
    });
    await expect(publish({ fees: [] })).rejects.toMatchObject({ code: "RATES_INVALID" });
    await expect(publish({})).rejects.toMatchObject({ code: "RATES_UNCHANGED" });
    await expect(publish({ lari: null }, rates.id - 1)).rejects.toMatchObject({
      code: "RATES_OUTDATED",
    });
    const buyer = await server.buyer();
    await expect(
      publish({ lari: null }, rates.id, buyer.api.staff.calculator),
    ).rejects.toMatchObject({ status: 403 });
    expect((await calculator.rates()).id).toBe(rates.id);
  });

  test("of two people publishing at once, one is told to look again", async () => {
    const rates = await calculator.rates();
    const outcomes = await Promise.allSettled(
      [2.7, 2.8].map((perDollar) =>
        staff.publish({
          basedOn: rates.id,
          rates: { ...rates, lari: { perDollar, asOf: "2027-01-05" } },
        }),
      ),
    );
    expect(outcomes.flatMap((outcome) => outcome.reason?.code ?? [])).toEqual(["RATES_OUTDATED"]);
    expect(await calculator.rates()).toMatchObject({ id: rates.id + 1, isSample: true });
  });

  test("a refused sheet's message names the row and the cause", async () => {
    const file = new File(["bid_from,bid_to,fee_usd\n0,99,1\n200,,25\n"], "fees.csv");
    await expect(staff.readSheet({ file, table: "fees" })).rejects.toThrow(
      "The sheet was refused at row 3. There is a gap: no band covers bids from $100 to $199.",
    );
    const large = new File([Buffer.alloc(1024 * 1024 + 1)], "fees.csv");
    await expect(staff.readSheet({ file: large, table: "fees" })).rejects.toMatchObject({
      status: 413,
    });
  });

  test("saved quotes are their owner's alone", async () => {
    const [owner, other] = [
      (await server.buyer()).api.calculator,
      (await server.buyer()).api.calculator,
    ];
    const { id } = await owner.save({ name: " Camry ", bid: 5000, car });
    expect((await owner.saved()).items).toMatchObject([
      { id, name: "Camry", savedTotal: 8298, car },
    ]);
    expect((await other.saved()).items).toEqual([]);
    await expect(other.remove({ id })).rejects.toMatchObject({ status: 404 });
    await expect(owner.save({ name: "Gone", bid: 5000, car, lotId: "A-1" })).rejects.toMatchObject({
      status: 404,
    });
    await owner.remove({ id });
    expect((await owner.saved()).items).toEqual([]);
  });

  test("saves that arrive together stop at the limit", async () => {
    const owner = (await server.buyer()).api.calculator;
    const outcomes = await Promise.allSettled(
      Array.from({ length: MAX_SAVED_QUOTES + 2 }, (_, bid) =>
        owner.save({ name: "Quote", bid, car }),
      ),
    );
    expect(outcomes.flatMap((outcome) => outcome.reason?.code ?? [])).toEqual([
      "TOO_MANY_QUOTES",
      "TOO_MANY_QUOTES",
    ]);
  });

  test("the sample mark goes with the sample tariff", async () => {
    const rates = await calculator.rates();
    const shipping = rates.shipping.map((rate) => ({ ...rate, ocean: rate.ocean + 100 }));
    expect(
      (await staff.publish({ basedOn: rates.id, rates: { ...rates, shipping } })).isSample,
    ).toBe(false);
  });
});
