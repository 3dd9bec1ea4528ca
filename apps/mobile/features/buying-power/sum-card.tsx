import { itemsOf, paged, useLocale, useNow } from "@car-auction/client";
import type { BuyingPower, Hold } from "@car-auction/contract/buying-power";
import type { Translate } from "@car-auction/locales";
import { DEPOSIT_MULTIPLE, shownBuyingPower } from "@car-auction/rules/buying-power";
import { Button, Card, Fact, Tappable, Text } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BidStatusBadge } from "@/features/bids/bid-status";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

function heldUntil({ status, until }: Hold, now: Date, t: Translate): string {
  if (!until) return t("buyingPower.until.unscheduled");
  if (status === "counter_pending") return t("buyingPower.until.answer", { at: until });
  return new Date(until) > now
    ? t("buyingPower.until.sale", { at: until })
    : t("buyingPower.until.result");
}

function HoldRow({ hold }: { hold: Hold }): ReactNode {
  const { t, format } = useLocale();
  const amount = format.usd(-hold.amount);
  const until = heldUntil(hold, useNow(), t);
  return (
    <Tappable
      href={`/lots/${hold.lotId}`}
      label={[hold.lotName, amount, t(`bids.status.${hold.status}`), until].join(", ")}
      className="gap-1 border-t border-line pt-3"
    >
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text className="shrink">{hold.lotName}</Text>
        <Text>{amount}</Text>
      </View>
      <BidStatusBadge status={hold.status} />
      <Text variant="muted">{until}</Text>
    </Tappable>
  );
}

/** Deposit × 10, less each open bid. */
export function SumCard({ power }: { power: BuyingPower }): ReactNode {
  const { t, format } = useLocale();
  const query = useInfiniteQuery(
    api.buyingPower.holds.infiniteOptions({
      input: (page: number) => ({ page }),
      ...paged,
      ...keepOffline,
    }),
  );
  const holds = itemsOf(query.data);
  const unlisted = power.held - holds.reduce((sum, { amount }) => sum + amount, 0);

  return (
    <Card>
      <Fact
        strong
        label={t("buyingPower.depositTimes", {
          balance: power.balance,
          multiple: DEPOSIT_MULTIPLE,
        })}
        value={format.usd(power.balance * DEPOSIT_MULTIPLE)}
      />
      {holds.map((hold) => (
        <HoldRow key={hold.id} hold={hold} />
      ))}
      {unlisted > 0 && <Fact label={t("buyingPower.otherBids")} value={format.usd(-unlisted)} />}
      {query.hasNextPage && (
        <Button
          small
          variant="plain"
          label={t("common.showMore")}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-4 border-t border-line pt-3"
      >
        <Text variant="strong" className="shrink">
          {t("buyingPower.left")}
        </Text>
        <Text variant="figure" className="text-deep">
          {format.usd(shownBuyingPower(power.buyingPower))}
        </Text>
      </View>
      {holds.some(({ status }) => status === "outbid") && (
        <Text variant="muted">{t("buyingPower.outbidStillHolds")}</Text>
      )}
    </Card>
  );
}
