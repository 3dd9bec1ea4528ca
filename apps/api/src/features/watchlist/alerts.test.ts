import { localeOf } from "@car-auction/locales/all";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { addLot } from "../../testing/lots";
import { startTestServer, type TestServer } from "../../testing/server";
import { publishLot, reviseLot } from "../../testing/watchlist";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ inMemory: false });
});
beforeEach(() => server.clock.set("2027-03-10T08:00Z"));
afterAll(() => server.stop());

const tbilisi = (dayAndTime) => new Date(`2027-03-${dayAndTime}+04:00`);

async function watch(overrides = {}, { settings = undefined, ...details } = {}) {
  const { api } = await server.buyer();
  const lot = await addLot(server.ctx, { saleAt: tbilisi("12T20:00"), ...overrides });
  if (settings) await api.watchlist.changeSettings(settings);
  await api.watchlist.star({ lotId: lot.id, ...details });
  const received = async () => (await api.notifications.list({})).items.toReversed();
  return {
    api,
    lot,
    received,
    names: async () => (await received()).map(({ notice }) => notice),
    revise: (changes) => reviseLot(server.ctx, lot.id, changes),
    async remindersBy(moment) {
      server.clock.set(moment);
      await server.settle();
      return (await received()).filter(({ type }) => type === "watchClosing").length;
    },
  };
}

const textOf = ({ notice, params }) =>
  localeOf("en").lookUp(`notices.${notice}.body`, params).replaceAll("\u00a0", " ");

describe("bidding closes soon", () => {
  test("comes once, the lead time before the close of bidding", async () => {
    const { remindersBy, received, lot, api } = await watch();
    expect(await remindersBy(tbilisi("12T17:59"))).toBe(0);
    expect(await remindersBy(tbilisi("12T18:00"))).toBe(1);
    await api.watchlist.unstar({ lotId: lot.id });
    await api.watchlist.star({ lotId: lot.id });
    await api.watchlist.changeSettings({ leadMinutes: 15 });
    expect(await remindersBy(tbilisi("12T18:50"))).toBe(1);

    const [reminder] = await received();
    expect(reminder.link).toBe(`/lots/${lot.id}`);
    expect(textOf(reminder)).toBe("2021 Toyota Camry: bid before Fri, 12 Mar, 19:00 UTC+4.");
  });

  test("each watcher of a lot gets their own lead time, also after changing it", async () => {
    const { remindersBy, lot } = await watch();
    const { api } = await server.buyer();
    await api.watchlist.star({ lotId: lot.id });
    await server.settle();
    await api.watchlist.changeSettings({ leadMinutes: 360 });

    expect(await remindersBy(tbilisi("12T13:00"))).toBe(0);
    expect((await api.notifications.list({})).items).toHaveLength(1);
    expect(await remindersBy(tbilisi("12T18:00"))).toBe(1);
    expect((await api.notifications.list({})).items).toHaveLength(1);
  });

  test("one that would fall at night comes the evening before", async () => {
    const { remindersBy } = await watch({ saleAt: tbilisi("13T03:00") });
    expect(await remindersBy(tbilisi("12T20:59"))).toBe(0);
    expect(await remindersBy(tbilisi("12T21:00"))).toBe(1);
    expect(await remindersBy(tbilisi("13T01:00"))).toBe(1);
  });

  test("follows a moved sale, and comes again if the sale moves afterwards", async () => {
    const { remindersBy, revise } = await watch();
    await server.settle();
    await revise({ saleAt: tbilisi("11T20:00") });
    expect(await remindersBy(tbilisi("11T18:00"))).toBe(1);
    await revise({ saleAt: tbilisi("15T20:00") });
    expect(await remindersBy(tbilisi("15T17:59"))).toBe(1);
    expect(await remindersBy(tbilisi("15T18:00"))).toBe(2);
  });

  test("a 5 pm Eastern sale is reminded of an hour sooner once US clocks go forward", async () => {
    const settings = { leadMinutes: 180 };
    const winter = await watch({ saleAt: new Date("2027-03-12T17:00-05:00") }, { settings });
    const summer = await watch({ saleAt: new Date("2027-03-15T17:00-04:00") }, { settings });
    expect(await winter.remindersBy(tbilisi("12T21:59"))).toBe(0);
    expect(await winter.remindersBy(tbilisi("12T22:00"))).toBe(1);
    expect(await summer.remindersBy(tbilisi("15T20:59"))).toBe(0);
    expect(await summer.remindersBy(tbilisi("15T21:00"))).toBe(1);
  });

  test("a buyer in New York is reminded at 9 pm on the night that their clocks change", async () => {
    const { remindersBy } = await watch(
      { saleAt: new Date("2027-03-14T09:00-04:00") },
      { settings: { timeZone: "America/New_York" } },
    );
    expect(await remindersBy("2027-03-13T20:59-05:00")).toBe(0);
    expect(await remindersBy("2027-03-13T21:00-05:00")).toBe(1);
  });

  test("a restart sends what fell due meanwhile, once, unless bidding has closed", async () => {
    const sent = await watch({ saleAt: tbilisi("12T19:30") });
    const missed = await watch({ saleAt: tbilisi("12T19:00") }, { settings: { leadMinutes: 15 } });
    const due = await watch();
    expect(await sent.remindersBy(tbilisi("12T17:30"))).toBe(1);

    await server.restart(() => server.clock.set(tbilisi("12T18:10")));
    const counts = [];
    for (const buyer of [sent, missed, due])
      counts.push(await buyer.remindersBy(tbilisi("12T18:10")));
    expect(counts).toEqual([1, 0, 1]);
    await due.revise({ status: "unlisted" });
    expect(await due.names()).toEqual(["watchClosing", "watchUnlisted"]);
  });

  test("none comes for a lot that was unstarred or has left the auction", async () => {
    const [unstarred, unlisted] = [await watch(), await watch()];
    await server.settle();
    await unstarred.api.watchlist.unstar({ lotId: unstarred.lot.id });
    await unlisted.revise({ status: "unlisted" });
    expect(await unstarred.remindersBy(tbilisi("12T18:30"))).toBe(0);
    expect(await unlisted.remindersBy(tbilisi("12T18:30"))).toBe(0);
  });
});

test("a sale date that is set, moved or taken away is told once each", async () => {
  const { revise, names, received, remindersBy } = await watch({ saleAt: null });
  await server.settle();
  for (const saleAt of [tbilisi("12T20:00"), tbilisi("12T20:00"), tbilisi("13T20:00"), null]) {
    await revise({ saleAt });
  }
  expect(await names()).toEqual(["watchSaleSet", "watchSaleMoved", "watchSalePostponed"]);
  expect(textOf((await received())[1])).toContain("Sat, 13 Mar, 20:00 UTC+4");
  await revise({ saleAt: tbilisi("14T20:00") });
  expect(await remindersBy(tbilisi("14T18:00"))).toBe(1);
});

test("the price passing the target is told once for each target", async () => {
  const { revise, received, api, lot } = await watch({}, { targetPrice: 2000 });
  for (const currentBid of [2000, 2025, 1900, 2100, 2500]) await revise({ currentBid });
  await api.watchlist.star({ lotId: lot.id, targetPrice: 3000 });
  await revise({ currentBid: 3100 });
  expect((await received()).map(textOf)).toEqual([
    "2021 Toyota Camry is at $2,025. Your target is $2,000.",
    "2021 Toyota Camry is at $3,100. Your target is $3,000.",
  ]);
});

test("a lot that drops in and out of the auction's list is told of once each way", async () => {
  const { revise, names, remindersBy } = await watch();
  for (const status of ["unlisted", "listed", "unlisted", "listed"]) {
    await revise({ status });
    await server.settle();
  }
  expect(await names()).toEqual(["watchUnlisted", "watchListedAgain"]);
  expect(await remindersBy(tbilisi("12T18:00"))).toBe(1);
});

describe("the same VIN is back", () => {
  test.each(["A", "B"])("is told once, for a new lot at source %s", async (source) => {
    const { lot, received } = await watch({ status: "closed" });
    const fresh = await publishLot(server.ctx, { source, vin: lot.vin });
    for (const status of ["unlisted", "listed"]) await reviseLot(server.ctx, fresh.id, { status });
    expect(await received()).toMatchObject([
      {
        type: "watchRelisted",
        params: { lotNumber: fresh.lotNumber },
        link: `/watchlist?relisted=${lot.id}`,
      },
    ]);
  });

  test("is not told for lots with no VIN, or for a sale that is already over", async () => {
    const [noVin, withVin] = [await watch({ vin: null }), await watch()];
    await publishLot(server.ctx, { vin: null });
    await publishLot(server.ctx, { vin: withVin.lot.vin, saleAt: tbilisi("01T20:00") });
    expect([await noVin.names(), await withVin.names()]).toEqual([[], []]);
  });
});

test("a real import keeps a watched lot that left the file, and alerts once", async () => {
  const [staff, { api }] = [await server.staff(), await server.buyer()];
  const upload = async (...lots) => {
    const header = "lotNumber,vin,year,make,model,usState,saleAt,currentBid";
    const rows = lots.map(
      ([number, serial, bid]) =>
        `${number},4T1B11HK0KU00000${serial},2021,Toyota,Camry,GA,2027-03-12T16:00:00Z,${bid}`,
    );
    const body = new FormData();
    body.set("source", "B");
    body.set("full", "true");
    body.set("file", new File([[header, ...rows].join("\n")], "lots.csv"));
    const url = `${server.url}/api/staff/lots/import`;
    const response = await fetch(url, { method: "POST", headers: staff.headers, body });
    expect(response.status).toBe(200);
  };
  await upload([30000001, 1, 900], [30000002, 2, 900]);
  await api.watchlist.star({ lotId: "B-30000001", note: "Keep me" });
  await api.watchlist.star({ lotId: "B-30000002", targetPrice: 1000 });
  for (const _ of [1, 2]) await upload([30000003, 1, 0], [30000002, 2, 1100]);

  const { items } = await api.notifications.list({});
  expect(items.map(({ type }) => type).sort()).toEqual([
    "watchPrice",
    "watchRelisted",
    "watchUnlisted",
  ]);
  expect((await api.watchlist.list()).items[1]).toMatchObject({
    note: "Keep me",
    lot: { id: "B-30000001", status: "unlisted", currentBid: 900 },
    relistedAs: { id: "B-30000003" },
  });
});
