import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { readData } from "@/services/api/api-client";
import { cacheDetails, getDetailKey } from "@/services/cache/detail-cache";
import { queryRoots } from "@/services/cache/query-roots";
import type { Services } from "@/services/services";
import type { RentalCard } from "@/types/api";

import { useServices } from "./use-services";

export function createRentalCardsQueryOptions(
  { api, queryClient }: Services,
  studentId: string,
): UseQueryOptions<RentalCard[]> {
  return {
    queryKey: [queryRoots.rentalCards, studentId],
    meta: { refetchWhenInactive: true },
    queryFn: () => {
      const request = readData(api.GET("/rental-cards", { params: { query: { studentId } } }));
      return cacheDetails(queryClient, queryRoots.rentalCards, request);
    },
  };
}

export function useRentalCard(id: string): UseQueryResult<RentalCard> {
  const { api } = useServices();
  return useQuery({
    queryKey: getDetailKey(queryRoots.rentalCards, id),
    queryFn: () => readData(api.GET("/rental-cards/{id}", { params: { path: { id } } })),
  });
}
