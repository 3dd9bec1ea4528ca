import type { Lot } from "@car-auction/contract/lot";
import { eq } from "drizzle-orm";
import { defineChannel } from "../../platform/channels";
import { type Context, perServer, type Tx } from "../../platform/context";
import { found } from "../../platform/errors";
import { type LotRow, lots } from "./tables";

export interface LotChange {
  /** Null for a new lot. */
  before: LotRow | null;
  after: LotRow;
}

/** Ids of lots that were added or changed, for each server's search index. */
export const lotsChanged = defineChannel<string[]>("lots");
const IDS_PER_MESSAGE = 200;

export function announceLots(tx: Tx, ids: string[]): void {
  for (let start = 0; start < ids.length; start += IDS_PER_MESSAGE) {
    lotsChanged.send(tx, ids.slice(start, start + IDS_PER_MESSAGE));
  }
}

type LotReaction = (tx: Tx, changes: LotChange[]) => Promise<unknown>;
const reactionsOf = perServer((): LotReaction[] => []);

/** Registers, at start, what must happen in the same transaction as any change to lots. */
export function onLotChanges(ctx: Context, reaction: LotReaction): void {
  reactionsOf(ctx).push(reaction);
}

/** Every flow that writes lots calls this, with a whole batch at a time. */
export async function reactToLotChanges(tx: Tx, changes: LotChange[]): Promise<void> {
  for (const react of reactionsOf(tx)) await react(tx, changes);
}

export function photoPaths(lotId: string, count: number): string[] {
  return Array.from({ length: count }, (_, position) => `/api/lots/${lotId}/photos/${position}`);
}

export function toLot({
  modelGroup: _group,
  priceAt: _priceAt,
  photoSource: _source,
  photoCount,
  ...row
}: LotRow): Lot {
  return {
    ...row,
    photos: photoPaths(row.id, photoCount),
    saleAt: row.saleAt?.toISOString() ?? null,
    listedAt: row.listedAt.toISOString(),
    cachedAt: row.cachedAt.toISOString(),
  };
}

export async function getLot(ctx: Context, lotId: string): Promise<LotRow> {
  const [lot] = await ctx.db.select().from(lots).where(eq(lots.id, lotId));
  return found(lot, "LOT_NOT_FOUND");
}

/** Take this lock before any buyer's deposit, so that flows never wait on each other in a circle. */
export async function lockLot(tx: Tx, lotId: string): Promise<LotRow> {
  const [lot] = await tx.db.select().from(lots).where(eq(lots.id, lotId)).for("no key update");
  return found(lot, "LOT_NOT_FOUND");
}

/** Changes a locked lot. Its flow then hands the change to `reactToLotChanges`. */
export async function changeLot(
  tx: Tx,
  before: LotRow,
  changes: Partial<Pick<LotRow, "currentBid" | "saleAt" | "status">>,
): Promise<LotChange> {
  const now = tx.clock.now();
  const written = { ...changes, cachedAt: now, ...("currentBid" in changes && { priceAt: now }) };
  await tx.db.update(lots).set(written).where(eq(lots.id, before.id));
  announceLots(tx, [before.id]);
  return { before, after: { ...before, ...written } };
}
