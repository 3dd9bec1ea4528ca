import { addLot } from "@car-auction/api/testing/lots";
import { expect, shown, test } from "./fixtures";

test("a lot's page explains it, copies its VIN and opens its photos", async ({
  server,
  openApp,
}) => {
  const lot = await addLot(server.ctx, { titleType: "bill_of_sale", isSample: true, year: 2020 });
  const page = await openApp(await server.buyer(), `/lots/${lot.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await expect(shown(page, /Bidding closes in 2\sd 22\sh/)).toBeVisible();
  await expect(shown(page, /can delay or block export/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Recalls for the model" })).toBeVisible();

  await page.getByRole("button", { name: /Does it run\?/ }).click();
  await expect(shown(page, /no promise that it is roadworthy/)).toBeVisible();
  await page.getByRole("button", { name: "Copy VIN" }).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(lot.vin);

  await page.getByRole("link", { name: "Photo 1 of 4" }).click();
  await page.getByRole("button", { name: "Next photo" }).click();
  const photo = page.getByRole("img", { name: "Photo 2 of 4" });
  await page.getByRole("button", { name: "Zoom in" }).click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(780);
  await expect(shown(page, /Your max bid/)).toBeVisible();
});

test("a lot that does not exist says so, and a server error offers a retry", async ({
  server,
  openApp,
}) => {
  // Unlisted, so that no list has already put it in the device's cache.
  const lot = await addLot(server.ctx, { status: "unlisted" });
  const page = await openApp(await server.buyer(), "/lots/A-1");
  await expect(shown(page, "There is no such lot.")).toBeVisible();

  await page.route("**/api/**", (route) => route.fulfill({ status: 502, body: "Bad gateway" }));
  await page.goto(`/lots/${lot.id}`);
  await expect(shown(page, "Could not load this")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(shown(page, lot.vin)).toBeVisible();
});
