import { useLocale } from "@car-auction/client";
import type { Report, VinPreview } from "@car-auction/contract/report";
import { type HistoryWording, historyWording } from "@car-auction/locales/history-wording";
import { MINUTE, SECOND } from "@car-auction/rules/time";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

/** Less than the ten minutes for which a PDF's link is sure to work. */
export const LINK_FRESH_FOR = 8 * MINUTE;

const awaitsRecalls = (report?: Report): boolean =>
  report?.history.sources.some(
    ({ source, state }) => source === "recalls" && state === "pending",
  ) ?? false;

export function useReport(id: string): UseQueryResult<Report> {
  return useQuery({
    ...api.reports.get.queryOptions({ input: { id }, ...keepOffline }),
    // The link is in the buyer's language, which may have changed since the last visit.
    staleTime: 0,
    refetchInterval: ({ state }) => (awaitsRecalls(state.data) ? 2 * SECOND : LINK_FRESH_FOR / 2),
  });
}

export function useVinPreview(vin: string | null): UseQueryResult<VinPreview> {
  return useQuery(
    api.reports.preview.queryOptions({
      input: { vin: vin ?? "" },
      enabled: vin !== null,
      ...keepOffline,
    }),
  );
}

export const useHistoryWording = (): HistoryWording => historyWording(useLocale());
