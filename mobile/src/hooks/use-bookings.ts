import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useLayoutEffect } from "react";

import { type ApiClient, readData } from "@/services/api/api-client";
import { findCachedBooking } from "@/services/cache/booking-cache";
import { getDetailKey } from "@/services/cache/detail-cache";
import { queryRoots } from "@/services/cache/query-roots";
import type { Booking } from "@/types/api";

import { createPagedQueryOptions, type PagedQueryOptions } from "./paged-query-options";
import { useServices } from "./use-services";

type BookingPeriod = "upcoming" | "completed" | "all";

export function createBookingsQueryOptions(
  api: ApiClient,
  studentId: string,
  period: BookingPeriod,
): PagedQueryOptions<Booking> & Pick<UseQueryOptions, "meta"> {
  const options = createPagedQueryOptions([queryRoots.bookings, studentId, period], (cursor) =>
    readData(api.GET("/bookings", { params: { query: { studentId, period, cursor } } })),
  );
  return { ...options, meta: { refetchWhenInactive: period === "upcoming" } };
}

export function createScheduleQueryOptions(api: ApiClient): UseQueryOptions<Booking[]> {
  return {
    queryKey: [queryRoots.bookings, "schedule"],
    queryFn: () => readData(api.GET("/schedule")),
    meta: { refetchWhenInactive: true },
  };
}

export function useBookings(
  studentId: string,
  period: BookingPeriod,
): UseInfiniteQueryResult<Booking[]> {
  return useInfiniteQuery(createBookingsQueryOptions(useServices().api, studentId, period));
}

/** Starts from the copy in any cached list, so the detail opens at once and offline. */
export function useBooking(bookingId: string): UseQueryResult<Booking> {
  const { api } = useServices();
  const queryClient = useQueryClient();

  // `initialData` applies only to the first visit, and a list may have been fetched since.
  useLayoutEffect(() => {
    const newest = findCachedBooking(queryClient, bookingId);
    if (!newest) return;
    queryClient.setQueryData(getDetailKey(queryRoots.bookings, bookingId), newest.booking, {
      updatedAt: newest.updatedAt,
    });
  }, [queryClient, bookingId]);

  return useQuery({
    queryKey: getDetailKey(queryRoots.bookings, bookingId),
    queryFn: () => readData(api.GET("/bookings/{id}", { params: { path: { id: bookingId } } })),
    initialData: () => findCachedBooking(queryClient, bookingId)?.booking,
    initialDataUpdatedAt: () => findCachedBooking(queryClient, bookingId)?.updatedAt,
    // The list that supplied the initial data may have been invalidated.
    refetchOnMount: "always",
  });
}
