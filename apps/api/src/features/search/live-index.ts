import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { dayAt, MINUTE, SECOND } from "@car-auction/rules/time";
import { onMissedMessages } from "../../platform/channels";
import { type Context, perServer } from "../../platform/context";
import { outsideTransaction } from "../../platform/database/transaction";
import type { Sweep } from "../../platform/sweeps";
import { currentRates, ratesChanged } from "../calculator/service";
import { lotsChanged } from "../lots/service";
import { type IndexedLot, LotIndex } from "./lot-index/lot-index";
import { readEveryLot, readLots } from "./lot-index/read-lots";

const LOTS_PER_READ = 1000;
const LOTS_PER_TURN = 5000;
/** A search waits this long for changes that were made before it, and then goes without them. */
const LONGEST_WAIT = SECOND;

/** Keeps one server's index in step with the database. Its updates run one at a time, in order. */
class LiveIndex {
  readonly index = new LotIndex();
  private readonly changedIds = new Set<string>();
  private updates: Promise<void> | null = null;
  private pricedOn = "";

  constructor(private readonly ctx: Context) {}

  async start(): Promise<void> {
    const { ctx } = this;
    lotsChanged.listen(ctx, (ids) => {
      const isQueued = this.changedIds.size > 0;
      for (const id of ids) this.changedIds.add(id);
      if (!isQueued) this.queue(() => this.readChanged());
    });
    ratesChanged.listen(ctx, () => this.queue(() => this.reprice()));
    onMissedMessages(ctx, () => this.queue(() => this.readAll()));
    ctx.server.onStop(() => this.updates);
    this.pricedOn = dayAt(ctx.clock.now());
    this.queue(() => this.readAll());
    await this.updates;
  }

  /** Resolves once every change announced so far is in the index. */
  async caughtUp(): Promise<void> {
    await this.updates;
  }

  async freshEnough(): Promise<void> {
    if (this.updates) await Promise.race([this.updates, sleep(LONGEST_WAIT, null, { ref: false })]);
  }

  /** A lot with no sale date is priced as if it sold today, so its customs move with the date. */
  repriceDaily(): void {
    if (this.pricedOn !== dayAt(this.ctx.clock.now())) this.queue(() => this.reprice());
  }

  private queue(update: () => Promise<void>): void {
    const updates = (this.updates ?? Promise.resolve())
      .then(() => this.untilDone(update))
      .then(() => {
        if (this.updates === updates) this.updates = null;
      });
    this.updates = updates;
  }

  private async untilDone(update: () => Promise<void>): Promise<void> {
    while (!this.ctx.server.stopping.aborted) {
      try {
        return await update();
      } catch (err) {
        this.ctx.log.error({ err }, "search index update failed");
        await sleep(SECOND);
      }
    }
  }

  private async put(lots: IndexedLot[]): Promise<void> {
    this.index.put(lots, await currentRates(this.ctx), this.ctx.clock.now().getTime());
  }

  private async readAll(): Promise<void> {
    await readEveryLot(this.ctx, (lots) => this.put(lots));
  }

  private async readChanged(): Promise<void> {
    const ids = [...this.changedIds];
    this.changedIds.clear();
    for (let start = 0; start < ids.length; start += LOTS_PER_READ) {
      const batch = ids.slice(start, start + LOTS_PER_READ);
      await this.untilDone(async () => this.put(await readLots(this.ctx, batch)));
    }
  }

  private async reprice(): Promise<void> {
    const rates = await currentRates(this.ctx);
    const now = this.ctx.clock.now().getTime();
    this.pricedOn = dayAt(now);
    for (let slot = 0; slot < this.index.ids.length; slot += LOTS_PER_TURN) {
      this.index.reprice(slot, slot + LOTS_PER_TURN, rates, now);
      await nextTurn();
    }
  }
}

const liveIndexOf = perServer((ctx) => new LiveIndex(outsideTransaction(ctx)));

export function startIndex(ctx: Context): Promise<void> {
  return liveIndexOf(ctx).start();
}

/** The index, for a request. Never call this in a transaction, which may hold up its updates. */
export async function indexOf(ctx: Context): Promise<LotIndex> {
  const live = liveIndexOf(ctx);
  await live.freshEnough();
  return live.index;
}

/** The index with every change so far, however long that takes. */
export async function caughtUpIndexOf(ctx: Context): Promise<LotIndex> {
  const live = liveIndexOf(ctx);
  await live.caughtUp();
  return live.index;
}

export const repriceDaily: Sweep = {
  name: "reprice-search",
  everyMillis: MINUTE,
  run: async (ctx) => liveIndexOf(ctx).repriceDaily(),
};
