import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { createServer, request, type ServerResponse } from "node:http";
import { join } from "node:path";
import { after, DAY, MINUTE } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { inTransaction } from "../../platform/database/transaction";
import { fundedBuyer, winLot } from "../../testing/bids";
import { BID, copartCsv, copartDay, SALE_DATE, uploadLots } from "../../testing/lot-files";
import { startTestServer, type TestServer, type TestUser } from "../../testing/server";
import { appearances } from "../appearances/tables";
import { changeLot, getLot, lockLot, reactToLotChanges } from "../lots/service";
import { countImportsWaiting, onImportFinished } from "./service";

const FEED_KEY = "member-key-000";
let server: TestServer;
let staff: TestUser;
let answerFeed: (response: ServerResponse) => void;
let feedCalls = 0;
const feed = createServer((_, response) => {
  feedCalls++;
  answerFeed(response);
});

beforeAll(async () => {
  await once(feed.listen(0, "127.0.0.1"), "listening");
  server = await startTestServer({
    env: { LOT_FEED_B_URL: `http://127.0.0.1:${feed.address().port}/lots?key=${FEED_KEY}` },
  });
  staff = await server.staff();
});
afterAll(async () => {
  await server.stop();
  feed.close();
});

const upload = (contents, fields?) => uploadLots(server.url, staff.headers, contents, fields);
const lot = (lotNumber, source = "A") => getLot(server.ctx, `${source}-${lotNumber}`);
const appearancesOf = (vin) =>
  server.ctx.db
    .select()
    .from(appearances)
    .where(eq(appearances.vin, vin))
    .orderBy(appearances.listedAt);
const inDays = (days) => copartDay(after(server.clock.now(), days * DAY));
const vinOf = (lotNumber) => `2HKRW2H50LH${String(lotNumber).padStart(6, "0")}`;

/** Imports one lot's row, written just now. */
const file = (lotNumber, cells = {}) =>
  upload(
    copartCsv([
      {
        "Lot number": lotNumber,
        VIN: vinOf(lotNumber),
        "Last Updated Time": server.clock.now().toISOString(),
        ...cells,
      },
    ]),
  );

const atDesk = (lotNumber, changes) =>
  inTransaction(server.ctx, async (tx) =>
    reactToLotChanges(tx, [await changeLot(tx, await lockLot(tx, `A-${lotNumber}`), changes)]),
  );

async function skipDays(days) {
  server.clock.advance(days * DAY);
  staff = await server.staff();
}

test("an upload adds lots, then writes only what changed", async () => {
  const summaries = [];
  onImportFinished(server.ctx, async (_, summary) => summaries.push(summary));
  const rows = [
    { "Lot number": 1 },
    { "Lot number": 2 },
    { "Lot number": 3, "Vehicle Type": "L", "Body Style": "TRAILER" },
  ];
  const first = await upload(copartCsv(rows));
  expect(first).toMatchObject({
    added: 2,
    updated: 0,
    unchanged: 0,
    skipped: [{ line: 4, reason: expect.stringContaining("TRAILER") }],
  });
  const untouched = await lot(1);

  const second = await upload(copartCsv(rows.with(1, { "Lot number": 2, [BID]: "750.0" })));
  expect(second).toMatchObject({ added: 0, updated: 1, unchanged: 1 });
  expect(await lot(1)).toEqual(untouched);
  expect(await staff.api.lots.get({ id: "A-2" })).toMatchObject({ make: "Honda", currentBid: 750 });
  expect(summaries).toMatchObject([{ added: 2 }, { added: 0, updated: 1 }]);

  const georgian = await server.staff(["operator"], { language: "ka" });
  const { items } = await georgian.api.staff.imports.skipped({ id: first.id });
  expect(items).toMatchObject([
    { line: 4, lotNumber: "3", reason: expect.stringContaining("ფურგონი") },
  ]);
});

test("a refused upload changes no lot and leaves no file behind", async () => {
  const csv = copartCsv([{ "Lot number": 11 }, { "Lot number": 12 }]);
  expect(await upload(csv.slice(0, -150))).toMatchObject({
    httpStatus: 400,
    message: expect.stringContaining("line 3"),
  });
  expect(await upload(csv, {})).toMatchObject({ httpStatus: 400, code: "IMPORT_NO_SOURCE" });
  const buyer = await server.buyer();
  expect(await uploadLots(server.url, buyer.headers, csv)).toMatchObject({ httpStatus: 403 });

  const url = `${server.url}/api/staff/lots/import`;
  const headers = { ...staff.headers, "content-type": "multipart/form-data; boundary=edge" };
  const unclosed = `--edge\r\nContent-Disposition: form-data; name="source"\r\n\r\nA\r\n--edge\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n${csv}`;
  const broken = await fetch(url, { method: "POST", headers, body: unclosed });
  expect(await broken.json()).toMatchObject({ code: "IMPORT_TRANSFER_BROKE" });

  const huge = request(url, {
    method: "POST",
    headers: { ...headers, "content-length": 600 * 2 ** 20 },
  });
  huge.on("error", () => {}).flushHeaders();
  expect((await once(huge, "response"))[0].statusCode).toBe(413);
  huge.destroy();

  await expect(lot(11)).rejects.toMatchObject({ code: "LOT_NOT_FOUND" });
  expect(await readdir(join(server.dataDir, "staging"))).toEqual([]);
});

test("columns that a file lacks keep their values", async () => {
  await file(15, { [SALE_DATE]: inDays(5) });
  const before = await lot(15);
  await upload("lotNumber,year,make,model,usState,odometer\n15,2020,Honda,CRV,GA,50000\n");
  expect(await lot(15)).toEqual({ ...before, odometer: 50000, cachedAt: expect.any(Date) });
});

describe("what the desk did survives a later file", () => {
  test("a sale date, until the auction gives a new one", async () => {
    await file(21);
    const saleAt = after(server.clock.now(), 3 * DAY);
    await atDesk(21, { saleAt });
    await file(21, { Odometer: 41300 });
    expect(await lot(21)).toMatchObject({ saleAt, odometer: 41300 });
    await file(21, { [SALE_DATE]: inDays(6) });
    expect(copartDay((await lot(21)).saleAt)).toBe(inDays(6));
  });

  test("a price, against an older file and a lower bid", async () => {
    const writtenEarlier = server.clock.now().toISOString();
    await file(22, { "Last Updated Time": writtenEarlier });
    await atDesk(22, { currentBid: 2000 });
    await file(22, { [BID]: "2500.0", "Last Updated Time": writtenEarlier });
    server.clock.advance(MINUTE);
    expect((await lot(22)).currentBid).toBe(2000);
    await file(22, { [BID]: "900.0" });
    expect((await lot(22)).currentBid).toBe(2000);
    await file(22, { [BID]: "2100.0" });
    expect((await lot(22)).currentBid).toBe(2100);
    const { skipped } = await file(22, { "Last Updated Time": writtenEarlier });
    expect(skipped).toMatchObject([{ code: "outdated" }]);
  });

  test.each([
    [23, "closed"],
    [24, "withdrawn"],
  ])(
    "lot %i stays %s until it is offered again, as a new appearance",
    async (lotNumber, status) => {
      await file(lotNumber, { [SALE_DATE]: inDays(2) });
      await atDesk(lotNumber, { status, currentBid: 4000 });
      await file(lotNumber, { [SALE_DATE]: inDays(2), [BID]: "4500.0" });
      expect(await lot(lotNumber)).toMatchObject({ status, currentBid: 4000 });

      await skipDays(4);
      await file(lotNumber, { [SALE_DATE]: inDays(3), [BID]: "0.0" });
      expect(await appearancesOf(vinOf(lotNumber))).toMatchObject([
        { status, currentBid: 4000 },
        { status: "listed", currentBid: 0 },
      ]);
    },
  );

  test("a lot that our buyer won is never reopened", async () => {
    await file(25, { [SALE_DATE]: inDays(2) });
    await winLot(server, await server.buyer(), await lot(25));
    const won = await lot(25);
    await skipDays(4);
    await file(25, { [SALE_DATE]: inDays(3), Odometer: 1 });
    expect(await lot(25)).toEqual(won);
  });
});

test("a reused lot number starts afresh, unless the earlier car has bids", async () => {
  const otherCar = { VIN: "1FTEW1EP5KF000002", Make: "FORD", "Model Detail": "F150", Trim: "" };
  await file(31, { [SALE_DATE]: inDays(3) });
  await file(32, { [SALE_DATE]: inDays(3) });
  await (await fundedBuyer(server)).api.bids.place({ lotId: "A-32", maxAmount: 1000 });

  expect(await file(31, otherCar)).toMatchObject({ updated: 1 });
  expect(await lot(31)).toMatchObject({ model: "F-150", trim: null });
  expect(await appearancesOf(vinOf(31))).toMatchObject([{ model: "CR-V" }]);
  expect(await file(32, otherCar)).toMatchObject({
    unchanged: 0,
    skipped: [{ line: 2, code: "numberTaken" }],
  });
  expect(await lot(32)).toMatchObject({ model: "CR-V" });
});

test("a watched lot's number is not given to another car", async () => {
  await file(33, { [SALE_DATE]: inDays(3) });
  const buyer = await server.buyer();
  await buyer.api.watchlist.star({ lotId: "A-33" });
  expect(await file(33, { VIN: "1FTEW1EP5KF000003", Make: "FORD" })).toMatchObject({
    skipped: [{ code: "numberTaken" }],
  });
  expect((await buyer.api.watchlist.list()).items).toMatchObject([{ lot: { vin: vinOf(33) } }]);
});

test("a corrected VIN takes its appearance along", async () => {
  await file(35, { VIN: vinOf(36) });
  await file(35);
  expect(await appearancesOf(vinOf(36))).toEqual([]);
  expect(await appearancesOf(vinOf(35))).toHaveLength(1);
});

const iaaCsv = (lotNumbers, extra = "") =>
  `stockNumber,year,make,model,locationState\n${lotNumbers.map((lotNumber) => `${lotNumber},2019,KIA,SOUL,TX\n`).join("")}${extra}`;

test("a full listing unlists what it lacks, and a far smaller one waits for staff", async () => {
  const full = { source: "B", full: "true" };
  await upload(iaaCsv([1, 2, 3, 4, 5, 6, 7]), { source: "B" });
  expect(await upload(iaaCsv([1]), { source: "B" })).toMatchObject({ unlisted: 0 });
  expect(await upload(iaaCsv([1, 2, 3, 4, 5], "6,soon,KIA,SOUL,TX\n"), full)).toMatchObject({
    unlisted: 1,
  });
  const statuses = async (...lotNumbers) =>
    Promise.all(lotNumbers.map(async (at) => (await lot(at, "B")).status));
  expect(await statuses(6, 7)).toEqual(["listed", "unlisted"]);
  expect((await lot(2)).status).toBe("listed");

  const replaced = await upload(iaaCsv([1]), full);
  const held = await upload(iaaCsv([1, 7]), full);
  expect(held).toMatchObject({ httpStatus: 409, code: "IMPORT_FAR_SMALLER" });
  expect(await statuses(2, 7)).toEqual(["listed", "unlisted"]);
  expect(await countImportsWaiting(server.ctx)).toMatchObject({ count: 1 });
  const confirm = ({ data }) =>
    staff.api.staff.imports.decide({ id: data.importId, decision: "confirm" });
  await expect(confirm(replaced)).rejects.toMatchObject({ code: "IMPORT_NOT_HELD" });

  await confirm(held);
  await expect
    .poll(() => staff.api.staff.imports.get({ id: held.data.importId }), { timeout: 20_000 })
    .toMatchObject({ status: "done", unlisted: 5, updated: 1, unchanged: 1 });
  expect(await statuses(2, 7)).toEqual(["unlisted", "listed"]);
});

test("a feed is fetched on schedule, and a bad download changes no lot", async () => {
  async function fetchWith(answer) {
    answerFeed = answer;
    server.clock.advance(16 * MINUTE);
    await server.settle();
    return (await staff.api.staff.imports.list({ origin: "feed" })).items[0];
  }
  const csv = iaaCsv([1, 7, 8]);
  const cutOff = (response) =>
    response.writeHead(200, { "content-length": 9000 }).write(csv, () => response.destroy());
  const failures = [
    await fetchWith(cutOff),
    await fetchWith((response) => response.end("<!doctype html><p>Sign in</p>")),
    await fetchWith((response) => response.writeHead(403).end()),
  ];
  expect(failures.map(({ problem }) => problem.code)).toEqual([
    "IMPORT_TRANSFER_BROKE",
    "TABLE_IS_WEB_PAGE",
    "IMPORT_FEED_REFUSED",
  ]);
  await expect(lot(8, "B")).rejects.toMatchObject({ code: "LOT_NOT_FOUND" });

  expect(await fetchWith((response) => response.end(csv))).toMatchObject({
    status: "done",
    added: 1,
  });
  await server.settle();
  expect(feedCalls).toBe(4);
  const shown = [await staff.api.staff.imports.list({}), await staff.api.staff.imports.feeds()];
  expect(JSON.stringify(shown)).not.toContain(FEED_KEY);
});
