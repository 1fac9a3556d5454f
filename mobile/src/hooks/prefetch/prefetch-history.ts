import { HOUR_MS } from "@/lib/datetime";
import { isRouteAvailable } from "@/services/features";
import type { Services } from "@/services/services";
import type { Feature, Me, PunchCard } from "@/types/api";

import type { PagedQueryOptions } from "../paged-query-options";
import { createBookingsQueryOptions } from "../use-bookings";
import { createDeletionRequestQueryOptions } from "../use-deletion-request";
import { createNotifyPrefsQueryOptions } from "../use-notify-prefs";
import { createProgressQueryOptions } from "../use-progress";
import { createCreditHistoryQueryOptions, createPunchCardsQueryOptions } from "../use-punch-cards";
import { createRequestsQueryOptions } from "../use-requests";
import { createWaitlistQueryOptions } from "../use-waitlist";

const HISTORY_STALE_TIME_MS = 6 * HOUR_MS;
/** Per student. Keeps the number of requests flat as old cards accumulate. */
const PREFETCHED_CARD_COUNT = 3;

/** Applies to the prefetch only. A screen still refetches its data when it opens. */
function extendStaleTime<Options>(options: Options): Options & { staleTime: number } {
  return { ...options, staleTime: HISTORY_STALE_TIME_MS };
}

/** Caches the data that rarely changes. Requires the punch cards of `prefetchCurrentData`. */
export async function prefetchHistory(services: Services, { center, students }: Me): Promise<void> {
  const { api, queryClient } = services;
  await Promise.all([
    ...students.map(({ id }) => prefetchStudentHistory(services, id, center.features)),
    queryClient.prefetchQuery(extendStaleTime(createNotifyPrefsQueryOptions(api))),
    queryClient.prefetchQuery(extendStaleTime(createDeletionRequestQueryOptions(api))),
  ]);
}

async function prefetchStudentHistory(
  services: Services,
  studentId: string,
  features: Feature[],
): Promise<void> {
  const { api, queryClient } = services;
  const { queryKey: punchCardsKey } = createPunchCardsQueryOptions(services, studentId);
  const punchCards = features.includes("punchcards")
    ? (queryClient.getQueryData<PunchCard[]>(punchCardsKey) ?? [])
    : [];
  const prefetchFirstPage = <Item>(options: PagedQueryOptions<Item>) =>
    queryClient.prefetchInfiniteQuery(extendStaleTime(options));

  await Promise.all([
    features.includes("lessons") &&
      prefetchFirstPage(createBookingsQueryOptions(api, studentId, "completed")),
    features.includes("lessons") &&
      queryClient.prefetchQuery(extendStaleTime(createProgressQueryOptions(api, studentId))),
    features.includes("booking") &&
      queryClient.prefetchQuery(extendStaleTime(createWaitlistQueryOptions(api, studentId))),
    features.includes("requests") && prefetchFirstPage(createRequestsQueryOptions(api, studentId)),
    isRouteAvailable("bookings", features) &&
      prefetchFirstPage(createBookingsQueryOptions(api, studentId, "all")),
    ...punchCards
      .slice(0, PREFETCHED_CARD_COUNT)
      .map(({ id }) => prefetchFirstPage(createCreditHistoryQueryOptions(services, id))),
  ]);
}
