import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import type { Booking, BookingPage } from "@/types/api";

import { type BookingLine, findLine } from "../booking/basket";
import { queryRoots } from "./query-roots";

/** The data of a detail, of the schedule and of a paged list. */
type BookingData = Booking | Booking[] | InfiniteData<BookingPage>;

interface CacheEntry {
  queryKey: QueryKey;
  data: BookingData;
  updatedAt: number;
  booking: Booking;
}

function listBookings(data: BookingData): Booking[] {
  return "pages" in data ? data.pages.flatMap((page) => page.results) : [data].flat();
}

function replaceBooking(data: BookingData, booking: Booking): BookingData {
  const replaceMatch = (other: Booking) => (other.id === booking.id ? booking : other);
  if (Array.isArray(data)) return data.map(replaceMatch);
  if (!("pages" in data)) return replaceMatch(data);
  const pages = data.pages.map((page) => ({ ...page, results: page.results.map(replaceMatch) }));
  return { ...data, pages };
}

function findEntries(queryClient: QueryClient, bookingId: string): CacheEntry[] {
  return queryClient
    .getQueriesData<BookingData>({ queryKey: [queryRoots.bookings] })
    .flatMap(([queryKey, data]) => {
      const booking = data && listBookings(data).find(({ id }) => id === bookingId);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return booking ? [{ queryKey, data, updatedAt, booking }] : [];
    });
}

/** Returns the most recently fetched copy of a booking in any query. */
export function findCachedBooking(
  queryClient: QueryClient,
  bookingId: string,
): CacheEntry | undefined {
  return findEntries(queryClient, bookingId).sort(
    (first, second) => second.updatedAt - first.updatedAt,
  )[0];
}

export function hasCachedBooking(queryClient: QueryClient, line: BookingLine): boolean {
  const bookings = queryClient
    .getQueriesData<BookingData>({ queryKey: [queryRoots.bookings] })
    .flatMap(([, data]) => (data ? listBookings(data) : []))
    .filter(({ state }) => state === "Booked");
  return findLine(bookings, line) !== undefined;
}

/** Replaces every cached copy. Each query keeps its fetch time, which the offline banner shows. */
export function updateCachedBooking(queryClient: QueryClient, booking: Booking): void {
  for (const { queryKey, data, updatedAt } of findEntries(queryClient, booking.id)) {
    queryClient.setQueryData(queryKey, replaceBooking(data, booking), { updatedAt });
  }
}
