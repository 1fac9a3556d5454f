import { addDays, getToday } from "@/lib/datetime";

const ALPENHORN_UTC_OFFSET_MINUTES = 60;

export function getSampleDate(dayOffset: number): string {
  return addDays(getToday(ALPENHORN_UTC_OFFSET_MINUTES), dayOffset);
}
