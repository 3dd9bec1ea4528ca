import { useLocale, useNow, useOnline } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { lotBarOf } from "@car-auction/rules/bids";
import { Button, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openBidSheet } from "@/features/bids/bid-sheet-store";
import type { Calculation } from "./use-calculation";

interface TotalBarProps {
  calculation: Calculation;
  lot: Lot | undefined;
}

// Pinned text stops growing, or it would cover the form. The breakdown repeats it at full size.
const LARGEST_SCALE = 1.4;
const SMALL = "web:text-[length:min(0.75rem,16px)] web:leading-normal";
const LARGE = "text-2xl leading-8 text-deep web:text-[length:min(1.5rem,32px)] web:leading-snug";

/** Keeps the total in view whichever field is being changed. */
export function TotalBar({ calculation, lot }: TotalBarProps): ReactNode {
  const { t } = useLocale();
  const online = useOnline();
  const now = useNow();
  const { bid, shown, quote, currency } = calculation;
  const total = quote.missing
    ? t("calculator.noQuote")
    : bid === null
      ? "—"
      : currency.write(shown.total ?? 0);
  const withCustoms = [shown.withCustoms, shown.withCustomsAtEdge]
    .filter((amount) => amount !== null)
    .sort((a, b) => a - b)
    .map(currency.write);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View accessible role="status" aria-live="polite" className="max-w-full">
        <Text variant="caption" className={SMALL} maxFontSizeMultiplier={LARGEST_SCALE}>
          {t("calculator.total")}
        </Text>
        <Text variant="strong" className={LARGE} maxFontSizeMultiplier={LARGEST_SCALE}>
          {total}
        </Text>
        {bid !== null && withCustoms.length > 0 && (
          <Text variant="caption" className={SMALL} maxFontSizeMultiplier={LARGEST_SCALE}>
            {t("calculator.withCustomsShort", { amount: withCustoms.join("–") })}
          </Text>
        )}
      </View>
      {lot && !lotBarOf(lot, now) && (
        <Button
          small
          className="min-w-[8rem] max-w-[14rem] flex-1"
          label={online ? t("calculator.bidThis") : t("common.offline")}
          icon={online ? undefined : "cloud-offline-outline"}
          disabled={!online || bid === null}
          onPress={() => openBidSheet(lot, bid ?? undefined)}
        />
      )}
    </View>
  );
}
