import { FACETS } from "@car-auction/rules/search";
import { found } from "../../platform/errors";
import { signedIn } from "../account/guard";
import { countFacets } from "./facets";
import { indexOf } from "./live-index";
import { searchLots } from "./results";
import { select } from "./select";
import { similarLots } from "./similar";
import { suggest } from "./suggestions";

export const searchRoutes = {
  lots: signedIn.search.lots.handler(async ({ context: { ctx }, input }) =>
    searchLots(await indexOf(ctx), input, ctx.clock.now().getTime()),
  ),

  counts: signedIn.search.counts.handler(async ({ context: { ctx }, input }) => {
    const index = await indexOf(ctx);
    const selection = select(index, input, ctx.clock.now().getTime());
    return { total: selection.matches.size(), facets: countFacets(index, selection, FACETS) };
  }),

  suggestions: signedIn.search.suggestions.handler(async ({ context: { ctx }, input }) => ({
    items: suggest(await indexOf(ctx), input, ctx.clock.now().getTime()),
  })),

  similar: signedIn.search.similar.handler(async ({ context: { ctx }, input }) => {
    const index = await indexOf(ctx);
    const slot = found(index.slotById.get(input.id), "LOT_NOT_FOUND");
    return { items: similarLots(index, slot, ctx.clock.now().getTime()) };
  }),
};
