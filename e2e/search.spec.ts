import { insertLots } from "@car-auction/api/demo/sample-lots";
import { changeLot, lockLot } from "@car-auction/api/features/lots/service";
import type { LotRow } from "@car-auction/api/features/lots/tables";
import { inTransaction } from "@car-auction/api/platform/database/transaction";
import { addLot, lotRow } from "@car-auction/api/testing/lots";
import { fundDeposit } from "@car-auction/api/testing/money";
import { publishSampleRates } from "@car-auction/api/testing/rates";
import { after, DAY, dayAt } from "@car-auction/rules/time";
import type { Page } from "@playwright/test";
import { expect, shown, test } from "./fixtures";

const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const total = (page: Page, count: number) => shown(page, new RegExp(`^${count} lots?$`));
const card = (page: Page, name: string) =>
  page.getByRole("link", { name: new RegExp(`^\\d{4} ${name},`) });
const field = (page: Page) => page.getByRole("textbox", { name: "Search lots" });

test("each filter of the sheet leaves out the one lot that fails it", async ({
  server,
  openApp,
}) => {
  await publishSampleRates(server.ctx);
  const now = server.ctx.clock.now();
  const sale = after(now, 3 * DAY);
  const oddOnes: Partial<LotRow>[] = [
    {},
    { make: "Lancia" },
    { model: "Fulvia" },
    { year: 2015 },
    { year: 2025 },
    { odometer: 70_000 },
    { odometer: null },
    { currentBid: 20_000 },
    { currentBid: 100 },
    { currentBid: 2000 },
    { damage: "hail" },
    { titleType: "clean" },
    { saleAt: after(now, DAY) },
    { saleAt: after(now, 9 * DAY) },
    { source: "B" },
    { usState: "TX" },
    { vehicleType: "suv" },
    { fuel: "diesel" },
    { engineCc: 1400 },
    { drive: "all" },
    { runCondition: "starts" },
    { hasKeys: false },
  ];
  const usual = { make: "Abarth", model: "Scorpione", trim: "Sieve", saleAt: sale };
  await insertLots(
    server.ctx,
    oddOnes.map((odd) => lotRow(now, { ...usual, ...odd })),
  );

  const page = await openApp(await server.buyer(), "/?query=sieve", { timezoneId: "Asia/Tbilisi" });
  await button(page, "Filters").click();
  const sheet = page.getByRole("dialog");
  let left = oddOnes.length;
  const leaves = async (fewer = 1) => {
    left -= fewer;
    await expect(button(page, new RegExp(`^Show ${left} lots?$`))).toBeVisible();
  };
  const open = (name: string) => sheet.getByRole("button", { name, exact: true }).click();
  const tick = (name: string) =>
    sheet.getByRole("checkbox", { name: new RegExp(`^${name}, `) }).click();
  const type = (label: string, text: string) => sheet.getByLabel(label, { exact: true }).fill(text);
  const choose = async (list: string, value: string) => {
    await open(list);
    await tick(value);
    await leaves();
  };

  await tick("Abarth");
  await leaves();
  await expect(sheet.getByRole("checkbox", { name: "Lancia, 1" })).toBeVisible();
  await choose("Model", "Scorpione");

  await open("Year");
  await type("Year: From", "18");
  await type("Year: To", "2023");
  await expect(sheet.getByText("Enter a year such as 2018.")).toBeVisible();
  await leaves();
  await type("Year: From", "2018");
  await leaves();

  await open("Odometer");
  await type("Odometer: At most", "100,000");
  await leaves();
  await sheet.getByRole("radio", { name: "Kilometres" }).click();
  await leaves();

  await open("Delivered price");
  await type("Delivered price: To", "$10 000");
  await leaves();
  await open("Current bid");
  await type("Current bid: From", "500");
  await type("Current bid: To", "1500");
  await leaves(2);

  await choose("Damage", "Front end");
  await choose("Title", "Salvage title");
  await open("Sale date");
  await type("First day", dayAt(sale));
  await leaves();
  await type("Last day", dayAt(sale));
  await leaves();
  await choose("Auction", "Copart");
  await choose("US state", "Georgia");
  await choose("Vehicle type", "Sedan");
  await choose("Fuel", "Petrol");
  await open("Engine size");
  await type("Engine size: From", "2,5");
  await leaves();
  await choose("Drive", "Front-wheel");
  for (const name of ["Runs and drives", "Has keys"]) {
    await sheet.getByRole("switch", { name }).click();
    await leaves();
  }

  await button(page, "Show 1 lot").click();
  await page.reload();
  await expect(card(page, "Abarth Scorpione")).toContainText("67,592\u00a0km");
  await button(page, "Remove filter: Has keys").click();
  await expect(total(page, 2)).toBeVisible();
  await button(page, "Clear all").click();
  await expect(total(page, oddOnes.length)).toBeVisible();
});

test("the one-tap chips, and the way out of an empty result", async ({ server, openApp }) => {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, 200);
  const year = new Date().getFullYear() - 2;
  const lots = [
    {},
    { year: 2010 },
    { year: 2014 },
    { titleType: "bill_of_sale" },
    { currentBid: 2000 },
  ] as const;
  for (const lot of lots) await addLot(server.ctx, { make: "Dacia", year, ...lot });

  const page = await openApp(buyer, "/?make=Dacia");
  const chips = { Registrable: 4, "Low excise": 3, "Exportable title": 2, "Within my max bid": 1 };
  for (const [name, left] of Object.entries(chips)) {
    await page.getByRole("checkbox", { name }).click();
    await expect(total(page, left)).toBeVisible();
  }
  await fundDeposit(server.ctx, buyer.id, 10);
  await expect(total(page, 2)).toBeVisible();

  await page.goto("/?make=Dacia&yearTo=2005&damage=nonsense");
  await button(page, "Remove “Year: up to 2005”: 5 lots").click();
  await expect(total(page, 5)).toBeVisible();
});

test("typing suggests, is understood in Georgian, and can be saved", async ({
  server,
  openApp,
}) => {
  for (const year of [2019, 2021])
    await addLot(server.ctx, { make: "Maserati", model: "Levante", year });
  const page = await openApp(await server.buyer());

  await field(page).fill("maser");
  await button(page, "Maserati Levante, 2 lots").click();
  await expect(total(page, 2)).toBeVisible();
  await field(page).fill("მაზერატი ლევანტე 2021");
  await field(page).press("Enter");
  await expect(page.getByRole("group", { name: "Searching for" })).toHaveText(
    /Maserati.*Levante.*2021/,
  );
  await expect(total(page, 1)).toBeVisible();

  await button(page, "Save this search").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Italian");
  await button(page, "Save").click();
  await expect(page.getByRole("link", { name: "This search is saved" })).toBeVisible();

  await button(page, "Clear the search").click();
  await field(page).focus();
  await button(page, "Maserati Levante").click();
  await expect(total(page, 2)).toBeVisible();

  await page.getByRole("link", { name: "Saved searches" }).click();
  await button(page, "Delete “Italian”").click();
  await expect(shown(page, "No saved searches")).toBeVisible();
  await button(page, "Undo").click();
  await page.getByRole("link", { name: /^Italian, .*1 lot$/ }).click();
  await expect(field(page)).toHaveValue("მაზერატი ლევანტე 2021");
  await expect(total(page, 1)).toBeVisible();
});

test("a sorted list pages past a moving price, and keeps its place on return", async ({
  server,
  openApp,
}) => {
  const now = server.ctx.clock.now();
  const rows = Array.from({ length: 40 }, (_, at) =>
    lotRow(now, { make: "Tatra", model: `T${at + 1}`, currentBid: 100 * (at + 1) }),
  );
  await insertLots(server.ctx, rows);
  const page = await openApp(await server.buyer(), "/?make=Tatra");
  await button(page, "Show as rows").click();
  await button(page, "Sort: Soonest sale").click();
  await page.getByRole("radio", { name: "Lowest bid" }).click();
  await expect(card(page, "Tatra T1")).toBeInViewport();
  await expect(card(page, "Tatra T2")).toBeInViewport();

  const dearest = rows.at(-1)?.id ?? "";
  await inTransaction(server.ctx, async (tx) =>
    changeLot(tx, await lockLot(tx, dearest), { currentBid: 50 }),
  );
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(card(page, "Tatra T40")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });

  await card(page, "Tatra T38").click();
  await expect(page).toHaveURL(/\/lots\//);
  await button(page, "Back").click();
  await expect(card(page, "Tatra T38")).toBeInViewport();
  await expect(page).toHaveURL(/make=Tatra/);
});

test("a wide window has a grid, with filters beside it that apply at once", async ({
  server,
  openApp,
}) => {
  await publishSampleRates(server.ctx);
  await addLot(server.ctx, { make: "Alpine", model: "A110", year: 2025 });
  await addLot(server.ctx, { make: "Alpine", model: "A610", year: 2012 });
  const buyer = await server.buyer();
  const { items } = await buyer.api.search.lots({ make: "Alpine", sort: "withCustoms" });
  const page = await openApp(buyer, "/?make=Alpine", { viewport: { width: 1024, height: 800 } });

  const newer = card(page, "Alpine A110");
  await expect(newer).toContainText(`$${items[0]?.delivered?.toLocaleString("en-US")} delivered`);
  await expect
    .poll(
      async () =>
        (await newer.boundingBox())?.y === (await card(page, "Alpine A610").boundingBox())?.y,
    )
    .toBe(true);

  const filters = page.getByRole("region", { name: "Filters" });
  await filters.getByRole("button", { name: "Delivered price" }).click();
  await filters.getByLabel("Delivered price: To").pressSequentially(String(items[0]?.withCustoms));
  await expect(page).toHaveURL(new RegExp(`deliveredTo=${items[0]?.withCustoms}`));
  await expect(total(page, 2)).toBeVisible();
  await filters.getByRole("switch", { name: "Include customs" }).click();
  await expect(total(page, 1)).toBeVisible();
  await expect(newer).toBeVisible();
});

test("offline, the last results stay readable and a new search says why it cannot run", async ({
  server,
  openApp,
}) => {
  await addLot(server.ctx, { make: "Borgward", model: "Isabella" });
  const page = await openApp(await server.buyer(), "/?make=Borgward");
  await expect(card(page, "Borgward Isabella")).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, /^Offline\. Last updated/)).toBeVisible();
  await expect(card(page, "Borgward Isabella")).toBeVisible();
  await field(page).fill("camry");
  await expect(shown(page, "This was not saved on your device.")).toBeVisible();
});
