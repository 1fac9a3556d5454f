import type {
  CalendarEvent,
  CalendarGateway,
  EventFormResult,
} from "@/services/gateways/calendar-gateway";

export interface FakeCalendar extends CalendarGateway {
  openedEvents: CalendarEvent[];
  setResult(result: EventFormResult): void;
}

export function createFakeCalendar(): FakeCalendar {
  const openedEvents: CalendarEvent[] = [];
  let result: EventFormResult = "saved";
  return {
    openedEvents,
    async openEventForm(event) {
      openedEvents.push(event);
      return result;
    },
    setResult(value) {
      result = value;
    },
  };
}
