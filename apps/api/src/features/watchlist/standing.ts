import type { WatchStanding } from "@car-auction/contract/watchlist";
import { and, desc, eq } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { toBareBid } from "../bids/service";
import { bidIsOpen, bids } from "../bids/tables";
import { lots } from "../lots/tables";
import { reportStatesFor } from "../reports/service";
import { watchItems } from "./tables";

export async function readStanding(ctx: Context, userId: string): Promise<WatchStanding> {
  const latestBids = await ctx.db
    .selectDistinctOn([bids.lotId], { bid: bids })
    .from(bids)
    .innerJoin(watchItems, and(eq(watchItems.userId, userId), eq(watchItems.lotId, bids.lotId)))
    .where(eq(bids.userId, userId))
    .orderBy(bids.lotId, desc(bidIsOpen), desc(bids.createdAt));
  const watched = await ctx.db
    .select({ vin: lots.vin })
    .from(watchItems)
    .innerJoin(lots, eq(lots.id, watchItems.lotId))
    .where(eq(watchItems.userId, userId));
  const reports = await reportStatesFor(
    ctx,
    userId,
    watched.flatMap(({ vin }) => vin ?? []),
  );
  return {
    bids: latestBids.map(({ bid }) => toBareBid(bid)),
    reports: [...reports].map(([vin, { id, status }]) => ({ id, vin, status })),
  };
}
