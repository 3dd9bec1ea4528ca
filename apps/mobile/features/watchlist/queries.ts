import type { WatchItem, WatchSettings } from "@car-auction/contract/watchlist";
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
