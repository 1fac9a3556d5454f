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
import type { Invoice } from "@/types/api";

import { createPagedQueryOptions, type PagedQueryOptions } from "./paged-query-options";
import { useServices } from "./use-services";

export function createInvoicesQueryOptions({
  api,
  queryClient,
}: Services): PagedQueryOptions<Invoice> & Pick<UseQueryOptions, "meta"> {
  const options = createPagedQueryOptions([queryRoots.invoices, "list"], (cursor) => {
    const request = readData(api.GET("/invoices", { params: { query: { cursor } } }));
    return cacheDetails(queryClient, queryRoots.invoices, request);
  });
  return { ...options, meta: { refetchWhenInactive: true } };
}

export function useInvoices(): UseInfiniteQueryResult<Invoice[]> {
  return useInfiniteQuery(createInvoicesQueryOptions(useServices()));
}

export function useInvoice(id: string): UseQueryResult<Invoice> {
  const { api } = useServices();
  return useQuery({
    queryKey: getDetailKey(queryRoots.invoices, id),
    queryFn: () => readData(api.GET("/invoices/{id}", { params: { path: { id } } })),
  });
}
