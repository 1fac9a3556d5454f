import { type ReactElement, useState } from "react";

import type { DateRange } from "@/lib/datetime";

import type { CalendarOptions, DaySelection } from "./calendar-context";
import { MonthCalendar } from "./month-calendar";

interface RangeCalendarProps extends Pick<CalendarOptions, "minDate" | "maxDate"> {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function getRangeSelection({ from, to }: DateRange, date: string): DaySelection {
  if (date < from || date > to) return "none";
  if (from === to) return "single";
  if (date === from) return "start";
  return date === to ? "end" : "inside";
}

/** The first tap selects one day, and the second extends it to a range in either direction. */
export function RangeCalendar({ range, onChange, ...limits }: RangeCalendarProps): ReactElement {
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  const selectDate = (date: string) => {
    // The parent can replace `range` between two taps, which discards the anchor.
    if (anchorDate === range.from && anchorDate === range.to) {
      setAnchorDate(null);
      onChange(date < anchorDate ? { from: date, to: anchorDate } : { from: anchorDate, to: date });
    } else {
      setAnchorDate(date);
      onChange({ from: date, to: date });
    }
  };

  return (
    <MonthCalendar
      initialDate={range.from}
      getSelection={(date) => getRangeSelection(range, date)}
      onSelect={selectDate}
      {...limits}
    />
  );
}
