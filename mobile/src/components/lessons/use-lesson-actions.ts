import { router } from "expo-router";

import { useContactCenter } from "@/components/center/use-contact-center";
import { openTab } from "@/components/navigation/open-tab";
import type { Action } from "@/components/ui/action";
import { useFeature, useRouteAvailable } from "@/hooks/use-me";

/** The most direct way to a new lesson that the center's features allow. */
export function useNewLessonAction(): Action {
  const contactAction = useContactCenter();
  const canBook = useFeature("booking");
  const canRequest = useFeature("requests");

  if (canBook) return { label: "Book a lesson", onPress: () => openTab("/book") };
  if (canRequest) return { label: "Request a lesson", onPress: () => router.navigate("/request") };
  return contactAction;
}

export function useBookingsAction(): Action | undefined {
  const isAvailable = useRouteAvailable("bookings");
  if (!isAvailable) return undefined;
  return { label: "Bookings & requests", onPress: () => router.navigate("/bookings") };
}
