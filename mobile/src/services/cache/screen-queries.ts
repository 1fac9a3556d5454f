import type { Query } from "@tanstack/react-query";

import { hasRoot, type QueryRoot, queryRoots } from "./query-roots";

/** By the first segment of the screen's path. Every screen also shows `/me`. */
const SCREEN_QUERY_ROOTS = new Map<string, QueryRoot[]>([
  ["lessons", [queryRoots.bookings]],
  ["lesson", [queryRoots.bookings]],
  ["schedule", [queryRoots.bookings]],
  ["progress", [queryRoots.progress]],
  ["book", [queryRoots.slots, queryRoots.requests]],
  ["bookings", [queryRoots.bookings, queryRoots.requests, queryRoots.waitlist]],
  ["wallet", [queryRoots.punchCards, queryRoots.rentalCards, queryRoots.invoices]],
  ["punch-card", [queryRoots.punchCards]],
  ["rental-card", [queryRoots.rentalCards]],
  ["invoices", [queryRoots.invoices]],
  ["invoice", [queryRoots.invoices]],
  ["messages", [queryRoots.messages]],
  ["inbox", [queryRoots.notifications, queryRoots.reminders]],
  ["notification-settings", [queryRoots.notifyPrefs]],
  ["delete-data", [queryRoots.deletionRequest]],
]);

/** Being active is not enough: hidden tabs, covered screens and the badges also observe queries. */
export function isScreenQuery(query: Query, pathname: string): boolean {
  const roots = SCREEN_QUERY_ROOTS.get(pathname.split("/")[1] ?? "") ?? [];
  return query.isActive() && hasRoot(query, roots);
}
