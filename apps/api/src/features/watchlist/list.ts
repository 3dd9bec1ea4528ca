import type { Watchlist } from "@car-auction/contract/watchlist";
import { hasEnded } from "@car-auction/rules/lot";
import { sortBySale } from "@car-auction/rules/watchlist";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../platform/context";
import { lots } from "../lots/tables";
import { readLotsAt } from "./lot-cache";
import { watchItems } from "./tables";

const relistings = alias(lots, "relistings");

export async function listWatched(ctx: Context, userId: string): Promise<Watchlist> {
  const now = ctx.clock.now();
  const { userId: owner, ...starColumns } = getTableColumns(watchItems);
  const stars = await ctx.db
    .select({
      ...starColumns,
      version: sql<string>`lots.xmin::text`,
      relistedVersion: sql<string>`relistings.xmin::text`,
    })
    .from(watchItems)
    .innerJoin(lots, eq(lots.id, watchItems.lotId))
    .leftJoin(relistings, eq(relistings.id, watchItems.relistedLotId))
    .where(eq(owner, userId));

  const versions = new Map<string, string>();
  for (const star of stars) {
    versions.set(star.lotId, star.version);
    if (star.relistedLotId) versions.set(star.relistedLotId, star.relistedVersion);
  }
  const lotsById = await readLotsAt(ctx, versions);

  const items: Watchlist["items"] = [];
  for (const { lotId, addedAt, bidWhenAdded, note, targetPrice, relistedLotId } of stars) {
    const lot = lotsById.get(lotId);
    if (!lot) continue;
    const relisted = relistedLotId && lotsById.get(relistedLotId);
    items.push({
      userId,
      lotId,
      addedAt: addedAt.toISOString(),
      bidWhenAdded,
      note,
      targetPrice,
      lot,
      relistedAs: relisted && !hasEnded(relisted, now) ? relisted : null,
    });
  }
  return { items: sortBySale(items, now) };
}
