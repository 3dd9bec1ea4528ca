import { serverNow, useLocale } from "@car-auction/client";
import { fullQuoteFor, showQuote } from "@car-auction/rules/full-quote";
import { lowestAllowedBid } from "@car-auction/rules/lot";
import type { PricedLot } from "@car-auction/rules/pricing";
import type { Rates } from "@car-auction/rules/rates";
import { cn, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useRates } from "./queries";
import { noQuoteReason } from "./wording";

interface DeliveredPriceProps {
  lot: PricedLot;
  /** The lowest bid that the lot takes, unless given. */
  bid?: number;
  /** The current rates, unless given. */
  rates?: Rates;
  /** Two short lines, for a card. */
  compact?: boolean;
  /** On a blue fill. */
  onBlue?: boolean;
}

/** A lot's price in Tbilisi, worked out on the device from the cached rates. */
export function DeliveredPrice({
  lot,
  bid = lowestAllowedBid(lot.currentBid),
  rates: given,
  compact,
  onBlue,
}: DeliveredPriceProps): ReactNode {
  const { t, format } = useLocale();
  const current = useRates().data;
  const rates = given ?? current;
  if (!rates) return null;
  const quote = fullQuoteFor(rates, lot, bid, serverNow());
  const { total, withCustoms, withCustomsAtEdge } = showQuote(quote, null);
  const ink = onBlue && "text-on-primary";

  if (compact) {
    return (
      <View className="shrink">
        <Text variant="label" className={cn(ink)}>
          {total === null ? t("calculator.noQuote") : t("calculator.deliveredShort", { total })}
        </Text>
        {withCustoms !== null && (
          <Text variant="caption" className={cn(ink)}>
            {t("calculator.withCustomsShort", { amount: format.usd(withCustoms) })}
          </Text>
        )}
      </View>
    );
  }

  const notes = [
    quote.missing ? noQuoteReason(t, quote.missing, lot) : t("calculator.atBid", { bid }),
    withCustoms !== null && t("calculator.withCustomsLong", { amount: format.usd(withCustoms) }),
    quote.customs.edge &&
      withCustomsAtEdge !== null &&
      t(`calculator.edgeShort.${quote.customs.edge.cause}`, {
        amount: format.usd(withCustomsAtEdge),
        age: quote.customs.edge.estimate.age,
      }),
    total !== null && withCustoms === null && t("calculator.customsExtra"),
  ].filter((note) => typeof note === "string");
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <Text variant="strong" className={cn("shrink", ink)}>
          {t("calculator.total")}
        </Text>
        <Text variant="strong" className={cn("shrink text-lg text-deep", ink)}>
          {total === null ? t("calculator.noQuote") : format.usd(total)}
        </Text>
      </View>
      {notes.map((note) => (
        <Text key={note} variant="muted" className={cn(ink)}>
          {note}
        </Text>
      ))}
    </View>
  );
}
