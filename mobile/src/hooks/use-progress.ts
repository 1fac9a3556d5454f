import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { Progress } from "@/types/api";

import { useServices } from "./use-services";

export function createProgressQueryOptions(
  api: ApiClient,
  studentId: string,
): UseQueryOptions<Progress> {
  return {
    queryKey: [queryRoots.progress, studentId],
    queryFn: () => readData(api.GET("/progress", { params: { query: { studentId } } })),
  };
}

export function useProgress(studentId: string): UseQueryResult<Progress> {
  return useQuery(createProgressQueryOptions(useServices().api, studentId));
}
