import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import { updateCachedRequest } from "@/services/cache/request-cache";
import type { LessonRequest, LessonRequestInput } from "@/types/api";

import { createPagedQueryOptions, type PagedQueryOptions } from "./paged-query-options";
import { useIdempotencyKey } from "./use-idempotency-key";
import { useFeature } from "./use-me";
import { useInvalidate } from "./use-refresh";
import { useServices } from "./use-services";

export function createRequestsQueryOptions(
  api: ApiClient,
  studentId: string,
): PagedQueryOptions<LessonRequest> {
  return createPagedQueryOptions([queryRoots.requests, studentId], (cursor) =>
    readData(api.GET("/requests", { params: { query: { studentId, cursor } } })),
  );
}

/** Sends no request while the center has lesson requests switched off. */
export function useRequests(studentId: string): UseInfiniteQueryResult<LessonRequest[]> {
  const { api } = useServices();
  const enabled = useFeature("requests");
  return useInfiniteQuery({ ...createRequestsQueryOptions(api, studentId), enabled });
}

export function useCreateRequest(): UseMutationResult<LessonRequest, Error, LessonRequestInput> {
  const { api, queryClient } = useServices();
  const sendWithKey = useIdempotencyKey();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: (body) =>
      sendWithKey(body, (key) =>
        readData(api.POST("/requests", { params: { header: { "Idempotency-Key": key } }, body })),
      ),
    onSuccess: (request) => updateCachedRequest(queryClient, request),
    onSettled: () => void invalidate(queryRoots.requests),
  });
}

export function useWithdrawRequest(id: string): UseMutationResult<LessonRequest, Error, void> {
  const { api, queryClient } = useServices();
  const invalidate = useInvalidate();
  return useMutation({
    mutationFn: () => readData(api.POST("/requests/{id}/withdraw", { params: { path: { id } } })),
    onSuccess: (request) => updateCachedRequest(queryClient, request),
    onSettled: () => void invalidate(queryRoots.requests),
  });
}
