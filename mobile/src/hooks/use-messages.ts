import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { readData } from "@/services/api/api-client";
import { THREAD_QUERY_KEY } from "@/services/messaging/thread-pages";
import type { Message } from "@/types/api";

import { createPagedQueryOptions } from "./paged-query-options";
import { useFeature } from "./use-me";
import { useServices } from "./use-services";

/** The loaded part of the thread, newest message first. */
export function useMessages(): UseInfiniteQueryResult<Message[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...createPagedQueryOptions(THREAD_QUERY_KEY, (cursor) =>
      readData(api.GET("/messages", { params: { query: { cursor } } })),
    ),
    enabled: useFeature("chat"),
  });
}
