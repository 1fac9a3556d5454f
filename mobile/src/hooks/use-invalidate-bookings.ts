import { useQueryClient } from "@tanstack/react-query";

import type { BookingLine } from "@/services/booking/basket";
import { invalidateStudentRoots } from "@/services/cache/query-client";
import { queryRoots } from "@/services/cache/query-roots";
import { BOOKING_QUERY_ROOTS } from "@/services/notifications/affected-query-roots";

/** Returns a function that invalidates every query that booking or cancelling `lines` changes. */
export function useInvalidateBookings(): (lines: BookingLine[]) => Promise<void> {
  const queryClient = useQueryClient();
  return (lines) =>
    invalidateStudentRoots(
      queryClient,
      [...BOOKING_QUERY_ROOTS, queryRoots.notifications],
      lines.map(({ studentId }) => studentId),
    );
}
