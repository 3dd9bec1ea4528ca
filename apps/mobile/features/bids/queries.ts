import { useNow } from "@car-auction/client";
import type { ListedBid } from "@car-auction/contract/bids";
import type { BuyingPower } from "@car-auction/contract/buying-power";
import type { Lot } from "@car-auction/contract/lot";
import { isRunning } from "@car-auction/rules/bid-states";
import type { BidSituation } from "@car-auction/rules/bids";
import { SECOND } from "@car-auction/rules/time";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useBuyingPower } from "@/features/buying-power/queries";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

/** The buyer's latest bid on a lot, open or not, or null. */
export function useOwnBid(lotId: string | undefined): UseQueryResult<ListedBid | null> {
  return useQuery(
    api.bids.forLot.queryOptions({
      input: { lotId: lotId ?? "" },
      enabled: Boolean(lotId),
      select: ({ bid }) => bid,
      ...keepOffline,
    }),
  );
}

export type KnownSituation = BidSituation & BuyingPower & { lot: Lot };

interface Bidding {
  /** Undefined until both the max bid and the buyer's own bid are known. */
  situation: KnownSituation | undefined;
  ownBid: ListedBid | null | undefined;
  /** The query that `situation` still waits for. */
  awaited: UseQueryResult;
}

/** What the bid rules need to judge a bid on this lot, kept current. */
export function useBidding(lot: Lot): Bidding {
  const power = useBuyingPower();
  const own = useOwnBid(lot.id);
  const now = useNow(5 * SECOND);
  const existingMax = own.data && isRunning(own.data) ? own.data.maxAmount : 0;
  return {
    situation:
      power.data && own.data !== undefined ? { ...power.data, lot, now, existingMax } : undefined,
    ownBid: own.data,
    awaited: power.data ? own : power,
  };
}
