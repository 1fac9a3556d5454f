import { getLocalDate, getToday, getWeekStart } from "@/lib/datetime";
import type { Booking, Feature } from "@/types/api";

import { getPage, HttpError, requireRow } from "../http";
import { listAccountBookings } from "../lessons/bookings";
import { cancelBooking } from "../lessons/cancel-booking";
import { buildProgress } from "../lessons/progress";
import { defineRoute, type AccountContext, type Route } from "../route";

const BOOKING_FEATURES: Feature[] = ["lessons", "booking", "requests"];

const isScheduled = ({ cancellation }: Booking) => cancellation?.cancelledBy !== "account";
const hasEnded = ({ slot }: Booking) => Date.parse(slot.end) <= Date.now();

function getRequestedBooking(context: AccountContext): Booking {
  return requireRow(listAccountBookings(context).find(({ id }) => id === context.id));
}

function listStudentBookings(context: AccountContext): Booking[] {
  const student = context.getStudent();
  return listAccountBookings(context).filter(({ studentId }) => studentId === student.id);
}

function filterByPeriod(bookings: Booking[], period: string | null): Booking[] {
  switch (period) {
    case "upcoming":
      return bookings.filter((booking) => isScheduled(booking) && !hasEnded(booking));
    case "completed":
      return bookings
        .filter((booking) => booking.state !== "Cancelled" && hasEnded(booking))
        .reverse();
    default:
      return [...bookings].reverse();
  }
}

export const lessonsRoutes: Route[] = [
  defineRoute(
    "get",
    "/bookings",
    (context) =>
      getPage(
        filterByPeriod(listStudentBookings(context), context.query.get("period")),
        context.query,
      ),
    { features: BOOKING_FEATURES },
  ),

  defineRoute("get", "/bookings/{id}", getRequestedBooking, { features: BOOKING_FEATURES }),

  defineRoute(
    "post",
    "/bookings/{id}/cancel",
    (context) => {
      const booking = getRequestedBooking(context);
      if (booking.state === "Cancelled") return booking;
      if (booking.state !== "Booked") throw new HttpError(409, "invalid_state");
      if (!booking.canCancel) throw new HttpError(409, "cancel_window_closed");
      cancelBooking(context.state, booking.id, "account");
      return getRequestedBooking(context);
    },
    { features: BOOKING_FEATURES },
  ),

  defineRoute(
    "get",
    "/schedule",
    (context) => {
      const weekStart = getWeekStart(getToday(context.center.utcOffsetMinutes));
      return listAccountBookings(context).filter(
        (booking) => isScheduled(booking) && getLocalDate(booking.slot.end) >= weekStart,
      );
    },
    { features: ["lessons"] },
  ),

  defineRoute(
    "get",
    "/progress",
    (context) => buildProgress(context.getStudent(), listStudentBookings(context)),
    { features: ["lessons"] },
  ),
];
