import { router } from "expo-router";

export type BookingsSegment = "bookings" | "requests" | "waitlist";

export function openBookings(segment: BookingsSegment): void {
  router.navigate({ pathname: "/bookings", params: { segment } });
}
