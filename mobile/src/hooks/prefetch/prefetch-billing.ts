import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

import { createInvoicesOptions } from "../use-invoices";
import { createCreditHistoryOptions, createPunchCardsOptions } from "../use-punch-cards";
import { createRentalCardsOptions } from "../use-rental-cards";

/** Per student. Keeps the number of requests flat as old cards accumulate. */
const PREFETCHED_HISTORY_COUNT = 3;

export async function prefetchBilling(services: Services, { center, students }: Me): Promise<void> {
  const { queryClient } = services;
  const { features } = center;
  await Promise.all([
    ...students.flatMap(({ id }) => [
      features.includes("wallet") &&
        queryClient.prefetchQuery(createRentalCardsOptions(services, id)),
      features.includes("punchcards") && prefetchPunchCards(services, id),
    ]),
    features.includes("invoices") &&
      queryClient.prefetchInfiniteQuery(createInvoicesOptions(services)),
  ]);
}

async function prefetchPunchCards(services: Services, studentId: string): Promise<void> {
  const { queryClient } = services;
  // The query keeps the error for the screen that shows it.
  const cards = await queryClient
    .fetchQuery(createPunchCardsOptions(services, studentId))
    .catch(() => []);
  await Promise.all(
    cards
      .slice(0, PREFETCHED_HISTORY_COUNT)
      .map(({ id }) => queryClient.prefetchInfiniteQuery(createCreditHistoryOptions(services, id))),
  );
}
