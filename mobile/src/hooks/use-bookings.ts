import { queryOptions, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { readData, type ApiClient } from "@/services/api/api-client";
import { findCachedBooking } from "@/services/cache/booking-cache";
import { queryRoots } from "@/services/cache/query-roots";

import { createPagedQueryOptions } from "./paged-query-options";
import { useServices } from "./use-services";

export type BookingPeriod = "upcoming" | "completed" | "all";

export function createBookingsOptions(api: ApiClient, studentId: string, period: BookingPeriod) {
  return createPagedQueryOptions([queryRoots.bookings, studentId, period], (cursor) =>
    readData(api.GET("/bookings", { params: { query: { studentId, period, cursor } } })),
  );
}

export function createScheduleOptions(api: ApiClient) {
  return queryOptions({
    queryKey: [queryRoots.bookings, "schedule"],
    queryFn: () => readData(api.GET("/schedule")),
  });
}

export function useBookings(studentId: string, period: BookingPeriod) {
  return useInfiniteQuery(createBookingsOptions(useServices().api, studentId, period));
}

/** Starts from the copy in any cached list, so the detail opens at once and offline. */
export function useBooking(bookingId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const findNewestCopy = () => findCachedBooking(queryClient, bookingId);
  return useQuery({
    queryKey: [queryRoots.bookings, "detail", bookingId],
    queryFn: () => readData(api.GET("/bookings/{id}", { params: { path: { id: bookingId } } })),
    initialData: () => findNewestCopy()?.booking,
    initialDataUpdatedAt: () => findNewestCopy()?.updatedAt,
    // The list that supplied the initial data may have been invalidated.
    refetchOnMount: "always",
    // A list that was fetched after the last visit has the newer time and meeting point.
    select: (booking) => findNewestCopy()?.booking ?? booking,
  });
}
