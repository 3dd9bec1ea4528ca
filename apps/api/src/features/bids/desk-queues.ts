import type { DeskLot, DeskQueue } from "@car-auction/contract/bids-staff";
import { isRunning, leaderOf } from "@car-auction/rules/bid-states";
import { auctionAmountFor } from "@car-auction/rules/bids";
import { lotIdOf } from "@car-auction/rules/lot";
import { tidyVin } from "@car-auction/rules/vin";
import { SOURCES } from "@car-auction/rules/vocabulary";
import {
  and,
  countDistinct,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  not,
  notExists,
  or,
  type SQL,
} from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../platform/context";
import { only, readPage } from "../../platform/database/orm";
import type { Waiting } from "../../platform/waiting";
import { users } from "../account/tables";
import { toLot } from "../lots/service";
import { type LotRow, lots } from "../lots/tables";
import { isDecided } from "./reading";
import { bidIsOpen, bidIsRunning, bids, saleResults } from "./tables";
import { earlierTerms } from "./terms";
import { toBareBid } from "./views";

type WaitingQueue = Exclude<DeskQueue, "open" | "recorded">;
type LotPage = { items: { lot: LotRow }[]; hasMore: boolean };

interface DeskFilter {
  queue: DeskQueue;
  query?: string;
  buyerId?: string;
  page: number;
}

/** Which bids, joined to their lots, put a lot in a queue. */
function inQueue(queue: Exclude<DeskQueue, "recorded">, now: Date): SQL | undefined {
  return {
    toPlace: and(isNotNull(bids.queuedAt), bidIsRunning),
    toRelay: and(isNotNull(bids.queuedAt), not(bidIsRunning)),
    toRecord: and(bidIsRunning, lte(lots.saleAt, now)),
    open: bidIsOpen,
  }[queue];
}

function lotsInQueue(ctx: Context, queue: DeskQueue, page: number): Promise<LotPage> {
  const everyLot = ctx.db.select({ lot: lots }).from(lots);
  if (queue === "recorded") {
    const later = alias(saleResults, "later");
    const laterResults = ctx.db
      .select()
      .from(later)
      .where(and(eq(later.lotId, lots.id), gt(later.id, saleResults.id), isNull(later.reversedAt)));
    return readPage(
      everyLot
        .innerJoin(saleResults, eq(saleResults.lotId, lots.id))
        .where(and(isNull(saleResults.reversedAt), notExists(laterResults)))
        .orderBy(desc(saleResults.id)),
      page,
    );
  }
  return readPage(
    everyLot
      .innerJoin(bids, eq(bids.lotId, lots.id))
      .where(inQueue(queue, ctx.clock.now()))
      .groupBy(lots.id)
      .orderBy(lots.saleAt, lots.id),
    page,
  );
}

function lotsOfBuyer(ctx: Context, buyerId: string, page: number): Promise<LotPage> {
  return readPage(
    ctx.db
      .select({ lot: lots })
      .from(bids)
      .innerJoin(lots, eq(lots.id, bids.lotId))
      .where(eq(bids.userId, buyerId))
      .orderBy(desc(bids.updatedAt), bids.id),
    page,
  );
}

function chooseLots(ctx: Context, { queue, query, buyerId, page }: DeskFilter): Promise<LotPage> {
  if (query?.trim()) return findLots(ctx, query.trim(), page);
  return buyerId ? lotsOfBuyer(ctx, buyerId, page) : lotsInQueue(ctx, queue, page);
}

/** By VIN, by lot number (`#41633106` too) or by id. */
function findLots(ctx: Context, query: string, page: number): Promise<LotPage> {
  const code = tidyVin(query).replace(/^#/, "");
  const ids = [query.toUpperCase(), ...SOURCES.map((source) => lotIdOf(source, code))];
  return readPage(
    ctx.db
      .select({ lot: lots })
      .from(lots)
      .where(or(eq(lots.vin, code), inArray(lots.id, ids)))
      .orderBy(desc(lots.listedAt), lots.id),
    page,
  );
}

async function withBidsAndResults(ctx: Context, page: LotRow[]): Promise<DeskLot[]> {
  const ids = page.map(({ id }) => id);
  const everyBid = await ctx.db
    .select({ bid: bids, buyer: { id: users.id, name: users.name, email: users.email } })
    .from(bids)
    .innerJoin(users, eq(users.id, bids.userId))
    .where(inArray(bids.lotId, ids))
    .orderBy(desc(bidIsOpen), desc(bids.maxAmount), bids.turn);
  const results = await ctx.db
    .select()
    .from(saleResults)
    .where(and(inArray(saleResults.lotId, ids), isNull(saleResults.reversedAt)))
    .orderBy(desc(saleResults.id));

  return page.map((lot) => {
    const rows = everyBid.filter(({ bid }) => bid.lotId === lot.id);
    const book = { lot, bids: rows.map(({ bid }) => bid) };
    const leader = leaderOf(book.bids);
    const result = isDecided(book) ? results.find(({ lotId }) => lotId === lot.id) : undefined;
    return {
      lot: toLot(lot),
      result: result ? { ...result, recordedAt: result.recordedAt.toISOString() } : null,
      bids: rows.map(({ bid, buyer }) => ({
        ...toBareBid(bid),
        buyer,
        auctionAmount: auctionAmountFor(lot.source, bid.maxAmount),
        placedAmount: bid.placed?.maxAmount ?? null,
        earlierMax: earlierTerms(bid)?.maxAmount ?? null,
        leads: bid === leader,
        hasAnswerToRelay: bid.queuedAt !== null && !isRunning(bid),
      })),
    };
  });
}

export async function readDesk(
  ctx: Context,
  filter: DeskFilter,
): Promise<{ items: DeskLot[]; hasMore: boolean }> {
  const { items, hasMore } = await chooseLots(ctx, filter);
  return {
    items: await withBidsAndResults(
      ctx,
      items.map(({ lot }) => lot),
    ),
    hasMore,
  };
}

/** Lots in each queue that needs the desk, and since when the oldest has waited. */
export async function countDeskWaiting(ctx: Context): Promise<Record<WaitingQueue, Waiting>> {
  const waitingIn = async (queue: WaitingQueue): Promise<Waiting> =>
    only(
      await ctx.db
        .select({
          count: countDistinct(lots.id),
          oldestAt: queue === "toRecord" ? min(lots.saleAt) : min(bids.queuedAt),
        })
        .from(bids)
        .innerJoin(lots, eq(lots.id, bids.lotId))
        .where(inQueue(queue, ctx.clock.now())),
    );
  return {
    toPlace: await waitingIn("toPlace"),
    toRecord: await waitingIn("toRecord"),
    toRelay: await waitingIn("toRelay"),
  };
}
