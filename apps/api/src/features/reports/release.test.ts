import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { after, DAY, MINUTE, SECOND } from "@car-auction/rules/time";
import PDFDocument from "pdfkit";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { pdfPages, pdfText } from "../../testing/pdf";
import { addListings, newVin, providerPdf } from "../../testing/reports";
import {
  type ApiClient,
  startTestServer,
  type TestServer,
  type TestUser,
} from "../../testing/server";
import { countReportsWaiting } from "./service";

let server: TestServer;
let staff: TestUser;
let desk: ApiClient["staff"]["reports"];

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.staff();
  desk = staff.api.staff.reports;
});
afterAll(() => server.stop());

async function ordered(listings = [{}], language = "en") {
  const buyer = await server.buyer({ language });
  const { vin } = await addListings(server.ctx, ...listings);
  const { id } = await buyer.api.reports.order({ vin });
  return { buyer, vin, id };
}
const download = async (fileUrl) => (await fetch(server.url + fileUrl)).arrayBuffer();
const noticesOf = async (buyer) => (await buyer.api.notifications.list({})).items;

describe("releasing", () => {
  test("makes one PDF of our pages and the provider's, and notifies once", async () => {
    const { buyer, id, vin } = await ordered([
      { odometer: 42_000, photoSource: { kind: "drawn" } },
    ]);
    const released = await desk.release({
      id,
      file: await providerPdf("Provider page one", "Provider page two"),
      providerName: "Sample provider",
      findings: JSON.stringify({
        owners: 2,
        odometerReadings: [{ date: "2024-05-01", miles: 90_000 }],
      }),
    });
    expect(released).toMatchObject({
      status: "ready",
      worstFinding: { kind: "odometer_rollback" },
    });
    expect((await desk.release({ id })).status).toBe("ready");
    expect(await noticesOf(buyer)).toMatchObject([{ type: "reportReady", link: `/reports/${id}` }]);

    const pages = await pdfPages(await download((await buyer.api.reports.get({ id })).fileUrl));
    expect(pages[0]).toContain(`2021 Toyota Camry VIN ${vin}`);
    expect(pages[0]).toContain("1 May 2024 · History provider — 90,000 mi (144,841 km)");
    expect(pages.join(" ")).toContain("Provider Sample provider");
    expect(pages.slice(-2)).toEqual(["Provider page one 1 / 2", "Provider page two 2 / 2"]);
  });

  test("with no body and no records, says what was not checked and never says clean", async () => {
    const buyer = await server.buyer();
    const { id } = await buyer.api.reports.order({ vin: newVin() });
    const response = await fetch(`${server.url}/api/staff/reports/${id}/release`, {
      method: "POST",
      headers: staff.headers,
    });
    const text = await pdfText(await download((await response.json()).fileUrl));
    expect(text).toContain("Our Copart records No records. Checked");
    expect(text).toContain("History provider: titles, accidents, owners Not checked");
    expect(text).not.toMatch(/clean/i);
  });

  test("a PDF whose facts were left blank is not passed as free of findings", async () => {
    const { id } = await ordered();
    const report = await desk.release({
      id,
      file: await providerPdf("Total loss"),
      findings: "{}",
    });
    expect(report).toMatchObject({
      verdict: "unread",
      history: { provider: { facts: null, pages: 1 } },
    });
  });

  test("the PDF follows the buyer's language, with the records as they were at release", async () => {
    const { buyer, id, vin } = await ordered([{ damage: "flood" }], "ka");
    const georgian = await pdfText(await download((await desk.release({ id })).fileUrl));
    expect(georgian).toContain("სერიოზული: წყლით დაზიანება");
    const latin = georgian.replaceAll(vin, "").match(/[A-Za-z]{2,}/g);
    const names = [
      "Toyota",
      "Camry",
      "VIN",
      "UTC",
      "Copart",
      "IAA",
      "NHTSA",
      "Salvage",
      "Car",
      "Auction",
    ];
    expect(latin.filter((word) => !names.includes(word))).toEqual([]);

    await addListings(server.ctx, { vin, damage: "burn" });
    await buyer.api.account.update({ language: "ru" });
    const report = await buyer.api.reports.get({ id });
    const russian = await pdfText(await download(report.fileUrl));
    expect(russian).toContain("Серьёзно: Повреждение водой");
    expect(russian).not.toContain("Повреждение огнём");
    expect(report.history.appearances).toHaveLength(1);
  });

  test("a PDF held for the VIN is offered, with its facts, and only for that VIN", async () => {
    const first = await ordered();
    await desk.release({
      id: first.id,
      file: await providerPdf("Held page"),
      findings: '{"titleBrands":["flood"]}',
    });
    const { id } = await (await server.buyer()).api.reports.order({ vin: first.vin });
    const { held } = await desk.get({ id });
    expect(held).toMatchObject([{ pages: 1, facts: { titleBrands: ["flood"] } }]);

    const reuseFileId = held[0].fileId;
    await expect(desk.release({ id: (await ordered()).id, reuseFileId })).rejects.toMatchObject({
      status: 404,
    });
    const report = await desk.release({ id, reuseFileId });
    expect(report.worstFinding.kind).toBe("flood");
    expect(report.history.provider.obtainedAt).toBe(held[0].obtainedAt);
    expect(await pdfText(await download(report.fileUrl))).toContain("Held page");
  });

  test("a bad attachment is refused with its cause, and the order stays open", async () => {
    const { id, buyer } = await ordered();
    const whole = Buffer.from(await (await providerPdf("Page")).arrayBuffer());
    const locked = new PDFDocument({ userPassword: "secret" });
    locked.text("Page").end();
    const cases = [
      ["FILE_NOT_PDF", "<html>Session expired</html>"],
      ["FILE_DAMAGED", whole.subarray(0, whole.length / 2)],
      ["FILE_DAMAGED", "%PDF-1.7\nnothing of a document\n%%EOF"],
      ["PROVIDER_PDF_ENCRYPTED", await buffer(locked)],
      ["PROVIDER_PDF_TOO_LONG", await providerPdf(...Array(201).fill("Page"))],
    ];
    for (const [code, content] of cases) {
      await expect(
        desk.release({ id, file: new File([content], "report.pdf") }),
      ).rejects.toMatchObject({ code });
    }
    const odometerReadings = [{ date: "2999-01-01", miles: 5 }];
    await expect(desk.release({ id, findings: { odometerReadings } })).rejects.toMatchObject({
      code: "READING_IN_FUTURE",
    });
    await expect(desk.release({ id, findings: "{accidents" })).rejects.toMatchObject({
      code: "INVALID_INPUT",
    });
    expect(await desk.get({ id })).toMatchObject({ status: "requested", progress: null });
    expect(await noticesOf(buyer)).toEqual([]);
  });

  test("of a simultaneous release and failure, one wins", async () => {
    const { id, buyer } = await ordered();
    const results = await Promise.allSettled([
      desk.release({ id }),
      desk.fail({ id, reason: "vin_unknown" }),
    ]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(["REPORT_ALREADY_HANDLED"]);
    expect(await noticesOf(buyer)).toHaveLength(1);
  });

  test("a link is good for its own file only, and expires", async () => {
    const { id, buyer } = await ordered();
    const { fileUrl } = await desk.release({ id });
    const statusOf = async (path) => (await fetch(server.url + path)).status;
    expect(await statusOf(fileUrl)).toBe(200);
    expect(await statusOf(fileUrl.split("?")[0])).toBe(404);
    expect(await statusOf(fileUrl.replace(id, (await ordered()).id))).toBe(404);
    server.clock.advance(21 * MINUTE);
    expect(await statusOf(fileUrl)).toBe(404);
    expect(await statusOf((await buyer.api.reports.get({ id })).fileUrl)).toBe(200);
  });
});

describe("when the PDF cannot be stored", () => {
  async function withBrokenStore(work) {
    const folder = join(server.dataDir, "files/reports");
    await mkdir(folder, { recursive: true });
    await rename(folder, `${folder}.aside`);
    await writeFile(folder, "");
    await work().finally(async () => {
      await rm(folder);
      await rename(`${folder}.aside`, folder);
    });
  }

  test("it is tried again, and the buyer hears once", async () => {
    const { id, buyer } = await ordered();
    await withBrokenStore(() => desk.release({ id }));
    expect(await desk.get({ id })).toMatchObject({ status: "requested", progress: "rendering" });
    expect(await noticesOf(buyer)).toEqual([]);

    server.clock.advance(MINUTE);
    await Promise.all([server.settle(), server.settle()]);
    expect((await buyer.api.reports.get({ id })).status).toBe("ready");
    expect(await noticesOf(buyer)).toHaveLength(1);
  });

  test("after five tries it goes back to staff", async () => {
    const { id } = await ordered();
    await withBrokenStore(async () => {
      await desk.release({ id });
      for (let sweep = 0; sweep < 5; sweep++) {
        server.clock.advance(3 * MINUTE);
        await server.settle();
      }
    });
    expect((await desk.get({ id })).progress).toBe("renderFailed");
    expect((await desk.release({ id })).status).toBe("ready");
  });
});

test("a failed order tells the buyer why, and can be placed again", async () => {
  const { id, buyer, vin } = await ordered();
  await expect(desk.fail({ id, reason: "other" })).rejects.toMatchObject({ code: "INVALID_INPUT" });
  const failure = { reason: "other", note: "The plate is unreadable." };
  await desk.fail({ id, ...failure });
  await desk.fail({ id, ...failure });
  expect(await buyer.api.reports.get({ id })).toMatchObject({ status: "failed", failure });
  expect(await noticesOf(buyer)).toMatchObject([{ notice: "reportFailed" }]);
  await expect(desk.release({ id })).rejects.toMatchObject({ code: "REPORT_ALREADY_HANDLED" });
  expect((await buyer.api.reports.order({ vin })).id).not.toBe(id);
});

test("the queue runs from the soonest sale to cars with none ahead", async () => {
  const buyer = await server.buyer();
  const before = await countReportsWaiting(server.ctx);
  const sales = [-1, 9, 2].map((days) => after(server.clock.now(), days * DAY));
  for (const saleAt of sales) {
    await buyer.api.reports.order({ vin: (await addListings(server.ctx, { saleAt })).vin });
  }
  const { items } = await desk.list({ status: "requested", buyerId: buyer.id });
  expect(items.map(({ saleAt }) => saleAt)).toEqual([
    sales[2].toISOString(),
    sales[1].toISOString(),
    null,
  ]);
  expect((await countReportsWaiting(server.ctx)).count).toBe(before.count + 3);
  await expect(buyer.api.staff.reports.list({})).rejects.toMatchObject({ status: 403 });
});

test("the demo releases a sample car's report within seconds, and leaves others to staff", async () => {
  const [sample, real] = [await ordered([{ isSample: true }]), await ordered()];
  server.clock.advance(5 * SECOND);
  await server.settle();
  expect((await desk.get({ id: real.id })).status).toBe("requested");
  const report = await sample.buyer.api.reports.get({ id: sample.id });
  expect(await pdfText(await download(report.fileUrl))).toContain(
    "this car and its history are made up",
  );
});
