import { DAY, HOUR } from "@car-auction/rules/time";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { insertLots, sampleLots } from "../../demo/sample-lots";
import { inTransaction } from "../../platform/database/transaction";
import { addLot } from "../../testing/lots";
import { fundDeposit } from "../../testing/money";
import { publishSampleRates } from "../../testing/rates";
import { startTestServer, type TestServer, type TestUser } from "../../testing/server";
import { reactToFinishedImport } from "../imports/service";
import { changeLot, lockLot, toLot } from "../lots/service";

let server: TestServer;
let buyer: TestUser;

beforeAll(async () => {
  server = await startTestServer({ inMemory: false });
  server.clock.set("2027-03-01T08:00:00Z");
  buyer = await server.buyer();
  await publishSampleRates(server.ctx);
});
afterAll(() => server.stop());

const get = (params: string) =>
  fetch(`${server.url}/api/lots?${params}`, { headers: buyer.headers });
const search = async (params: string) =>
  (await (await get(params)).json()) as Awaited<ReturnType<TestUser["api"]["search"]["lots"]>>;
const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
const change = (id: string, changes: Parameters<typeof changeLot>[2]) =>
  inTransaction(server.ctx, async (tx) => changeLot(tx, await lockLot(tx, id), changes));

describe("GET /lots", () => {
  test("needs a session", async () => {
    expect((await fetch(`${server.url}/api/lots`)).status).toBe(401);
  });

  test("gives each lot as its own page does", async () => {
    const lot = await addLot(server.ctx, {
      make: "Škoda",
      model: 'Octavia "RS"',
      trim: "2.0\\TSI\t4x4",
      city: "O'Fallon, West",
      titleFlags: ["history", "flood"],
      vin: null,
      saleAt: null,
      hasKeys: null,
    });
    expect((await search("make=skoda")).items).toMatchObject([toLot(lot)]);
  });

  test("takes one value, repeated values and joined values, in any case, and ignores blanks", async () => {
    await addLot(server.ctx, { make: "Volvo", model: "XC60", usState: "TX" });
    await addLot(server.ctx, { make: "Volvo", model: "XC-60", usState: "NJ", source: "B" });
    await addLot(server.ctx, { make: "Saab", model: "9-3", usState: "TX" });

    expect(
      (await search("make=Volvo&model=xc60&yearTo=&odometerMax=&sort=&query=&page=")).total,
    ).toBe(2);
    expect((await search("make=Volvo&make=Saab")).total).toBe(3);
    expect((await buyer.api.search.lots({ make: ["Volvo", "Saab"] })).total).toBe(3);
    const { total, facets } = await search("make=volvo,SAAB&usState=tx");
    expect(total).toBe(2);
    expect(facets).toMatchObject({ usState: { TX: 2, NJ: 1 }, source: { A: 2 } });
    expect(facets.model).toEqual({ "XC-60": 1, "9-3": 1 });
  });

  test.each([
    ["yearFrom=soon", "INVALID_INPUT", "yearFrom"],
    ["damage=scratched", "INVALID_INPUT", "damage.0"],
    ["saleFrom=2027-02-30", "INVALID_INPUT", "saleFrom"],
    ["page=0", "INVALID_INPUT", "page"],
    [`query=${"x".repeat(201)}`, "INVALID_INPUT", "query"],
    ["cursor=nonsense", "BAD_CURSOR", undefined],
  ])("refuses bad input %#", async (params, code, path) => {
    const response = await get(params);
    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ code, data: path ? { issues: [{ path }] } : {} });
  });

  test("reads sale days in the buyer's zone, across a change of clocks", async () => {
    const sellingAt = (moment: string) =>
      addLot(server.ctx, { make: "Fiat", saleAt: new Date(moment) });
    const late = await sellingAt("2027-03-15T03:59:00Z");
    const next = await sellingAt("2027-03-15T04:00:00Z");
    const on = async (day: string, zone = "") =>
      idsOf(await search(`make=Fiat&saleFrom=${day}&saleTo=${day}&timeZone=${zone}`));

    expect(await on("2027-03-14", "America/New_York")).toEqual([late.id]);
    expect(await on("2027-03-15", "America/New_York")).toEqual([next.id]);
    expect(await on("2027-03-14")).toEqual([]);
    expect(await on("2027-03-15")).toEqual([late.id, next.id]);
    await expect(
      buyer.api.search.lots({ saleFrom: "2027-03-02", timeZone: "Mars/Olympus" }),
    ).rejects.toMatchObject({ code: "UNKNOWN_TIME_ZONE" });
  });

  test("hides a lot once its sale has passed, unless asked for by VIN or lot number", async () => {
    const saleAt = new Date(server.ctx.clock.now().getTime() + HOUR);
    const lot = await addLot(server.ctx, { make: "Lotus", saleAt });
    expect((await search("query=lotus")).total).toBe(1);

    server.clock.advance(HOUR);
    expect((await search("query=lotus")).total).toBe(0);
    expect(idsOf(await search(`query=${lot.vin}`))).toEqual([lot.id]);
    expect(idsOf(await search(`query=${lot.lotNumber}`))).toEqual([lot.id]);
  });

  test("repeats and skips no lot between pages while prices move", async () => {
    const ids = [];
    for (let step = 1; step <= 35; step++) {
      ids.push((await addLot(server.ctx, { make: "Opel", currentBid: step * 100 })).id);
    }
    const request = { make: "Opel", sort: "currentBid" } as const;
    const first = await buyer.api.search.lots(request);
    await change(ids[0] as string, { currentBid: 9000 });
    await change(ids[34] as string, { currentBid: 50 });
    const second = await buyer.api.search.lots({ ...request, cursor: first.nextCursor ?? "" });

    expect([...idsOf(first), ...idsOf(second)]).toEqual(ids);
    expect(second.items.at(-1)?.currentBid).toBe(50);
    expect(second.nextCursor).toBeNull();
    expect(idsOf(await search("make=Opel&sort=currentBid&page=2")).at(-1)).toBe(ids[0]);
  });

  test("names the filters whose removal finds lots", async () => {
    await addLot(server.ctx, { make: "Genesis", year: 2020, usState: "CA" });
    await addLot(server.ctx, { make: "Genesis", year: 2020, usState: "CA" });
    await addLot(server.ctx, { make: "Genesis", year: 2016, usState: "WY" });

    expect((await search("make=Genesis&yearFrom=2019&usState=WY")).waysOut).toEqual([
      { drop: "usState", total: 2 },
      { drop: "year", total: 1 },
    ]);
    expect((await search("query=genesis qqqq")).waysOut).toEqual([
      { drop: "query", keep: "genesis", total: 3 },
    ]);
  });

  test("prices lots as the calculator does, and follows new rates", async () => {
    const lot = await addLot(server.ctx, { make: "Alpina", currentBid: 4000 });
    const quote = () =>
      buyer.api.calculator.quote({ bid: 4025, source: "A", vehicleType: "sedan", usState: "GA" });
    const { total } = await quote();
    expect(idsOf(await search(`make=Alpina&deliveredFrom=${total}&deliveredTo=${total}`))).toEqual([
      lot.id,
    ]);

    const { terms } = await buyer.api.calculator.rates();
    await publishSampleRates(server.ctx, { terms: { ...terms, bufferPercent: 40 } });
    expect((await search(`make=Alpina&deliveredTo=${total}`)).total).toBe(0);
    expect((await search("make=Alpina")).items[0]?.delivered).toBe((await quote()).total);
  });
});

test("a restarted server finds the same lots", async () => {
  await insertLots(server.ctx, sampleLots(200, server.ctx.clock.now()));
  const { items, total, facets } = await search("make=Toyota,BMW,Skoda&sort=-delivered");
  await server.restart();
  expect(total).toBeGreaterThan(30);
  expect(await search("make=Toyota,BMW,Skoda&sort=-delivered")).toMatchObject({
    items,
    total,
    facets,
  });
});

test("similar lots are open ones of the same model, nearest in age first", async () => {
  const giulia = (year: number, more = {}) =>
    addLot(server.ctx, { make: "Alfa Romeo", model: "Giulia", year, ...more });
  const lot = await giulia(2020);
  const far = await giulia(2016);
  const near = await giulia(2021);
  await giulia(2020, { status: "withdrawn" });
  const sibling = await giulia(2020, { model: "Giulietta" });

  const similar = idsOf(await buyer.api.search.similar({ id: lot.id }));
  expect(similar.slice(0, 3)).toEqual([near.id, far.id, sibling.id]);
  await expect(buyer.api.search.similar({ id: "A-0" })).rejects.toMatchObject({ status: 404 });
});

describe("saved searches", () => {
  test("are kept once, counted, limited and private", async () => {
    const { api } = await server.buyer();
    await addLot(server.ctx, { make: "Rivian" });
    const saved = await api.search.save({ name: "One", search: { make: ["Rivian", "Lucid"] } });
    await api.search.save({ name: "Two", search: { make: ["Lucid", "Rivian"], sort: "-year" } });
    expect((await api.search.saved()).items).toMatchObject([
      { id: saved.id, name: "Two", total: 1 },
    ]);

    await expect(buyer.api.search.forget({ id: saved.id })).rejects.toMatchObject({ status: 404 });
    await expect(api.search.save({ name: "All", search: {} })).rejects.toMatchObject({
      code: "SEARCH_IS_EMPTY",
    });
    const save = (yearFrom: number) =>
      api.search.save({ name: "Year", search: { yearFrom, hasKeys: true } });
    for (let year = 2031; year < 2060; year++) await save(year);
    await expect(save(2060)).rejects.toMatchObject({ code: "TOO_MANY_SAVED_SEARCHES" });
    await api.search.forget({ id: saved.id });
    await expect(save(2060)).resolves.toMatchObject({ alerts: true });
  });

  test("bring one notification after an import, counting only its new matches", async () => {
    const keen = await server.buyer();
    await fundDeposit(server.ctx, keen.id, 500);
    await keen.api.search.save({
      name: "Cheap",
      search: { query: "polestar", withinMaxBid: true },
    });
    await keen.api.search.save({ name: "Other", search: { query: "bugatti" } });
    const muted = await keen.api.search.save({ name: "Muted", search: { make: ["Polestar"] } });
    await keen.api.search.setAlerts({ id: muted.id, alerts: false });
    await addLot(server.ctx, { make: "Polestar" });

    server.clock.advance(DAY);
    const startedAt = server.ctx.clock.now();
    for (const currentBid of [1000, 4975, 5000])
      await addLot(server.ctx, { make: "Polestar", currentBid });
    const summary = {
      id: "first",
      source: "A",
      startedAt,
      added: 3,
      updated: 0,
      unlisted: 0,
    } as const;
    for (const _ of ["once", "retried"]) {
      await inTransaction(server.ctx, (tx) => reactToFinishedImport(tx, summary));
      await server.settle();
    }

    const { items } = await keen.api.notifications.list({});
    expect(items.filter(({ type }) => type === "savedSearch")).toMatchObject([
      {
        params: { name: "Cheap", count: 2 },
        link: "/?query=polestar&withinMaxBid=true&sort=-listedAt",
      },
    ]);
  });
});
