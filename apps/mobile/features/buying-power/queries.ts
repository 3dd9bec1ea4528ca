import type { BuyingPower } from "@car-auction/contract/buying-power";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

/** `buyingPower` is unclamped: show it through `shownBuyingPower`. */
export function useBuyingPower(): UseQueryResult<BuyingPower> {
  return useQuery(api.buyingPower.get.queryOptions(keepOffline));
}
