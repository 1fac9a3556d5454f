import { useQueryClient } from "@tanstack/react-query";

import { invalidateRoots } from "@/services/cache/query-client";
import type { QueryRoot } from "@/services/cache/query-roots";

/** For pull to refresh: refetches every mounted query, so `/me` and the badges follow too. */
export function useRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries();
}

/** For a write or a live event that changes the data under some query roots. */
export function useInvalidate(): (...roots: QueryRoot[]) => Promise<void> {
  const queryClient = useQueryClient();
  return (...roots) => invalidateRoots(queryClient, ...roots);
}
