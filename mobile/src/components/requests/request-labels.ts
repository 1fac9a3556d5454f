import type { StatusBadgeProps } from "@/components/ui/status-badge";
import { addDays, type DateRange } from "@/lib/datetime";
import { formatDateRange } from "@/lib/format-datetime";
import type { Discipline, LessonRequestState } from "@/types/api";

export const REQUEST_TITLES: Record<Discipline, string> = {
  ski: "Ski lesson",
  snowboard: "Snowboard lesson",
  other: "Other discipline",
};

export const REQUEST_STATE_TONES: Record<LessonRequestState, StatusBadgeProps["tone"]> = {
  Pending: "warning",
  Accepted: "success",
  Declined: "danger",
  Withdrawn: "neutral",
};

/** Joins ascending `dates`, with consecutive ones as a range. Example: `11–13 Jan, 20 Jan`. */
export function formatDateList(dates: string[]): string {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const range = ranges.at(-1);
    if (range && addDays(range.to, 1) === date) range.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges.map(({ from, to }) => formatDateRange(from, to)).join(", ");
}
