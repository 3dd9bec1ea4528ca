import { copartCsv } from "@car-auction/api/testing/lot-files";
import type { Page } from "@playwright/test";
import { expect, shown, test } from "./fixtures";

async function importFile(page: Page, name: string, contents: string) {
  await page
    .locator("input[type=file]")
    .setInputFiles({ name, mimeType: "text/csv", buffer: Buffer.from(contents) });
  await page.getByRole("button", { name: "Import", exact: true }).click();
}

test("staff import a Copart file and see why a row was skipped", async ({ server, openOffice }) => {
  const staff = await server.staff();
  const page = await openOffice(staff, "/imports");
  await importFile(page, "failed.csv", "<!doctype html><p>Sign in</p>");
  await expect(page.getByRole("alert")).toContainText("This is a web page, not a table", {
    timeout: 30_000,
  });

  const trailer = { "Lot number": 61000002, "Vehicle Type": "L", "Body Style": "TRAILER" };
  await importFile(page, "sales.csv", copartCsv([{ "Lot number": 61000001 }, trailer]));
  await expect(shown(page, /^1 added, 0 updated.* 1 skipped$/)).toBeVisible();
  await expect(page.getByRole("row", { name: /^3 61000002 .*TRAILER/ })).toBeVisible();
  await expect(page.getByRole("row", { name: /failed\.csv.*Failed/ })).toBeVisible();
  expect(await staff.api.lots.get({ id: "A-61000001" })).toMatchObject({ model: "CR-V" });
});

test("a far smaller full listing waits until staff confirm it", async ({ server, openOffice }) => {
  const iaaCsv = (count: number) =>
    `stockNumber,year,make,model,locationState\n${Array.from({ length: count }, (_, at) => `6200000${at},2019,KIA,SOUL,TX\n`).join("")}`;
  const staff = await server.staff();
  const statusOfLast = async () => (await staff.api.lots.get({ id: "B-62000004" })).status;
  const page = await openOffice(staff, "/imports");
  await page.getByRole("radio", { name: "IAA" }).click();
  await importFile(page, "monday.csv", iaaCsv(5));
  await expect(shown(page, /^5 added/)).toBeVisible({ timeout: 30_000 });

  await page.getByRole("switch", { name: "Full listing" }).click();
  await importFile(page, "tuesday.csv", iaaCsv(1));
  await expect(shown(page, /far smaller than the last/)).toBeVisible();
  expect(await statusOfLast()).toBe("listed");

  await page.getByRole("button", { name: "Publish anyway" }).click();
  await page.getByRole("button", { name: "Confirm", exact: true }).click();
  await expect(page.getByRole("row", { name: /tuesday\.csv.*Imported/ })).toBeVisible();
  expect(await statusOfLast()).toBe("unlisted");
});
