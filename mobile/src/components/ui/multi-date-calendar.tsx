import type { ReactElement } from "react";
import type { CalendarOptions } from "./calendar-context";
import { MonthCalendar } from "./month-calendar";

interface MultiDateCalendarProps extends Pick<CalendarOptions, "minDate" | "maxDate"> {
  dates: readonly string[];
  /** Receives the selected dates in ascending order. */
  onChange: (dates: string[]) => void;
}

export function MultiDateCalendar({
  dates,
  onChange,
  ...limits
}: MultiDateCalendarProps): ReactElement {
  const toggleDate = (date: string) => {
    onChange(
      dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date].sort(),
    );
  };

  return (
    <MonthCalendar
      initialDate={dates[0] ?? limits.minDate}
      getSelection={(date) => (dates.includes(date) ? "single" : "none")}
      onSelect={toggleDate}
      {...limits}
    />
  );
}
