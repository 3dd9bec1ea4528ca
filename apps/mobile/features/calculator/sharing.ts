import type { SavedQuote } from "@car-auction/contract/calculator";
import { linkParamsFor } from "@car-auction/contract/quote-form";
import type { Translate } from "@car-auction/locales";
import type { Calculation } from "./use-calculation";
import { describeShipment, rateNotes } from "./wording";

/** The app route that reopens a quote, at the rates of the day on which it is opened. */
export function quotePath({ car, bid, lotId }: Pick<SavedQuote, "car" | "bid" | "lotId">): string {
  return `/calculator?${new URLSearchParams({ ...linkParamsFor(car, bid), ...(lotId && { lotId }) })}`;
}

export function quoteAsText(
  t: Translate,
  title: string | null,
  { car, quote, shown, rates, currency }: Calculation,
): string {
  const row = (name: string, amount: number | null): string | null =>
    amount === null ? null : `${name}: ${currency.write(amount)}`;
  const { edge } = quote.customs;
  return [
    title,
    describeShipment(t, car),
    ...shown.lines.map(({ key, amount }) => row(t(`calculator.line.${key}`), amount)),
    row(t("calculator.total"), shown.total),
    row(t("calculator.customs.line"), shown.customs) ?? t("calculator.customsExtra"),
    row(t("calculator.withCustoms"), shown.withCustoms),
    edge &&
      shown.withCustomsAtEdge !== null &&
      t(`calculator.edgeShort.${edge.cause}`, {
        amount: currency.write(shown.withCustomsAtEdge),
        age: edge.estimate.age,
      }),
    quote.tooOld && t("calculator.tooOld", { year: rates.customs.oldestRegistrableYear }),
    ...rateNotes(t, rates, currency.lari !== null),
    rates.isSample && t("calculator.sampleTariff"),
  ]
    .filter(Boolean)
    .join("\n");
}
