import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

import { createBookingsOptions, createScheduleOptions } from "../use-bookings";
import { createInvoicesOptions } from "../use-invoices";
import { createNotificationsQueryOptions } from "../use-notifications";
import { createPunchCardsOptions } from "../use-punch-cards";
import { createRentalCardsOptions } from "../use-rental-cards";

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
        queryClient.prefetchInfiniteQuery(createBookingsOptions(api, id, "upcoming")),
      ),
      students.length > 1 && queryClient.prefetchQuery(createScheduleOptions(api)),
    ]);
  }
  await Promise.all([
    ...students.flatMap(({ id }) => [
      features.includes("punchcards") &&
        queryClient.prefetchQuery(createPunchCardsOptions(services, id)),
      features.includes("wallet") &&
        queryClient.prefetchQuery(createRentalCardsOptions(services, id)),
    ]),
    features.includes("invoices") &&
      queryClient.prefetchInfiniteQuery(createInvoicesOptions(services)),
    queryClient.prefetchInfiniteQuery(createNotificationsQueryOptions(api)),
  ]);
}
