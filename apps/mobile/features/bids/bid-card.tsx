import { useLocale, useNow, useOnline } from "@car-auction/client";
import type { ListedBid } from "@car-auction/contract/bids";
import { isRunning } from "@car-auction/rules/bid-states";
import { lotBarOf } from "@car-auction/rules/bids";
import { biddingClosesAt, lotName } from "@car-auction/rules/lot";
import { SECOND } from "@car-auction/rules/time";
import { Button, Card, Countdown, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LotRow } from "@/features/lot/lot-row";
import { WatchStar } from "@/features/watchlist/watch-star";
import { BidBadges, BidRemark } from "./bid-remarks";
import { openBidSheet } from "./bid-sheet-store";
import { CounterOffer } from "./counter-offer";

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="max-w-full grow basis-[7rem]">
      <Text variant="caption">{label}</Text>
      <Text variant="strong" className="text-lg leading-7">
        {value}
      </Text>
    </View>
  );
}

/** How long a running bid can still be raised, and the button that does it. */
function RaiseRow({ bid: { lot, status } }: { bid: ListedBid }): ReactNode {
  const { t } = useLocale();
  const online = useOnline();
  const bar = lotBarOf(lot, useNow(5 * SECOND));
  if (!lot.saleAt) return <Text variant="muted">{t("bids.waitsForDate")}</Text>;
  if (bar)
    return (
      <Text variant="muted">
        {t(bar === "LOT_UNLISTED" ? "bids.unlisted" : "bids.waitsForResult")}
      </Text>
    );
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Countdown to={biddingClosesAt(lot.saleAt)}>
        {(left) => (
          <Text variant="muted" className="min-w-[8rem] flex-1">
            {left ? t("bids.closesIn", { left }) : t("bids.waitsForResult")}
          </Text>
        )}
      </Countdown>
      <Button
        small
        variant={status === "outbid" ? "primary" : "secondary"}
        text={t("bids.raise")}
        label={`${t("bids.raise")}: ${lotName(lot)}`}
        disabled={!online}
        onPress={() => openBidSheet(lot)}
      />
    </View>
  );
}

export function BidCard({ bid }: { bid: ListedBid }): ReactNode {
  const { t, format } = useLocale();
  const { lot, price } = bid;
  const priceLabel =
    price !== null
      ? "bids.wonFor"
      : lot.status === "closed"
        ? "bids.lastBid"
        : "lot.field.currentBid";
  return (
    <Card>
      <LotRow
        lot={lot}
        trailing={<WatchStar lot={lot} variant="plain" />}
        detail={lot.saleAt ? format.dayTime(lot.saleAt) : t("lot.noSaleDate")}
      />
      <BidBadges bid={bid} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Figure label={t("bids.yourMax")} value={format.usd(bid.maxAmount)} />
        <Figure label={t(priceLabel)} value={format.usd(price ?? lot.currentBid)} />
      </View>
      <BidRemark bid={bid} />
      {bid.status === "outbid" && lot.currentBid <= bid.maxAmount && (
        <Text variant="muted">{t("bids.behindAnotherBuyer")}</Text>
      )}
      {isRunning(bid) && <RaiseRow bid={bid} />}
      <CounterOffer bid={bid} />
      {bid.carId && (
        <Button
          small
          variant="secondary"
          icon="car-outline"
          href={`/cars/${bid.carId}`}
          text={t("bids.openCar")}
          label={`${t("bids.openCar")}: ${lotName(lot)}`}
        />
      )}
    </Card>
  );
}
