import { once } from "node:events";
import { createServer } from "node:http";
import { after, DAY, HOUR } from "@car-auction/rules/time";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { inTransaction } from "../../platform/database/transaction";
import { pdfText } from "../../testing/pdf";
import { addListings, newVin } from "../../testing/reports";
import { startTestServer, type TestServer, type TestUser } from "../../testing/server";
import { changeLot, reactToLotChanges } from "../lots/service";
import { findingsFor } from "./service";

let server: TestServer;
let staff: TestUser;
let answerSlowLookup: () => void;
const slowLookup = new Promise((resolve) => {
  answerSlowLookup = resolve;
});

/** NHTSA's two calls. It has a recall for the Camry, is slow for 2019 and is down for Honda. */
const nhtsa = createServer(async (request, response) => {
  const { pathname, searchParams } = new URL(request.url, "http://127.0.0.1");
  if (searchParams.get("make") === "Honda") return response.writeHead(504).end("<html></html>");
  if (searchParams.get("modelYear") === "2019") await slowLookup;
  const recall = {
    NHTSACampaignNumber: "21V000001",
    Component: "AIR BAGS:SENSOR",
    Summary: "The seat sensor may fail.",
    ReportReceivedDate: "01/02/2024",
  };
  response.end(
    JSON.stringify({
      Count: 1,
      results: [pathname.endsWith("models") ? { model: "CAMRY" } : recall],
    }),
  );
});

beforeAll(async () => {
  await once(nhtsa.listen(0, "127.0.0.1"), "listening");
  server = await startTestServer({
    env: { RECALLS_URL: `http://127.0.0.1:${nhtsa.address().port}` },
  });
  staff = await server.staff();
});
afterAll(async () => {
  await server.stop();
  nhtsa.close();
});

const stateOf = (report, source) =>
  report.history.sources.find((one) => one.source === source).state;

describe("ordering", () => {
  test("shows our records at once, while the report is still requested", async () => {
    const buyer = await server.buyer();
    const { vin, lots } = await addListings(
      server.ctx,
      { source: "B", odometer: 98_000, damage: "flood", currentBid: 4200, photoCount: 1 },
      { odometer: 41_000, titleType: "clean", currentBid: 0 },
    );
    const report = await buyer.api.reports.order({ vin: ` vin: ${vin.toLowerCase()}\n` });

    expect(report).toMatchObject({
      vin,
      status: "requested",
      fileUrl: null,
      car: "2021 Toyota Camry",
      worstFinding: { kind: "flood", severity: "serious" },
    });
    expect(report.history.appearances).toMatchObject([
      {
        source: "B",
        odometer: 98_000,
        lastBid: 4200,
        photos: [`/api/lots/${lots[0].id}/photos/0`],
      },
      { source: "A", titleType: "clean", lastBid: null, at: lots[1].saleAt.toISOString() },
    ]);
    const kinds = ["flood", "odometer_rollback", "title_washed", "damage_vanished"];
    expect(report.history.findings.map(({ kind }) => kind)).toEqual(kinds);
    expect(report.history.vinFacts).toMatchObject({ makes: ["Toyota"], modelYear: 2021 });
    expect(stateOf(report, "provider")).toBe("pending");
    expect(
      (await findingsFor(server.ctx, [vin, newVin()])).get(vin).map(({ kind }) => kind),
    ).toEqual(kinds);
  });

  test("a listing that changes many times is one appearance", async () => {
    const { vin, lots } = await addListings(server.ctx, {});
    for (const currentBid of [1100, 1200, 1300]) {
      await inTransaction(server.ctx, async (tx) =>
        reactToLotChanges(tx, [await changeLot(tx, lots[0], { currentBid })]),
      );
    }
    const { history, verdict } = await (await server.buyer()).api.reports.order({ vin });
    expect(history.appearances).toMatchObject([{ lastBid: 1300 }]);
    expect(verdict).toBe("nothing");
  });

  test("a listing replaced before its sale date is the earlier one", async () => {
    const { vin } = await addListings(
      server.ctx,
      { odometer: 40_000, status: "withdrawn", saleAt: after(server.clock.now(), 20 * DAY) },
      { odometer: 45_000 },
    );
    const { history } = await (await server.buyer()).api.reports.order({ vin });
    expect(history.appearances.map(({ odometer }) => odometer)).toEqual([40_000, 45_000]);
    expect(history.findings).toEqual([]);
  });

  test("a VIN with no records, and a wrong check digit, can be ordered", async () => {
    const buyer = await server.buyer();
    const vin = "WDD2120481A000001";
    expect(await buyer.api.reports.preview({ vin })).toMatchObject({
      car: "Mercedes-Benz",
      appearanceCount: 0,
      vinFacts: { checkDigitValid: false },
    });
    const report = await buyer.api.reports.order({ vin });
    expect(report.verdict).toBe("noRecords");
    expect(report.history.sources.map(({ state }) => state)).toEqual([
      "no_records",
      "no_records",
      "checked",
      "model_unknown",
      "pending",
    ]);
  });

  test("a maker code that several makes share is narrowed to the listed make", async () => {
    const { api } = await server.buyer();
    const vin = "KNDJ23AU0L7000001";
    expect((await api.reports.preview({ vin })).vinFacts.makes).toEqual(["Hyundai", "Kia"]);
    await addListings(server.ctx, { vin, make: "Kia" });
    expect((await api.reports.preview({ vin })).vinFacts.makes).toEqual(["Kia"]);
  });

  test("a bad VIN is refused with its cause", async () => {
    const { api } = await server.buyer();
    await expect(api.reports.order({ vin: "4T1B11HK" })).rejects.toMatchObject({
      code: "VIN_INVALID",
      status: 400,
    });
    await expect(api.reports.order({ vin: "IM8GDM9AXKPO42788" })).rejects.toMatchObject({
      code: "VIN_LOOK_ALIKE",
      data: { likelyVin: "1M8GDM9AXKP042788" },
    });
    expect((await api.reports.list({})).items).toEqual([]);
  });

  test("simultaneous repeats make one report, which only its buyer can open", async () => {
    const [buyer, other] = [await server.buyer(), await server.buyer()];
    const vin = newVin();
    const orders = await Promise.all(
      Array.from({ length: 6 }, () => buyer.api.reports.order({ vin })),
    );
    const [{ id }] = orders;
    expect(orders.map((report) => report.id)).toEqual(Array(6).fill(id));
    expect((await buyer.api.reports.preview({ vin })).existing.id).toBe(id);
    await expect(other.api.reports.get({ id })).rejects.toMatchObject({ status: 404 });
    expect((await other.api.reports.order({ vin })).id).not.toBe(id);
  });

  test("the list searches by car, part of a VIN and status", async () => {
    const { api } = await server.buyer();
    const camry = await addListings(server.ctx, {});
    const rav4 = await addListings(server.ctx, { model: "RAV4", damage: "burn" });
    const { id } = await api.reports.order({ vin: camry.vin });
    await api.reports.order({ vin: rav4.vin });
    await staff.api.staff.reports.fail({ id, reason: "provider_unavailable" });
    const found = async (search) => (await api.reports.list(search)).items.map(({ vin }) => vin);

    expect((await api.reports.list({})).items).toMatchObject([
      { car: "2021 Toyota RAV4", status: "requested", worstFinding: { kind: "fire" } },
      { car: "2021 Toyota Camry", status: "failed", worstFinding: null },
    ]);
    expect(await found({ query: "rav4 toyota" })).toEqual([rav4.vin]);
    expect(
      await found({ query: `${camry.vin.slice(9, 11)}-${camry.vin.slice(11)}`.toLowerCase() }),
    ).toEqual([camry.vin]);
    expect(await found({ status: "failed" })).toEqual([camry.vin]);
    expect(await found({ query: "%" })).toEqual([]);
  });
});

describe("recalls", () => {
  test("a slow lookup does not hold the report up", async () => {
    const { api } = await server.buyer();
    const report = await api.reports.order({
      vin: (await addListings(server.ctx, { year: 2019 })).vin,
    });
    expect(stateOf(report, "recalls")).toBe("pending");
    answerSlowLookup();
    await expect
      .poll(async () => (await api.reports.get({ id: report.id })).history.recalls, {
        timeout: 20_000,
      })
      .toMatchObject([{ campaign: "21V000001", part: "airBags" }]);
  });

  test("an outage does not fail the report, which says so", async () => {
    const { api } = await server.buyer();
    const { id } = await api.reports.order({
      vin: (await addListings(server.ctx, { make: "Honda" })).vin,
    });
    const report = await staff.api.staff.reports.release({ id });
    expect(report.status).toBe("ready");
    const text = await pdfText(await (await fetch(server.url + report.fileUrl)).arrayBuffer());
    expect(text).toContain("Recalls (NHTSA) Not checked: the source could not be reached");
  });
});

describe("as time passes", () => {
  test("the daily limit holds for simultaneous orders, and lifts at midnight in Tbilisi", async () => {
    server.clock.set(`${after(server.clock.now(), DAY).toISOString().slice(0, 10)}T19:30:00Z`);
    const { api } = await server.buyer();
    await expect(api.staff.reports.saveSettings({ dailyLimit: 99 })).rejects.toMatchObject({
      status: 403,
    });
    await (await server.staff()).api.staff.reports.saveSettings({ dailyLimit: 2 });

    const orders = await Promise.allSettled(
      Array.from({ length: 5 }, () => api.reports.order({ vin: newVin() })),
    );
    const placed = orders.flatMap((order) => order.value ?? []);
    expect(placed).toHaveLength(2);
    expect(orders.find((order) => order.reason).reason).toMatchObject({
      code: "REPORT_LIMIT_REACHED",
      data: { limit: 2, resetsAt: expect.stringContaining("T20:00:00") },
    });
    expect((await api.reports.order({ vin: placed[0].vin })).id).toBe(placed[0].id);

    server.clock.advance(HOUR);
    expect((await api.reports.order({ vin: newVin() })).status).toBe("requested");
  });

  test("a repeat opens the same report for 30 days, and no longer", async () => {
    const profile = { email: "repeat@example.test" };
    const vin = newVin();
    const order = async () => (await (await server.buyer(profile)).api.reports.order({ vin })).id;
    const first = await order();
    server.clock.advance(30 * DAY - HOUR);
    expect(await order()).toBe(first);
    server.clock.advance(2 * HOUR);
    expect(await order()).not.toBe(first);
  });
});
