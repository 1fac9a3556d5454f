import type { LessonRequest, WaitlistEntry } from "@/types/api";

import { createSampleRequests } from "../booking/sample-requests";
import { createSampleWaitlist } from "../booking/sample-waitlist";

export type WaitlistRow = Omit<WaitlistEntry, "slot" | "position">;

export interface BookingState {
  /** Newest first. */
  requests: LessonRequest[];
  /** In the order of joining. */
  waitlist: WaitlistRow[];
  idempotencyKeys: Map<string, { bodyText: string; result: unknown }>;
}

export function createBookingState(): BookingState {
  return {
    requests: createSampleRequests(),
    waitlist: createSampleWaitlist(),
    idempotencyKeys: new Map(),
  };
}
