import { withMaxBid } from "@car-auction/rules/search";
import type { SavedSearchRow } from "../../features/saved-searches/tables";
import type { LotCounter } from "../../features/search/service";
import type { Context } from "../../platform/context";
import { readBuyingPower } from "../buying-power/service";

/** Counts saved searches' matches. It reads a buyer's max bid once, and only if it can matter. */
export function matchCounter(
  ctx: Context,
  count: LotCounter,
): (saved: SavedSearchRow) => Promise<number> {
  const maxBids = new Map<string, number>();
  return async ({ userId, search, timeZone }) => {
    const atAnyPrice = count({ ...search, timeZone });
    if (!search.withinMaxBid || atAnyPrice === 0) return atAnyPrice;
    const maxBid = maxBids.get(userId) ?? (await readBuyingPower(ctx, userId)).buyingPower;
    maxBids.set(userId, maxBid);
    return count({ ...withMaxBid(search, maxBid), timeZone });
  };
}
