import { queryRoots } from "@/services/cache/query-roots";
import { BOOKING_QUERY_ROOTS } from "@/services/notifications/affected-query-roots";

import { useInvalidate } from "./use-refresh";

/** Returns a function that invalidates every query that a booking or a cancellation changes. */
export function useInvalidateBookings(): () => Promise<void> {
  const invalidate = useInvalidate();
  return () => invalidate(...BOOKING_QUERY_ROOTS, queryRoots.notifications);
}
