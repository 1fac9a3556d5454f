import { MINUTE_MS } from "@/lib/datetime";
import type { Services } from "@/services/services";
import type { Student } from "@/types/api";

import {
  createSlotDaysQueryOptions,
  createSlotsQueryOptions,
  getInitialSlotFilter,
} from "../use-slots";

// Unlike other searches, this one stays in memory until the Book tab opens and refetches it.
const CACHE_OPTIONS = { staleTime: 15 * MINUTE_MS, gcTime: Infinity };

/** Caches the search that the Book tab starts with for `student`. */
export async function prefetchSlots(
  { api, queryClient }: Services,
  student: Student,
): Promise<void> {
  const filter = getInitialSlotFilter(student);
  await Promise.all([
    queryClient.prefetchInfiniteQuery({
      ...createSlotsQueryOptions(api, student.id, filter),
      ...CACHE_OPTIONS,
    }),
    queryClient.prefetchQuery({
      ...createSlotDaysQueryOptions(api, student.id, filter),
      ...CACHE_OPTIONS,
    }),
  ]);
}
