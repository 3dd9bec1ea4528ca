import { seededRandom } from "../../demo/sample-lots";
import { bids } from "../../features/bids/tables";
import { cars } from "../../features/cars/tables";
import { lots } from "../../features/lots/tables";
import { invoices, ledgerEntries, transactions } from "../../features/wallet/tables";
import { fundedBuyer } from "../bids";
import type { TestServer } from "../server";

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Thrown when an action has nothing to act on, such as an answer with no offer open. */
export class NothingToPick extends Error {}

async function readTables({ ctx: { db } }: TestServer) {
  return {
    lots: await db.select().from(lots).orderBy(lots.id),
    bids: await db.select().from(bids).orderBy(bids.lotId, bids.turn),
    cars: await db.select().from(cars),
    invoices: await db.select().from(invoices).orderBy(invoices.sequence),
    transactions: await db.select().from(transactions).orderBy(transactions.sequence),
    ledger: await db.select().from(ledgerEntries),
  };
}

/** The tables as last read, and what the model itself expects of each deposit. */
export async function createWorld(server: TestServer, seed: number) {
  const random = seededRandom(seed);
  const deposits = [400, 900, 6000];
  const buyers = [];
  for (const deposit of deposits) buyers.push(await fundedBuyer(server, deposit));
  const balances = new Map<string, number>(
    buyers.map(({ id }, position) => [id, deposits[position]]),
  );
  const { staff } = (await server.staff()).api;

  return {
    ...(await readTables(server)),
    server,
    buyers,
    balances,
    paused: new Set<string>(),
    desk: staff.bids,
    money: staff.wallet,
    buyerOf: (userId: string) => buyers.find(({ id }) => id === userId),
    credit: (userId: string, amount: number) => balances.set(userId, balances.get(userId) + amount),
    pick<Item>(items: Item[]): Item {
      if (items.length === 0) throw new NothingToPick();
      return items[Math.floor(random() * items.length)];
    },
    /** Sessions run out as the weeks pass. */
    async signIn() {
      for (const buyer of buyers) Object.assign(buyer, await server.buyer({ email: buyer.email }));
      const { api } = await server.staff();
      Object.assign(this, { desk: api.staff.bids, money: api.staff.wallet });
    },
    async reread() {
      Object.assign(this, await readTables(server));
    },
  };
}
