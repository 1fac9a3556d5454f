import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { readData } from "@/services/api/api-client";
import { cacheDetails, getDetailKey } from "@/services/cache/detail-cache";
import { queryRoots } from "@/services/cache/query-roots";
import type { Services } from "@/services/services";
import type { CreditTransaction, PunchCard } from "@/types/api";

import { createPagedQueryOptions, type PagedQueryOptions } from "./paged-query-options";
import { useServices } from "./use-services";

export function createPunchCardsQueryOptions(
  { api, queryClient }: Services,
  studentId: string,
): UseQueryOptions<PunchCard[]> {
  return {
    queryKey: [queryRoots.punchCards, studentId],
    meta: { refetchWhenInactive: true },
    queryFn: () => {
      const request = readData(api.GET("/punchcards", { params: { query: { studentId } } }));
      return cacheDetails(queryClient, queryRoots.punchCards, request);
    },
  };
}

export function createCreditHistoryQueryOptions(
  { api }: Services,
  id: string,
): PagedQueryOptions<CreditTransaction> {
  return createPagedQueryOptions([queryRoots.punchCards, "transactions", id], (cursor) =>
    readData(
      api.GET("/punchcards/{id}/transactions", { params: { path: { id }, query: { cursor } } }),
    ),
  );
}

export function usePunchCard(id: string): UseQueryResult<PunchCard> {
  const { api } = useServices();
  return useQuery({
    queryKey: getDetailKey(queryRoots.punchCards, id),
    queryFn: () => readData(api.GET("/punchcards/{id}", { params: { path: { id } } })),
  });
}

export function useCreditHistory(punchCardId: string): UseInfiniteQueryResult<CreditTransaction[]> {
  return useInfiniteQuery(createCreditHistoryQueryOptions(useServices(), punchCardId));
}
