import { itemsOf, paged, useLocale } from "@car-auction/client";
import { BID_SEGMENTS } from "@car-auction/rules/bid-states";
import { Button, Empty, ListScreen, Segments } from "@car-auction/ui";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { BidCard } from "./bid-card";

export function MyBidsScreen(): ReactNode {
  const { t, format } = useLocale();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = BID_SEGMENTS.find((name) => name === params.segment) ?? "winning";
  const counts = useQuery(api.bids.counts.queryOptions(keepOffline)).data;
  const query = useInfiniteQuery(
    api.bids.list.infiniteOptions({
      input: (page: number) => ({ segment, page }),
      ...paged,
      ...keepOffline,
    }),
  );

  return (
    <ListScreen
      title={t("common.tabs.bids")}
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(bid) => <BidCard bid={bid} />}
      empty={
        <Empty
          icon="pricetags-outline"
          title={t(`bids.empty.${segment}.title`)}
          text={t(`bids.empty.${segment}.text`)}
        >
          <Button href="/" label={t("bids.findCars")} />
        </Empty>
      }
    >
      <Segments
        label={t("common.tabs.bids")}
        value={segment}
        onChange={(chosen) => router.setParams({ segment: chosen })}
        options={BID_SEGMENTS.map((value) => ({
          value,
          label: [t(`bids.segment.${value}`), counts && format.integer(counts[value])]
            .filter(Boolean)
            .join(" · "),
        }))}
      />
    </ListScreen>
  );
}
