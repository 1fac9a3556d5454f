import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Booking } from "@/types/api";

import { createScheduleQueryOptions, useBookings } from "./use-bookings";
import { useNow } from "./use-now";
import { useServices } from "./use-services";

export type LessonPeriod = "upcoming" | "completed";

export function hasEnded({ slot }: Booking, now: number): boolean {
  return Date.parse(slot.end) <= now;
}

/** A cached list still holds the account's cancellation until its next fetch. */
function omitOwnCancellations(bookings: Booking[]): Booking[] {
  return bookings.filter(({ cancellation }) => cancellation?.cancelledBy !== "account");
}

/** A student's lessons. A cached lesson moves to `completed` at its end, also with no signal. */
export function useLessons(
  studentId: string,
  period: LessonPeriod,
): { query: UseInfiniteQueryResult<Booking[]>; lessons: Booking[] } {
  const now = useNow();
  const query = useBookings(studentId, period);
  const upcoming = omitOwnCancellations(useBookings(studentId, "upcoming").data ?? []);

  if (period === "upcoming") {
    return { query, lessons: upcoming.filter((booking) => !hasEnded(booking, now)) };
  }
  const completed = query.data;
  if (!completed) return { query, lessons: [] };
  const endedSinceFetch = upcoming
    .filter((booking) => hasEnded(booking, now) && booking.state !== "Cancelled")
    .filter((booking) => !completed.some(({ id }) => id === booking.id));
  return { query, lessons: [...endedSinceFetch.reverse(), ...completed] };
}

/** The lessons of all the account's students, from this week on. */
export function useSchedule(): UseQueryResult<Booking[]> {
  return useQuery({
    ...createScheduleQueryOptions(useServices().api),
    select: omitOwnCancellations,
  });
}
