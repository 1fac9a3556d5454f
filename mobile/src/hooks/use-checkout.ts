import { isServerUnavailable } from "@/services/api/api-error";
import { type BookingLine, findLine } from "@/services/booking/basket";
import type { Booking, Quote } from "@/types/api";

import { useCreateBookings } from "./use-create-bookings";
import { useQuote } from "./use-quote";

export interface Checkout {
  quote?: Quote;
  quoteError: Error | null;
  isQuoting: boolean;
  /** Set once the server has confirmed. */
  bookings?: Booking[];
  bookingError: Error | null;
  isBooking: boolean;
  /** The last attempt got no answer, so the server may have booked it. */
  isUnconfirmed: boolean;
  refetchQuote: () => void;
  confirmQuote: () => void;
  /** Keeps an unconfirmed attempt, which only a retry can resolve. */
  resetResult: () => void;
}

/** Quotes `lines` while `isOpen`, books them at the quoted charges, and quotes again if refused. */
export function useCheckout(lines: BookingLine[], isOpen: boolean): Checkout {
  const mutation = useCreateBookings();
  const sentLines = mutation.variables?.lines ?? [];
  const hasSameLines =
    sentLines.length === lines.length && lines.every((line) => findLine(sentLines, line));
  const error = hasSameLines ? mutation.error : null;
  const isUnconfirmed = isServerUnavailable(error);
  // A new quote would see the sent booking as a time clash, and would change the retry's body.
  const sentQuote =
    isUnconfirmed || mutation.isPending || mutation.isSuccess ? mutation.variables : undefined;
  const query = useQuote(lines, isOpen && !sentQuote && lines.length > 0);
  const quote = sentQuote ?? query.data;

  return {
    quote,
    quoteError: sentQuote ? null : query.error,
    isQuoting: !sentQuote && query.isFetching,
    bookings: mutation.data,
    bookingError: isUnconfirmed ? null : error,
    isBooking: mutation.isPending,
    isUnconfirmed,
    refetchQuote: () => void query.refetch(),
    confirmQuote: () => quote && mutation.mutate(quote),
    resetResult: () => {
      if (!isUnconfirmed) mutation.reset();
    },
  };
}
