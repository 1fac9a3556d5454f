import type { Query } from "@tanstack/react-query";

/** The first element of every query key. A student id follows it where the data has one. */
export const queryRoots = {
  me: "me",
  centers: "centers",
  slots: "slots",
  quotes: "quotes",
  bookings: "bookings",
  requests: "requests",
  waitlist: "waitlist",
  progress: "progress",
  punchCards: "punchcards",
  invoices: "invoices",
  rentalCards: "rental-cards",
  messages: "messages",
  notifications: "notifications",
  reminders: "reminders",
  notifyPrefs: "notify-prefs",
  deletionRequest: "deletion-request",
} as const;

export type QueryRoot = (typeof queryRoots)[keyof typeof queryRoots];

export function hasRoot({ queryKey }: Query, roots: QueryRoot[]): boolean {
  return roots.some((root) => root === queryKey[0]);
}

/** Searches are never stored, and leave memory soon after their screen closes. */
export const TRANSIENT_QUERY_ROOTS: QueryRoot[] = [
  queryRoots.centers,
  queryRoots.slots,
  queryRoots.quotes,
];
