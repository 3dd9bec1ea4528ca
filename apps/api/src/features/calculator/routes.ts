import {
  type CustomsEstimate,
  estimateCustoms,
  expectedArrival,
  isTooOldToRegister,
} from "@car-auction/rules/customs";
import { api } from "../../platform/rpc";
import { signedIn } from "../account/guard";
import { listSavedQuotes, removeSavedQuote, saveQuote } from "./saved-quotes";
import { currentRates, getRateVersion, requireQuote } from "./service";

function inDollars(
  estimate?: CustomsEstimate | null,
): (CustomsEstimate & { totalUsd: number }) | null {
  return estimate && estimate.totalUsd !== null
    ? { ...estimate, totalUsd: estimate.totalUsd }
    : null;
}

export const quoteRoutes = {
  rates: api.calculator.rates.handler(({ context: { ctx } }) => currentRates(ctx)),

  rateVersion: signedIn.calculator.rateVersion.handler(({ context: { ctx }, input }) =>
    getRateVersion(ctx, input.id),
  ),

  quote: api.calculator.quote.handler(async ({ context: { ctx }, input }) => {
    const rates = await currentRates(ctx);
    const { lines, total } = requireQuote(rates, input, input.bid);
    const arrival = input.arrival ?? expectedArrival(rates, ctx.clock.now());
    const { estimate, edge } = estimateCustoms(rates, input, arrival);
    return {
      lines,
      total,
      customs: inDollars(estimate),
      customsAtEdge: inDollars(edge?.estimate),
      tooOldToRegister: isTooOldToRegister(rates, input),
      rateVersionId: rates.id,
    };
  }),

  saved: signedIn.calculator.saved.handler(async ({ context: { ctx, user } }) => ({
    items: await listSavedQuotes(ctx, user.id),
  })),

  save: signedIn.calculator.save.handler(({ context: { ctx, user }, input }) =>
    saveQuote(ctx, user.id, input),
  ),

  remove: signedIn.calculator.remove.handler(async ({ context: { ctx, user }, input }) => {
    await removeSavedQuote(ctx, user.id, input.id);
    return { ok: true as const };
  }),
};
