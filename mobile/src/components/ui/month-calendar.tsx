import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Calendar } from "react-native-calendars";

import { CalendarContext, type CalendarOptions } from "./calendar-context";
import { CalendarDay } from "./calendar-day";
import { CalendarHeader } from "./calendar-header";
import { useIsNarrow } from "./use-is-narrow";

const MONDAY = 1;

// The library reads its theme only on mount, so every color comes from our day and header.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

interface MonthCalendarProps extends CalendarOptions {
  /** A date in the month that is displayed first. */
  initialDate: string;
}

export function MonthCalendar({ initialDate, ...options }: MonthCalendarProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <CalendarContext value={options}>
      <Calendar
        current={initialDate}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={[styles.calendar, isNarrow && styles.extended]}
      />
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  calendar: {
    // Fits the header and six weeks, so the arrows of a bottom sheet stay put between months.
    minHeight: 334,
    paddingLeft: 0,
    paddingRight: 0,
  },
  // Extends into the parent's padding, so that seven 44-point days fit a 320-point sheet.
  extended: { marginHorizontal: -14 },
});
