import type { LessonRequest } from "@/types/api";

import { bookingIds } from "../lessons/sample-bookings";
import { getSampleDate } from "../sample-dates";
import { studentIds } from "../state/accounts";

export const requestIds = { pending: "4", accepted: "3", declined: "2", withdrawn: "1" };

function buildRequest(
  id: string,
  dayOffsets: number[],
  fields: Partial<LessonRequest>,
): LessonRequest {
  return {
    id,
    studentId: studentIds.mia,
    discipline: "ski",
    preferredDates: dayOffsets.map((dayOffset) => getSampleDate(dayOffset)),
    note: "",
    state: "Pending",
    bookingId: null,
    declineReason: "",
    createdAt: `${getSampleDate(-2)}T19:40:00+01:00`,
    ...fields,
  };
}

/** One request of Mia's in each state, newest first. */
export function createSampleRequests(): LessonRequest[] {
  return [
    buildRequest(requestIds.pending, [12, 13, 16], {
      discipline: "snowboard",
      note: "Her first time on a board.",
    }),
    buildRequest(requestIds.accepted, [5, 6], {
      state: "Accepted",
      bookingId: bookingIds.miaLater,
    }),
    buildRequest(requestIds.declined, [3], {
      discipline: "other",
      note: "Could she try ski jumping?",
      state: "Declined",
      declineReason: "We don’t teach ski jumping this season.",
    }),
    buildRequest(requestIds.withdrawn, [10], { state: "Withdrawn" }),
  ];
}
