import type { SavedQuote } from "@car-auction/contract/calculator";
import type { RateVersion } from "@car-auction/contract/rates";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

export function useRates(): UseQueryResult<RateVersion> {
  return useQuery(api.calculator.rates.queryOptions({ ...keepOffline }));
}

/** The rates that a bid was placed under. */
export function useRateVersion(id: number): UseQueryResult<RateVersion> {
  return useQuery(api.calculator.rateVersion.queryOptions({ input: { id } }));
}

export function useSavedQuotes(): UseQueryResult<{ items: SavedQuote[] }> {
  return useQuery(api.calculator.saved.queryOptions({ ...keepOffline }));
}
