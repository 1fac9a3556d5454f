// The package root offers the form only through a calendar object, which needs a permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { CalendarGateway } from "../calendar-gateway";

/** The event form needs a permission only before iOS 17. */
function needsPermission(): boolean {
  return Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) < 17;
}

export const calendarGateway: CalendarGateway = {
  async openEventForm(event) {
    if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) return "denied";
    const { action } = await createEventInCalendarAsync(event);
    return action === "saved" ? "saved" : "closed";
  },
};
