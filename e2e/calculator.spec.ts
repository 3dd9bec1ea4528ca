import { fundedBuyer } from "@car-auction/api/testing/bids";
import { addLot } from "@car-auction/api/testing/lots";
import { publishSampleRates } from "@car-auction/api/testing/rates";
import { expect, shown, test } from "./fixtures";

test.beforeEach(({ server }) => publishSampleRates(server.ctx));

const THIS_YEAR = new Date().getFullYear();
const radio = (page, name) => page.getByRole("radio", { name, exact: true });
const button = (page, name) => page.getByRole("button", { name, exact: true });
const totalBar = (page) => page.getByRole("status").filter({ hasText: "Delivered to Tbilisi" });

async function listedAmounts(page) {
  const lines = page.getByRole("group", { name: "Where the money goes" }).getByRole("button");
  await expect(lines).toHaveCount(5);
  return (await lines.allInnerTexts()).map((line) => Number(line.replace(/\D/g, "")));
}

test("acceptance check 8: Delivered price opens filled in, and the total is the sum of its lines", async ({
  server,
  openApp,
}) => {
  const lot = await addLot(server.ctx, {
    source: "B",
    vehicleType: "suv",
    vehicleTypeGuessed: true,
    usState: "TX",
    currentBid: 4975,
    year: THIS_YEAR - 2,
    engineCc: 2000,
    fuel: "hybrid",
  });
  const page = await openApp(await server.buyer(), `/lots/${lot.id}`);
  await page.getByRole("link", { name: "Delivered price" }).click();

  await expect(page.getByLabel("Bid, $", { exact: true })).toHaveValue("5000");
  for (const name of ["IAA", "SUV", "Hybrid"]) await expect(radio(page, name)).toBeChecked();
  await expect(button(page, "US state: Texas")).toBeVisible();
  await expect(page.getByLabel("Year", { exact: true })).toHaveValue(String(lot.year));
  await expect(page.getByLabel("Engine, L or cm³")).toHaveValue("2000");
  await expect(shown(page, "The type is our guess")).toBeVisible();

  const amounts = await listedAmounts(page);
  expect(amounts).toEqual([5000, 900, 325, 1825, 215]);
  await expect(totalBar(page)).toContainText(
    `$${amounts.reduce((sum, amount) => sum + amount).toLocaleString("en-US")}`,
  );
  await button(page, "Auction fee, $900").click();
  await expect(shown(page, "Buyer fee, bids of $5,000 to $5,499")).toBeVisible();
});

test("offline, it follows each keystroke, in lari too, and never prices a missing rate", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.buyer(), "/calculator");
  const bid = page.getByLabel("Bid, $", { exact: true });
  await bid.waitFor();
  await page.context().setOffline(true);

  await bid.pressSequentially("2 00");
  await bid.pressSequentially("0");
  await expect(totalBar(page)).toContainText("$5,023");
  await expect(shown(page, "Enter the engine size")).toBeVisible();
  await page.getByLabel("Engine, L or cm³").fill("2,0");
  await page.getByLabel("Year", { exact: true }).fill("2012");
  await expect(shown(page, "9,000 ₾")).toBeVisible();
  await expect(shown(page, "cannot be registered")).toBeVisible();

  await radio(page, "Lari").click();
  await expect(totalBar(page)).toContainText("13,110 ₾");
  expect(await listedAmounts(page)).toEqual([5220, 1644, 848, 4829, 569]);

  await bid.fill("3.000");
  await expect(shown(page, "Is that dot for thousands or for cents?")).toBeVisible();
  await button(page, "US state: New Jersey").click();
  await radio(page, "South Dakota").click();
  await expect(totalBar(page)).toContainText("No quote");
  await expect(shown(page, "no inland or ocean rate from South Dakota")).toBeVisible();
});

test("it starts from the buyer's max, and a budget's bid opens the bid sheet", async ({
  server,
  openApp,
}) => {
  const [buyer, lot] = [await fundedBuyer(server), await addLot(server.ctx, { usState: "NJ" })];
  await buyer.api.bids.place({ lotId: lot.id, maxAmount: 1500 });
  const page = await openApp(buyer, `/calculator?lotId=${lot.id}`);
  await expect(page.getByLabel("Bid, $", { exact: true })).toHaveValue("1500");

  await radio(page, "Budget").click();
  await page.getByLabel("What you can spend").fill("$5,040");
  await expect(shown(page, "$17 of your budget is left over.")).toBeVisible();
  await button(page, "Bid this amount").click();
  await expect(page.getByRole("dialog").getByRole("textbox")).toHaveValue("$2,000");
});

test("quotes are saved, compared, and shared as text whose link reopens them", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  await buyer.api.calculator.save({
    name: "Dearer",
    bid: 5000,
    car: { source: "A", vehicleType: "sedan", usState: "NJ" },
  });
  const page = await openApp(buyer, "/calculator?bid=2000&usState=TX", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(page, "Share as text").click();
  await expect(shown(page, "Copied")).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain("Delivered to Tbilisi: $4,995");

  await button(page, "Save quote").click();
  await page.getByLabel("Name").fill("Cheaper");
  await button(page, "Save").click();
  await page.getByRole("link", { name: "Saved quotes" }).click();
  for (const name of ["Cheaper", "Dearer"])
    await page.getByRole("group", { name }).getByRole("checkbox").click();
  await page.getByRole("link", { name: "Compare (2)" }).click();
  await expect(page.getByLabel("Cheaper, Delivered to Tbilisi, $4,995, Lowest")).toBeVisible();
  await expect(
    page.getByLabel("Dearer, Delivered to Tbilisi, $8,298", { exact: true }),
  ).toBeVisible();

  await page.goto(text.split("\n").at(-1));
  await expect(totalBar(page)).toContainText("$4,995");
});

test("staff mend a sheet, preview and publish, and an open calculator follows", async ({
  server,
  openApp,
  openOffice,
}) => {
  const app = await openApp(await server.buyer(), "/calculator?bid=2000&usState=NJ");
  await expect(totalBar(app)).toContainText("$5,023");
  const office = await openOffice(await server.staff(), "/rates");
  await radio(office, "Shipping").click();
  const load = (rows) =>
    office.locator("input[type=file]").setInputFiles({
      name: "tariff.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(`State;Inland;Ocean\n${rows}`),
    });

  await load("New Jersey;$400;-$1,250\n");
  await expect(shown(office, 'Row 2, Ocean, $ "-$1,250": This cannot be negative.')).toBeVisible();
  await load("New Jersey;$400;$1,250\n");
  await expect(office.getByLabel("Ocean, $, row 1", { exact: true })).toHaveValue("1250");
  await office.getByLabel("Inland, $, row 1", { exact: true }).fill("0");
  await expect(button(office, "Preview changes")).toBeDisabled();
  await office.getByLabel("Inland, $, row 1", { exact: true }).fill("450");

  await office.reload();
  await button(office, "Preview changes").click();
  await expect(office.getByRole("row", { name: "New Jersey · Any type" })).toContainText(
    "Inland $450, ocean $1,250",
  );
  await expect(totalBar(app)).toContainText("$5,023");
  await office.getByRole("button", { name: "Publish version" }).click();
  await expect(totalBar(app)).toContainText("$4,500");

  await expect(shown(office, "No changes yet")).toBeVisible();
  const download = office.waitForEvent("download");
  await office.getByRole("button", { name: "as xlsx" }).click();
  expect((await download).suggestedFilename()).toMatch(/^fees-v\d+\.xlsx$/);
});
