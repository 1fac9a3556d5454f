import type { NotificationKind } from "@/types/api";

import { type QueryRoot, queryRoots } from "../cache/query-roots";

/** The queries that a booking, a move or a cancellation changes. */
export const BOOKING_QUERY_ROOTS: QueryRoot[] = [
  queryRoots.bookings,
  queryRoots.slots,
  queryRoots.waitlist,
  queryRoots.punchCards,
  queryRoots.invoices,
  queryRoots.reminders,
];

/** The data that has changed on the server when a notification of each kind arrives. */
export const AFFECTED_QUERY_ROOTS: Record<NotificationKind, QueryRoot[]> = {
  // Refetching the reminders would cancel this one on a phone whose clock is behind.
  reminder: [],
  evaluation_recorded: [queryRoots.bookings, queryRoots.progress, queryRoots.me],
  booking_created: BOOKING_QUERY_ROOTS,
  booking_changed: BOOKING_QUERY_ROOTS,
  booking_cancelled: BOOKING_QUERY_ROOTS,
  request_accepted: [queryRoots.requests, ...BOOKING_QUERY_ROOTS],
  request_declined: [queryRoots.requests],
  waitlist_offered: [queryRoots.waitlist, queryRoots.slots],
  invoice_issued: [queryRoots.invoices, queryRoots.punchCards, queryRoots.rentalCards],
  invoice_overdue: [queryRoots.invoices],
  payment_received: [queryRoots.invoices],
  // The thread's own event is delivered at most once, and no gap reveals the loss of the last one.
  message_received: [queryRoots.messages],
};
