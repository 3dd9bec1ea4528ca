import { useLocale, useOnline, useT } from "@car-auction/client";
import type { WatchItem } from "@car-auction/contract/watchlist";
import { isRunning } from "@car-auction/rules/bid-states";
import { lotBarOf } from "@car-auction/rules/bids";
import { hasEnded, lotName } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { Button, Card, cn, Icon, Tappable, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openBidSheet } from "@/features/bids/bid-sheet-store";
import { DeliveredPrice } from "@/features/calculator/delivered-price";
import { LotRow } from "@/features/lot/lot-row";
import type { LotStanding } from "./queries";
import { RelistedNotice } from "./relisted-notice";
import { WatchBadges } from "./watch-badges";
import { WatchStar } from "./watch-star";

interface WatchCardProps {
  item: WatchItem;
  standing: LotStanding;
  now: Date;
  onEdit(): void;
}

function NoteAndTarget({ item, onEdit }: Pick<WatchCardProps, "item" | "onEdit">): ReactNode {
  const t = useT();
  const { lot, note, targetPrice } = item;
  const passed = targetPrice !== null && lot.currentBid > targetPrice;
  const target =
    targetPrice !== null &&
    t(passed ? "watchlist.row.targetPassed" : "watchlist.row.target", { target: targetPrice });
  const label = [t("watchlist.note.edit", { lot: lotName(lot) }), target, note];
  return (
    <Tappable
      label={label.filter(Boolean).join(". ")}
      onPress={onEdit}
      className="flex-row items-center gap-2 rounded-2xl bg-page px-3 py-2"
    >
      <View className="flex-1">
        {target && (
          <Text variant="label" className={cn("text-left", passed && "text-danger")}>
            {target}
          </Text>
        )}
        {note || !target ? (
          <Text variant="muted" className="text-left">
            {note || t("watchlist.note.add")}
          </Text>
        ) : null}
      </View>
      <Icon name="create-outline" />
    </Tappable>
  );
}

function PriceFooter({ item, standing, now }: Omit<WatchCardProps, "onEdit">): ReactNode {
  const { t, format } = useLocale();
  const online = useOnline();
  const { lot } = item;
  const ended = hasEnded(lot, now);
  const change = lot.currentBid - item.bidWhenAdded;
  const action = standing.bid && isRunning(standing.bid) ? "raise" : "bid";
  const ink = !ended && "text-on-primary";
  return (
    <View
      className={cn(
        "flex-row flex-wrap items-center justify-between gap-2 rounded-b-3xl px-4 py-2.5",
        ended ? "bg-tint" : "bg-primary",
      )}
    >
      <View accessible className="min-w-[6rem] flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="strong" className={cn("text-lg", ink)}>
            {format.usd(lot.currentBid)}
          </Text>
          <Text variant="caption" className={cn("shrink", ink)}>
            {t(ended ? "watchlist.row.lastBid" : "lot.field.currentBid")}
          </Text>
        </View>
        <Text variant="caption" className={cn(ink)}>
          {change === 0 ? t("watchlist.row.unchanged") : t("watchlist.row.change", { change })}
        </Text>
      </View>
      {lotBarOf(lot, now) === null && (
        <Button
          small
          variant="inverse"
          className="min-w-[80px]"
          text={t(`watchlist.row.${action}`)}
          label={t(`watchlist.row.${action}On`, { lot: lotName(lot) })}
          disabled={!online}
          onPress={() => openBidSheet(lot)}
        />
      )}
    </View>
  );
}

export function WatchCard({ item, standing, now, onEdit }: WatchCardProps): ReactNode {
  const { t, format } = useLocale();
  const { lot } = item;
  const sale = lot.saleAt ? format.dayTime(lot.saleAt) : t("lot.noSaleDate");
  return (
    <Card testID={`watched-${lot.id}`} className="gap-0 p-0">
      <View className="gap-2.5 p-3">
        <LotRow
          lot={lot}
          detail={`${SOURCE_NAMES[lot.source]} · ${sale}`}
          trailing={<WatchStar lot={lot} variant="plain" />}
        />
        <WatchBadges lot={lot} standing={standing} now={now} />
        {!hasEnded(lot, now) && (
          <View className="px-1">
            <DeliveredPrice compact lot={lot} />
          </View>
        )}
        <NoteAndTarget item={item} onEdit={onEdit} />
        <RelistedNotice key={lot.id} item={item} />
      </View>
      <PriceFooter item={item} standing={standing} now={now} />
    </Card>
  );
}
