import { fullQuoteFor, type QuotedCar, showQuote } from "./full-quote";
import { LIMITS } from "./limits";
import { BID_STEP } from "./lot";
import { type MissingRate, quoteFor } from "./pricing";
import type { LariRate, Rates } from "./rates";
import type { Moment } from "./time";

export interface Budget {
  amount: number;
  /** The rate that `amount` is converted at, when it is in lari. */
  lari: LariRate | null;
  coversCustoms: boolean;
}

export type BudgetAnswer =
  | { bid: number }
  | { obstacle: "noQuote"; missing: MissingRate }
  | { obstacle: "noCustoms" }
  | { obstacle: "tooSmall"; needed: number };

/** The highest bid whose total, as it is shown in the budget's currency, fits the budget. */
export function bidForBudget(
  rates: Rates,
  car: QuotedCar,
  budget: Budget,
  now: Moment,
): BudgetAnswer {
  const costOf = (bid: number): number | null => {
    const shown = showQuote(fullQuoteFor(rates, car, bid, now), budget.lari);
    return budget.coversCustoms ? shown.withCustoms : shown.total;
  };
  const { missing } = quoteFor(rates, car, BID_STEP);
  if (missing) return { obstacle: "noQuote", missing };
  const needed = costOf(BID_STEP);
  if (needed === null) return { obstacle: "noCustoms" };
  if (needed > budget.amount) return { obstacle: "tooSmall", needed };

  // Published fees never fall as the bid rises, so halving finds the last step that fits.
  let fits = 1;
  let tooMany = LIMITS.dollars / BID_STEP + 1;
  while (tooMany - fits > 1) {
    const steps = Math.floor((fits + tooMany) / 2);
    if ((costOf(steps * BID_STEP) ?? Number.POSITIVE_INFINITY) <= budget.amount) fits = steps;
    else tooMany = steps;
  }
  return { bid: fits * BID_STEP };
}
