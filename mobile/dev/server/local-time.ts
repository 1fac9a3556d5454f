import { toOffsetDateTime } from "@/lib/datetime";
import type { Center } from "@/types/api";

export const ALPENHORN_UTC_OFFSET_MINUTES = 60;

export function getLocalNow(center: Center): string {
  return toOffsetDateTime(Date.now(), center.utcOffsetMinutes);
}
