import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { invalidateRoots } from "@/services/cache/query-client";
import { queryRoots } from "@/services/cache/query-roots";
import { removeReminders } from "@/services/notifications/reminders";
import type { NotifyPrefs } from "@/types/api";

import { useServices } from "./use-services";

const NOTIFY_PREFS_QUERY_KEY = [queryRoots.notifyPrefs];

export function createNotifyPrefsQueryOptions(api: ApiClient): UseQueryOptions<NotifyPrefs> {
  return {
    queryKey: NOTIFY_PREFS_QUERY_KEY,
    queryFn: () => readData(api.GET("/notify-prefs")),
  };
}

export function useNotifyPrefs(): UseQueryResult<NotifyPrefs> {
  return useQuery(createNotifyPrefsQueryOptions(useServices().api));
}

/** `onError` also runs after the calling component has unmounted. */
export function useUpdateNotifyPrefs(
  onError: (error: Error) => void,
): UseMutationResult<NotifyPrefs, Error, NotifyPrefs> {
  const { api, queryClient } = useServices();
  return useMutation({
    // Sends quick successive changes in order.
    scope: { id: queryRoots.notifyPrefs },
    mutationFn: (body) => readData(api.PUT("/notify-prefs", { body })),
    async onSuccess(prefs) {
      await queryClient.cancelQueries({ queryKey: NOTIFY_PREFS_QUERY_KEY });
      queryClient.setQueryData(NOTIFY_PREFS_QUERY_KEY, prefs);
      if (!prefs.lessons) {
        removeReminders(queryClient, () => true);
      }
      void invalidateRoots(queryClient, queryRoots.reminders);
    },
    onError,
  });
}
