import { BID, copartCsv, SALE_DATE } from "@car-auction/api/testing/lot-files";
import { after, DAY, dayAt } from "@car-auction/rules/time";
import { expect, shown, test } from "./fixtures";

const VIN = "2T3W1RFV5KW900001";
const LOT_FILE = copartCsv([
  {
    "Lot number": 63000001,
    Year: 2019,
    Make: "TOYOTA",
    "Model Group": "RAV4",
    "Model Detail": "RAV4",
    VIN,
    [SALE_DATE]: 0,
    [BID]: "1500.0",
  },
  { "Lot number": 63000002, "Vehicle Type": "L", "Body Style": "TRAILER" },
]);

const press = (page, name) => page.getByRole("button", { name, exact: true }).last().click();
const follow = (page, name) =>
  page.getByRole("link", { name }).filter({ visible: true }).first().click();

async function bid(page, amount) {
  await page.getByRole("textbox", { name: "Your max for this car" }).fill(amount);
  await press(page, "Continue");
  await press(page, `Bid up to ${amount}`);
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function confirm(office) {
  await press(office, "Confirm");
  await expect(office.getByRole("dialog")).toBeHidden();
}

test("the main job: import, sign up, top up, bid, be outbid, raise and win", async ({
  server,
  openApp,
  openOffice,
}) => {
  const office = await openOffice(await server.staff(), "/imports");
  const page = await openApp(null);

  await test.step("staff import a lot file", async () => {
    await office
      .locator("input[type=file]")
      .setInputFiles({ name: "sales.csv", mimeType: "text/csv", buffer: Buffer.from(LOT_FILE) });
    await press(office, "Import");
    await expect(shown(office, /^1 added, 0 updated.* 1 skipped$/)).toBeVisible({
      timeout: 30_000,
    });
  });

  await test.step("a buyer signs up and finds the car", async () => {
    await page.getByLabel("Email", { exact: true }).fill("journey@example.test");
    await press(page, "Email me a code");
    await page.getByLabel("Six-digit code").fill("000000");
    await press(page, "Sign in");
    await page.getByLabel("Full name").fill("Journey Buyer");
    await page.getByLabel("Phone").fill("555 12 34 56");
    await press(page, "Continue");
    await page.getByRole("textbox", { name: "Search lots" }).fill(VIN);
    await page.keyboard.press("Enter");
    await follow(page, /^2019 Toyota RAV4/);
    await expect(shown(page, "This lot takes bids once it has a sale date.")).toBeVisible();
  });
  const lotPage = page.url();

  await test.step("the buyer tops up and staff confirm it", async () => {
    await follow(page, "Your max bid: $0. Top up to bid");
    await page.getByLabel("Amount, USD").fill("500");
    await press(page, "I have sent the money");
    await follow(office, /^Payments$/);
    await office
      .getByRole("row", { name: /Journey Buyer/ })
      .getByRole("button", { name: "Confirm" })
      .click();
    await office.getByLabel("Bank reference", { exact: true }).fill("FT-JOURNEY");
    await confirm(office);
    await expect(shown(page, "Your max bid: $5,000")).toBeVisible();
  });

  await test.step("staff give the sale a date, and the buyer bids", async () => {
    await follow(office, /^Desk$/);
    await office.getByLabel("Find any lot by VIN or lot number").fill(VIN);
    await expect(office.getByRole("button", { name: "Set sale date" })).toHaveCount(1);
    await expect(shown(office, VIN)).toBeVisible();
    await press(office, "Set sale date");
    await office
      .getByLabel(/^Sale date/)
      .fill(`${dayAt(after(server.clock.now(), 4 * DAY))}T19:00`);
    await confirm(office);
    await page.goto(lotPage);
    await press(page, "Set max bid");
    await bid(page, "$3,000");
    await expect(shown(page, "Sending to the auction")).toBeVisible();
    await press(office, "Mark placed");
    await expect(page.getByText("Sending to the auction")).toBeHidden();
  });

  await test.step("the buyer is outbid at the desk and raises", async () => {
    await press(office, "Record price");
    await office.getByRole("textbox", { name: "Current bid" }).fill("3 200");
    await confirm(office);
    await expect(shown(page, /^Outbid$/)).toBeVisible();
    await press(page, "Raise bid");
    await bid(page, "$4,000");
    await expect(shown(page, "Your max bid: $1,000")).toBeVisible();
    await press(office, "Mark placed");
  });

  await test.step("the buyer wins, and sees the car and its invoice", async () => {
    await press(office, "Record result");
    await office.getByRole("radio", { name: "We won" }).click();
    await office.getByLabel("Final price").fill("3,800");
    await confirm(office);
    await follow(page, "Open the car");
    await expect(page.getByRole("list", { name: "Timeline" })).toContainText("Won");
    await follow(page, /INV-\d+/);
    await expect(shown(page, /^Winning price\$3,800$/)).toBeVisible();
    await expect(shown(page, "Your max bid: $5,000")).toBeVisible();
  });
});
