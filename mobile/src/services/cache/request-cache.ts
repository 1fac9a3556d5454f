import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import type { LessonRequest, LessonRequestPage } from "@/types/api";

import { queryRoots } from "./query-roots";

function upsertRequest(pages: LessonRequestPage[], request: LessonRequest): LessonRequestPage[] {
  const isNew = pages.every(({ results }) => results.every(({ id }) => id !== request.id));
  return pages.map((page, index) => {
    const results = page.results.map((other) => (other.id === request.id ? request : other));
    return { ...page, results: isNew && index === 0 ? [request, ...results] : results };
  });
}

/** Writes a mutation's result into the student's list, since the refetch can fail on a weak signal. */
export function updateCachedRequest(queryClient: QueryClient, request: LessonRequest): void {
  queryClient.setQueryData<InfiniteData<LessonRequestPage>>(
    [queryRoots.requests, request.studentId],
    (data) => data && { ...data, pages: upsertRequest(data.pages, request) },
  );
}
