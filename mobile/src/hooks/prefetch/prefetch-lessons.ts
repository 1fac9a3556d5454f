import type { Services } from "@/services/services";
import type { Me } from "@/types/api";

import { createBookingsOptions, createScheduleOptions } from "../use-bookings";
import { createProgressOptions } from "../use-progress";

export async function prefetchLessons(
  { api, queryClient }: Services,
  { center, students }: Me,
): Promise<void> {
  if (!center.features.includes("lessons")) return;

  // Upcoming lessons go first: a weak signal may not last for the rest.
  await Promise.all(
    students.map(({ id }) =>
      queryClient.prefetchInfiniteQuery(createBookingsOptions(api, id, "upcoming")),
    ),
  );
  if (students.length > 1) await queryClient.prefetchQuery(createScheduleOptions(api));
  await Promise.all(
    students.flatMap(({ id }) => [
      queryClient.prefetchInfiniteQuery(createBookingsOptions(api, id, "completed")),
      queryClient.prefetchQuery(createProgressOptions(api, id)),
    ]),
  );
}
