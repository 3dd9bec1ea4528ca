import { useOnline } from "@car-auction/client";
import type {
  Counts,
  SavedSearch,
  Search,
  SearchResults,
  Suggestion,
} from "@car-auction/contract/search";
import { activeFilters, type Facet, toLinkParams, withMaxBid } from "@car-auction/rules/search";
import { MINUTE } from "@car-auction/rules/time";
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { useBuyingPower } from "@/features/buying-power/queries";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

export type Results = UseInfiniteQueryResult<InfiniteData<SearchResults>>;
export type FacetCounts = { total: number; facets: Record<Facet, Counts> };

export const deviceZone = (): string | undefined => getCalendars()[0]?.timeZone ?? undefined;

interface Request {
  input: Record<string, string>;
  enabled: boolean;
  /** The last answer stays until the next one comes. Offline none is coming, so it would mislead. */
  placeholderData?: typeof keepPreviousData;
}

function useRequest(search: Search): Request {
  const { data, isError } = useBuyingPower();
  const timeZone = search.saleFrom || search.saleTo ? deviceZone() : undefined;
  return {
    input: toLinkParams({ ...withMaxBid(search, data?.buyingPower ?? 0), timeZone }),
    enabled: !search.withinMaxBid || data !== undefined || isError,
    placeholderData: useOnline() ? keepPreviousData : undefined,
  };
}

export function useResults(search: Search): Results {
  const { input, ...options } = useRequest(search);
  return useInfiniteQuery(
    api.search.lots.infiniteOptions({
      input: (cursor: string | undefined) => ({ ...input, cursor }),
      initialPageParam: undefined,
      getNextPageParam: (page) => page.nextCursor,
      ...options,
      ...keepOffline,
      // Searches that were only passed through must not crowd the offline cache.
      ...(activeFilters(search).length > 0 && { gcTime: 5 * MINUTE }),
      // Coming back to the app keeps the list as it was left.
      refetchOnWindowFocus: false,
    }),
  );
}

export function useCounts({ sort: _sort, ...search }: Search): UseQueryResult<FacetCounts> {
  return useQuery(api.search.counts.queryOptions(useRequest(search)));
}

export function useSuggestions({ sort: _sort, ...search }: Search): Suggestion[] {
  return useQuery(api.search.suggestions.queryOptions(useRequest(search))).data?.items ?? [];
}

export function useSavedSearches(): UseQueryResult<{ items: (SavedSearch & { total: number })[] }> {
  return useQuery(api.search.saved.queryOptions({ ...keepOffline }));
}
