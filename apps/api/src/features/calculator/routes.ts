import {
  type CustomsEstimate,
  estimateCustoms,
  expectedArrival,
  isTooOldToRegister,
} from "@car-auction/rules/customs";
import { quoteFor } from "@car-auction/rules/pricing";
import { refusal } from "../../platform/errors";
import { api } from "../../platform/rpc";
import { currentRates } from "./service";

function inDollars(
  estimate?: CustomsEstimate | null,
): (CustomsEstimate & { totalUsd: number }) | null {
  return estimate && estimate.totalUsd !== null
    ? { ...estimate, totalUsd: estimate.totalUsd }
    : null;
}

export const quoteRoutes = {
  rates: api.calculator.rates.handler(({ context: { ctx } }) => currentRates(ctx)),

  quote: api.calculator.quote.handler(async ({ context: { ctx }, input }) => {
    const rates = await currentRates(ctx);
    const { lines, total, missing } = quoteFor(rates, input, input.bid);
    if (missing) {
      const { usState, vehicleType } = input;
      throw refusal("NO_QUOTE", { missing, usState, vehicleType });
    }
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
};
