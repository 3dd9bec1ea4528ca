import { fundedBuyer } from "@car-auction/api/testing/bids";
import { addLot } from "@car-auction/api/testing/lots";
import { publishSampleRates } from "@car-auction/api/testing/rates";
import { fillWatchlist, publishLot, reviseLot } from "@car-auction/api/testing/watchlist";
import type { Page } from "@playwright/test";
import { expect, shown, test } from "./fixtures";

const button = (page, name) => page.getByRole("button", { name }).filter({ visible: true });
const card = (page: Page, lot) => page.getByTestId(`watched-${lot.id}`).filter({ visible: true });
const starred = async (buyer) => (await buyer.api.watchlist.list()).items;
const TALL = { viewport: { width: 390, height: 3000 } };

async function addStarred(server, buyer, overrides = {}, details = {}) {
  const lot = await publishLot(server.ctx, overrides);
  await buyer.api.watchlist.star({ lotId: lot.id, ...details });
  return lot;
}

async function writeNote(page: Page, note: string, target = "") {
  await page.getByLabel("Private note").fill(note);
  await page.getByLabel("Target price").fill(target);
  await button(page, "Save").click();
}

test("a star answers at once, ends in the last tap, and shows on another device", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  const lot = await addLot(server.ctx);
  const other = await openApp(buyer, "/watchlist");
  await expect(shown(other, "No starred lots yet")).toBeVisible();
  const page = await openApp(buyer, `/lots/${lot.id}`);

  let release: () => void;
  const held = new Promise<void>((resolve) => {
    release = resolve;
  });
  await page.route(`**/api/watchlist/${lot.id}`, (route) => held.then(() => route.continue()));
  for (const name of ["Add", "Remove", "Add", "Remove", "Add"]) {
    await button(page, new RegExp(`^${name} 2021 Toyota Camry`))
      .first()
      .click();
  }
  expect(await starred(buyer)).toEqual([]);
  release();

  await expect(card(other, lot)).toBeVisible();
  await button(other, "Remove 2021 Toyota Camry").click();
  await expect(button(page, "Add 2021 Toyota Camry").first()).toBeVisible();
  expect(await starred(buyer)).toEqual([]);
});

test("lots are grouped by sale day in the buyer's zone, and ended ones clear together", async ({
  server,
  openApp,
}) => {
  // The next Wednesday, at noon in Tbilisi.
  const now = new Date();
  now.setUTCDate(now.getUTCDate() + 7 - ((now.getUTCDay() + 4) % 7));
  now.setUTCHours(8, 0, 0, 0);
  server.clock.set(now);
  const inHours = (hours) => new Date(now.getTime() + hours * 3_600_000);
  const buyer = await server.buyer();
  const lots = {};
  for (const [model, hours] of Object.entries({
    Prius: 200,
    Yaris: -5,
    Supra: 50,
    Corolla: 13,
    Camry: 5.5,
    Sienna: null,
  })) {
    const saleAt = hours === null ? null : inHours(hours);
    lots[model] = await addStarred(server, buyer, { model, saleAt }, { note: `On the ${model}` });
  }
  const page = await openApp(buyer, "/watchlist", { ...TALL, timezoneId: "Asia/Tbilisi" });

  const topToBottom = () =>
    page
      .getByRole("heading", { level: 2 })
      .or(page.getByText(/^2021 Toyota \w+$/))
      .evaluateAll((nodes) =>
        nodes
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((node) => node.textContent.replace("2021 Toyota ", ""))
          .join(", "),
      );
  await expect
    .poll(topToBottom)
    .toBe(
      "Today, Camry, Tomorrow, Corolla, This week, Supra, Later, Prius, No date yet, Sienna, Ended, Yaris",
    );
  await expect(card(page, lots.Camry)).toContainText(/Bidding closes in 4\sh 29\smin/);

  await button(page, "Clear ended").click();
  await expect.poll(async () => (await starred(buyer)).length).toBe(5);
  await button(page, "Undo").click();
  await expect.poll(async () => (await starred(buyer))[5]?.note).toBe("On the Yaris");
});

test("a row shows price, reach, bid and report, and the summary names the top-up", async ({
  server,
  openApp,
}) => {
  await publishSampleRates(server.ctx);
  const buyer = await fundedBuyer(server, 500);
  const camry = await addStarred(server, buyer);
  const tundra = await addStarred(
    server,
    buyer,
    { model: "Tundra", currentBid: 6000 },
    { targetPrice: 7000 },
  );
  const page = await openApp(buyer, "/watchlist", { ...TALL, timezoneId: "Europe/Berlin" });
  await expect(card(page, camry)).toContainText("Within your max bid");
  await expect(card(page, camry)).toContainText(/\$[\d,]+ delivered/);
  await expect(card(page, tundra)).toContainText("Above your max bid");

  await button(page, "Note and target for 2021 Toyota Camry").click();
  await writeNote(page, "Check the frame", "3.000");
  await expect(shown(page, "Is that dot for thousands")).toBeVisible();
  await writeNote(page, "Check the frame", "$3 000");
  await expect(shown(page, "2 targets: $10,000")).toBeVisible();
  await expect(page.getByRole("link", { name: "Top up $500" })).toBeVisible();

  await buyer.api.bids.place({ lotId: camry.id, maxAmount: 2000 });
  await expect(shown(page, "Your open bids already hold $2,000")).toBeVisible();
  await reviseLot(server.ctx, camry.id, { currentBid: 3100 });
  await buyer.api.reports.order({ vin: camry.vin });
  for (const text of [
    "+$2,100 since starred",
    "Past your target of $3,000",
    "Outbid",
    /Report (on its way|ready)/,
  ]) {
    await expect(card(page, camry)).toContainText(text);
  }

  await button(page, "Watchlist alerts").click();
  await page.getByRole("radio", { name: "3 h" }).click();
  await expect
    .poll(() => buyer.api.watchlist.settings())
    .toEqual({ leadMinutes: 180, timeZone: "Europe/Berlin" });
  await page.getByRole("button", { name: "Close", exact: true }).click();
  await button(page, "Raise your bid on 2021 Toyota Camry").click();
  await expect(page.getByRole("dialog")).toContainText("2021 Toyota Camry");
});

test("offline, lots are readable, and stars and notes survive a restart and are sent later", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  const noted = await addStarred(server, buyer);
  const dropped = await addStarred(server, buyer, { model: "Yaris" });
  const fresh = await addLot(server.ctx, { model: "Prius" });
  const page = await openApp(buyer, `/lots/${fresh.id}`, TALL);
  const isKept = (text) =>
    page.evaluate((text) => Object.values(localStorage).join().includes(text), text);
  await expect.poll(async () => (await isKept(fresh.vin)) && isKept(noted.vin)).toBe(true);

  await page.context().setOffline(true);
  await button(page, "Add 2021 Toyota Prius").first().click();
  // A phone has the app installed. A browser must load it, so only the API stays out of reach.
  await page.route("**/api/**", (route) => route.abort());
  await page.context().setOffline(false);
  await page.goto("/watchlist");
  await expect(card(page, fresh)).toBeVisible();
  await page.context().setOffline(true);

  await expect(shown(page, "Offline. Last updated")).toBeVisible();
  await expect(card(page, fresh)).toContainText("Not sent yet");
  await expect(button(page, "Bid on 2021 Toyota Camry")).toBeDisabled();
  await button(page, "Remove 2021 Toyota Yaris").click();
  await button(page, "Note and target for 2021 Toyota Camry").click();
  await writeNote(page, "ფარები შესამოწმებელია", "4000");
  await card(page, noted).getByRole("link").click();
  await expect(shown(page, noted.vin)).toBeVisible();
  expect((await starred(buyer)).map(({ lotId }) => lotId)).toEqual([noted.id, dropped.id]);

  await page.unroute("**/api/**");
  await page.context().setOffline(false);
  await expect
    .poll(() => starred(buyer))
    .toMatchObject([
      { lotId: noted.id, note: "ფარები შესამოწმებელია", targetPrice: 4000 },
      { lotId: fresh.id },
    ]);
});

test("a refused star goes back with the limit named, and its note is kept", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  const lot = await addStarred(server, buyer, { model: "Prius" });
  const page = await openApp(buyer, "/watchlist");
  await expect(card(page, lot)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, "Note and target for 2021 Toyota Prius").click();
  await writeNote(page, "Ask about the battery");

  await buyer.api.watchlist.unstar({ lotId: lot.id });
  const [first] = await fillWatchlist(server.ctx, buyer.id, 1000);
  await page.context().setOffline(false);
  const refusal = page.getByRole("alert").filter({ hasText: "Not saved: 2021 Toyota Prius" });
  await expect(refusal).toContainText("it holds 1,000 lots");
  await expect(refusal).toContainText("Ask about the battery");
  await expect(card(page, lot)).toBeHidden();

  await buyer.api.watchlist.unstar({ lotId: first.id });
  await button(refusal, "Try again").click();
  await expect.poll(async () => (await starred(buyer))[0].note).toBe("Ask about the battery");
});

test("when the same VIN is back, one tap moves the star and the note", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  const old = await addStarred(server, buyer, { status: "unlisted" }, { note: "Good tyres" });
  const fresh = await publishLot(server.ctx, { source: "B", vin: old.vin });
  const [alert] = (await buyer.api.notifications.list({})).items;
  const page = await openApp(buyer, alert.link);
  await button(page, "Move star and note").first().click();
  await expect(card(page, fresh)).toContainText("Good tyres");
  await expect(card(page, old)).toBeHidden();
});

test("compare marks what differs, and stacks at the largest text", async ({ server, openApp }) => {
  await publishSampleRates(server.ctx);
  const buyer = await server.buyer();
  const models = ["Camry", "Prius", "Supra", "Yaris", "Sienna"];
  for (const model of models) {
    const differences = model === "Prius" && { damage: "flood", currentBid: 500 };
    await addStarred(server, buyer, { model, ...differences });
  }
  const page = await openApp(buyer, "/watchlist");
  await button(page, "Compare").click();
  for (const model of models) await page.getByRole("checkbox", { name: model }).click();
  await expect(shown(page, "You can compare up to 4 lots.")).toBeVisible();
  await page.getByRole("link", { name: "Compare (4)" }).click();

  const row = (name) => page.getByRole("group", { name, exact: true });
  await expect(row("Damage")).toContainText("Differs");
  await expect(row("History findings").getByRole("listitem").nth(1)).toContainText("Flood damage");
  await expect(row("Delivered with customs").getByRole("listitem").nth(1)).toContainText("Lowest");
  await expect(row("Fuel")).not.toContainText("Differs");
  await page.getByRole("switch", { name: "Only differences" }).click();
  await expect(row("Fuel")).toBeHidden();

  const columnCount = () =>
    row("Damage")
      .getByRole("listitem")
      .evaluateAll((cells) => new Set(cells.map((cell) => cell.getBoundingClientRect().left)).size);
  expect(await columnCount()).toBe(4);
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expect.poll(columnCount).toBe(1);
  await expect(row("Damage").getByRole("listitem").nth(1)).toHaveText(
    "2. 2021 Toyota PriusWater or flood",
  );
});
