import type { LotFilters } from "@car-auction/contract/search";
import type { Source } from "@car-auction/rules/vocabulary";
import type { Context } from "../../platform/context";
import { caughtUpIndexOf, indexOf } from "./live-index";
import { select } from "./select";

export { requireTimeZone } from "./sale-window";

export type LotCounter = (filters: LotFilters) => number;

/** Counts what searches find. */
export async function lotCounter(ctx: Context): Promise<LotCounter> {
  const index = await indexOf(ctx);
  return (filters) => select(index, filters, ctx.clock.now().getTime()).matches.size();
}

/** Counts what searches find among the open lots that one auction has listed since a moment. */
export async function newLotCounter(
  ctx: Context,
  source: Source,
  since: Date,
): Promise<LotCounter> {
  const index = await caughtUpIndexOf(ctx);
  const listed = index.sets.source.anyOf([source]).copy();
  index.numbers.listedAt.keepBetween(listed, since.getTime());
  return (filters) => {
    const { matches, open } = select(index, filters, ctx.clock.now().getTime());
    return listed.copy().keep(matches).keep(open.slots).size();
  };
}
