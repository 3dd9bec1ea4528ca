import { useLocale } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { isHardToExport } from "@car-auction/rules/lot";
import { Badge, cn, Icon, type IconName, Tappable, Text, type Tone } from "@car-auction/ui";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { DeliveredPrice } from "@/features/calculator/delivered-price";
import { LotPhoto } from "@/features/lot/lot-photo";
import { WatchStar } from "@/features/watchlist/watch-star";
import { useLotSummary } from "./lot-summary";

function titleTone({ titleType }: Lot): Tone {
  if (isHardToExport(titleType)) return "warning";
  return titleType === "clean" ? "success" : "neutral";
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="muted" />
      <Text variant="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface LotLinkProps {
  lot: Lot;
  label: string;
  star: "raised" | "plain";
  className: string;
  children: ReactNode;
}

/** The star lies over the link, since one control must not be inside another. */
function LotLink({ lot, label, star, className, children }: LotLinkProps): ReactNode {
  return (
    <View className="grow rounded-3xl bg-card shadow-sm shadow-scrim/10">
      <Tappable label={label} href={`/lots/${lot.id}`} className={cn("grow", className)}>
        {children}
      </Tappable>
      <View className={cn("absolute", star === "raised" ? "right-2 top-2" : "right-1 top-1")}>
        <WatchStar lot={lot} variant={star} />
      </View>
    </View>
  );
}

export const LotCard = memo(function LotCard({ lot }: { lot: Lot }): ReactNode {
  const { t, format } = useLocale();
  const summary = useLotSummary(lot);
  return (
    <LotLink lot={lot} label={summary.spoken} star="raised" className="overflow-hidden rounded-3xl">
      <LotPhoto lot={lot} size="card" className="aspect-[16/9] w-full" />
      <View className="absolute left-3 right-[64px] top-3 flex-row flex-wrap gap-1.5">
        <Badge text={summary.source} className="bg-card" />
        {lot.isSample && <Badge text={t("lot.sample")} tone="neutral" />}
        {summary.ending && <Badge text={summary.ending} tone="danger" />}
      </View>

      <View className="grow gap-1.5 px-4 py-3">
        <Text variant="strong" className="text-lg leading-7">
          {summary.name}
          {lot.trim && <Text className="text-muted"> {lot.trim}</Text>}
        </Text>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Detail icon="speedometer-outline" text={summary.odometer} />
          <Detail icon="construct-outline" text={summary.damage} />
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Detail icon="calendar-outline" text={summary.sale} />
          <Detail icon="location-outline" text={summary.place} />
        </View>
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <Badge text={summary.title} tone={titleTone(lot)} />
          {lot.runCondition === "runs_and_drives" && (
            <Badge text={t("lot.runCondition.runs_and_drives")} />
          )}
        </View>
      </View>

      <View className="flex-row items-center gap-2 bg-primary py-3 pl-4 pr-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-4 gap-y-1">
          <View className="shrink">
            <Text variant="caption" className="leading-4 text-on-primary">
              {t(lot.currentBid > 0 ? "lot.field.currentBid" : "search.card.noBids")}
            </Text>
            <Text variant="strong" className="text-xl leading-7 text-on-primary">
              {format.usd(lot.currentBid)}
            </Text>
          </View>
          <DeliveredPrice lot={lot} compact onBlue />
        </View>
        <View className="h-[36px] w-[40px] items-center justify-center rounded-full bg-on-primary">
          <Icon name="arrow-forward-outline" color="primary" />
        </View>
      </View>
    </LotLink>
  );
});

export const CompactLot = memo(function CompactLot({ lot }: { lot: Lot }): ReactNode {
  const { t, format } = useLocale();
  const summary = useLotSummary(lot);
  return (
    <LotLink
      lot={lot}
      label={summary.spoken}
      star="plain"
      className="flex-row flex-wrap gap-x-3 gap-y-1 p-3"
    >
      <View className="gap-1">
        <LotPhoto lot={lot} size="thumb" className="h-[78px] w-[104px] rounded-2xl" />
        <Text variant="caption" className="max-w-[6.5rem] px-1">
          {lot.isSample ? `${summary.source} · ${t("lot.sample")}` : summary.source}
        </Text>
      </View>
      <View className="min-w-[9rem] flex-1">
        <Text variant="strong" className="pr-[36px]">
          {summary.name}
        </Text>
        <Text variant="caption" className="pr-[28px]">
          {summary.odometer} · {summary.damage}
        </Text>
        <Text variant="caption">{summary.sale}</Text>
        {summary.ending && <Badge text={summary.ending} tone="danger" />}
        {isHardToExport(lot.titleType) && <Badge text={summary.title} tone="warning" />}
        <View className="flex-row flex-wrap items-start justify-between gap-x-3 pt-1">
          <Text variant="strong" className="text-lg text-deep">
            {format.usd(lot.currentBid)}
          </Text>
          <DeliveredPrice lot={lot} compact />
        </View>
      </View>
    </LotLink>
  );
});
