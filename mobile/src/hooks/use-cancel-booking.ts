import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { readData } from "@/services/api/api-client";
import { updateCachedBooking } from "@/services/cache/booking-cache";
import { removeReminders } from "@/services/notifications/reminders";
import type { Booking } from "@/types/api";

import { useInvalidateBookings } from "./use-invalidate-bookings";
import { useServices } from "./use-services";

/** `canCancel` held when the booking was fetched; its deadline can have passed since. */
export function isCancellable(booking: Booking, now: number): boolean {
  return booking.canCancel && now <= Date.parse(booking.cancelDeadline);
}

export function useCancelBooking(booking: Booking): UseMutationResult<Booking, Error, void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const invalidateBookings = useInvalidateBookings();
  return useMutation({
    mutationFn: () =>
      readData(api.POST("/bookings/{id}/cancel", { params: { path: { id: booking.id } } })),
    // Applies the result directly, since the refetch can fail on a weak signal.
    onSuccess: (cancelledBooking) => {
      updateCachedBooking(queryClient, cancelledBooking);
      removeReminders(queryClient, (reminder) => reminder.bookingId === booking.id);
    },
    // A refusal or a lost reply also means that the cached booking may be outdated.
    onSettled: () => void invalidateBookings([booking]),
  });
}
