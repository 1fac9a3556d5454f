import { countDaysBetween, getLocalDate, MINUTE_MS, parseWallClock } from "./datetime";

const DATE_FORMATS = {
  day: "D",
  weekday: "ddd",
  weekdayName: "dddd",
  month: "MMMM YYYY",
  monthName: "MMMM",
  short: "D MMM",
  shortWithYear: "D MMM YYYY",
  long: "D MMMM",
  longWithYear: "D MMMM YYYY",
  weekdayShort: "ddd D MMM",
  weekdayShortWithYear: "ddd D MMM YYYY",
  weekdayLong: "dddd D MMMM",
} as const;

export type DateStyle = keyof typeof DATE_FORMATS;

const RELATIVE_DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

/** Formats an ISO date, or an ISO datetime in its own offset. */
export function formatDate(value: string, style: DateStyle): string {
  return parseWallClock(value).format(DATE_FORMATS[style]);
}

/** Example: `09:30`. */
export function formatTime(datetime: string): string {
  return parseWallClock(datetime).format("HH:mm");
}

/** Example: `09:30 – 11:30`. */
export function formatTimeRange(start: string, end: string): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** Example: `Mon 11 Jan, 09:30`. */
export function formatDateTime(datetime: string): string {
  return `${formatDate(datetime, "weekdayShort")}, ${formatTime(datetime)}`;
}

/** Returns `Yesterday`, `Today` or `Tomorrow`, and formats any other date in `style`. */
export function formatRelativeDate(
  value: string,
  today: string,
  style: DateStyle = "weekdayShort",
): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(today, value)) ?? formatDate(value, style);
}

/** Examples: `11 Jan`, `11–17 Jan`, `9 Jan – 28 Mar`. Adds the years from a length of one year. */
export function formatDateRange(from: string, to: string): string {
  const first = parseWallClock(from);
  const last = parseWallClock(to);
  if (first.isSame(last, "day")) return formatDate(from, "short");
  if (first.isSame(last, "month")) return `${formatDate(from, "day")}–${formatDate(to, "short")}`;
  const style = last.diff(first, "year") >= 1 ? "shortWithYear" : "short";
  return `${formatDate(from, style)} – ${formatDate(to, style)}`;
}

/** Formats the elapsed time between two datetimes. Examples: `45 min`, `2 h`, `1 h 30 min`. */
export function formatDuration(start: string, end: string): string {
  const totalMinutes = Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns `09:12` on the date `today` and `7 Jan, 09:12` on any other. */
export function formatTimestamp(datetime: string, today: string): string {
  const time = formatTime(datetime);
  return getLocalDate(datetime) === today ? time : `${formatDate(datetime, "short")}, ${time}`;
}
