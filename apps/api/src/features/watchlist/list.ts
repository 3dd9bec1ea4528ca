import type { WatchItem } from "@car-auction/contract/watchlist";
import { hasEnded } from "@car-auction/rules/lot";
import { sortBySale } from "@car-auction/rules/watchlist";
import { eq } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { toLot } from "../lots/service";
import { lots } from "../lots/tables";
import { anyOf } from "./any-of";
import { watchItems } from "./tables";

export async function listWatched(ctx: Context, userId: string): Promise<{ items: WatchItem[] }> {
  const now = ctx.clock.now();
  const stars = await ctx.db.select().from(watchItems).where(eq(watchItems.userId, userId));
  const ids = stars.flatMap((star) => [star.lotId, star.relistedLotId ?? []].flat());
  const rows = await ctx.db.select().from(lots).where(anyOf(lots.id, ids));
  const lotsById = new Map(rows.map((row) => [row.id, toLot(row)]));
  const items = stars.flatMap(({ userId: _, relistedLotId, ...star }) => {
    const lot = lotsById.get(star.lotId);
    const relisted = lotsById.get(relistedLotId ?? "");
    if (!lot) return [];
    const relistedAs = relisted && !hasEnded(relisted, now) ? relisted : null;
    return [{ ...star, addedAt: star.addedAt.toISOString(), lot, relistedAs }];
  });
  return { items: sortBySale(items, now) };
}
