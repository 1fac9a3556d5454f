import { queryOptions, useQuery } from "@tanstack/react-query";

import { readData, type ApiClient } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";

import { useServices } from "./use-services";

export function createProgressOptions(api: ApiClient, studentId: string) {
  return queryOptions({
    queryKey: [queryRoots.progress, studentId],
    queryFn: () => readData(api.GET("/progress", { params: { query: { studentId } } })),
  });
}

export function useProgress(studentId: string) {
  return useQuery(createProgressOptions(useServices().api, studentId));
}
