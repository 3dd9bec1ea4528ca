import { serverNow, useLocale } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { hasEnded, lotName } from "@car-auction/rules/lot";
import { deliveredPriceOf } from "@car-auction/rules/pricing";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { useRates } from "@/features/calculator/queries";
import { usePreferences } from "./preferences";
import { odometerText } from "./wording";

export interface LotSummary {
  name: string;
  source: string;
  odometer: string;
  damage: string;
  title: string;
  sale: string;
  place: string;
  /** How the lot ended, if it has. */
  ending: string | null;
  /** All of it and the prices, for a screen reader. */
  spoken: string;
}

/** The words that a card and a row both show. */
export function useLotSummary(lot: Lot): LotSummary {
  const locale = useLocale();
  const { t, format } = locale;
  const unit = usePreferences((preferences) => preferences.unit);
  const rates = useRates().data;
  const now = serverNow();
  const shown = {
    name: lotName(lot),
    source: SOURCE_NAMES[lot.source],
    odometer: odometerText(locale, lot, unit),
    damage: t(`lot.damage.${lot.damage}`),
    title: t(`lot.titleType.${lot.titleType}`),
    sale: lot.saleAt ? format.dayTime(lot.saleAt) : t("lot.noSaleDate"),
    place: t(`lot.state.${lot.usState}`),
    ending: hasEnded(lot, now)
      ? t(`lot.status.${lot.status === "listed" ? "closed" : lot.status}`)
      : null,
  };
  const { total, withCustoms } = rates
    ? deliveredPriceOf(rates, lot, now)
    : { total: null, withCustoms: null };
  const spoken = [
    ...Object.values(shown),
    lot.isSample && t("lot.sample"),
    `${t("lot.field.currentBid")} ${format.usd(lot.currentBid)}`,
    total && t("calculator.deliveredShort", { total }),
    withCustoms && t("calculator.withCustomsShort", { amount: format.usd(withCustoms) }),
  ];
  return { ...shown, spoken: spoken.filter(Boolean).join(", ") };
}
