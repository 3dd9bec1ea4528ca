import { useLocale } from "@car-auction/client";
import type { Translate } from "@car-auction/locales";
import { feeInBand, type LineKey } from "@car-auction/rules/pricing";
import { feeBandsFor, shippingRateFor } from "@car-auction/rules/rate-lookup";
import type { FeeBand } from "@car-auction/rules/rates";
import { Fact, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import type { Calculation } from "./use-calculation";

function nameBand(t: Translate, { part, bidFrom: from, bidTo: to, percent }: FeeBand): string {
  const name = t(`calculator.feePart.${part}`);
  const band =
    from === 0 && to === null
      ? name
      : t(to === null ? "calculator.detail.lastBand" : "calculator.detail.band", {
          part: name,
          from,
          to,
        });
  return percent > 0 ? t("calculator.detail.percent", { band, percent }) : band;
}

interface LineDetailProps {
  line: LineKey;
  calculation: Calculation;
}

/** How one line came about. Its figures are the tariff's own, so they stay in dollars. */
export function LineDetail({ line, calculation: { rates, car, bid } }: LineDetailProps): ReactNode {
  const { t, format } = useLocale();
  if (line === "auctionFee") {
    return feeBandsFor(rates, car.source, bid ?? 0).map((band) => (
      <Fact
        key={band.part}
        label={nameBand(t, band)}
        value={format.usd(feeInBand(band, bid ?? 0))}
      />
    ));
  }
  const route = shippingRateFor(rates, car.usState, car.vehicleType);
  return (
    <Text variant="muted">
      {t(`calculator.detail.${line}`, {
        state: t(`lot.state.${car.usState}`),
        port: route?.port || t("common.unknown"),
        fastest: rates.terms.fastestWeeks,
        slowest: rates.terms.slowestWeeks,
        percent: rates.terms.bufferPercent,
        shipping: (route?.inland ?? 0) + (route?.ocean ?? 0),
      })}
    </Text>
  );
}
