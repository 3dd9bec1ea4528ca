import type { CarDetail } from "@car-auction/contract/car";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

/** Waits while `id` is empty. */
export function useCar(id: string): UseQueryResult<CarDetail> {
  return useQuery(api.cars.get.queryOptions({ input: { id }, enabled: id !== "", ...keepOffline }));
}
