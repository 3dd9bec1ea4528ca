import {
  BID_SEGMENTS,
  BID_STATUSES,
  type BidSegment,
  SEGMENT_OF,
} from "@car-auction/rules/bid-states";
import { and, count, desc, eq, inArray, sql } from "drizzle-orm";
import type { Context, Tx } from "../../platform/context";
import { only, readPage } from "../../platform/database/orm";
import { found } from "../../platform/errors";
import { lockLot } from "../lots/service";
import { type LotRow, lots } from "../lots/tables";
import { type BidRow, bidIsOpen, bids } from "./tables";

/** A lot with our buyers' bids on it. */
export interface Book {
  lot: LotRow;
  bids: BidRow[];
}

export interface BidWithLot {
  bid: BidRow;
  lot: LotRow;
}

export async function lockBook(tx: Tx, lotId: string): Promise<Book> {
  const lot = await lockLot(tx, lotId);
  return { lot, bids: await tx.db.select().from(bids).where(eq(bids.lotId, lot.id)) };
}

/** Locks the bid's lot and reads the bid under that lock. With `ownerId`, another's is not found. */
export async function lockBid(
  tx: Tx,
  bidId: string,
  ownerId?: string,
): Promise<{ book: Book; bid: BidRow }> {
  const [seen] = await tx.db
    .select({ lotId: bids.lotId })
    .from(bids)
    .where(and(eq(bids.id, bidId), ownerId ? eq(bids.userId, ownerId) : undefined));
  const book = await lockBook(tx, found(seen).lotId);
  return { book, bid: found(book.bids.find(({ id }) => id === bidId)) };
}

/** The sale has a result. The bids are asked too, because a later file may list the lot again. */
export function isDecided({ lot, bids }: Book): boolean {
  return (
    lot.status === "closed" ||
    bids.some(({ status }) => status === "won" || status === "counter_pending")
  );
}

/** The sum of the buyer's open maxes. */
export async function readHeld(ctx: Context, userId: string): Promise<number> {
  const sums = await ctx.db
    .select({ held: sql`coalesce(sum(${bids.maxAmount}), 0)`.mapWith(Number) })
    .from(bids)
    .where(and(eq(bids.userId, userId), bidIsOpen));
  return only(sums).held;
}

export function listBids(
  ctx: Context,
  { userId, segment, page }: { userId: string; segment?: BidSegment; page: number },
): Promise<{ items: BidWithLot[]; hasMore: boolean }> {
  const statuses = BID_STATUSES.filter((status) => !segment || SEGMENT_OF[status] === segment);
  return readPage(
    ctx.db
      .select({ bid: bids, lot: lots })
      .from(bids)
      .innerJoin(lots, eq(lots.id, bids.lotId))
      .where(and(eq(bids.userId, userId), inArray(bids.status, statuses)))
      .orderBy(desc(bids.updatedAt), bids.id),
    page,
  );
}

export function latestBidOn(ctx: Context, userId: string, lotId: string): Promise<BidWithLot[]> {
  return ctx.db
    .select({ bid: bids, lot: lots })
    .from(bids)
    .innerJoin(lots, eq(lots.id, bids.lotId))
    .where(and(eq(bids.lotId, lotId), eq(bids.userId, userId)))
    .orderBy(desc(bidIsOpen), desc(bids.createdAt))
    .limit(1);
}

export async function countBids(ctx: Context, userId: string): Promise<Record<BidSegment, number>> {
  const rows = await ctx.db
    .select({ status: bids.status, total: count() })
    .from(bids)
    .where(eq(bids.userId, userId))
    .groupBy(bids.status);
  const counts = Object.fromEntries(BID_SEGMENTS.map((segment) => [segment, 0])) as Record<
    BidSegment,
    number
  >;
  for (const { status, total } of rows) counts[SEGMENT_OF[status]] += total;
  return counts;
}
