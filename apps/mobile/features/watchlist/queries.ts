import type { BareBid } from "@car-auction/contract/bids";
import type { Lot } from "@car-auction/contract/lot";
import type { WatchItem, WatchSettings, WatchStanding } from "@car-auction/contract/watchlist";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { withChanges } from "./changes";
import { useOutbox } from "./outbox";

export const watchlistQuery = api.watchlist.list.queryOptions({ ...keepOffline });

export function useWatchlist(): {
  query: UseQueryResult<{ items: WatchItem[] }>;
  items: WatchItem[];
} {
  const query = useQuery(watchlistQuery);
  const changes = useOutbox((outbox) => outbox.changes);
  const saved = query.data?.items;
  return { query, items: useMemo(() => withChanges(saved ?? [], changes), [saved, changes]) };
}

/** One lot's star, if it has one. Changes to other lots do not render it again. */
export function useWatchItem(lotId: string): WatchItem | undefined {
  const saved = useQuery({
    ...watchlistQuery,
    select: ({ items }) => items.find((item) => item.lotId === lotId) ?? null,
    refetchOnMount: false,
    retryOnMount: false,
  }).data;
  const change = useOutbox((outbox) => outbox.changes[lotId]);
  return withChanges(saved ? [saved] : [], change ? { [lotId]: change } : {})[0];
}

export function useWatchSettings(): UseQueryResult<WatchSettings> {
  return useQuery(api.watchlist.settings.queryOptions({ ...keepOffline }));
}

export interface LotStanding {
  bid: BareBid | null;
  /** Undefined until it is known. */
  report: WatchStanding["reports"][number] | null | undefined;
}

/** Looks up the buyer's own bid and report for a watched lot. */
export function useStanding(): { known: boolean; of(lot: Lot): LotStanding } {
  const { data } = useQuery(
    api.watchlist.standing.queryOptions({
      ...keepOffline,
      meta: { ...keepOffline.meta, alsoAreas: ["bids", "reports"] },
    }),
  );
  return useMemo(() => {
    const bids = new Map(data?.bids.map((bid) => [bid.lotId, bid]));
    const reports = new Map(data?.reports.map((report) => [report.vin, report]));
    return {
      known: data !== undefined,
      of: ({ id, vin }) => ({
        bid: bids.get(id) ?? null,
        report: data && vin ? (reports.get(vin) ?? null) : undefined,
      }),
    };
  }, [data]);
}
