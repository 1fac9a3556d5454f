import { type Query, QueryClient } from "@tanstack/react-query";

import type { Me } from "@/types/api";

import { isServerUnavailable } from "../api/api-error";
import { hasRoot, type QueryRoot, queryRoots, TRANSIENT_QUERY_ROOTS } from "./query-roots";

const STALE_TIME_MS = 30_000;
const TRANSIENT_GC_TIME_MS = 5 * 60_000;
const FAILED_READ_RETRY_MS = 10_000;

/** True when a query shows cached data because its last read got no answer. */
export function isServingFallback(state: { data: unknown; error: unknown }): boolean {
  return state.data !== undefined && isServerUnavailable(state.error);
}

export function createQueryClient(): QueryClient {
  const launchedAt = Date.now();
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Data from an earlier launch is refetched on first use, however recent it is.
        staleTime: ({ state }) => (state.dataUpdatedAt < launchedAt ? 0 : STALE_TIME_MS),
        gcTime: Infinity,
        // An offline read fails at once instead of pausing, so every failure has one state.
        networkMode: "always",
        retry: false,
        refetchOnReconnect: "always",
        refetchOnWindowFocus: "always",
        refetchInterval: ({ state }) => isServingFallback(state) && FAILED_READ_RETRY_MS,
      },
      // The default pauses an offline mutation and sends it on reconnect with no confirmation.
      mutations: { networkMode: "always" },
    },
  });
  for (const root of TRANSIENT_QUERY_ROOTS) {
    queryClient.setQueryDefaults([root], { gcTime: TRANSIENT_GC_TIME_MS });
  }
  return queryClient;
}

/**
 * Marks every query under `roots` stale, and resolves when the mounted ones have refetched.
 * A query with `meta.refetchWhenInactive` also refetches unmounted, so its offline copy is current.
 */
export function invalidateRoots(queryClient: QueryClient, ...roots: QueryRoot[]): Promise<void> {
  return invalidateMatches(queryClient, (query) => hasRoot(query, roots));
}

/** As `invalidateRoots`, but skips the lists of the students that are not in `studentIds`. */
export function invalidateStudentRoots(
  queryClient: QueryClient,
  roots: QueryRoot[],
  studentIds: string[],
): Promise<void> {
  const students = queryClient.getQueryData<Me>([queryRoots.me])?.students ?? [];
  const otherStudents = students.filter(({ id }) => !studentIds.includes(id));
  // Siblings compete for the same seats, so every student's search is affected.
  const isUnaffected = ({ queryKey: [root, studentId] }: Query): boolean =>
    root !== queryRoots.slots && otherStudents.some(({ id }) => id === studentId);
  return invalidateMatches(queryClient, (query) => hasRoot(query, roots) && !isUnaffected(query));
}

function invalidateMatches(
  queryClient: QueryClient,
  isMatch: (query: Query) => boolean,
): Promise<void> {
  const mountedRefetch = queryClient.invalidateQueries({ predicate: isMatch });
  void queryClient.refetchQueries({
    type: "inactive",
    // A query restored from storage has no queryFn until its first use.
    predicate: (query) =>
      isMatch(query) && Boolean(query.meta?.refetchWhenInactive && query.options.queryFn),
  });
  return mountedRefetch;
}
