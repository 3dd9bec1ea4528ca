import { DAY, HOUR } from "@car-auction/rules/time";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { getCar } from "../../features/cars/service";
import { countOverdueInvoicesWaiting, voidInvoicesOfCar } from "../../features/wallet/service";
import { inTransaction } from "../../platform/database/transaction";
import { addLot } from "../../testing/lots";
import { addInvoice, fundDeposit, statementLine } from "../../testing/money";
import { pdfText } from "../../testing/pdf";
import { startTestServer } from "../../testing/server";

// 14:00 in Tbilisi.
const THURSDAY = "2030-03-07T10:00:00Z";
const BANK = {
  beneficiary: "Test Agent LLC",
  taxId: "123456789",
  address: "1 Test Street",
  bankName: "Test Bank",
  swift: "test ge 22",
  iban: "ge29 nb00 0000 0101 9049 17",
};

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.set(THURSDAY);
beforeEach(() => server.clock.set(THURSDAY));
const { wallet: office, settings } = (await server.staff()).api.staff;

const refused = (call, code, data = {}) => expect(call).rejects.toMatchObject({ code, data });

/** A buyer who owes $3,500. */
async function winner(balance = 0, profile = {}) {
  const buyer = await server.buyer(profile);
  if (balance) await fundDeposit(server.ctx, buyer.id, balance);
  const { id, carId } = await addInvoice(server.ctx, buyer.id, 3000);
  const { wallet, notifications } = buyer.api;
  return {
    ...{ buyer, id, carId, wallet },
    invoice: () => wallet.invoice({ id }),
    balance: async () => (await wallet.get()).balance,
    stage: async () => (await getCar(server.ctx, carId)).stage,
    notices: async () => (await notifications.list({})).items.map((item) => item.notice),
  };
}

describe("the due time", () => {
  test("is three business days on, past the weekend and staff's holidays", async () => {
    expect((await (await winner()).invoice()).dueAt).toMatch(/^2030-03-12T10:00/);
    await settings.addHoliday({ day: "2030-03-08", name: "" });
    expect((await (await winner()).invoice()).dueAt).toMatch(/^2030-03-13T10:00/);
    await settings.removeHoliday({ day: "2030-03-08" });
    expect((await settings.holidays()).items).toEqual([]);
    await refused(settings.addHoliday({ day: "2030-03-06", name: "" }), "HOLIDAY_IN_PAST");
  });

  test("brings one reminder, then one overdue notice, however often it is checked", async () => {
    const { invoice, notices } = await winner();
    server.clock.advance(4 * DAY + HOUR);
    await Promise.all([server.settle(), server.settle()]);
    expect((await invoice()).status).toBe("open");

    server.clock.advance(DAY);
    expect((await invoice()).status).toBe("overdue");
    await Promise.all([server.settle(), server.settle()]);
    expect(await notices()).toEqual(["invoiceOverdue", "invoiceDueSoon"]);
    expect((await countOverdueInvoicesWaiting(server.ctx)).oldestAt).toBeInstanceOf(Date);
  });
});

describe("paying from the deposit", () => {
  test("takes the remainder once on a double tap, and marks the car paid", async () => {
    const { id, wallet, balance, stage, notices } = await winner(8000);
    const answers = await Promise.all([1, 2, 3].map(() => wallet.payFromDeposit({ id })));
    expect(answers).toMatchObject(Array(3).fill({ status: "paid", paidAmount: 3500 }));
    expect([await balance(), await stage(), await notices()]).toEqual([
      4500,
      "paid",
      ["invoicePaid"],
    ]);
  });

  test("is refused a dollar short, and for someone else's invoice", async () => {
    const { id, wallet, balance } = await winner(3499);
    await refused(wallet.payFromDeposit({ id }), "BALANCE_TOO_LOW", { needed: 3500 });
    expect(await balance()).toBe(3499);

    const stranger = (await winner(9000)).wallet;
    await refused(stranger.invoice({ id }), "NOT_FOUND");
    await refused(stranger.payFromDeposit({ id }), "NOT_FOUND");
    await refused(stranger.payByBank({ id, amount: 1 }), "NOT_FOUND");
  });

  test("pays only one of two invoices that race for the same money", async () => {
    const { buyer, id, wallet, balance } = await winner(4000);
    const second = await addInvoice(server.ctx, buyer.id, 3000);
    const results = await Promise.allSettled(
      [id, second.id].map((each) => wallet.payFromDeposit({ id: each })),
    );
    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(["BALANCE_TOO_LOW"]);
    expect(await balance()).toBe(500);
  });

  test("never takes more than the buyer agreed to", async () => {
    const { id, wallet } = await winner(9000);
    await office.addLine({ id, key: "ocean", amount: 1200 });
    await refused(wallet.payFromDeposit({ id, amount: 3500 }), "INVOICE_CHANGED", { left: 4700 });
  });

  test("may leave live bids uncovered, which staff then see", async () => {
    const { buyer, id, wallet } = await winner(3600);
    await buyer.api.bids.place({ lotId: (await addLot(server.ctx)).id, maxAmount: 5000 });
    await wallet.payFromDeposit({ id });
    expect(await wallet.get()).toMatchObject({ balance: 100, buyingPower: 0 });
    const { items } = await office.transactions({ buyerId: buyer.id, type: "invoice_payment" });
    expect(items).toMatchObject([{ uncoveredBids: 4000 }]);
  });
});

describe("paying by bank", () => {
  test("works in parts, and any surplus goes to the deposit", async () => {
    const { id, wallet, invoice, balance, stage, notices } = await winner();
    const first = await wallet.payByBank({ id, amount: 2000 });
    expect(first.reference).toBe((await invoice()).number);
    expect((await invoice()).paidAmount).toBe(0);

    await office.confirm({ id: first.id, ...statementLine(1980) });
    expect(await invoice()).toMatchObject({ status: "open", paidAmount: 1980 });
    expect(await stage()).toBe("won");

    await office.recordPayment({ id, ...statementLine(1600) });
    expect(await invoice()).toMatchObject({ status: "paid", paidAmount: 3500 });
    expect([await balance(), await stage()]).toEqual([80, "paid"]);
    expect((await notices()).sort()).toEqual([
      "invoicePaid",
      "invoicePartlyPaid",
      "invoiceSurplus",
    ]);
    await refused(wallet.payByBank({ id, amount: 1 }), "INVOICE_CLOSED");
  });

  test("loses nothing when the deposit paid the invoice first", async () => {
    const { id, wallet, balance } = await winner(3500);
    const transfer = await wallet.payByBank({ id, amount: 3500 });
    await Promise.all([
      wallet.payFromDeposit({ id }),
      office.confirm({ id: transfer.id, ...statementLine(3500) }),
    ]);
    expect(await balance()).toBe(3500);
  });
});

describe("staff", () => {
  test("charge only an overdue invoice, and only as far as the deposit goes", async () => {
    const { id, balance } = await winner(1000);
    await refused(office.charge({ id }), "INVOICE_NOT_OVERDUE");
    server.clock.advance(6 * DAY);
    expect(await office.charge({ id })).toMatchObject({ status: "overdue", paidAmount: 1000 });
    expect(await balance()).toBe(0);
    await refused(office.charge({ id }), "DEPOSIT_EMPTY");
  });

  test("add a line, which gives the buyer the full time again unless it is overdue", async () => {
    const { id } = await winner();
    server.clock.advance(DAY);
    const revised = await office.addLine({ id, key: "inland", amount: 400 });
    expect(revised).toMatchObject({ total: 3900, dueAt: expect.stringMatching(/^2030-03-13/) });

    server.clock.advance(7 * DAY);
    const late = await office.addLine({ id, key: "storage", amount: 50 });
    expect(late).toMatchObject({ status: "overdue", dueAt: revised.dueAt });
    await refused(office.addLine({ id, key: "other", amount: 5 }), "INVALID_INPUT");
  });

  test("settle a small shortfall with a discount", async () => {
    const { id, stage } = await winner();
    await office.recordPayment({ id, ...statementLine(3480) });
    const discount = (amount) => office.discount({ id, amount, reason: "Bank fee" });
    await refused(discount(21), "DISCOUNT_TOO_LARGE", { left: 20 });
    expect(await discount(20)).toMatchObject({ status: "paid", total: 3480 });
    expect(await stage()).toBe("paid");
  });

  test("record an invoice for later costs, which neither pays for the car nor binds it", async () => {
    const { id: purchaseId, carId, wallet, balance, stage } = await winner(500);
    const { id, number } = await office.recordInvoice({
      carId,
      items: [{ key: "storage", amount: 120 }],
    });
    expect((await office.invoices({ number: number.toLowerCase() })).items).toMatchObject([{ id }]);
    await wallet.payFromDeposit({ id });
    expect([await balance(), await stage()]).toEqual([380, "won"]);
    expect((await wallet.get()).invoices).toMatchObject([{ id: purchaseId }, { id }]);

    await Promise.all([1, 2].map(() => office.cancelInvoice({ id, reason: "Wrong car" })));
    expect(await balance()).toBe(500);
    await refused(office.cancelInvoice({ id: purchaseId, reason: "No" }), "INVOICE_FOR_PURCHASE");
  });

  test("who reverse a purchase return its payments to the deposit", async () => {
    const { id, carId, wallet } = await winner();
    await office.recordPayment({ id, ...statementLine(1000) });
    await inTransaction(server.ctx, (tx) => voidInvoicesOfCar(tx, carId, "Wrong lot"));
    expect(await wallet.get()).toMatchObject({ balance: 1000, owed: 0 });
    await refused(wallet.payFromDeposit({ id }), "INVOICE_CLOSED");
  });
});

describe("bank details", () => {
  test("are checked, tidied and shown to buyers", async () => {
    const { wallet } = await winner();
    await refused(settings.setBank({ ...BANK, iban: "GE29NB0000000101904918" }), "INVALID_INPUT");
    await settings.setBank(BANK);
    expect((await wallet.transferDetails()).bank).toEqual({
      ...BANK,
      swift: "TESTGE22",
      iban: "GE29NB0000000101904917",
      isSample: false,
    });
  });

  test("are on the PDF, which is in the buyer's language and behind a short-lived link", async () => {
    await settings.setBank(BANK);
    const { id, invoice } = await winner(0, { language: "ka" });
    await office.addLine({ id, key: "other", amount: 40, note: "Ключ <b>{{total}}</b>" });
    const { pdfUrl, number } = await invoice();
    const text = await pdfText(await (await fetch(server.url + pdfUrl)).arrayBuffer());
    for (const part of [`ინვოისი ${number}`, "აუქციონის მოსაკრებელი $500", "სულ $3 540"]) {
      expect(text).toContain(part);
    }
    expect(text).toContain("Ключ <b>{{total}}</b>");
    expect(text).toContain("GE29 NB00 0000 0101 9049 17");

    server.clock.advance(HOUR);
    expect((await fetch(server.url + pdfUrl)).status).toBe(404);
  });
});

test("a purchase that is paid before it has shipping waits for staff until they bill it", async () => {
  const { buyer, id, carId, wallet, invoice } = await winner(3500);
  const listed = async () =>
    (await office.invoices({ status: "noShipping", buyerId: buyer.id })).items.length;
  await wallet.payFromDeposit({ id });
  expect([await listed(), (await invoice()).awaitsShipping]).toEqual([1, true]);

  const shipping = await office.recordInvoice({ carId, items: [{ key: "ocean", amount: 1800 }] });
  expect([await listed(), (await invoice()).awaitsShipping]).toEqual([0, false]);
  await office.cancelInvoice({ id: shipping.id, reason: "Wrong car" });
  expect(await listed()).toBe(1);
  await inTransaction(server.ctx, (tx) => voidInvoicesOfCar(tx, carId, "Reversed"));
  expect(await listed()).toBe(0);
});
