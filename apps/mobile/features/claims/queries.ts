import { useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

/** How many entries from staff the buyer has not seen, across all claims. */
export function useUnreadClaims(): number {
  return useQuery(api.claims.unread.queryOptions(keepOffline)).data?.count ?? 0;
}
