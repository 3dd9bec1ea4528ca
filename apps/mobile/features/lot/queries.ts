import type { Lot } from "@car-auction/contract/lot";
import { HOUR } from "@car-auction/rules/time";
import {
  type QueryClient,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

function lotWithin(data: unknown, id: string): Lot | undefined {
  if (typeof data !== "object" || data === null) return undefined;
  if ("id" in data && data.id === id && "cachedAt" in data) return data as Lot;
  for (const value of Object.values(data)) {
    const lot = lotWithin(value, id);
    if (lot) return lot;
  }
  return undefined;
}

/** The newest copy of a lot in any list already loaded: results, bids or the watchlist. */
function findLoadedLot(queryClient: QueryClient, id: string): { lot: Lot; at: number } | undefined {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state);
  for (const { data, dataUpdatedAt } of states.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)) {
    const lot = lotWithin(data, id);
    if (lot) return { lot, at: dataUpdatedAt };
  }
  return undefined;
}

/** Shows at once, offline too, any lot that a list has shown. */
export function useLot(id: string | undefined): UseQueryResult<Lot> {
  const queryClient = useQueryClient();
  const options = api.lots.get.queryOptions({ input: { id: id ?? "" }, ...keepOffline });
  const loaded =
    id && !queryClient.getQueryData(options.queryKey) ? findLoadedLot(queryClient, id) : undefined;
  return useQuery({
    ...options,
    enabled: Boolean(id),
    staleTime: 0,
    refetchInterval: 20_000,
    initialData: loaded?.lot,
    initialDataUpdatedAt: loaded?.at,
  });
}

/** The lot's own photos at once, then the auction's full list when it comes. */
export function usePhotos(lot: Lot): string[] {
  return (
    useQuery(api.lots.photos.queryOptions({ input: { id: lot.id }, staleTime: HOUR })).data
      ?.items ?? lot.photos
  );
}
