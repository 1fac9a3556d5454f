import type { LessonPeriod } from "@/hooks/use-lessons";
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart } from "@/lib/datetime";
import { formatDate } from "@/lib/format-datetime";

const WEEK_NAMES = ["This week", "Next week"];

/** Returns `This week` or `Next week`, or undefined for a `date` in any other week. */
export function getWeekName(date: string, today: string): string | undefined {
  return WEEK_NAMES[Math.floor(countDaysBetween(getWeekStart(today), date) / DAYS_PER_WEEK)];
}

export function getSectionTitle(date: string, today: string, period: LessonPeriod): string {
  const month = formatDate(date, "month");
  const isLaterThisMonth = period === "upcoming" && month === formatDate(today, "month");
  return (
    getWeekName(date, today) ??
    (isLaterThisMonth ? `Later in ${formatDate(date, "monthName")}` : month)
  );
}
