import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

import { createBookingsQueryOptions, createScheduleQueryOptions } from "../use-bookings";
import { createInvoicesQueryOptions } from "../use-invoices";
import { createNotificationsQueryOptions } from "../use-notifications";
import { createPunchCardsQueryOptions } from "../use-punch-cards";
import { createRentalCardsQueryOptions } from "../use-rental-cards";

/** Caches what a family needs today: upcoming lessons, cards, invoices and the inbox. */
export async function prefetchCurrentData(
  services: Services,
  { center: { features }, students }: Me,
): Promise<void> {
  const { api, queryClient } = services;

  // Upcoming lessons go first: a weak signal may not last for the rest.
  if (features.includes("lessons")) {
    await Promise.all([
      ...students.map(({ id }) =>
        queryClient.prefetchInfiniteQuery(createBookingsQueryOptions(api, id, "upcoming")),
      ),
      students.length > 1 && queryClient.prefetchQuery(createScheduleQueryOptions(api)),
    ]);
  }
  await Promise.all([
    ...students.flatMap(({ id }) => [
      features.includes("punchcards") &&
        queryClient.prefetchQuery(createPunchCardsQueryOptions(services, id)),
      features.includes("wallet") &&
        queryClient.prefetchQuery(createRentalCardsQueryOptions(services, id)),
    ]),
    features.includes("invoices") &&
      queryClient.prefetchInfiniteQuery(createInvoicesQueryOptions(services)),
    queryClient.prefetchInfiniteQuery(createNotificationsQueryOptions(api)),
  ]);
}
