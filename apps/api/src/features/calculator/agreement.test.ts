import { carIn, formFor } from "@car-auction/contract/quote-form";
import { expectedArrival } from "@car-auction/rules/customs";
import { fullQuoteFor, showQuote } from "@car-auction/rules/full-quote";
import { lowestAllowedBid } from "@car-auction/rules/lot";
import { after, DAY, dayAt } from "@car-auction/rules/time";
import { FUELS, SOURCES, US_STATES, VEHICLE_TYPES } from "@car-auction/rules/vocabulary";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { fundedBuyer, winLot } from "../../testing/bids";
import { addLot } from "../../testing/lots";
import { publishSampleRates } from "../../testing/rates";
import { startTestServer } from "../../testing/server";

const server = await startTestServer();
afterAll(() => server.stop());
const desk = (await server.staff()).api.staff.bids;
const thisYear = server.clock.now().getFullYear();
const linesOf = (invoice) => invoice.items.map(({ key, amount }) => ({ key, amount }));

const anyLot = fc.record({
  source: fc.constantFrom(...SOURCES),
  vehicleType: fc.constantFrom(...VEHICLE_TYPES, "sedan", "suv"),
  usState: fc.constantFrom(...US_STATES.filter((state) => state !== "SD")),
  year: fc.integer({ min: thisYear - 9, max: thisYear }),
  engineCc: fc.option(fc.integer({ min: 900, max: 6200 })),
  fuel: fc.option(fc.constantFrom(...FUELS)),
  currentBid: fc.integer({ min: 0, max: 240 }).map((hundreds) => hundreds * 100 + 475),
  saleAt: fc.integer({ min: 1, max: 365 }).map((days) => after(server.clock.now(), days * DAY)),
});

test("app, API, search and invoice agree to the dollar", { timeout: 60_000 }, async () => {
  const sample = await publishSampleRates(server.ctx);
  const agree = fc.asyncProperty(
    anyLot,
    fc.integer({ min: 0, max: 20 }),
    async (facts, bufferPercent) => {
      const [buyer, row] = [await server.buyer(), await addLot(server.ctx, facts)];
      await publishSampleRates(server.ctx, { terms: { ...sample.terms, bufferPercent } });
      const [rates, lot] = [
        await buyer.api.calculator.rates(),
        await buyer.api.lots.get({ id: row.id }),
      ];
      const bid = lowestAllowedBid(lot.currentBid);

      const app = showQuote(
        fullQuoteFor(rates, carIn(formFor(lot, bid)), bid, server.clock.now()),
        null,
      );
      const quote = await buyer.api.calculator.quote({
        bid,
        source: lot.source,
        vehicleType: lot.vehicleType,
        usState: lot.usState,
        year: lot.year,
        engineCc: lot.engineCc ?? undefined,
        fuel: lot.fuel ?? undefined,
        arrival: dayAt(expectedArrival(rates, lot.saleAt)),
      });
      const [found] = (
        await buyer.api.search.lots({
          query: lot.lotNumber,
          deliveredFrom: app.total,
          deliveredTo: app.total,
        })
      ).items;
      const { invoice } = await winLot(server, buyer, row);

      expect([quote.lines, linesOf(invoice)]).toEqual([app.lines, app.lines]);
      expect([quote.total, found.delivered, invoice.total]).toEqual([
        app.total,
        app.total,
        app.total,
      ]);
      expect([quote.customs?.totalUsd ?? null, found.withCustoms]).toEqual([
        app.customs,
        app.withCustoms,
      ]);
    },
  );
  await fc.assert(agree, { seed: 261, numRuns: 25 });
});

test("a win is invoiced under the rates of its bid, at the winning price", async () => {
  const { shipping } = await publishSampleRates(server.ctx);
  const [buyer, lot] = [await fundedBuyer(server), await addLot(server.ctx)];
  const quote = await buyer.api.calculator.quote({
    bid: 2000,
    source: "A",
    vehicleType: "sedan",
    usState: "GA",
  });
  await buyer.api.bids.place({ lotId: lot.id, maxAmount: 3000 });
  await publishSampleRates(server.ctx, {
    shipping: shipping.map((rate) => ({ ...rate, ocean: 9000 })),
  });

  await desk.recordResult({ id: lot.id, outcome: "won", amount: 2000 });
  const [invoice] = (await buyer.api.wallet.get()).invoices;
  expect([linesOf(invoice), invoice.total]).toEqual([quote.lines, quote.total]);
});

test("without a shipping rate, the invoice has price and fee alone", async () => {
  const { invoice } = await winLot(
    server,
    await server.buyer(),
    await addLot(server.ctx, { usState: "SD" }),
    2000,
  );
  expect(linesOf(invoice)).toEqual([
    { key: "bid", amount: 2000 },
    { key: "auctionFee", amount: 630 },
  ]);
});
