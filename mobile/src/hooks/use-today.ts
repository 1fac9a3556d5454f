import { getToday } from "@/lib/datetime";

import { useCenter } from "./use-me";
import { useNow } from "./use-now";

/** The center's current date. It changes at the center's midnight. */
export function useToday(): string {
  return getToday(useCenter().utcOffsetMinutes, useNow());
}
