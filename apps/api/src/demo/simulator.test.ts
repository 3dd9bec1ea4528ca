import { DAY, MINUTE, SECOND } from "@car-auction/rules/time";
import { and, eq, gt } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { lots } from "../features/lots/tables";
import { fundedBuyer } from "../testing/bids";
import { addLot } from "../testing/lots";
import { startTestServer, type TestServer } from "../testing/server";
import { DEMO_BUYER_EMAIL } from "./accounts";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ seedDemo: true });
});
afterAll(() => server.stop());

async function pass(millis) {
  server.clock.advance(millis);
  await server.settle();
}

test("the ready-made buyer has bids in every segment and may bid", async () => {
  const { api } = await server.buyer({ email: DEMO_BUYER_EMAIL });
  await pass(2 * MINUTE);
  expect(await api.bids.counts()).toEqual({ winning: 2, outbid: 1, won: 3, lost: 2, awaiting: 1 });
  const { pause, buyingPower } = await api.buyingPower.get();
  expect(pause).toBeNull();
  expect(buyingPower).toBeGreaterThan(10_000);
});

test("the simulator places, outbids and closes sample lots only, and restocks", async () => {
  const buyer = await fundedBuyer(server, 5000);
  const sample = {
    isSample: true,
    saleTerms: "pure",
    saleAt: new Date(server.clock.now().getTime() + DAY),
  };
  const entries = [
    [await addLot(server.ctx, { ...sample, lotNumber: "09000001" }), 1100],
    [await addLot(server.ctx, { ...sample, lotNumber: "09000002" }), 20_000],
    [await addLot(server.ctx, { saleAt: new Date(server.clock.now().getTime() + 9 * DAY) }), 1100],
  ];
  for (const [lot, maxAmount] of entries) await buyer.api.bids.place({ lotId: lot.id, maxAmount });
  const shown = (field) =>
    Promise.all(
      entries.map(async ([lot]) => (await buyer.api.bids.forLot({ lotId: lot.id })).bid[field]),
    );
  const upcoming = () =>
    server.ctx.db.$count(lots, and(eq(lots.isSample, true), gt(lots.saleAt, server.clock.now())));
  const stocked = await upcoming();

  await pass(5 * SECOND);
  expect(await shown("isSending")).toEqual([false, false, true]);
  await pass(2 * MINUTE);
  expect(await shown("status")).toEqual(["outbid", "active_winning", "active_winning"]);
  await pass(DAY + 2 * MINUTE);
  expect(await shown("status")).toEqual(["lost", "won", "active_winning"]);
  expect(stocked - (await upcoming())).toBeLessThanOrEqual(2);
});
