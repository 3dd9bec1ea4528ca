import { addLot } from "@car-auction/api/testing/lots";
import { samplePhoto } from "@car-auction/api/testing/media";
import { addInvoice, fundDeposit } from "@car-auction/api/testing/money";
import { expect, shown, test } from "./fixtures";

const press = (page, name) => page.getByRole("button", { name, exact: true }).last().click();
const deposit = (page, amount) => page.getByRole("group", { name: `Deposit: ${amount}` });

test("acceptance check 2: a confirmed $500 top-up gives $5,000 of buying power and a notification", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  const page = await openApp(buyer, "/wallet");
  await page.getByRole("link", { name: "Top up", exact: true }).click();
  await page.getByLabel("Amount, USD").fill("$500");
  await press(page, "I have sent the money");
  await expect(shown(page, "Pending")).toBeVisible();
  await expect(deposit(page, "$0")).toBeVisible();

  const office = await openOffice(await server.staff(), `/payments?buyerId=${buyer.id}`);
  await press(office, "Confirm");
  await office.getByLabel("Bank reference", { exact: true }).fill(`FT-${buyer.id}`);
  await press(office, "Confirm");
  await expect(shown(office, "No payments are waiting")).toBeVisible();

  await expect(deposit(page, "$500")).toBeVisible();
  await expect(shown(page, /^Buying power\$5,000$/)).toBeVisible();
  expect((await buyer.api.notifications.list({})).items).toMatchObject([
    { type: "payment", notice: "topUpConfirmed" },
  ]);
});

test("a top-up survives a failed upload and a lost reply, and is filed once", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  const page = await openApp(buyer, "/top-up?amount=730");
  await page.route("**/api/media", (route) => route.abort());
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /photo/i }).click();
  await (await chooser).setFiles({
    name: "receipt.jpg",
    mimeType: "image/jpeg",
    buffer: await samplePhoto(),
  });
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(page.getByLabel("Amount, USD")).toHaveValue("730");

  await page.unroute("**/api/media");
  await page.route("**/api/topups", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, "I have sent the money");
  await expect.poll(async () => (await buyer.api.wallet.get()).pendingTopUps).toBe(730);
  await expect(shown(page, "The server did not answer")).toBeVisible();
  await press(page, "I have sent the money");

  await expect(page.getByRole("button", { name: "Receipt" })).toBeVisible();
  expect((await buyer.api.wallet.get()).transactions).toMatchObject([{ amount: 730 }]);
});

test("paying from the deposit warns of uncovered bids, and is never queued offline", async ({
  server,
  openApp,
}) => {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, 3600);
  await buyer.api.bids.place({ lotId: (await addLot(server.ctx)).id, maxAmount: 5000 });
  await addInvoice(server.ctx, buyer.id, 3000);
  const page = await openApp(buyer, "/wallet");
  await page.getByRole("link", { name: /To pay, .* \$3,500/ }).click();
  await press(page, "Pay from deposit");
  await expect(shown(page, /leaves \$4,000 of your live bids .* at least \$400/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Pay $3,500" })).toBeDisabled();
  await page.context().setOffline(false);
  await press(page, "Pay $3,500");
  await expect(shown(page, /^Paid$/)).toBeVisible();
  await expect(shown(page, "Deposit after: $100")).toBeVisible();
});

test("staff add shipping, confirm a part paid by bank, and charge the overdue rest", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, 2000);
  const { id } = await addInvoice(server.ctx, buyer.id, 3000);
  const office = await openOffice(await server.staff(), `/invoices/${id}`);
  await press(office, "Add a line");
  await office.getByRole("radio", { name: "Ocean freight" }).click();
  await office.getByLabel("Amount, USD").fill("1 200");
  await press(office, "Save");
  await expect(shown(office, "$4,700")).toBeVisible();

  const page = await openApp(buyer, `/invoices/${id}`);
  await expect(shown(page, "is $2,700 short")).toBeVisible();
  await page.getByRole("link", { name: "Pay by bank" }).click();
  await page.getByLabel("Amount, USD").fill("3,000");
  await press(page, "I have sent the money");
  await expect(shown(page, "We are checking your transfer of $3,000.")).toBeVisible();

  server.clock.advance(7 * 24 * 3600_000);
  await press(office, "Confirm");
  await office.getByLabel("Bank reference", { exact: true }).fill(`FT-${id}`);
  await press(office, "Confirm");
  await press(office, "Charge to deposit");
  await expect(shown(office, "This takes $1,700 from a deposit of $2,000.")).toBeVisible();
  await press(office, "Charge to deposit");
  await expect(shown(page, "Deposit after: $300")).toBeVisible();
});

test("a refund is limited to the free deposit, and a rejection gives its reason", async ({
  server,
  openApp,
  openOffice,
}) => {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, 1000);
  await buyer.api.bids.place({ lotId: (await addLot(server.ctx)).id, maxAmount: 4000 });
  const page = await openApp(buyer, "/wallet");
  await press(page, "Refund");
  await page.getByLabel("Amount, USD").fill("601");
  await press(page, "Request refund");
  await expect(shown(page, "At most $600 is free to refund")).toBeVisible();
  await press(page, "All of it: $600");
  await press(page, "Request refund");

  const office = await openOffice(await server.staff(), `/payments?buyerId=${buyer.id}`);
  await press(office, "Reject");
  await office.getByLabel("Reason").fill("The account is closed");
  await press(office, "Reject");
  await expect(shown(page, "Reason: The account is closed")).toBeVisible();
});

test("staff adjust a deposit and pause a buyer from the buyer's page", async ({
  server,
  openOffice,
}) => {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, 1000);
  const office = await openOffice(await server.staff(), `/buyers/${buyer.id}`);
  await press(office, "Adjust deposit");
  await office.getByRole("radio", { name: "Take off" }).click();
  await office.getByLabel("Amount, USD").fill("250");
  await office.getByLabel("Reason").fill("Entered twice");
  await press(office, "Confirm");
  await expect(shown(office, /^Deposit\$750$/)).toBeVisible();

  await press(office, "Pause bidding");
  await office.getByLabel("Reason").fill("Checking an ID");
  await press(office, "Pause bidding");
  await expect(shown(office, "Bidding is paused: Checking an ID")).toBeVisible();
  await press(office, "Lift the pause");
  await expect.poll(async () => (await buyer.api.buyingPower.get()).pause).toBeNull();
});
