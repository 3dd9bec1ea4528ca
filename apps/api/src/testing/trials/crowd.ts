import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { ORPCError } from "@orpc/client";
import { insertLots, seededRandom } from "../../demo/sample-lots";
import { fundedBuyer } from "../bids";
import { lotRow } from "../lots";
import { statementLine } from "../money";
import { publishSampleRates } from "../rates";
import { type ApiClient, clientFor, type TestServer, type TestUser } from "../server";

const GIVE_UP_MILLIS = 90_000;
const LOTS_PER_BUYER = 5;

export const FIRST_DEPOSIT = 600;

/** What the servers said that they had done. */
export interface Acknowledged {
  bids: { id: string; maxAmount: number }[];
  topUps: { id: string; amount: number }[];
  wonLotIds: string[];
  paidInvoiceIds: string[];
}

/**
 * Buyers who search, bid, top up, win and pay through whichever of `urls` answers. As in the app,
 * a call that gets no answer is sent again under the same idempotency key.
 */
export async function gatherCrowd(server: TestServer, size: number) {
  await publishSampleRates(server.ctx);
  const lots = Array.from({ length: size * LOTS_PER_BUYER }, () => lotRow(server.clock.now()));
  await insertLots(server.ctx, lots);
  const staff = await server.staff();
  const buyers: TestUser[] = [];
  while (buyers.length < size) buyers.push(await fundedBuyer(server, FIRST_DEPOSIT));

  const random = seededRandom(size);
  const below = (limit: number) => Math.floor(random() * limit);
  const urls: string[] = [];
  const done: Acknowledged = { bids: [], topUps: [], wonLotIds: [], paidInvoiceIds: [] };
  const faults: string[] = [];

  /** The answer, or null for a refusal. */
  async function call<Answer>(user: TestUser, send: (api: ApiClient) => Promise<Answer>) {
    const headers = { ...user.headers, "idempotency-key": randomUUID() };
    for (const deadline = Date.now() + GIVE_UP_MILLIS; Date.now() < deadline; await sleep(200)) {
      try {
        return await send(clientFor(urls[below(urls.length)], headers));
      } catch (error) {
        if (!(error instanceof ORPCError) || error.status === 503) continue;
        if (error.status >= 500 || error.code === "INVALID_INPUT") faults.push(`${error}: ${send}`);
        return null;
      }
    }
    faults.push(`The service did not come back for ${send}`);
    return null;
  }

  async function topUp(buyer: TestUser, amount: number) {
    const declared = await call(buyer, (api) => api.wallet.topUp({ amount }));
    if (!declared) return null;
    const line = { id: declared.id, ...statementLine(amount) };
    const confirmed = await call(staff, (api) => api.staff.wallet.confirmTopUp(line));
    if (confirmed) done.topUps.push({ id: confirmed.id, amount });
    return confirmed;
  }

  async function winAndPay(buyer: TestUser, id: string, amount: number) {
    const result = { id, outcome: "won", amount } as const;
    if (!(await call(staff, (api) => api.staff.bids.recordResult(result)))) return;
    done.wonLotIds.push(id);
    const wallet = await call(buyer, (api) => api.wallet.get());
    const invoice = wallet?.invoices.find(({ status }) => status === "open");
    // Topped up first, so that paying never uncovers the buyer's other bids.
    if (!invoice || !(await topUp(buyer, invoice.total))) return;
    if (await call(buyer, (api) => api.wallet.payFromDeposit({ id: invoice.id }))) {
      done.paidInvoiceIds.push(invoice.id);
    }
  }

  async function bid(buyer: TestUser) {
    const order = { lotId: lots[below(lots.length)].id, maxAmount: 1500 + 25 * below(100) };
    const placed = await call(buyer, (api) => api.bids.place(order));
    if (placed) done.bids.push({ id: placed.id, maxAmount: order.maxAmount });
    return placed;
  }

  async function takeTurn(buyer: TestUser) {
    await call(buyer, (api) => api.search.lots({ make: "Toyota" }));
    // Two at once, so that they race for the same buying power.
    const [placed] = await Promise.all([bid(buyer), bid(buyer)]);
    if (random() < 0.3) await topUp(buyer, 300);
    if (placed?.status === "active_winning" && random() < 0.3) {
      await winAndPay(buyer, placed.lotId, placed.maxAmount);
    }
  }

  return {
    urls,
    staff,
    size,
    done,
    faults,
    /** Keeps everyone busy until `trouble` has ended, and then for one more turn each. */
    async runDuring(trouble: Promise<unknown>) {
      let isOver = false;
      const busy = buyers.map(async (buyer) => {
        while (!isOver) await takeTurn(buyer).then(() => sleep(below(500)));
        await takeTurn(buyer);
      });
      await trouble.finally(() => (isOver = true));
      await Promise.all(busy);
    },
  };
}

export type Crowd = Awaited<ReturnType<typeof gatherCrowd>>;
