import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { readData } from "@/services/api/api-client";
import type { BookingLine } from "@/services/booking/basket";
import { queryRoots } from "@/services/cache/query-roots";
import type { Quote } from "@/types/api";

import { useServices } from "./use-services";

/** Quotes again whenever `enabled` turns true, because seats and credits change. */
export function useQuote(lines: BookingLine[], enabled: boolean): UseQueryResult<Quote> {
  const { api } = useServices();
  const body = { lines: lines.map(({ studentId, slot }) => ({ studentId, slotId: slot.id })) };
  return useQuery({
    queryKey: [queryRoots.quotes, body],
    queryFn: () => readData(api.POST("/quotes", { body })),
    enabled,
    staleTime: 0,
    gcTime: 0,
    // Keeps the other lines' charges on screen after one line is removed.
    placeholderData: keepPreviousData,
  });
}
