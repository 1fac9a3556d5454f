import { isRouteAvailable } from "@/services/features";
import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

import { createBookingsOptions } from "../use-bookings";
import { createRequestsQueryOptions } from "../use-requests";
import { createWaitlistOptions } from "../use-waitlist";

/** Caches the three lists of Bookings & requests. */
export async function prefetchRequests(
  { api, queryClient }: Services,
  { center: { features }, students }: Me,
): Promise<void> {
  if (!isRouteAvailable("bookings", features)) return;

  await Promise.all(
    students.flatMap(({ id }) => [
      features.includes("booking") && queryClient.prefetchQuery(createWaitlistOptions(api, id)),
      features.includes("requests") &&
        queryClient.prefetchInfiniteQuery(createRequestsQueryOptions(api, id)),
    ]),
  );
  // The largest lists go last, so that on a weak signal they do not delay upcoming lessons.
  await Promise.all(
    students.map(({ id }) =>
      queryClient.prefetchInfiniteQuery(createBookingsOptions(api, id, "all")),
    ),
  );
}
