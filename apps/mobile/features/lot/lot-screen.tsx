import { useLocale } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { biddingClosesAt, lotName } from "@car-auction/rules/lot";
import { HOUR } from "@car-auction/rules/time";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import {
  Badge,
  Card,
  Countdown,
  Fact,
  IconButton,
  Loaded,
  MenuRow,
  Pulse,
  Screen,
  Text,
} from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BidAction } from "@/features/bids/bid-action";
import { DeliveredPrice } from "@/features/calculator/delivered-price";
import { LotFindings } from "@/features/reports/lot-findings";
import { SimilarLots } from "@/features/search/similar-lots";
import { WatchStar } from "@/features/watchlist/watch-star";
import { serverUrl } from "@/lib/origin";
import { shareText } from "@/lib/share";
import { Gallery } from "./gallery";
import { LotCondition, LotSpecs } from "./lot-facts";
import { useLot } from "./queries";
import { LotRecalls } from "./recalls";

function ClosingBadge({ lot }: { lot: Lot }): ReactNode {
  const { t } = useLocale();
  if (lot.status !== "listed") return <Badge tone="neutral" text={t(`lot.status.${lot.status}`)} />;
  if (!lot.saleAt) return null;
  return (
    <Countdown to={biddingClosesAt(lot.saleAt)}>
      {(left, millisLeft) => (
        <Pulse on={String(millisLeft < HOUR)}>
          <Badge
            icon="time-outline"
            tone={left ? (millisLeft < 12 * HOUR ? "warning" : "info") : "neutral"}
            text={left ? t("lots.closesIn", { left }) : t("lots.closed")}
          />
        </Pulse>
      )}
    </Countdown>
  );
}

function PriceCard({ lot }: { lot: Lot }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Card>
      <View className="flex-row flex-wrap items-start justify-between gap-x-3 gap-y-1">
        <View accessible className="shrink">
          <Text variant="muted">{t("lot.field.currentBid")}</Text>
          <Text variant="figure">{format.usd(lot.currentBid)}</Text>
        </View>
        <ClosingBadge lot={lot} />
      </View>
      <DeliveredPrice lot={lot} />
      <Fact
        label={t("lot.field.saleAt")}
        value={lot.saleAt ? format.dayTime(lot.saleAt) : t("lot.noSaleDate")}
      />
      <BidAction lot={lot} />
    </Card>
  );
}

export function LotScreen(): ReactNode {
  const { t } = useLocale();
  const query = useLot(useLocalSearchParams<{ id: string }>().id);
  const known = query.data;
  const actions = known && (
    <>
      <IconButton
        icon="share-outline"
        label={t("common.share")}
        onPress={() => shareText(`${lotName(known)}\n${serverUrl(`/lots/${known.id}`)}`, t)}
      />
      <WatchStar lot={known} />
    </>
  );
  return (
    <Screen
      back="/"
      title={known ? lotName(known) : t("lots.lot")}
      subtitle={
        known &&
        [known.trim, `${SOURCE_NAMES[known.source]} ${known.lotNumber}`].filter(Boolean).join(" · ")
      }
      actions={actions}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(lot) => (
          <>
            <Gallery key={lot.id} lot={lot}>
              <Badge text={SOURCE_NAMES[lot.source]} />
              {lot.isSample && <Badge tone="warning" text={t("lot.sample")} />}
            </Gallery>
            <PriceCard lot={lot} />
            <Card className="gap-1 py-3">
              <MenuRow
                icon="calculator-outline"
                label={t("lots.deliveredPrice")}
                href={`/calculator?lotId=${lot.id}`}
              />
              <MenuRow
                icon="document-text-outline"
                label={t("lots.historyReport")}
                href={`/reports/new${lot.vin ? `?vin=${lot.vin}` : ""}`}
              />
            </Card>
            <LotFindings lot={lot} />
            <LotCondition lot={lot} />
            <LotSpecs lot={lot} />
            <LotRecalls lotId={lot.id} />
            <SimilarLots lot={lot} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
