import { useQuery } from "@tanstack/react-query";

import { readData } from "@/services/api/api-client";
import { UNREAD_QUERY_KEY } from "@/services/messaging/thread-pages";

import { useFeature } from "./use-me";
import { useServices } from "./use-services";

export function useUnreadMessageCount(): number {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: UNREAD_QUERY_KEY,
    queryFn: () => readData(api.GET("/messages/unread")),
    enabled: useFeature("chat"),
  });
  return data?.unreadCount ?? 0;
}
