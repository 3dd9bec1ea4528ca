import { after, DAY, HOUR } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";
import { lots } from "../../features/lots/tables";
import { fundedBuyer } from "../../testing/bids";
import { addLot } from "../../testing/lots";
import { publishSampleRates } from "../../testing/rates";
import { startTestServer } from "../../testing/server";

const server = await startTestServer();
afterAll(() => server.stop());
const desk = (await server.staff()).api.staff.bids;
const reason = "Over our limit";

const inTime = (millis) => after(server.clock.now(), millis).toISOString();
const place = (buyer, lot, maxAmount, seen = {}) =>
  buyer.api.bids.place({ lotId: lot.id, maxAmount, ...seen });
const bidOn = async (buyer, lot) => (await buyer.api.bids.forLot({ lotId: lot.id })).bid;
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const invoiceOf = async (buyer) => (await buyer.api.wallet.get()).invoices[0];
const quoteAt = (bid) =>
  server.anonymous.calculator.quote({ bid, source: "A", vehicleType: "sedan", usState: "GA" });

async function raiseShipping() {
  const { shipping } = await server.anonymous.calculator.rates();
  await publishSampleRates(server.ctx, {
    shipping: shipping.map((rate) => ({ ...rate, ocean: 9000 })),
  });
}

/** Under the sample rates, a buyer with $500 and a $3,000 max on a lot that sells in two hours. */
async function bidding() {
  const rates = await publishSampleRates(server.ctx);
  const buyer = await fundedBuyer(server);
  const lot = await addLot(server.ctx, { saleAt: new Date(inTime(2 * HOUR)) });
  return { rates, buyer, lot, bid: await place(buyer, lot, 3000) };
}

describe("a rejected raise", () => {
  test("goes back one max at a time, even to those that were not placed yet", async () => {
    const { buyer, lot, bid } = await bidding();
    await place(buyer, lot, 3500);
    await place(buyer, lot, 4000);
    for (const [maxAmount, earlierMax] of [
      [4000, 3500],
      [3500, 3000],
    ]) {
      expect((await desk.desk({ query: lot.id })).items[0].bids).toMatchObject([{ earlierMax }]);
      expect(await desk.reject({ id: bid.id, maxAmount, reason })).toMatchObject({
        status: "active_winning",
        maxAmount: earlierMax,
        isSending: true,
      });
    }
    expect((await desk.reject({ id: bid.id, maxAmount: 3000, reason })).status).toBe("cancelled");
  });

  test("gives back the turn and the rates of a max that was placed during the raise", async () => {
    const { buyer, lot, bid } = await bidding();
    const quote = await quoteAt(3000);
    await place(await fundedBuyer(server), lot, 3000);
    await raiseShipping();
    await place(buyer, lot, 4000);
    await desk.markPlaced({ id: bid.id, maxAmount: 3000 });

    expect(await desk.reject({ id: bid.id, maxAmount: 4000, reason })).toMatchObject({
      status: "active_winning",
      isSending: false,
    });
    await desk.recordResult({ id: lot.id, outcome: "won", amount: 3000 });
    expect((await invoiceOf(buyer)).total).toBe(quote.total);
  });

  test("cannot go back to an amount that the buyer never bid", async () => {
    const { bid } = await bidding();
    await refused(desk.markPlaced({ id: bid.id, maxAmount: 300 }), "BID_CHANGED");
  });
});

describe("the invoice equals the quote", () => {
  test("when a file changes the lot's type or yard after the bid", async () => {
    const { buyer, lot } = await bidding();
    const moved = { vehicleType: "pickup", usState: "CA" } as const;
    await server.ctx.db.update(lots).set(moved).where(eq(lots.id, lot.id));
    await desk.recordResult({ id: lot.id, outcome: "won", amount: 2000 });
    expect((await invoiceOf(buyer)).items).toMatchObject((await quoteAt(2000)).lines);
  });

  test("because a bid confirmed on rates that have since changed is refused", async () => {
    const { rates, buyer, lot } = await bidding();
    await raiseShipping();
    await refused(place(buyer, lot, 4000, { rateVersionId: rates.id }), "RATES_CHANGED");
    expect((await place(buyer, lot, 3000, { rateVersionId: rates.id })).maxAmount).toBe(3000);
    expect((await place(buyer, lot, 4000, { rateVersionId: rates.id + 1 })).maxAmount).toBe(4000);
  });

  test("because a counter-offer can be priced under its bid's rates", async () => {
    const { rates, buyer, lot } = await bidding();
    await raiseShipping();
    await desk.recordResult({ id: lot.id, outcome: "counter", amount: 3300 });
    const { rateVersionId, quotedAs } = await bidOn(buyer, lot);
    expect(quotedAs).toEqual({ vehicleType: "sedan", usState: "GA" });
    expect(await buyer.api.calculator.rateVersion({ id: rateVersionId })).toEqual(rates);
  });
});

describe("after the sale", () => {
  test("a bid reopened the next day waits for its corrected result", async () => {
    const { buyer, lot } = await bidding();
    await desk.recordResult({ id: lot.id, outcome: "won", amount: 2900 });
    server.clock.advance(9 * HOUR);
    await desk.reverseResult({ id: lot.id, kind: "mistake", reason: "Wrong price" });
    await server.settle();
    await desk.recordResult({ id: lot.id, outcome: "won", amount: 2090 });
    expect(await bidOn(buyer, lot)).toMatchObject({ status: "won", price: 2090 });
  });

  test("a bid is placed again for a new sale, but not for one that only moved", async () => {
    const { buyer, lot, bid } = await bidding();
    await desk.markPlaced({ id: bid.id, maxAmount: 3000 });
    await desk.setSaleDate({ id: lot.id, saleAt: inTime(3 * HOUR) });
    expect((await bidOn(buyer, lot)).isSending).toBe(false);

    server.clock.advance(4 * HOUR);
    await desk.setSaleDate({ id: lot.id, saleAt: inTime(7 * DAY) });
    expect((await bidOn(buyer, lot)).isSending).toBe(true);
    expect((await desk.markPlaced({ id: bid.id, maxAmount: 3000 })).isSending).toBe(false);
  });

  test("a result with another winner or deadline is not taken for a repeat", async () => {
    const { lot, bid } = await bidding();
    const rival = await place(await fundedBuyer(server), lot, 2500);
    const offer = { id: lot.id, outcome: "counter", amount: 3300, deadline: inTime(HOUR) } as const;
    await desk.recordResult(offer);
    await desk.recordResult({ ...offer, bidId: bid.id });
    for (const change of [{ bidId: rival.id }, { deadline: inTime(DAY) }]) {
      await refused(desk.recordResult({ ...offer, ...change }), "RESULT_ALREADY_RECORDED");
    }
  });

  test("a lot that ran twice is listed once among the results", async () => {
    const { lot } = await bidding();
    await desk.recordResult({ id: lot.id, outcome: "lost" });
    await desk.setSaleDate({ id: lot.id, saleAt: inTime(DAY) });
    await desk.recordResult({ id: lot.id, outcome: "lost", amount: 5000 });
    const { items } = await desk.desk({ queue: "recorded" });
    expect(items.filter((item) => item.lot.id === lot.id)).toHaveLength(1);
  });
});
