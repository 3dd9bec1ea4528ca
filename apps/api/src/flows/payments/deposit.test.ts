import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";
import { staffActions } from "../../features/audit/tables";
import { addLot } from "../../testing/lots";
import { samplePdf, upload } from "../../testing/media";
import { addInvoice, fundDeposit, statementLine } from "../../testing/money";
import { clientFor, startTestServer } from "../../testing/server";

const server = await startTestServer();
afterAll(() => server.stop());
const [clerk, otherClerk] = [await server.staff(), await server.staff()];
const office = clerk.api.staff.wallet;

const refused = (call, code, data = {}) => expect(call).rejects.toMatchObject({ code, data });
const balanceOf = async (buyer) => (await buyer.api.wallet.get()).balance;
const noticesOf = async (buyer) => (await buyer.api.notifications.list({})).items;
const withKey = (user) =>
  clientFor(server.url, { ...user.headers, "idempotency-key": randomUUID() });
const actionsOn = (buyer) =>
  server.ctx.db.select().from(staffActions).where(eq(staffActions.buyerId, buyer.id));

async function buyerWith(balance) {
  const buyer = await server.buyer();
  await fundDeposit(server.ctx, buyer.id, balance);
  return buyer;
}
const bid = async (buyer, maxAmount) =>
  buyer.api.bids.place({ lotId: (await addLot(server.ctx)).id, maxAmount });

describe("a top-up", () => {
  test("changes nothing until staff confirm it, and then by the amount that arrived", async () => {
    const buyer = await server.buyer();
    const { reference } = await buyer.api.wallet.transferDetails();
    const topUp = await buyer.api.wallet.topUp({ amount: 520 });
    expect(topUp).toMatchObject({ type: "topup", status: "pending", reference, entry: null });
    expect(await buyer.api.wallet.get()).toMatchObject({ balance: 0, pendingTopUps: 520 });

    await office.confirmTopUp({ id: topUp.id, ...statementLine(500) });
    const wallet = await buyer.api.wallet.get();
    expect(wallet).toMatchObject({ balance: 500, buyingPower: 5000, pendingTopUps: 0 });
    expect(wallet.transactions).toMatchObject([
      { amount: 500, requestedAmount: 520, entry: { amount: 500, balanceAfter: 500 } },
    ]);
    expect(wallet.transactions[0]).not.toHaveProperty("bankReference");
    expect(await noticesOf(buyer)).toMatchObject([
      { type: "payment", notice: "topUpConfirmed", params: { amount: 500 } },
    ]);
    expect(await actionsOn(buyer)).toMatchObject([{ staffId: clerk.id, subjectId: topUp.id }]);
  });

  test("that was rejected tells the buyer why and can no longer be confirmed", async () => {
    const buyer = await server.buyer();
    const { id } = await buyer.api.wallet.topUp({ amount: 500 });
    await office.reject({ id, reason: "Not on the statement" });
    await refused(office.confirmTopUp({ id, ...statementLine(500) }), "PAYMENT_ALREADY_DECIDED");
    expect(await balanceOf(buyer)).toBe(0);
    expect(await noticesOf(buyer)).toMatchObject([{ params: { reason: "Not on the statement" } }]);
  });

  test("shows staff its receipt, a photo or a PDF, and takes only the buyer's own", async () => {
    const [buyer, other] = [await server.buyer(), await server.buyer()];
    const foreign = { amount: 1, receiptUrl: await upload(other) };
    await refused(buyer.api.wallet.topUp(foreign), "UPLOAD_NOT_FOUND");
    await buyer.api.wallet.topUp({ amount: 1, receiptUrl: await upload(buyer) });
    await buyer.api.wallet.topUp({ amount: 2, receiptUrl: await upload(buyer, await samplePdf()) });

    const { items } = await office.transactions({ buyerId: buyer.id, status: "pending" });
    const receipts = await Promise.all(items.map((item) => fetch(server.url + item.receiptUrl)));
    expect(receipts.map((reply) => reply.headers.get("content-type"))).toEqual([
      "image/jpeg",
      "application/pdf",
    ]);
  });

  test.each([0, -5, 10.5, 10_000_001])("of %d is refused", async (amount) => {
    await refused(clerk.api.wallet.topUp({ amount }), "INVALID_INPUT");
  });

  test("is refused once twenty requests are waiting", async () => {
    const buyer = await server.buyer();
    const results = await Promise.allSettled(
      Array.from({ length: 23 }, () => buyer.api.wallet.topUp({ amount: 10 })),
    );
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
      Array(3).fill("TOO_MANY_PENDING"),
    );
  });

  test("that nobody declared is credited by its personal reference, but not by a typo", async () => {
    const buyer = await server.buyer();
    const { reference } = await buyer.api.wallet.transferDetails();
    const typo = reference.replace("CA1", "CA2");
    await refused(
      office.recordTopUp({ reference: typo, ...statementLine(9) }),
      "REFERENCE_UNKNOWN",
    );
    await office.recordTopUp({ reference: ` ${reference.toLowerCase()}`, ...statementLine(700) });
    expect(await balanceOf(buyer)).toBe(700);
  });
});

describe("money moves once", () => {
  test("when two staff confirm together with different references", async () => {
    const buyer = await server.buyer();
    const { id } = await buyer.api.wallet.topUp({ amount: 500 });
    const results = await Promise.allSettled(
      [clerk, otherClerk, clerk, otherClerk].map((staff) =>
        staff.api.staff.wallet.confirmTopUp({ id, ...statementLine(500) }),
      ),
    );
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
      Array(3).fill("PAYMENT_ALREADY_DECIDED"),
    );
    expect(await balanceOf(buyer)).toBe(500);
  });

  test("when the same confirmation is sent again", async () => {
    const buyer = await server.buyer();
    const { id } = await buyer.api.wallet.topUp({ amount: 500 });
    const confirmation = { id, ...statementLine(500) };
    const [first, second] = await Promise.all([
      office.confirmTopUp(confirmation),
      otherClerk.api.staff.wallet.confirmTopUp(confirmation),
    ]);
    expect(second).toEqual(first);
    expect(await balanceOf(buyer)).toBe(500);
    expect(await noticesOf(buyer)).toHaveLength(1);
    expect(await actionsOn(buyer)).toHaveLength(1);
  });

  test("when one confirms while another rejects", async () => {
    const buyer = await server.buyer();
    const { id } = await buyer.api.wallet.topUp({ amount: 500 });
    const [confirming, rejecting] = await Promise.allSettled([
      office.confirmTopUp({ id, ...statementLine(500) }),
      otherClerk.api.staff.wallet.reject({ id, reason: "Not found" }),
    ]);
    expect(confirming.status).not.toBe(rejecting.status);
    expect(await balanceOf(buyer)).toBe(confirming.status === "fulfilled" ? 500 : 0);
  });

  test("when a call is repeated after a lost reply", async () => {
    const buyer = await server.buyer();
    const [phone, desk] = [withKey(buyer), withKey(clerk)];
    const [first, again] = await Promise.all([1, 2].map(() => phone.wallet.topUp({ amount: 40 })));
    expect(again.id).toBe(first.id);

    const adjustment = { buyerId: buyer.id, amount: 75, reason: "Bank fee returned" };
    await desk.staff.wallet.adjust(adjustment);
    await desk.staff.wallet.adjust(adjustment);
    expect(await buyer.api.wallet.get()).toMatchObject({ balance: 75, pendingTopUps: 40 });
  });

  test("when one bank reference is offered for a top-up and an invoice, however spelled", async () => {
    const [first, second] = [await server.buyer(), await server.buyer()];
    const topUp = await first.api.wallet.topUp({ amount: 500 });
    const invoice = await addInvoice(server.ctx, second.id);
    const results = await Promise.allSettled([
      office.confirmTopUp({ id: topUp.id, amount: 500, bankReference: "ft 2701 abc" }),
      office.recordPayment({ id: invoice.id, amount: 500, bankReference: " FT2701ABC" }),
    ]);
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(["BANK_REFERENCE_USED"]);
    const { paidAmount } = await office.invoice({ id: invoice.id });
    expect((await balanceOf(first)) + paidAmount).toBe(500);
    expect((await office.transactions({ reference: "ft2701 abc" })).items).toHaveLength(1);
  });
});

describe("a refund", () => {
  test("is limited to what backs no bid, no invoice and no earlier request", async () => {
    const buyer = await buyerWith(5000);
    await bid(buyer, 3025);
    await addInvoice(server.ctx, buyer.id, 2000);
    await buyer.api.wallet.requestRefund({ amount: 1000 });

    const refundable = 5000 - 303 - 2500 - 1000;
    const tooMuch = buyer.api.wallet.requestRefund({ amount: refundable + 1 });
    await refused(tooMuch, "REFUND_TOO_LARGE", { refundable });
    await buyer.api.wallet.requestRefund({ amount: refundable });
    expect(await buyer.api.wallet.get()).toMatchObject({ balance: 5000, refundable: 0 });
  });

  test("is checked again when staff confirm it", async () => {
    const buyer = await buyerWith(1000);
    const { id } = await buyer.api.wallet.requestRefund({ amount: 900 });
    await refused(office.confirm({ id, ...statementLine(901) }), "REFUND_ABOVE_REQUEST");
    await refused(office.confirmTopUp({ id, ...statementLine(900) }), "NOT_FOUND");
    await bid(buyer, 4000);
    await refused(office.confirm({ id, ...statementLine(900) }), "REFUND_TOO_LARGE", {
      refundable: 600,
    });

    await office.confirm({ id, ...statementLine(600) });
    expect(await buyer.api.wallet.get()).toMatchObject({ balance: 400, buyingPower: 0 });
  });

  test("and a bid that race never both get the same deposit", async () => {
    const buyer = await buyerWith(500);
    const { id } = await buyer.api.wallet.requestRefund({ amount: 500 });
    const lot = await addLot(server.ctx);
    const results = await Promise.allSettled([
      office.confirm({ id, ...statementLine(500) }),
      buyer.api.bids.place({ lotId: lot.id, maxAmount: 5000 }),
    ]);
    expect(results.map((result) => result.status).sort()).toEqual(["fulfilled", "rejected"]);
  });
});

describe("staff", () => {
  test("adjust with a reason, never below zero, and see bids left uncovered", async () => {
    const buyer = await buyerWith(500);
    await bid(buyer, 4000);
    const adjust = (amount, reason = "Entered twice") =>
      office.adjust({ buyerId: buyer.id, amount, reason });
    await refused(adjust(-501), "BALANCE_TOO_LOW", { balance: 500 });
    await refused(adjust(-1, " "), "INVALID_INPUT");
    await adjust(-200);

    expect(await buyer.api.wallet.get()).toMatchObject({ balance: 300, buyingPower: 0 });
    expect((await office.uncovered()).items).toContainEqual({
      buyer: { id: buyer.id, name: buyer.name, email: buyer.email },
      balance: 300,
      held: 4000,
    });
  });

  test("pause a buyer's bidding and lift the pause", async () => {
    const buyer = await buyerWith(500);
    await office.pause({ buyerId: buyer.id, reason: "Checking your ID" });
    await expect(bid(buyer, 2000)).rejects.toMatchObject({ code: expect.stringMatching(/PAUSED/) });
    await office.resume({ buyerId: buyer.id });
    expect(await bid(buyer, 2000)).toMatchObject({ status: "active_winning" });
    expect(await actionsOn(buyer)).toHaveLength(2);
  });

  test("without the finance role can look, but move no money", async () => {
    const { wallet, settings } = (await server.staff(["operator"])).api.staff;
    const buyer = await server.buyer();
    const { id, reference } = await buyer.api.wallet.topUp({ amount: 500 });
    const input = { id, buyerId: buyer.id, reference, reason: "No", ...statementLine(500) };
    const moves = "confirmTopUp confirm reject recordTopUp adjust discount recordPayment charge";
    for (const move of [...moves.split(" "), "cancelInvoice"]) {
      await refused(wallet[move](input), "ROLE_REQUIRED");
    }
    await refused(settings.setBank({}), "ROLE_REQUIRED");
    await refused(buyer.api.staff.wallet.confirmTopUp(input), "NOT_STAFF");
    expect(await wallet.money({ buyerId: buyer.id })).toMatchObject({ pendingTopUps: 500 });
  });
});

test("the history is filtered, and paged newest first", async () => {
  const buyer = await server.buyer();
  for (let amount = 1; amount <= 31; amount++) await fundDeposit(server.ctx, buyer.id, amount);
  const invoice = await addInvoice(server.ctx, buyer.id);
  await buyer.api.wallet.payByBank({ id: invoice.id, amount: 100 });
  await buyer.api.wallet.topUp({ amount: 200 });
  const amounts = async (filter, page = 1) =>
    (await buyer.api.wallet.history({ filter, page })).items.map((item) => item.amount);

  expect((await amounts("all")).slice(0, 3)).toEqual([200, 100, 31]);
  expect((await amounts("deposit"))[0]).toBe(31);
  expect(await amounts("topups", 2)).toEqual([2, 1]);
  expect(await amounts("payments")).toEqual([100]);
  expect(await amounts("refunds")).toEqual([]);
});

test.each([
  "UPDATE ledger_entries SET amount = 1",
  "DELETE FROM ledger_entries",
  "TRUNCATE ledger_entries",
])("the database refuses %s", async (statement) => {
  await expect(server.ctx.connection.query(statement)).rejects.toThrow(/append-only/);
});
