import { after, DAY } from "@car-auction/rules/time";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { fundedBuyer } from "../../testing/bids";
import { addLot } from "../../testing/lots";
import { startTestServer, type TestServer } from "../../testing/server";
import { fillWatchlist, publishLot, reviseLot } from "../../testing/watchlist";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const inDays = (days) => after(server.clock.now(), days * DAY);
const idsIn = ({ items }) => items.map((item) => item.lotId);

test("PUT and DELETE need no body, and are harmless twice", async () => {
  const { headers } = await server.buyer();
  const lot = await addLot(server.ctx);
  const call = async (method) => {
    const response = await fetch(`${server.url}/api/watchlist/${lot.id}`, { method, headers });
    return [response.status, idsIn(await response.json())];
  };
  expect([await call("PUT"), await call("PUT")]).toEqual(Array(2).fill([200, [lot.id]]));
  expect([await call("DELETE"), await call("DELETE")]).toEqual(Array(2).fill([200, []]));
});

test("an unknown lot is a 404", async () => {
  const { watchlist } = (await server.buyer()).api;
  const missing = { status: 404, code: "LOT_NOT_FOUND" };
  await expect(watchlist.star({ lotId: "A-1" })).rejects.toMatchObject(missing);
  await expect(watchlist.unstar({ lotId: "A-1" })).rejects.toMatchObject(missing);
});

test("lists by sale date, then undated lots, then ended ones as last known", async () => {
  const { watchlist } = (await server.buyer()).api;
  const ended = await addLot(server.ctx, { saleAt: inDays(1) });
  const undated = await addLot(server.ctx, { saleAt: null });
  const later = await addLot(server.ctx, { saleAt: inDays(9) });
  const soon = await addLot(server.ctx, { saleAt: inDays(2) });
  for (const lot of [ended, undated, later, soon]) await watchlist.star({ lotId: lot.id });
  await reviseLot(server.ctx, ended.id, { currentBid: 2500, status: "unlisted" });

  const list = await watchlist.list();
  expect(idsIn(list)).toEqual([soon.id, later.id, undated.id, ended.id]);
  expect(list.items[3].bidWhenAdded).toBe(1000);
  expect(list.items[3].lot).toEqual(await (await server.buyer()).api.lots.get({ id: ended.id }));
});

test("a note and a target are private, and change only when sent", async () => {
  const [owner, other] = [await server.buyer(), await server.buyer()];
  const { id: lotId } = await addLot(server.ctx);
  const note = "ბამპერი <b>OK</b>; 'проверить' \\ \"раму\"\nline two";
  await owner.api.watchlist.star({ lotId, note, targetPrice: 4000 });
  await other.api.watchlist.star({ lotId });
  await other.api.watchlist.unstarMany({ lotIds: [lotId] });

  const [kept] = (await owner.api.watchlist.star({ lotId })).items;
  expect(kept).toMatchObject({ note, targetPrice: 4000 });
  const [cleared] = (await owner.api.watchlist.star({ lotId, targetPrice: null })).items;
  expect(cleared).toMatchObject({ note, targetPrice: null });
  const [theirs] = (await other.api.watchlist.star({ lotId })).items;
  expect(theirs).toMatchObject({ note: "", targetPrice: null });
});

test.each([{ note: "x".repeat(501) }, { targetPrice: 0 }, { targetPrice: 10.5 }])(
  "refuses bad details and stars nothing (%#)",
  async (details) => {
    const { watchlist } = (await server.buyer()).api;
    const { id: lotId } = await addLot(server.ctx);
    await expect(watchlist.star({ lotId, ...details })).rejects.toMatchObject({ status: 400 });
    expect((await watchlist.list()).items).toEqual([]);
  },
);

test("a star made offline keeps its own time and price, and a repeat does not move them", async () => {
  const { watchlist } = (await server.buyer()).api;
  const { id: lotId } = await addLot(server.ctx);
  const original = { addedAt: inDays(-1).toISOString(), bidWhenAdded: 700 };
  await watchlist.star({ lotId, ...original });
  const { items } = await watchlist.star({ lotId, bidWhenAdded: 900 });
  expect(items).toMatchObject([original]);
});

test("the 1,001st lot is refused with the limit named, even in a race", async () => {
  const buyer = await server.buyer();
  const { watchlist } = buyer.api;
  const watched = await fillWatchlist(server.ctx, buyer.id, 999);
  const extra = [await addLot(server.ctx), await addLot(server.ctx), await addLot(server.ctx)];

  const results = await Promise.allSettled(extra.map((lot) => watchlist.star({ lotId: lot.id })));
  const refusals = results.flatMap((result) => result.reason ?? []);
  expect(refusals).toMatchObject(Array(2).fill({ code: "WATCHLIST_FULL", data: { limit: 1000 } }));
  expect(refusals[0].message).toContain("1,000");

  const relisted = await publishLot(server.ctx, { vin: watched[0].vin });
  await watchlist.star({ lotId: watched[0].id, note: "A full list can still be edited" });
  const moved = await watchlist.move({ lotId: watched[0].id, toLotId: relisted.id });
  expect(moved.items).toHaveLength(1000);
  const cleared = await watchlist.unstarMany({ lotIds: idsIn(moved) });
  expect(cleared.items).toEqual([]);
});

describe("moving a star", () => {
  async function relistedCar() {
    const { watchlist } = (await server.buyer()).api;
    const old = await addLot(server.ctx, { status: "unlisted" });
    await watchlist.star({ lotId: old.id, note: "Check the frame", targetPrice: 4000 });
    const fresh = await publishLot(server.ctx, { source: "B", vin: old.vin, currentBid: 300 });
    return { watchlist, old, fresh, move: { lotId: old.id, toLotId: fresh.id } };
  }

  test("takes the note and target along, and is safe to repeat", async () => {
    const { watchlist, fresh, move } = await relistedCar();
    expect((await watchlist.list()).items[0].relistedAs.id).toBe(fresh.id);
    await watchlist.move(move);
    expect((await watchlist.move(move)).items).toMatchObject([
      { lotId: fresh.id, note: "Check the frame", targetPrice: 4000, bidWhenAdded: 300 },
    ]);
  });

  test("onto a starred lot keeps both notes", async () => {
    const { watchlist, fresh, move } = await relistedCar();
    await watchlist.star({ lotId: fresh.id, note: "New photos", targetPrice: 3500 });
    expect((await watchlist.move(move)).items).toMatchObject([
      { note: "New photos\nCheck the frame", targetPrice: 3500 },
    ]);
  });

  test("is refused for another car, or a star that is not the buyer's", async () => {
    const { watchlist, old, move } = await relistedCar();
    const other = await addLot(server.ctx);
    await expect(watchlist.move({ lotId: old.id, toLotId: other.id })).rejects.toMatchObject({
      code: "NOT_THE_SAME_CAR",
    });
    const stranger = await server.buyer();
    await expect(stranger.api.watchlist.move(move)).rejects.toMatchObject({ status: 404 });
    expect(idsIn(await watchlist.list())).toEqual([old.id]);
  });

  test("is offered on a lot starred after it ended, until the new lot ends too", async () => {
    const { old, fresh } = await relistedCar();
    const { watchlist } = (await server.buyer()).api;
    expect((await watchlist.star({ lotId: old.id })).items[0].relistedAs.id).toBe(fresh.id);
    await reviseLot(server.ctx, fresh.id, { status: "closed" });
    expect((await watchlist.list()).items[0].relistedAs).toBeNull();
  });
});

test("settings start at an hour in Tbilisi, change one at a time, and refuse an unknown zone", async () => {
  const { watchlist } = (await server.buyer()).api;
  expect(await watchlist.settings()).toEqual({ leadMinutes: 60, timeZone: "Asia/Tbilisi" });
  await watchlist.changeSettings({ leadMinutes: 180 });
  await watchlist.changeSettings({ timeZone: "Europe/Berlin" });
  await expect(watchlist.changeSettings({ timeZone: "Mars/Olympus" })).rejects.toMatchObject({
    code: "UNKNOWN_TIME_ZONE",
  });
  expect(await watchlist.settings()).toEqual({ leadMinutes: 180, timeZone: "Europe/Berlin" });
});

test("standing holds the buyer's own bids and reports, for starred lots only", async () => {
  const [buyer, rival] = [await fundedBuyer(server, 1000), await fundedBuyer(server)];
  const [starred, other] = [await addLot(server.ctx), await addLot(server.ctx)];
  await buyer.api.watchlist.star({ lotId: starred.id });
  for (const { id, vin } of [starred, other]) {
    await buyer.api.bids.place({ lotId: id, maxAmount: 2000 });
    await buyer.api.reports.order({ vin });
  }
  await rival.api.bids.place({ lotId: starred.id, maxAmount: 3000 });

  expect(await buyer.api.watchlist.standing()).toMatchObject({
    bids: [{ lotId: starred.id, maxAmount: 2000, status: "outbid" }],
    reports: [{ vin: starred.vin }],
  });
  expect(await rival.api.watchlist.standing()).toEqual({ bids: [], reports: [] });
});

test("the list needs a session", async () => {
  await expect(server.anonymous.watchlist.list()).rejects.toMatchObject({ status: 401 });
});
