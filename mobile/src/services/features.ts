import type { Feature } from "@/types/api";

/** A route is available when the center has any of its features. Unlisted routes always are. */
const ROUTE_FEATURES: Record<string, Feature[]> = {
  lessons: ["lessons"],
  book: ["booking", "requests"],
  wallet: ["punchcards", "invoices", "wallet"],
  messages: ["chat"],
  "lesson/[id]": ["lessons", "booking", "requests"],
  schedule: ["lessons"],
  progress: ["lessons"],
  bookings: ["booking", "requests"],
  request: ["requests"],
  "punch-card/[id]": ["punchcards"],
  invoices: ["invoices"],
  "invoice/[id]": ["invoices"],
  "rental-card/[id]": ["wallet"],
  attachment: ["chat"],
};

const TAB_NAMES = ["lessons", "book", "wallet", "messages", "more"] as const;

export type TabName = (typeof TAB_NAMES)[number];

export function isRouteAvailable(routeName: string, features: Feature[]): boolean {
  return ROUTE_FEATURES[routeName]?.some((feature) => features.includes(feature)) ?? true;
}

export function getVisibleTabs(features: Feature[]): TabName[] {
  return TAB_NAMES.filter((name) => isRouteAvailable(name, features));
}

/** Home is the first visible tab. */
export function getHomePath(features: Feature[]): `/${TabName}` {
  return `/${getVisibleTabs(features)[0] ?? "more"}`;
}
