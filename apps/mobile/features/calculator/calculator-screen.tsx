import { useT } from "@car-auction/client";
import { formFor, formFromLink } from "@car-auction/contract/quote-form";
import { isOpen } from "@car-auction/rules/bid-states";
import { lowestAllowedBid } from "@car-auction/rules/lot";
import { QueryFallback, Screen, StaleNotice } from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useOwnBid } from "@/features/bids/queries";
import { useLot } from "@/features/lot/queries";
import { Calculator } from "./calculator";
import { useRates } from "./queries";

/** Opens blank, from a lot (`lotId`), or from a link that carries the form's values. */
export function CalculatorScreen(): ReactNode {
  const t = useT();
  const params = useLocalSearchParams<{ lotId?: string; bid?: string }>();
  const rates = useRates();
  const lot = useLot(params.lotId);
  const ownBid = useOwnBid(params.lotId);
  const ownMax = ownBid.data && isOpen(ownBid.data) ? ownBid.data.maxAmount : null;

  // A link holds the whole quote, so it opens even when its lot cannot be loaded.
  const needsLot = Boolean(params.lotId) && !params.bid;
  const awaited = [
    !rates.data && rates,
    needsLot && !lot.data && lot,
    needsLot && ownBid.isLoading && ownBid,
  ].find(Boolean);
  if (awaited || !rates.data) {
    return (
      <Screen title={t("calculator.title")} back="/more">
        <QueryFallback query={awaited || rates} />
      </Screen>
    );
  }

  const fromLot =
    needsLot && lot.data
      ? formFor(lot.data, ownMax ?? lowestAllowedBid(lot.data.currentBid))
      : undefined;
  return (
    <Calculator
      key={JSON.stringify(params)}
      rates={rates.data}
      prefilled={formFromLink(params, fromLot)}
      lot={lot.data}
      ownMax={ownMax}
    >
      <StaleNotice query={rates} />
    </Calculator>
  );
}
