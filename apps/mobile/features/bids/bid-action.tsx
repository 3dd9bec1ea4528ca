import { useLocale, useOnline } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { isRunning } from "@car-auction/rules/bid-states";
import { Button, OfflineNotice, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BarNotice, canBid } from "./bar-notice";
import { BidBadges, BidRemark } from "./bid-remarks";
import { openBidSheet } from "./bid-sheet-store";
import { CounterOffer } from "./counter-offer";
import { useBidding } from "./queries";

/** On a lot's page: where the buyer's own bid stands, and what they can do next. */
export function BidAction({ lot }: { lot: Lot }): ReactNode {
  const { t } = useLocale();
  const online = useOnline();
  const { situation, ownBid } = useBidding(lot);

  const next = (): ReactNode => {
    if (ownBid?.status === "counter_pending") return <CounterOffer bid={ownBid} />;
    if (ownBid?.carId)
      return <Button icon="car-outline" href={`/cars/${ownBid.carId}`} label={t("bids.openCar")} />;
    return (
      <>
        {situation && online && <BarNotice situation={situation} />}
        <Button
          label={t(ownBid && isRunning(ownBid) ? "bids.raise" : "bids.setMax")}
          disabled={!online || (situation && !canBid(situation))}
          onPress={() => openBidSheet(lot)}
        />
      </>
    );
  };

  return (
    <View className="gap-2">
      {ownBid && (
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <BidBadges bid={ownBid} />
            <Text variant="label" className="shrink">
              {t("bids.yourMaxOf", { amount: ownBid.maxAmount })}
            </Text>
          </View>
          <BidRemark bid={ownBid} />
        </>
      )}
      <OfflineNotice />
      {next()}
    </View>
  );
}
