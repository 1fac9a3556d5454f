import type { CalendarGateway } from "@/services/gateways/calendar-gateway";

/** Shows the event's fields in a dialog, in place of the system's event form. */
export const browserCalendar: CalendarGateway = {
  async openEventForm({ title, startDate, endDate, timeZone, location, notes }) {
    const period = new Intl.DateTimeFormat("en-GB", {
      dateStyle: "full",
      timeStyle: "short",
      timeZone,
    }).formatRange(startDate, endDate);
    const lines = [
      "On a phone, this opens the calendar's event form.",
      title,
      period,
      location,
      notes,
    ];
    return window.confirm(lines.join("\n")) ? "saved" : "closed";
  },
};
