import { addDays, getToday } from "@/lib/datetime";
import { formatDate } from "@/lib/format-datetime";

import { ALPENHORN_UTC_OFFSET_MINUTES } from "./local-time";

export function getSampleDate(dayOffset: number): string {
  return addDays(getToday(ALPENHORN_UTC_OFFSET_MINUTES), dayOffset);
}

export function formatSampleDate(dayOffset: number): string {
  return formatDate(getSampleDate(dayOffset), "weekdayShort");
}
