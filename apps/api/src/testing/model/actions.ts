import { after, DAY, HOUR } from "@car-auction/rules/time";
import { expect } from "vitest";
import { addLot } from "../lots";
import type { World } from "./world";

const OPEN = ["active_winning", "outbid", "counter_pending"];
const isRunning = ({ status }) => status === "active_winning" || status === "outbid";
const isUnpaid = ({ status }) => status === "open" || status === "overdue";
const reason = "Model test";

/** What the specification says of a bid, worked out here without the product's own rules. */
function mayBid(world: World, userId: string, lot, amount: number): boolean {
  const now = world.server.clock.now();
  const balance = world.balances.get(userId);
  const open = world.bids.filter((bid) => bid.userId === userId && OPEN.includes(bid.status));
  const unpaid = world.invoices.filter((invoice) => invoice.userId === userId && isUnpaid(invoice));
  const existing = open.find(({ lotId }) => lotId === lot.id)?.maxAmount ?? 0;
  const held = open.reduce((sum, { maxAmount }) => sum + maxAmount, 0);
  return (
    lot.status === "listed" &&
    now < after(lot.saleAt, -HOUR) &&
    !world.paused.has(userId) &&
    !unpaid.some(({ dueAt }) => dueAt <= now) &&
    unpaid.reduce((sum, { winPrice }) => sum + winPrice, 0) < balance * 10 &&
    amount % 25 === 0 &&
    amount >= lot.currentBid + 25 &&
    amount >= existing &&
    amount <= balance * 10 - held + existing
  );
}

async function bid(world: World, lot, buyer) {
  const existing = world.bids.find(
    (b) => b.userId === buyer.id && b.lotId === lot.id && isRunning(b),
  );
  const base = Math.ceil(Math.max(lot.currentBid, existing?.maxAmount ?? 0) / 25) * 25;
  const maxAmount = Math.max(1, base + world.pick([-100, 10, 25, 100, 100, 500, 500, 1500, 6000]));
  const allowed = mayBid(world, buyer.id, lot, maxAmount);
  const call = buyer.api.bids.place({ lotId: lot.id, maxAmount });
  const outcome = await call.then(
    () => "accepted",
    ({ code }) => code,
  );
  expect(outcome === "accepted", `a bid of ${maxAmount} was ${outcome}`).toBe(allowed);
  await call;
}

function result(world: World, outcome, above: number[]) {
  const { lotId, maxAmount } = world.pick(world.bids.filter(isRunning));
  const deadline = after(world.server.clock.now(), world.pick([HOUR, DAY])).toISOString();
  return world.desk.recordResult({
    id: lotId,
    outcome,
    amount: maxAmount + world.pick(above),
    deadline,
  });
}

function answer(world: World, choice) {
  const { id, userId } = world.pick(
    world.bids.filter(({ status }) => status === "counter_pending"),
  );
  return world.buyerOf(userId).api.bids.answer({ id, answer: choice });
}

async function reverse(world: World, kind, statuses: string[]) {
  const { lotId } = world.pick(world.bids.filter((b) => b.resultId && statuses.includes(b.status)));
  const winner = world.bids.find((b) => b.lotId === lotId && b.status === "won");
  const car = world.cars.find(({ bidId, cancelledAt }) => bidId === winner?.id && !cancelledAt);
  await world.desk.reverseResult({ id: lotId, kind, reason });
  for (const invoice of world.invoices.filter(({ carId }) => carId === car?.id)) {
    world.credit(invoice.userId, invoice.paidAmount);
  }
}

const pending = (world: World, type: string) =>
  world.pick(
    world.transactions.filter((request) => request.status === "pending" && request.type === type),
  );

/**
 * Each action's weight, and the action. It may be refused; if it is not, it tells the model what
 * must have happened to the deposit.
 */
export const ACTIONS: Record<string, [number, (world: World) => Promise<unknown>]> = {
  bid: [
    18,
    async (world) => {
      const soon = after(world.server.clock.now(), HOUR);
      const listed = world.lots.filter(
        ({ status, saleAt }) => status === "listed" && saleAt > soon,
      );
      const lot =
        listed.length < 3
          ? await addLot(world.server.ctx)
          : world.pick([...listed, ...listed, ...listed, world.pick(world.lots)]);
      await bid(world, lot, world.pick(world.buyers));
    },
  ],
  raise: [
    6,
    (world) => {
      const { lotId, userId } = world.pick(world.bids.filter(isRunning));
      return bid(
        world,
        world.lots.find(({ id }) => id === lotId),
        world.buyerOf(userId),
      );
    },
  ],
  place: [
    6,
    (world) => {
      const { id, maxAmount } = world.pick(world.bids.filter((b) => isRunning(b) && b.queuedAt));
      return world.desk.markPlaced({ id, maxAmount });
    },
  ],
  reject: [
    2,
    (world) => {
      const { id, maxAmount } = world.pick(world.bids.filter((b) => isRunning(b) && b.queuedAt));
      return world.desk.reject({ id, maxAmount, reason });
    },
  ],
  cancel: [
    1,
    (world) =>
      world.desk.cancel({
        id: world.pick(world.bids.filter((b) => OPEN.includes(b.status))).id,
        reason,
      }),
  ],
  price: [
    4,
    (world) => {
      const { lotId } = world.pick(world.bids.filter(isRunning));
      const { currentBid } = world.lots.find(({ id }) => id === lotId);
      return world.desk.recordPrice({
        id: lotId,
        currentBid: currentBid + world.pick([25, 310, 900]),
      });
    },
  ],
  reschedule: [
    2,
    (world) =>
      world.desk.setSaleDate({
        id: world.pick(world.lots).id,
        saleAt: after(world.server.clock.now(), world.pick([HOUR / 2, 5 * DAY])).toISOString(),
      }),
  ],
  withdraw: [1, (world) => world.desk.withdraw({ id: world.pick(world.lots.slice(-5)).id })],
  win: [3, (world) => result(world, "won", [-25, 0, 0, 25])],
  lose: [1, (world) => result(world, "lost", [100])],
  counter: [4, (world) => result(world, "counter", [110, 110, 9000])],
  accept: [5, (world) => answer(world, "accept")],
  decline: [2, (world) => answer(world, "decline")],
  reverseMistake: [2, (world) => reverse(world, "mistake", ["won", "lost", "counter_pending"])],
  reverseDefault: [1, (world) => reverse(world, "default", ["won"])],
  wait: [
    4,
    async (world) => {
      world.server.clock.advance(world.pick([2 * HOUR, DAY, 6 * DAY]));
      await world.server.settle();
      await world.signIn();
    },
  ],

  topUp: [
    3,
    (world) => world.pick(world.buyers).api.wallet.topUp({ amount: world.pick([300, 3000, 7000]) }),
  ],
  confirmTopUp: [
    3,
    async (world) => {
      const { id, userId, amount } = pending(world, "topup");
      const line = { id, amount: amount - world.pick([0, 15]), bankReference: `IN-${id}` };
      await Promise.all([world.money.confirmTopUp(line), world.money.confirmTopUp(line)]);
      world.credit(userId, line.amount);
    },
  ],
  rejectTopUp: [1, (world) => world.money.reject({ id: pending(world, "topup").id, reason })],
  askRefund: [
    2,
    (world) => world.pick(world.buyers).api.wallet.requestRefund({ amount: world.pick([50, 400]) }),
  ],
  confirmRefund: [
    2,
    async (world) => {
      const { id, userId, amount } = pending(world, "refund");
      await world.money.confirm({ id, amount, bankReference: `OUT-${id}` });
      world.credit(userId, -amount);
    },
  ],
  payFromDeposit: [
    2,
    async (world) => {
      const { id, userId, total, paidAmount } = world.pick(world.invoices.filter(isUnpaid));
      await world.buyerOf(userId).api.wallet.payFromDeposit({ id });
      world.credit(userId, paidAmount - total);
    },
  ],
  payByBank: [
    2,
    async (world) => {
      const { id, userId, total, paidAmount } = world.pick(world.invoices.filter(isUnpaid));
      const amount = world.pick([500, total - paidAmount + 40]);
      await world.money.recordPayment({ id, amount, bankReference: `PAY-${id}-${paidAmount}` });
      world.credit(userId, Math.max(0, amount - (total - paidAmount)));
    },
  ],
  chargeOverdue: [
    8,
    async (world) => {
      const { id, userId, total, paidAmount } = world.pick(
        world.invoices.filter(({ status }) => status === "overdue"),
      );
      await world.money.charge({ id });
      world.credit(userId, -Math.min(total - paidAmount, world.balances.get(userId)));
    },
  ],
  adjust: [
    2,
    async (world) => {
      const buyerId = world.pick(world.buyers).id;
      const amount = world.pick([75, -200, -1 - Math.floor(world.balances.get(buyerId) * 0.8)]);
      await world.money.adjust({ buyerId, amount, reason });
      world.credit(buyerId, amount);
    },
  ],
  pause: [
    1,
    async (world) => {
      const buyerId = world.pick(world.buyers).id;
      await world.money.pause({ buyerId, reason });
      world.paused.add(buyerId);
    },
  ],
  resume: [
    8,
    async (world) => {
      const buyerId = world.pick([...world.paused]);
      await world.money.resume({ buyerId });
      world.paused.delete(buyerId);
    },
  ],
};
