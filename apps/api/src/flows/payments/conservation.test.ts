import { DAY } from "@car-auction/rules/time";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { addInvoice, statementLine } from "../../testing/money";
import { startTestServer } from "../../testing/server";

const server = await startTestServer();
afterAll(() => server.stop());

const sum = (values) => values.reduce((total, value) => total + value, 0);
const pick = (list, choice) => list[choice % list.length]?.id;

/** Each takes the wallet as it was before its batch, so that steps act on stale views too. */
const STEPS = {
  topUp: ({ wallet, amount }) => wallet.topUp({ amount }),
  refund: ({ wallet, amount }) => wallet.requestRefund({ amount: Math.ceil(amount / 4) }),
  win: ({ buyerId, amount }) => addInvoice(server.ctx, buyerId, amount),
  wait: () => server.clock.advance(3 * DAY),
  adjust: ({ office, buyerId, amount }) =>
    office.adjust({ buyerId, amount: amount % 3 ? amount : -amount, reason: "Test" }),
  confirm: ({ office, pending: id, amount }) =>
    id && office.confirm({ id, ...statementLine(Math.ceil(amount / 4)) }),
  reject: ({ office, pending: id }) => id && office.reject({ id, reason: "Test" }),
  pay: ({ wallet, invoice: id }) => id && wallet.payFromDeposit({ id }),
  transfer: ({ wallet, invoice: id, amount }) => id && wallet.payByBank({ id, amount }),
  record: ({ office, invoice: id, amount }) =>
    id && office.recordPayment({ id, ...statementLine(amount) }),
  addLine: ({ office, invoice: id, amount }) => id && office.addLine({ id, key: "ocean", amount }),
  discount: ({ office, invoice: id, amount }) =>
    id && office.discount({ id, amount, reason: "Test" }),
  charge: ({ office, invoice: id }) => id && office.charge({ id }),
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), "confirm", "confirm"),
  amount: fc.integer({ min: 1, max: 3000 }),
  choice: fc.nat(9),
});
// Few enough that the wallet's first page holds every transaction.
const batches = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
  minLength: 8,
  maxLength: 10,
});

function expectBooksToBalance({ balance, invoices, transactions }) {
  const confirmed = transactions.filter((each) => each.status === "confirmed");
  const totalOf = (matches) => sum(confirmed.filter(matches).map((each) => each.amount));
  const received = totalOf((each) => each.method === "bank" && each.type !== "refund");
  const adjusted = totalOf((each) => each.type === "adjustment");
  const refunded = totalOf((each) => each.type === "refund");
  const paid = sum(invoices.map((invoice) => invoice.paidAmount));

  expect(received + adjusted - refunded).toBe(balance + paid);
  for (const invoice of invoices) {
    expect(invoice.total).toBe(sum(invoice.items.map((line) => line.amount)));
    expect(invoice.status === "paid").toBe(invoice.paidAmount === invoice.total);
  }
}

async function expectLedgerToRun(buyerId, balance) {
  const { rows } = await server.ctx.connection.query(
    "SELECT amount, balance_after FROM ledger_entries WHERE user_id = $1 ORDER BY id",
    [buyerId],
  );
  let running = 0;
  for (const entry of rows) {
    running += entry.amount;
    expect(entry.balance_after).toBe(running);
  }
  expect(running).toBe(balance);
}

test("every dollar that arrived is in the deposit, on an invoice or refunded", async () => {
  const succeeded = new Set();
  const property = fc.asyncProperty(batches, async (plan) => {
    const buyer = await server.buyer();
    const { wallet } = buyer.api;
    const office = (await server.staff()).api.staff.wallet;
    await addInvoice(server.ctx, buyer.id, 800);
    let view = await wallet.get();

    for (const batch of plan) {
      const waiting = view.transactions.filter((each) => each.status === "pending");
      await Promise.all(
        batch.map(async ({ name, amount, choice }) => {
          const targets = { invoice: pick(view.invoices, choice), pending: pick(waiting, choice) };
          try {
            const done = await STEPS[name]({
              wallet,
              office,
              buyerId: buyer.id,
              amount,
              ...targets,
            });
            if (done) succeeded.add(name);
          } catch (error) {
            if (error.status !== 409) throw error;
          }
        }),
      );
      view = await wallet.get();
      expectBooksToBalance(view);
      await expectLedgerToRun(buyer.id, view.balance);
    }
  });
  await fc.assert(property, { seed: 2027, numRuns: 14 });
  expect(Object.keys(STEPS).filter((name) => !succeeded.has(name))).toEqual(["wait"]);
}, 120_000);
