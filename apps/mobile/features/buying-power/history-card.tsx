import { itemsOf, paged, useLocale } from "@car-auction/client";
import type { BuyingPowerChange } from "@car-auction/contract/buying-power";
import { shownBuyingPower } from "@car-auction/rules/buying-power";
import { Button, Card, cn, QueryFallback, Text } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

function ChangeRow({
  change,
  isFirst,
}: {
  change: BuyingPowerChange;
  isFirst: boolean;
}): ReactNode {
  const { t, format } = useLocale();
  return (
    <View
      accessible
      className={cn(
        "flex-row flex-wrap justify-between gap-x-3",
        !isFirst && "border-t border-line pt-3",
      )}
    >
      <View className="min-w-[9rem] flex-1">
        <Text variant="label">{t(`buyingPower.cause.${change.cause}`)}</Text>
        {change.lotName ? <Text variant="muted">{change.lotName}</Text> : null}
        <Text variant="caption">{format.dateTime(change.at)}</Text>
      </View>
      <View className="max-w-full items-end">
        <Text variant="strong" className={cn(change.amount > 0 && "text-success")}>
          {format.signedUsd(change.amount)}
        </Text>
        <Text variant="caption">
          {t("buyingPower.became", { amount: shownBuyingPower(change.buyingPower) })}
        </Text>
      </View>
    </View>
  );
}

export function HistoryCard(): ReactNode {
  const { t } = useLocale();
  const query = useInfiniteQuery(
    api.buyingPower.history.infiniteOptions({
      input: (page: number) => ({ page }),
      ...paged,
      ...keepOffline,
    }),
  );
  if (!query.data) return <QueryFallback query={query} />;
  const changes = itemsOf(query.data);
  return (
    <Card>
      {changes.length === 0 && <Text variant="muted">{t("buyingPower.noHistory")}</Text>}
      {changes.map((change, position) => (
        <ChangeRow key={change.id} change={change} isFirst={position === 0} />
      ))}
      {query.hasNextPage && (
        <Button
          small
          variant="plain"
          label={t("common.showMore")}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Card>
  );
}
