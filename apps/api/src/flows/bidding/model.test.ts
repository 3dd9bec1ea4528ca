import { ORPCError } from "@orpc/client";
import { expect, onTestFinished, test } from "vitest";
import { ACTIONS } from "../../testing/model/actions";
import { createWorld, NothingToPick } from "../../testing/model/world";
import { publishSampleRates } from "../../testing/rates";
import { startTestServer } from "../../testing/server";

const SEED = Number(process.env.MODEL_SEED ?? 1);
const STEPS = Number(process.env.MODEL_STEPS ?? 250);

const RUNNING = ["active_winning", "outbid"];
const OPEN = [...RUNNING, "counter_pending"];
const moves = (from, to) => from.flatMap((start) => to.map((end) => `${start} > ${end}`));
const OVERTAKEN = moves(["active_winning"], ["outbid"]);
const RESTORED = moves(["outbid"], ["active_winning"]);
const ENDED_BY_SALE = moves(RUNNING, ["lost", "cancelled"]);

/** The only changes of status that each action may cause. */
const ALLOWED = {
  bid: [...moves(["new"], RUNNING), ...OVERTAKEN, ...RESTORED],
  raise: [...OVERTAKEN, ...RESTORED],
  reject: [...OVERTAKEN, ...RESTORED, ...moves(RUNNING, ["cancelled"])],
  cancel: [...RESTORED, ...moves(OPEN, ["cancelled"])],
  price: OVERTAKEN,
  withdraw: moves(OPEN, ["cancelled"]),
  win: [...ENDED_BY_SALE, ...moves(RUNNING, ["won"])],
  lose: ENDED_BY_SALE,
  counter: [...ENDED_BY_SALE, ...moves(RUNNING, ["counter_pending"])],
  accept: ["counter_pending > won"],
  decline: ["counter_pending > lost"],
  wait: ["counter_pending > lost", ...RESTORED, ...moves(RUNNING, ["cancelled"])],
  reverseMistake: moves(["won", "lost", "counter_pending", "cancelled"], RUNNING),
  reverseDefault: ["won > cancelled"],
};

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

async function checkMoney(world) {
  for (const { id, api } of world.buyers) {
    const balance = world.balances.get(id);
    const open = world.bids.filter(({ userId, status }) => userId === id && OPEN.includes(status));
    const entries = world.ledger.filter(({ userId }) => userId === id);
    expect(sum(entries, "amount")).toBe(balance);
    expect(await api.buyingPower.get()).toMatchObject({
      balance,
      buyingPower: balance * 10 - sum(open, "maxAmount"),
    });
  }
}

function checkWins({ bids, cars, invoices }) {
  const won = bids.filter(({ status }) => status === "won");
  const liveCars = cars.filter(({ cancelledAt }) => !cancelledAt);
  const liveInvoices = invoices.filter(({ status }) => status !== "void");
  const ids = (rows, field) => rows.map((row) => row[field]).sort();
  expect(ids(liveCars, "bidId")).toEqual(ids(won, "id"));
  expect(ids(liveInvoices, "carId")).toEqual(ids(liveCars, "id"));
  expect(sum(liveInvoices, "winPrice")).toBe(sum(won, "price"));
  expect(won.filter((bid) => bid.price > (bid.counterAmount ?? bid.maxAmount))).toEqual([]);
}

function checkLeaders({ bids, lots }) {
  const running = bids.filter(({ status }) => RUNNING.includes(status));
  for (const bid of running) {
    const beaten =
      lots.find(({ id }) => id === bid.lotId).currentBid > bid.maxAmount ||
      running.some(
        ({ lotId, maxAmount, turn }) =>
          lotId === bid.lotId &&
          (maxAmount > bid.maxAmount || (maxAmount === bid.maxAmount && turn < bid.turn)),
      );
    expect(bid.status).toBe(beaten ? "outbid" : "active_winning");
  }
}

function statusChanges(before, after) {
  return after.flatMap(({ id, status }) => {
    const earlier = before.find((bid) => bid.id === id)?.status ?? "new";
    return earlier === status ? [] : [`${earlier} > ${status}`];
  });
}

/** Walked back to its start, a buyer's history must arrive at $0. */
async function checkHistory({ api }) {
  let page = 1;
  let history = await api.buyingPower.history({ page });
  while (history.hasMore) history = await api.buyingPower.history({ page: ++page });
  const first = history.items.at(-1);
  expect(first.buyingPower - first.amount).toBe(0);
}

test(`random bid and wallet actions keep every invariant (seed ${SEED})`, {
  timeout: STEPS * 1000,
}, async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  await publishSampleRates(server.ctx);
  // A fixed Monday morning, so that a seed meets the same due dates on any day.
  server.clock.set("2027-01-04T06:00:00Z");
  const world = await createWorld(server, SEED);
  const bag = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));
  const succeeded = new Set();
  const trail = [];

  const hasTriedAll = () => succeeded.size === Object.keys(ACTIONS).length;
  while (trail.length < (hasTriedAll() ? STEPS : 3 * STEPS)) {
    // Actions that have yet to succeed get extra turns, so that a short run reaches them all.
    const untried = bag.filter((name) => !succeeded.has(name));
    const name = world.pick([...bag, ...untried, ...untried, ...untried]);
    const { bids, invoices, ledger } = world;
    const attempt = async () => ACTIONS[name][1](world);
    const refusal = await attempt().then(
      () => null,
      (error) => error,
    );
    if (refusal instanceof NothingToPick) continue;
    trail.push(refusal ? `${name} (${refusal.code})` : name);
    try {
      if (refusal && !(refusal instanceof ORPCError && [409, 422].includes(refusal.status)))
        throw refusal;
      await world.reread();
      if (refusal)
        expect([world.bids, world.invoices, world.ledger]).toEqual([bids, invoices, ledger]);
      else succeeded.add(name);
      expect(
        statusChanges(bids, world.bids).filter((move) => !ALLOWED[name]?.includes(move)),
      ).toEqual([]);
      await checkMoney(world);
      checkWins(world);
      checkLeaders(world);
    } catch (cause) {
      throw new Error(`Step ${trail.length}, after ${trail.slice(-8).join(", ")}`, { cause });
    }
  }

  for (const buyer of world.buyers) await checkHistory(buyer);
  expect(Object.keys(ACTIONS).filter((name) => !succeeded.has(name))).toEqual([]);
});
