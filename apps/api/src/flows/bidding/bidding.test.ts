import { randomUUID } from "node:crypto";
import { after, DAY, HOUR, MINUTE } from "@car-auction/rules/time";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { fundedBuyer, winLot } from "../../testing/bids";
import { addLot } from "../../testing/lots";
import { startMailbox } from "../../testing/mailbox";
import { fundDeposit } from "../../testing/money";
import { publishSampleRates } from "../../testing/rates";
import { clientFor, startTestServer, type TestServer, type TestUser } from "../../testing/server";

let server: TestServer;
let mailbox: Awaited<ReturnType<typeof startMailbox>>;
let staff: TestUser;
let desk: TestUser["api"]["staff"]["bids"];

beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({ env: mailbox.env, inMemory: false });
  await publishSampleRates(server.ctx);
  staff = await server.staff();
  desk = staff.api.staff.bids;
});
afterAll(async () => {
  await server.stop();
  await mailbox.stop();
});

const inTime = (millis) => after(server.clock.now(), millis).toISOString();
const place = (buyer, lot, maxAmount) => buyer.api.bids.place({ lotId: lot.id, maxAmount });
const bidOn = async (buyer, lot) => (await buyer.api.bids.forLot({ lotId: lot.id })).bid;
const powerOf = async (buyer) => (await buyer.api.buyingPower.get()).buyingPower;
const noticesOf = async (buyer) =>
  (await buyer.api.notifications.list({})).items.map(({ notice }) => notice).reverse();
const refused = (call, code, data = {}) => expect(call).rejects.toMatchObject({ code, data });
const queued = async (queue) => (await desk.desk({ queue })).items.map(({ lot }) => lot.id);
const mailsAbout = (lot) =>
  mailbox.received.filter(({ text }) => text.includes(lot.lotNumber)).map(({ subject }) => subject);

/** A buyer with $500 and a $3,000 max on a lot that stands at $1,000. */
async function bidding(lotChanges = {}) {
  const buyer = await fundedBuyer(server);
  const lot = await addLot(server.ctx, lotChanges);
  return { buyer, lot, bid: await place(buyer, lot, 3000) };
}

async function countered(amount = 3500) {
  const made = await bidding();
  await desk.recordResult({ id: made.lot.id, outcome: "counter", amount, deadline: inTime(HOUR) });
  return made;
}

describe("placing", () => {
  test("a bid leads, holds its max and waits for the desk", async () => {
    const { buyer, lot, bid } = await bidding();
    expect(bid).toMatchObject({ status: "active_winning", maxAmount: 3000, isSending: true });
    expect(await buyer.api.wallet.get()).toMatchObject({ balance: 500, buyingPower: 2000 });
    expect(await buyer.api.bids.counts()).toMatchObject({ winning: 1, outbid: 0 });
    expect(await queued("toPlace")).toContain(lot.id);

    await desk.markPlaced({ id: bid.id, maxAmount: 3000 });
    expect((await bidOn(buyer, lot)).isSending).toBe(false);
    expect(await queued("toPlace")).not.toContain(lot.id);
    expect(await place(buyer, lot, 5000)).toMatchObject({ id: bid.id, isSending: true });
    expect(await powerOf(buyer)).toBe(0);
  });

  test("each broken rule has its own refusal and changes nothing", async () => {
    const { buyer, lot } = await bidding();
    const other = await addLot(server.ctx);
    await refused(place(buyer, other, 1000), "BID_TOO_LOW", { nearest: 1025 });
    await refused(place(buyer, other, 1510), "BID_NOT_IN_STEPS", { nearest: 1500 });
    await refused(place(buyer, other, 2025), "OVER_BUYING_POWER", { available: 2000, topUp: 3 });
    await refused(place(buyer, lot, 2000), "BID_NOT_RAISED", { existingMax: 3000 });
    await refused(place(buyer, other, 1500.5), "INVALID_INPUT");
    await refused(place(buyer, { id: "A-1" }, 1500), "LOT_NOT_FOUND");
    await refused(place(await server.buyer(), other, 1500), "NO_DEPOSIT");
    for (const [changes, code] of [
      [{ saleAt: new Date(inTime(59 * MINUTE)) }, "BIDDING_CLOSED"],
      [{ saleAt: null }, "LOT_NOT_SCHEDULED"],
      [{ status: "unlisted" }, "LOT_UNLISTED"],
    ]) {
      await refused(place(buyer, await addLot(server.ctx, changes), 1500), code);
    }
    expect(await powerOf(buyer)).toBe(2000);
  });

  test("a higher price outbids, the max stays held, and a raise leads again", async () => {
    const { buyer, lot } = await bidding();
    await desk.recordPrice({ id: lot.id, currentBid: 3000 });
    expect((await bidOn(buyer, lot)).status).toBe("active_winning");
    await desk.recordPrice({ id: lot.id, currentBid: 3100 });
    await desk.recordPrice({ id: lot.id, currentBid: 3200 });
    expect((await buyer.api.bids.list({ segment: "outbid" })).items).toHaveLength(1);
    expect((await buyer.api.buyingPower.holds({})).items).toMatchObject([
      { amount: 3000, status: "outbid", until: lot.saleAt.toISOString() },
    ]);
    expect((await place(buyer, lot, 3300)).status).toBe("active_winning");
    expect(await noticesOf(buyer)).toEqual(["outbid"]);
  });

  test("of two buyers the higher leads, a tie goes to the earlier, and neither max shows", async () => {
    const { buyer, lot, bid } = await bidding();
    const rival = await fundedBuyer(server);
    expect((await place(rival, lot, 3000)).status).toBe("outbid");
    const raised = await place(rival, lot, 4275);
    expect(raised).toMatchObject({ status: "active_winning", lot: { currentBid: 1000 } });
    const seen = [
      await bidOn(buyer, lot),
      (await buyer.api.notifications.list({})).items[0].params,
    ];
    expect(seen[0].status).toBe("outbid");
    expect(JSON.stringify(seen)).not.toMatch(/:4275\b/);
    await refused(rival.api.bids.answer({ id: bid.id, answer: "accept" }), "NOT_FOUND");

    await desk.reject({ id: raised.id, maxAmount: 4275, reason: "No licence" });
    expect((await bidOn(buyer, lot)).status).toBe("active_winning");
  });

  test("unpaid wins, an overdue invoice and staff each pause bidding", async () => {
    const buyer = await fundedBuyer(server);
    await winLot(server, buyer, undefined, 5000);
    const lot = await addLot(server.ctx, { saleAt: new Date(inTime(30 * DAY)) });
    await refused(place(buyer, lot, 1500), "BIDDING_PAUSED", { reason: "unpaid_wins" });
    await fundDeposit(server.ctx, buyer.id, 1);
    await place(buyer, lot, 1500);
    server.clock.advance(7 * DAY);
    await refused(place(buyer, lot, 1600), "BIDDING_PAUSED", { reason: "overdue" });
    await staff.api.staff.wallet.pause({ buyerId: buyer.id, reason: "Papers missing" });
    expect(await buyer.api.buyingPower.get()).toMatchObject({
      pause: "staff",
      pauseNote: "Papers missing",
    });
  });

  test("the history explains every change", async () => {
    const { buyer, lot } = await bidding();
    await place(buyer, lot, 3500);
    await desk.recordResult({ id: lot.id, outcome: "lost", amount: 4000 });
    const { items } = await buyer.api.buyingPower.history({});
    expect(items.map(({ cause, amount, buyingPower }) => [cause, amount, buyingPower])).toEqual([
      ["lost", 3500, 5000],
      ["raised", -500, 1500],
      ["placed", -3000, 2000],
      ["topup", 5000, 5000],
    ]);
  });
});

describe("the desk", () => {
  test("a rejected raise restores the bid, and a rejected first bid is cancelled", async () => {
    const { buyer, lot, bid } = await bidding();
    await desk.markPlaced({ id: bid.id, maxAmount: 3000 });
    await desk.recordPrice({ id: lot.id, currentBid: 3100 });
    await place(buyer, lot, 4000);
    await refused(desk.reject({ id: bid.id, maxAmount: 3000, reason: "Stale" }), "BID_CHANGED");
    await desk.reject({ id: bid.id, maxAmount: 4000, reason: "Over our limit" });
    expect(await bidOn(buyer, lot)).toMatchObject({
      status: "outbid",
      maxAmount: 3000,
      isSending: false,
      rejectedAmount: 4000,
      note: "Over our limit",
    });

    const first = await place(buyer, await addLot(server.ctx), 2000);
    await desk.reject({ id: first.id, maxAmount: 2000, reason: "Dealers only" });
    expect((await buyer.api.bids.list({ segment: "lost" })).items).toMatchObject([
      { status: "cancelled", endReason: "rejected", note: "Dealers only" },
    ]);
    expect(await powerOf(buyer)).toBe(2000);
    expect(await noticesOf(buyer)).toEqual(["outbid", "raiseRejected", "bidRejected"]);
  });

  test("a raise that arrives while staff place the earlier max stays queued", async () => {
    const { buyer, lot, bid } = await bidding();
    await place(buyer, lot, 4075);
    await desk.markPlaced({ id: bid.id, maxAmount: 3000 });
    expect((await desk.desk({ query: lot.vin })).items[0].bids).toMatchObject([
      { isSending: true, placedAmount: 3000, auctionAmount: 4050 },
    ]);
  });

  test("finds any lot by VIN, number or id, however typed", async () => {
    const lot = await addLot(server.ctx, { status: "unlisted", source: "B" });
    for (const query of [` ${lot.vin.toLowerCase()} `, `#${lot.lotNumber}`, lot.id.toLowerCase()]) {
      expect((await desk.desk({ query })).items).toMatchObject([{ lot: { id: lot.id } }]);
    }
    expect((await desk.desk({ query: "%" })).items).toEqual([]);
  });

  test("lists one buyer's lots", async () => {
    const [{ buyer, lot }] = [await bidding(), await bidding()];
    expect((await desk.desk({ buyerId: buyer.id })).items).toMatchObject([{ lot: { id: lot.id } }]);
  });

  test("a moved sale keeps the bid, and a withdrawn lot cancels it", async () => {
    const { buyer, lot } = await bidding();
    await refused(desk.setSaleDate({ id: lot.id, saleAt: inTime(-HOUR) }), "MOMENT_PASSED");
    await desk.setSaleDate({ id: lot.id, saleAt: inTime(9 * DAY) });
    expect(await powerOf(buyer)).toBe(2000);
    await desk.withdraw({ id: lot.id });
    expect(await bidOn(buyer, lot)).toMatchObject({ status: "cancelled", endReason: "withdrawn" });
    expect(await noticesOf(buyer)).toEqual(["bidSaleMoved", "bidLotWithdrawn"]);
    await refused(place(buyer, lot, 3000), "LOT_WITHDRAWN");
  });

  test("staff are mailed once about an unplaced bid and a missing result", async () => {
    const saleAt = new Date(inTime(8 * HOUR));
    const [forgotten, placed] = [await bidding({ saleAt }), await bidding({ saleAt })];
    await desk.markPlaced({ id: placed.bid.id, maxAmount: 3000 });
    for (const hours of [1, 2, 1, 8, 3]) {
      server.clock.advance(hours * HOUR);
      await server.settle();
    }
    expect(mailsAbout(forgotten.lot)).toEqual([
      "Bids to place before the sale",
      "Sales with no result",
    ]);
    expect(mailsAbout(placed.lot)).toEqual(["Sales with no result"]);
    expect((await bidOn(forgotten.buyer, forgotten.lot)).endReason).toBe("never_placed");
    expect(await queued("toRecord")).toContain(placed.lot.id);
  });
});

describe("results", () => {
  test("a win makes one car and an invoice that equals the quote", async () => {
    const { buyer, lot } = await bidding();
    const rival = await fundedBuyer(server);
    await place(rival, lot, 2000);
    await refused(desk.recordResult({ id: lot.id, outcome: "won", amount: 3025 }), "WIN_ABOVE_MAX");
    await desk.recordResult({ id: lot.id, outcome: "won", amount: 2800 });
    await refused(desk.recordResult({ id: lot.id, outcome: "lost" }), "RESULT_ALREADY_RECORDED");

    const quote = await buyer.api.calculator.quote({
      bid: 2800,
      source: "A",
      vehicleType: "sedan",
      usState: "GA",
    });
    const { invoices, buyingPower } = await buyer.api.wallet.get();
    const won = await bidOn(buyer, lot);
    expect(won).toMatchObject({ status: "won", price: 2800, lot: { status: "closed" } });
    expect(invoices).toMatchObject([{ carId: won.carId, total: quote.total, items: quote.lines }]);
    expect(buyingPower).toBe(5000);
    expect([await noticesOf(buyer), await noticesOf(rival)]).toEqual([["won"], ["bidLost"]]);
  });

  test("a win with no shipping rate bills price and fee, and asks staff for the rest", async () => {
    const lot = await addLot(server.ctx, { usState: "SD" });
    const { invoice } = await winLot(server, await server.buyer(), lot);
    await server.settle();
    expect(invoice.items.map(({ key }) => key)).toEqual(["bid", "auctionFee"]);
    expect(mailsAbout(lot)).toEqual(["An invoice needs shipping added"]);
  });

  test("an accepted counter-offer must fit buying power plus the max, in any steps", async () => {
    const { buyer, lot, bid } = await countered(5010);
    const accept = (amount) => buyer.api.bids.answer({ id: bid.id, answer: "accept", amount });
    await refused(accept(5010), "OVER_BUYING_POWER", { topUp: 1 });
    await fundDeposit(server.ctx, buyer.id, 1);
    await refused(accept(4000), "BID_CHANGED");
    expect(await accept(5010)).toMatchObject({ status: "won", price: 5010 });
    expect(await queued("toRelay")).toContain(lot.id);
    await desk.markRelayed({ id: bid.id });
    expect(await queued("toRelay")).not.toContain(lot.id);
  });

  test("a declined counter-offer is lost and cannot be accepted after", async () => {
    const { buyer, bid } = await countered();
    expect((await buyer.api.bids.answer({ id: bid.id, answer: "decline" })).status).toBe("lost");
    await refused(buyer.api.bids.answer({ id: bid.id, answer: "accept" }), "NO_COUNTER_OFFER");
    expect(await powerOf(buyer)).toBe(5000);
  });

  test("a deadline that passed while the server was down fires once", async () => {
    const { buyer, lot, bid } = await countered();
    await server.restart(() => server.clock.advance(2 * HOUR));
    await refused(buyer.api.bids.answer({ id: bid.id, answer: "accept" }), "COUNTER_EXPIRED");
    await Promise.all([server.settle(), server.settle()]);
    expect(await bidOn(buyer, lot)).toMatchObject({ status: "lost", endReason: "expired" });
    expect(await noticesOf(buyer)).toEqual(["counterOffer", "counterExpired"]);
  });

  test("reversing a mistaken win reopens the bid and returns what was paid", async () => {
    const buyer = await fundedBuyer(server, 9000);
    const { lot, invoice } = await winLot(server, buyer, undefined, 3000);
    await buyer.api.wallet.payFromDeposit({ id: invoice.id });
    const reversal = { id: lot.id, kind: "mistake", reason: "Wrong lot" };
    const operator = await server.staff(["operator"]);
    await refused(operator.api.staff.bids.reverseResult(reversal), "ROLE_REQUIRED");

    expect(await desk.reverseResult(reversal)).toMatchObject({
      status: "listed",
      currentBid: 1000,
    });
    await refused(desk.reverseResult(reversal), "NO_RESULT_TO_REVERSE");
    expect(await bidOn(buyer, lot)).toMatchObject({ status: "active_winning", carId: null });
    expect(await buyer.api.wallet.get()).toMatchObject({
      balance: 9000,
      buyingPower: 87_000,
      invoices: [{ status: "void" }],
    });
  });

  test("a defaulted purchase is cancelled, and its lot can run again", async () => {
    const buyer = await fundedBuyer(server);
    const { lot, bid } = await winLot(server, buyer, undefined, 3000);
    await refused(desk.setSaleDate({ id: lot.id, saleAt: inTime(DAY) }), "RESULT_ALREADY_RECORDED");
    await desk.reverseResult({ id: lot.id, kind: "default", reason: "Not paid" });
    expect(await bidOn(buyer, lot)).toMatchObject({ status: "cancelled", endReason: "defaulted" });
    await desk.setSaleDate({ id: lot.id, saleAt: inTime(DAY) });
    expect((await place(buyer, lot, 3100)).id).not.toBe(bid.id);
  });
});

describe("at the same moment", () => {
  const fulfilled = async (calls) =>
    (await Promise.allSettled(calls)).filter(({ status }) => status === "fulfilled");

  test("50 bids by one buyer never exceed buying power", async () => {
    const buyer = await fundedBuyer(server, 1000);
    const lots = await Promise.all(Array.from({ length: 50 }, () => addLot(server.ctx)));
    expect(await fulfilled(lots.map((lot) => place(buyer, lot, 1500)))).toHaveLength(6);
    expect(await powerOf(buyer)).toBe(1000);
  });

  test("ten buyers on one lot leave one leader", async () => {
    const lot = await addLot(server.ctx);
    const buyers = await Promise.all(Array.from({ length: 10 }, () => fundedBuyer(server)));
    await Promise.all(
      buyers.map((buyer, position) => place(buyer, lot, 2000 + (position % 5) * 100)),
    );
    const { bids } = (await desk.desk({ query: lot.id })).items[0];
    expect(bids.filter(({ status }) => status === "active_winning")).toMatchObject([
      { maxAmount: 2400 },
    ]);
  });

  test("a double tap and a retry hold the max once", async () => {
    const buyer = await fundedBuyer(server);
    const lot = await addLot(server.ctx);
    const keyed = {
      api: clientFor(server.url, { ...buyer.headers, "idempotency-key": randomUUID() }),
    };
    const answers = await Promise.all(
      [buyer, buyer, keyed, keyed].map((caller) => place(caller, lot, 3000)),
    );
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect((await buyer.api.buyingPower.history({})).items).toHaveLength(2);
  });

  test("two staff recording one win make one invoice", async () => {
    const { buyer, lot } = await bidding();
    const result = { id: lot.id, outcome: "won", amount: 2500 };
    await Promise.all([desk, desk, desk].map((member) => member.recordResult(result)));
    expect((await buyer.api.wallet.get()).invoices).toHaveLength(1);
  });

  test("accepting as the deadline passes has one outcome", async () => {
    for (const delay of [0, 2, 5, 10, 20]) {
      const { buyer, lot, bid } = await countered();
      const accepting = fulfilled(
        [1, 2].map(() => buyer.api.bids.answer({ id: bid.id, answer: "accept" })),
      );
      await new Promise((resolve) => setTimeout(resolve, delay));
      server.clock.advance(HOUR);
      await server.settle();
      const outcome = [
        (await accepting).length,
        (await bidOn(buyer, lot)).status,
        (await buyer.api.wallet.get()).invoices.length,
        (await noticesOf(buyer)).slice(1),
      ];
      expect([
        [2, "won", 1, ["won"]],
        [0, "lost", 0, ["counterExpired"]],
      ]).toContainEqual(outcome);
    }
  });
});
