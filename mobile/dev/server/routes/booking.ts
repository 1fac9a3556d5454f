import { getLocalDate } from "@/lib/datetime";
import type { BookingInput, SlotDay } from "@/types/api";

import { createBookings } from "../booking/create-bookings";
import { runIdempotently } from "../booking/idempotency";
import { quoteBookings } from "../booking/quote";
import { searchSlots } from "../booking/slot-search";
import { getPage, requireRow } from "../http";
import { type AccountContext, defineRoute, type Route } from "../route";
import { requestRoutes } from "./requests";
import { waitlistRoutes } from "./waitlist";

function countSlotsByDay(context: AccountContext): SlotDay[] {
  const dates = searchSlots(context).map(({ start }) => getLocalDate(start));
  return [...new Set(dates)].map((date) => ({
    date,
    slotCount: dates.filter((other) => other === date).length,
  }));
}

const bookLines = (context: AccountContext, lines: BookingInput[]) =>
  runIdempotently(context, () => createBookings(context, lines));

export const bookingRoutes: Route[] = [
  defineRoute("get", "/slots", (context) => getPage(searchSlots(context), context.query), {
    features: ["booking"],
  }),
  defineRoute("get", "/slots/days", countSlotsByDay, { features: ["booking"] }),
  defineRoute("post", "/quotes", (context) => quoteBookings(context, context.body.lines), {
    features: ["booking"],
  }),
  defineRoute("post", "/bookings", (context) => requireRow(bookLines(context, [context.body])[0]), {
    features: ["booking"],
    status: 201,
  }),
  defineRoute("post", "/bookings/batch", (context) => bookLines(context, context.body.lines), {
    features: ["booking"],
    status: 201,
  }),
  ...requestRoutes,
  ...waitlistRoutes,
];
