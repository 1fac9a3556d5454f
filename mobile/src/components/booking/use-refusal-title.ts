import { useQueryClient } from "@tanstack/react-query";

import { getRefusalMessage } from "@/services/api/error-message";
import { hasCachedBooking } from "@/services/cache/booking-cache";
import type { QuoteLine } from "@/types/api";

/** The server reports a line that an unanswered attempt booked as a time clash with itself. */
export function useRefusalTitle(): (line: QuoteLine) => string | null {
  const queryClient = useQueryClient();
  return (line) =>
    line.refusal === "time_clash" && hasCachedBooking(queryClient, line)
      ? "Already booked"
      : line.refusal && getRefusalMessage(line.refusal).title;
}
