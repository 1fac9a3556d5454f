import { createContext, use } from "react";

/** `single` is a selected day on its own. The other values are parts of a range. */
export type DaySelection = "none" | "single" | "start" | "inside" | "end";

export interface CalendarOptions {
  /** The first selectable `YYYY-MM-DD` date. */
  minDate: string;
  /** The last selectable `YYYY-MM-DD` date. */
  maxDate?: string;
  getSelection: (date: string) => DaySelection;
  onSelect: (date: string) => void;
}

// react-native-calendars passes no custom props to its day and header components.
export const CalendarContext = createContext<CalendarOptions | null>(null);

export function useCalendarOptions(): CalendarOptions {
  const options = use(CalendarContext);
  if (!options) throw new Error("useCalendarOptions requires a MonthCalendar ancestor.");
  return options;
}
