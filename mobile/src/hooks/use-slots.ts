import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { readData } from "@/services/api/api-client";
import { queryRoots } from "@/services/cache/query-roots";
import type { Discipline, ListedSlot, SlotDay } from "@/types/api";

import { createPagedQueryOptions } from "./paged-query-options";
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

export function useSlots(
  studentId: string,
  filter: SlotFilter,
): UseInfiniteQueryResult<ListedSlot[]> {
  const { api } = useServices();
  return useInfiniteQuery(
    createPagedQueryOptions([queryRoots.slots, studentId, "list", filter], (cursor) =>
      readData(api.GET("/slots", { params: { query: { studentId, cursor, ...filter } } })),
    ),
  );
}

/** Lists only the dates that have a matching slot. */
export function useSlotDays(studentId: string, filter: SlotFilter): UseQueryResult<SlotDay[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: [queryRoots.slots, studentId, "days", filter],
    queryFn: () =>
      readData(api.GET("/slots/days", { params: { query: { studentId, ...filter } } })),
  });
}
