import { pdfPages } from "@car-auction/api/testing/pdf";
import { addListings, newVin, providerPdf } from "@car-auction/api/testing/reports";
import { expect, shown, test } from "./fixtures";

test("acceptance check 12: a ready report's PDF displays in the viewer", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  const { vin } = await addListings(server.ctx, { odometer: 98_000 }, { odometer: 41_000 });
  const app = await openApp(buyer, `/reports/new?vin=${vin}`);
  await expect(shown(app, "2021 Toyota Camry")).toBeVisible();
  await app.getByRole("button", { name: "Confirm order" }).click();
  await expect(shown(app, "The full report is being prepared")).toBeVisible();
  await expect(shown(app, "Serious: Odometer went backwards")).toBeVisible();
  await expect(app.getByRole("img", { name: /from 98,000\smi to 41,000\smi/ })).toBeVisible();

  const office = await openOffice(await server.staff(), "/reports");
  await office.getByRole("link", { name: `Open ${vin}` }).click();
  const release = office.getByRole("button", { name: "Release to the buyer" });
  const attach = (buffer: Buffer) =>
    office
      .locator("input[type=file]")
      .setInputFiles({ name: "report.pdf", mimeType: "application/pdf", buffer });
  await attach(Buffer.from("<html>Sign in</html>"));
  await office.getByRole("checkbox", { name: "Flood" }).click();
  await office.getByRole("button", { name: "Add a reading" }).click();
  await office.getByLabel("Date of reading 1").fill("2023-04-05");
  await office.getByLabel("Miles at reading 1").fill("61,500");
  await release.click();
  await expect(shown(office, "This file is not a PDF.")).toBeVisible();
  await attach(Buffer.from(await (await providerPdf("The provider's own page")).arrayBuffer()));
  await release.click();

  await expect(shown(app, "Serious: Flood damage")).toBeVisible();
  const viewerRequest = app
    .context()
    .waitForEvent("response", (response) => response.url().includes(".pdf"));
  await app.getByRole("button", { name: "Open PDF" }).click();
  const viewed = await viewerRequest;
  expect(viewed.headers()).toMatchObject({
    "content-type": "application/pdf",
    "content-disposition": "inline",
  });
  // The browser's viewer keeps the bytes to itself, so they are fetched again with no session.
  const pages = await pdfPages(await (await fetch(viewed.url())).arrayBuffer());
  expect(pages[0]).toContain(`Vehicle history report 2021 Toyota Camry VIN ${vin}`);
  expect(pages.join(" ")).toContain("5 Apr 2023 History provider 61,500 mi");
  expect(pages.at(-1)).toContain("The provider's own page");

  const saving = app.waitForEvent("download", (file) => file.url().includes(vin));
  await app.getByRole("button", { name: "Share" }).click();
  expect((await saving).suggestedFilename()).toBe(`${vin}.pdf`);
});

test("a mistyped VIN is put right, and its report is found and read offline", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  await buyer.api.reports.order({ vin: newVin() });
  const app = await openApp(buyer, "/reports");
  await app.getByRole("link", { name: "Order a report" }).click();
  await app.getByRole("textbox", { name: "VIN", exact: true }).fill("vin: wdd212o481a000001");
  await app.getByRole("button", { name: "Use WDD2120481A000001" }).click();
  await expect(shown(app, /fails its check digit/)).toBeVisible();
  await app.getByRole("button", { name: "Confirm order" }).click();
  await expect(shown(app, /That says nothing about the car's past/)).toBeVisible();

  await app.getByRole("button", { name: "Back" }).filter({ visible: true }).click();
  const cards = app.getByRole("link", { name: /Requested/ });
  await expect(cards).toHaveCount(2);
  await app.context().setOffline(true);
  await app.getByRole("textbox", { name: "Search by car or VIN" }).fill("mercedes");
  await expect(cards).toHaveCount(1);
  await cards.click();
  await expect(shown(app, /That says nothing about the car's past/)).toBeVisible();
  await expect(shown(app, /Offline\. Last updated/)).toBeVisible();
});

test("staff fail an order, and the buyer sees why and orders again", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  const { id } = await buyer.api.reports.order({ vin: newVin() });
  const office = await openOffice(await server.staff(), `/reports/${id}`);
  await office.getByRole("button", { name: "Fail this order" }).click();
  await office.getByRole("radio", { name: "The provider is unavailable" }).click();
  await office.getByRole("button", { name: "Confirm" }).click();

  const app = await openApp(buyer, `/reports/${id}`);
  await expect(shown(app, /The history provider is unavailable/)).toBeVisible();
  await app.getByRole("link", { name: "Order again" }).click();
  await app.getByRole("button", { name: "Confirm order" }).click();
  await expect(shown(app, "The full report is being prepared")).toBeVisible();
});
