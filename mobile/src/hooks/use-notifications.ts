import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
} from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { Notification } from "@/types/api";

import { createPagedQueryOptions, type PagedQueryOptions } from "./paged-query-options";
import { useInvalidate } from "./use-refresh";
import { useServices } from "./use-services";

export function createNotificationsQueryOptions(api: ApiClient): PagedQueryOptions<Notification> {
  return createPagedQueryOptions([queryRoots.notifications, "list"], (cursor) =>
    readData(api.GET("/notifications", { params: { query: { cursor } } })),
  );
}

export function useNotifications(): UseInfiniteQueryResult<Notification[]> {
  return useInfiniteQuery(createNotificationsQueryOptions(useServices().api));
}

export function useUnreadNotificationCount(): number {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: [queryRoots.notifications, "unread-count"],
    queryFn: () => readData(api.GET("/notifications/unread-count")),
  });
  return data?.unreadCount ?? 0;
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (id) => api.POST("/notifications/{id}/read", { params: { path: { id } } }),
    onSuccess: () => invalidate(queryRoots.notifications),
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () => api.POST("/notifications/read-all"),
    onSuccess: () => invalidate(queryRoots.notifications),
  });
}
