import type { BuyerMoney } from "@car-auction/contract/wallet-staff";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";

export function useBuyerMoney(buyerId: string): UseQueryResult<BuyerMoney> {
  return useQuery(api.staff.wallet.money.queryOptions({ input: { buyerId } }));
}
