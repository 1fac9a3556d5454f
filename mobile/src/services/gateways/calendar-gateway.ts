export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  /** An IANA zone name. */
  timeZone: string;
  location: string;
  notes: string;
}

/** Android does not report whether the user saved, so its result is always `closed`. */
export type EventFormResult = "saved" | "closed" | "denied";

export interface CalendarGateway {
  /** Opens the system's event form, filled in with `event`. */
  openEventForm(event: CalendarEvent): Promise<EventFormResult>;
}
