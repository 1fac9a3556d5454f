import { getWeekName } from "@/components/lessons/lesson-sections";
import { addDays, DAYS_PER_WEEK, getWeekStart, type DateRange } from "@/lib/datetime";
import { formatDate, formatDateRange, formatRelativeDate } from "@/lib/format-datetime";

export type ScheduleUnit = "day" | "week";

export interface SchedulePeriod extends DateRange {
  unit: ScheduleUnit;
  title: string;
  subtitle: string;
}

/** Returns the day, or the week from Monday, that contains `date`. */
export function getSchedulePeriod(unit: ScheduleUnit, date: string, today: string): SchedulePeriod {
  if (unit === "day") {
    const title = formatRelativeDate(date, today, "weekdayName");
    return { unit, from: date, to: date, title, subtitle: formatDate(date, "long") };
  }
  const from = getWeekStart(date);
  const to = addDays(from, DAYS_PER_WEEK - 1);
  const title = getWeekName(date, today) ?? `Week of ${formatDate(from, "short")}`;
  return { unit, from, to, title, subtitle: formatDateRange(from, to) };
}
