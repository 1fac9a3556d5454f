import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { StudentSlotInput, WaitlistEntry } from "@/types/api";

import { useInvalidate } from "./use-refresh";
import { useServices } from "./use-services";

export function createWaitlistQueryOptions(
  api: ApiClient,
  studentId: string,
): UseQueryOptions<WaitlistEntry[]> {
  return {
    queryKey: [queryRoots.waitlist, studentId],
    queryFn: () => readData(api.GET("/waitlist", { params: { query: { studentId } } })),
    meta: { refetchWhenInactive: true },
  };
}

export function useWaitlist(studentId: string): UseQueryResult<WaitlistEntry[]> {
  return useQuery(createWaitlistQueryOptions(useServices().api, studentId));
}

/** Needs no idempotency key: a repeat returns the student's open entry. */
export function useJoinWaitlist(): UseMutationResult<WaitlistEntry, Error, StudentSlotInput> {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (body) => readData(api.POST("/waitlist", { body })),
    onError: () => void invalidate(queryRoots.quotes),
    onSettled: () => void invalidate(queryRoots.waitlist, queryRoots.slots),
  });
}

export function useLeaveWaitlist({
  id,
  studentId,
}: WaitlistEntry): UseMutationResult<WaitlistEntry, Error, void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () => readData(api.POST("/waitlist/{id}/leave", { params: { path: { id } } })),
    // Applies the result directly, since the refetch can fail on a weak signal.
    onSuccess: () =>
      queryClient.setQueryData<WaitlistEntry[]>(
        createWaitlistQueryOptions(api, studentId).queryKey,
        (entries) => entries?.filter((entry) => entry.id !== id),
      ),
    onSettled: () => void invalidate(queryRoots.waitlist, queryRoots.slots),
  });
}
