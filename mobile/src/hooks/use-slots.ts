import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { Discipline, ListedSlot, SlotDay, Student } from "@/types/api";

import { createPagedQueryOptions, type PagedQueryOptions } from "./paged-query-options";
import { useServices } from "./use-services";

/** An undefined field does not restrict the search. */
export interface SlotFilter {
  from?: string;
  to?: string;
  discipline?: Discipline;
  /** A level code. */
  level?: string;
  includeFull: boolean;
}

export function getInitialSlotFilter({ levelCode }: Student): SlotFilter {
  return { level: levelCode, includeFull: false };
}

export function createSlotsQueryOptions(
  api: ApiClient,
  studentId: string,
  filter: SlotFilter,
): PagedQueryOptions<ListedSlot> {
  return createPagedQueryOptions([queryRoots.slots, studentId, "list", filter], (cursor) =>
    readData(api.GET("/slots", { params: { query: { studentId, cursor, ...filter } } })),
  );
}

export function createSlotDaysQueryOptions(
  api: ApiClient,
  studentId: string,
  filter: SlotFilter,
): UseQueryOptions<SlotDay[]> {
  return {
    queryKey: [queryRoots.slots, studentId, "days", filter],
    queryFn: () =>
      readData(api.GET("/slots/days", { params: { query: { studentId, ...filter } } })),
  };
}

export function useSlots(
  studentId: string,
  filter: SlotFilter,
): UseInfiniteQueryResult<ListedSlot[]> {
  return useInfiniteQuery(createSlotsQueryOptions(useServices().api, studentId, filter));
}

/** Lists only the dates that have a matching slot. */
export function useSlotDays(studentId: string, filter: SlotFilter): UseQueryResult<SlotDay[]> {
  return useQuery(createSlotDaysQueryOptions(useServices().api, studentId, filter));
}
