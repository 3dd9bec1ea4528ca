import { BID_STEP } from "./lot";
import { quoteFor, type Shipment } from "./pricing";
import type { Rates } from "./rates";

/**
 * The highest bid, in whole steps, whose delivered total is within `budget`. Null when none is, or
 * when there is no quote. Published fees never fall as the bid rises, so halving finds it.
 */
export function highestBidWithin(rates: Rates, shipment: Shipment, budget: number): number | null {
  let fits = 0;
  let tooMany = Math.floor(budget / BID_STEP) + 1;
  while (tooMany - fits > 1) {
    const steps = Math.floor((fits + tooMany) / 2);
    const { total } = quoteFor(rates, shipment, steps * BID_STEP);
    if (total !== null && total <= budget) fits = steps;
    else tooMany = steps;
  }
  return fits > 0 ? fits * BID_STEP : null;
}
