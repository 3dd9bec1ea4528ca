import { useNow } from "@car-auction/client";
import type { QuotedCarInput } from "@car-auction/contract/calculator";
import { carIn, type QuoteForm, quoteFormSchema } from "@car-auction/contract/quote-form";
import type { RateVersion } from "@car-auction/contract/rates";
import { amountOrNull } from "@car-auction/rules/amount";
import { type BudgetAnswer, bidForBudget } from "@car-auction/rules/budget";
import {
  type FullQuote,
  fullQuoteFor,
  type ShownQuote,
  showQuote,
} from "@car-auction/rules/full-quote";
import { zodResolver } from "@hookform/resolvers/zod";
import { type UseFormReturn, useForm } from "react-hook-form";
import type { z } from "zod";
import { type Currency, useCurrency } from "./currency";

const PAUSE_BEFORE_ERROR = 700;

export interface Calculation {
  form: UseFormReturn<QuoteForm, unknown, z.output<typeof quoteFormSchema>>;
  values: QuoteForm;
  set<Name extends keyof QuoteForm>(name: Name, value: QuoteForm[Name]): void;
  rates: RateVersion;
  currency: Currency;
  car: QuotedCarInput;
  /** Typed, or found from the budget. Null until there is one. */
  bid: number | null;
  budget: { amount: number; answer: BudgetAnswer } | null;
  /** At a bid of 0 while `bid` is null, which still tells customs and any missing rate. */
  quote: FullQuote;
  shown: ShownQuote;
}

/** The calculator's form and what follows from it. Fields follow `prefilled` until they are edited. */
export function useCalculation(rates: RateVersion, prefilled: QuoteForm): Calculation {
  const now = useNow();
  const currency = useCurrency(rates);
  const form = useForm({
    resolver: zodResolver(quoteFormSchema),
    mode: "onChange",
    delayError: PAUSE_BEFORE_ERROR,
    defaultValues: prefilled,
    values: prefilled,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  // `keepDirtyValues` works only while something reads the dirty fields.
  void form.formState.dirtyFields;
  const values = form.watch();
  const car = carIn(values);

  const amount = amountOrNull(values.from === "bid" ? values.bid : values.budget);
  const coversCustoms = values.budgetFor === "withCustoms";
  const budget =
    values.from === "budget" && amount !== null
      ? {
          amount,
          answer: bidForBudget(rates, car, { amount, lari: currency.lari, coversCustoms }, now),
        }
      : null;
  const bid = budget ? ("bid" in budget.answer ? budget.answer.bid : null) : amount;
  const quote = fullQuoteFor(rates, car, bid ?? 0, now);

  return {
    form,
    values,
    set: (name: keyof QuoteForm, value: string) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    rates,
    currency,
    car,
    bid,
    budget,
    quote,
    shown: showQuote(quote, currency.lari),
  };
}
