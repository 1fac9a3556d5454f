import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

const DATE_FORMAT = "YYYY-MM-DD";
const WALL_CLOCK_FORMAT = "YYYY-MM-DDTHH:mm:ss";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAYS_PER_WEEK = 7;

/** Two `YYYY-MM-DD` dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/**
 * Parses the wall-clock fields of an ISO date or datetime and ignores its offset.
 *
 * The server sends datetimes in the center's offset, so these fields are the center's local time.
 * They are held in UTC mode because dayjs's `utcOffset()` goes through the phone's zone and is an
 * hour off around the phone's own clock change.
 */
export function parseWallClock(value: string): Dayjs {
  return dayjs.utc(value.slice(0, WALL_CLOCK_FORMAT.length));
}

/** Returns the `YYYY-MM-DD` date of `value` in its own offset. */
export function getLocalDate(value: string): string {
  return value.slice(0, DATE_FORMAT.length);
}

/** Converts epoch milliseconds to the server's datetime format, at `utcOffsetMinutes`. */
export function toOffsetDateTime(timestamp: number, utcOffsetMinutes: number): string {
  const wallClock = dayjs.utc(timestamp + utcOffsetMinutes * MINUTE_MS).format(WALL_CLOCK_FORMAT);
  const sign = utcOffsetMinutes < 0 ? "-" : "+";
  const offset = dayjs.utc(Math.abs(utcOffsetMinutes) * MINUTE_MS).format("HH:mm");
  return `${wallClock}${sign}${offset}`;
}

/** Returns the current `YYYY-MM-DD` date at `utcOffsetMinutes`. */
export function getToday(utcOffsetMinutes: number, now: number = Date.now()): string {
  return getLocalDate(toOffsetDateTime(now, utcOffsetMinutes));
}

export function addDays(date: string, dayCount: number): string {
  return parseWallClock(date).add(dayCount, "day").format(DATE_FORMAT);
}

/** Counts calendar days from `from` to `to`. The result is negative when `to` is earlier. */
export function countDaysBetween(from: string, to: string): number {
  return parseWallClock(getLocalDate(to)).diff(parseWallClock(getLocalDate(from)), "day");
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (parseWallClock(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** Lists the dates from `from` to `to`, both inclusive. */
export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
