import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type ApiClient, readData } from "@/services/api/api-client";
import { isServerUnavailable } from "@/services/api/api-error";
import { queryRoots } from "@/services/cache/query-roots";
import type { Booking, BookingInput, Quote } from "@/types/api";

import { useBasket } from "./use-basket";
import { useIdempotencyKey } from "./use-idempotency-key";
import { useInvalidateBookings } from "./use-invalidate-bookings";
import { useInvalidate } from "./use-refresh";
import { useServices } from "./use-services";

function buildInputs(quote: Quote): BookingInput[] {
  return quote.lines.map(({ studentId, slotId, charge }) => ({
    studentId,
    slotId,
    expectedCharge: {
      credits: charge?.credits ?? 0,
      amountCents: charge?.amountCents ?? 0,
      punchCardId: charge?.punchCardId ?? null,
    },
  }));
}

async function postBookings(
  api: ApiClient,
  lines: BookingInput[],
  idempotencyKey: string,
): Promise<Booking[]> {
  const params = { header: { "Idempotency-Key": idempotencyKey } };
  const [firstLine] = lines;
  return firstLine && lines.length === 1
    ? [await readData(api.POST("/bookings", { params, body: firstLine }))]
    : readData(api.POST("/bookings/batch", { params, body: { lines } }));
}

/** Books every line of a quote at its quoted charge, or none. */
export function useCreateBookings(): UseMutationResult<Booking[], Error, Quote> {
  const { api } = useServices();
  const basket = useBasket();
  const sendWithKey = useIdempotencyKey();
  const invalidate = useInvalidate();
  const invalidateBookings = useInvalidateBookings();
  return useMutation({
    mutationFn: (quote) => {
      const lines = buildInputs(quote);
      return sendWithKey(lines, (key) => postBookings(api, lines, key));
    },
    onSuccess: (bookings) => basket.removeLines(bookings),
    // After a refusal, a new quote names the lines at fault or gives the new price.
    onError: (error) => {
      if (!isServerUnavailable(error)) void invalidate(queryRoots.quotes);
    },
    onSettled: (_bookings, _error, quote) => void invalidateBookings(quote.lines),
  });
}
