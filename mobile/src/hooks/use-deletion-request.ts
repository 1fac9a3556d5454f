import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { DeletionRequest } from "@/types/api";

import { useServices } from "./use-services";

const DELETION_REQUEST_QUERY_KEY = [queryRoots.deletionRequest];

export function createDeletionRequestQueryOptions(
  api: ApiClient,
): UseQueryOptions<DeletionRequest | null> {
  return {
    queryKey: DELETION_REQUEST_QUERY_KEY,
    queryFn: async () => {
      const [request = null] = await readData(api.GET("/deletion-requests"));
      return request;
    },
  };
}

export function useDeletionRequest(): UseQueryResult<DeletionRequest | null> {
  return useQuery(createDeletionRequestQueryOptions(useServices().api));
}

export function useCreateDeletionRequest(): UseMutationResult<DeletionRequest, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => readData(api.POST("/deletion-requests")),
    async onSuccess(request) {
      await queryClient.cancelQueries({ queryKey: DELETION_REQUEST_QUERY_KEY });
      queryClient.setQueryData(DELETION_REQUEST_QUERY_KEY, request);
    },
  });
}
