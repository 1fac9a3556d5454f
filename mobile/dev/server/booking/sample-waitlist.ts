import { MINUTE_MS, toOffsetDateTime } from "@/lib/datetime";

import { slotIds } from "../lessons/sample-timetable";
import { ALPENHORN_UTC_OFFSET_MINUTES } from "../local-time";
import { getSampleDate } from "../sample-dates";
import { studentIds } from "../state/accounts";
import type { WaitlistRow } from "../state/booking";

/** Mia is second in line for one slot, and Theo has 90 minutes left to accept another. */
export function createSampleWaitlist(): WaitlistRow[] {
  const createdAt = `${getSampleDate(-1)}T20:05:00+01:00`;
  const waiting = {
    slotId: slotIds.miaWaiting,
    state: "Waiting",
    offerExpiresAt: null,
    createdAt,
  } as const;
  return [
    { ...waiting, id: "1", studentId: studentIds.lukas },
    { ...waiting, id: "2", studentId: studentIds.mia },
    {
      id: "3",
      studentId: studentIds.theo,
      slotId: slotIds.theoOffered,
      state: "Offered",
      offerExpiresAt: toOffsetDateTime(Date.now() + 90 * MINUTE_MS, ALPENHORN_UTC_OFFSET_MINUTES),
      createdAt,
    },
  ];
}
