import { fundedBuyer } from "@car-auction/api/testing/bids";
import { addLot } from "@car-auction/api/testing/lots";
import { fundDeposit } from "@car-auction/api/testing/money";
import { after, HOUR } from "@car-auction/rules/time";
import { expect, shown, test } from "./fixtures";

const button = (scope, name) => scope.getByRole("button", { name });
const segment = (page, name) => page.getByRole("radio", { name });
const amountField = (page) => page.getByRole("textbox", { name: "Your max for this car" });

/** A buyer with $500 and a $3,000 max on a lot, and the desk. */
async function bidding(server) {
  const [buyer, lot, staff] = [
    await fundedBuyer(server),
    await addLot(server.ctx),
    await server.staff(),
  ];
  await buyer.api.bids.place({ lotId: lot.id, maxAmount: 3000 });
  return { buyer, lot, desk: staff.api.staff.bids };
}

async function countered(server) {
  const made = await bidding(server);
  const deadline = after(server.clock.now(), HOUR).toISOString();
  await made.desk.recordResult({ id: made.lot.id, outcome: "counter", amount: 3400, deadline });
  return made;
}

test("acceptance check 3: the sheet blocks a max above buying power", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await fundedBuyer(server), `/lots/${(await addLot(server.ctx)).id}`);
  await button(page, "Set max bid").click();
  const sheet = page.getByRole("dialog");
  await expect(sheet).toContainText("Your max bid: $5,000");

  for (const [typed, message, fix] of [
    ["5,100", "This is more than your buying power of $5,000.", "$5,000"],
    ["900", "The current bid is $1,000, so bid at least $1,025.", "$1,025"],
    ["2 010", "Bids go in steps of $25.", "$2,000"],
    ["3.000", "Is that dot for thousands or for cents?", "$3,000"],
  ]) {
    await amountField(page).fill(typed);
    await expect(sheet.getByRole("alert")).toContainText(message);
    await expect(button(sheet, "Continue")).toBeDisabled();
    await button(sheet, `Use ${fix}`).click();
    await expect(amountField(page)).toHaveValue(fix);
  }
  await amountField(page).fill("1025");
  await expect(sheet).toContainText("We could enter only $1,000");
  await button(sheet, "$25 more").click();
  await expect(sheet).toContainText("Buying power left afterwards$3,950");
});

test("acceptance check 4: a confirmed max is under Winning and holds buying power", async ({
  server,
  openApp,
}) => {
  const lot = await addLot(server.ctx, { titleType: "bill_of_sale" });
  const page = await openApp(await fundedBuyer(server), `/lots/${lot.id}`);
  await button(page, "Set max bid").click();
  await amountField(page).fill("$3000");
  await button(page, "Continue").click();
  await expect(page.getByRole("dialog")).toContainText(
    /2021 Toyota Camry.*block the car's export.*never lower or withdraw/,
  );
  await button(page, "Bid up to $3,000").click();

  await shown(page, "Your max bid: $2,000").click();
  await expect(shown(page, "Deposit $500 × 10")).toBeVisible();
  await expect(
    page.getByRole("link", { name: /Camry, −\$3,000, Winning, Held until the sale/ }),
  ).toBeVisible();
  await expect(shown(page, "You set a max")).toBeVisible();

  await page.goto("/bids");
  await expect(segment(page, "Winning · 1")).toBeChecked();
  await expect(shown(page, "Sending to the auction")).toBeVisible();
});

test("acceptance check 5: a higher bid moves the lot to Outbid, and a raise moves it back", async ({
  server,
  openApp,
}) => {
  const { buyer, lot, desk } = await bidding(server);
  const page = await openApp(buyer, "/bids");
  await expect(segment(page, "Winning · 1")).toBeVisible();
  await desk.recordPrice({ id: lot.id, currentBid: 3100 });
  await expect(shown(page, "No bids in the lead")).toBeVisible();

  await segment(page, "Outbid · 1").click();
  await button(page, /^Raise bid/).click();
  await expect(amountField(page)).toHaveValue("$3,150");
  await button(page, "Continue").click();
  await button(page, "Bid up to $3,150").click();
  await expect(segment(page, "Winning · 1")).toBeVisible();
  await expect(shown(page, "Your max bid: $1,850")).toBeVisible();
});

test("acceptance check 6: with the outbid toggle off, the list still updates", async ({
  server,
  openApp,
}) => {
  const { buyer, lot } = await bidding(server);
  await buyer.api.notifications.setPrefs({ outbid: false });
  const page = await openApp(buyer, "/bids?segment=outbid");
  await expect(shown(page, "Nobody has outbid you")).toBeVisible();
  await (await fundedBuyer(server)).api.bids.place({ lotId: lot.id, maxAmount: 4000 });
  await expect(shown(page, "Another of our buyers has a higher max")).toBeVisible();
});

test("acceptance check 7: an unanswered counter-offer shows Lost after its deadline", async ({
  server,
  openApp,
}) => {
  const page = await openApp((await countered(server)).buyer, "/bids?segment=awaiting");
  await expect(shown(page, "The seller asks $3,400")).toBeVisible();
  await expect(shown(page, /^59\smin.*left to answer/)).toBeVisible();
  server.clock.advance(HOUR);
  await server.settle();
  await segment(page, "Lost · 1").click();
  await expect(shown(page, "The counter-offer ran out with no answer.")).toBeVisible();
  await expect(shown(page, "Your max bid: $5,000")).toBeVisible();
});

test("acceptance check 10: offline, Set max bid is disabled with a notice", async ({
  server,
  openApp,
}) => {
  const buyer = await fundedBuyer(server);
  const page = await openApp(buyer, `/lots/${(await addLot(server.ctx)).id}`);
  await expect(shown(page, "Your max bid: $5,000")).toBeVisible();
  await expect(button(page, "Set max bid")).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, "Set max bid")).toBeDisabled();
  await expect(shown(page, "Offline. This needs a connection.")).toBeVisible();
  await expect(shown(page, /Offline. Last right on/)).toBeVisible();

  await fundDeposit(server.ctx, buyer.id, 100);
  await page.context().setOffline(false);
  await expect(shown(page, "Your max bid: $6,000")).toBeVisible();
});

test("accepting a counter-offer wins the car", async ({ server, openApp }) => {
  const page = await openApp((await countered(server)).buyer, "/bids?segment=awaiting");
  await button(page, "Accept").click();
  await button(page, "Buy for $3,400").click();
  await segment(page, "Won · 1").click();
  await expect(page.getByRole("link", { name: /^Open the car/ })).toBeVisible();
});

test("with no deposit, bidding is disabled and the lot names the top-up it needs", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.buyer(), `/lots/${(await addLot(server.ctx)).id}`);
  await expect(shown(page, "Your max bid: $0")).toBeVisible();
  await expect(page.getByRole("link", { name: "Top up to bid" })).toBeVisible();
  await expect(button(page, "Set max bid")).toBeDisabled();
  await expect(page.getByRole("link", { name: "Top up $103" })).toHaveAttribute(
    "href",
    "/top-up?amount=103",
  );
});

test("a bid whose reply is lost is retried and held once", async ({ server, openApp }) => {
  const buyer = await fundedBuyer(server, 5000);
  const page = await openApp(buyer, `/lots/${(await addLot(server.ctx)).id}`);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route("**/api/bids/A-*", loseReply, { times: 1 });
  await button(page, "Set max bid").click();
  await amountField(page).fill("30000");
  await button(page, "Continue").click();
  await expect(shown(page, "Check for an extra digit")).toBeVisible();
  await button(page, "Bid up to $30,000").click();
  await expect(shown(page, "The server did not answer.")).toBeVisible();
  await button(page, "Bid up to $30,000").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await buyer.api.buyingPower.get()).buyingPower).toBe(20_000);
});

test("the desk rejects a bid, and the buyer reads why", async ({ server, openApp, openOffice }) => {
  const { buyer } = await bidding(server);
  const page = await openApp(buyer, "/bids?segment=lost");
  const office = await openOffice(await server.staff(), `/desk?buyerId=${buyer.id}`);
  await button(office, "Mark rejected").click();
  await office.getByLabel("Reason").fill("<b>Dealers</b> only");
  await button(office, "Confirm").click();
  await expect(
    shown(page, "The auction rejected this bid. Reason: <b>Dealers</b> only"),
  ).toBeVisible();
});
