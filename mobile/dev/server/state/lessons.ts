import type { Booking, Slot } from "@/types/api";

import { createSampleBookings } from "../lessons/sample-bookings";
import { createTimetable } from "../lessons/sample-timetable";

export interface SlotRow extends Omit<Slot, "levelName" | "freeSeatCount"> {
  /** Seats that are offered to the waitlist. */
  held: number;
  isCancelled: boolean;
}

export type BookingRow = Pick<
  Booking,
  | "id"
  | "studentId"
  | "slotId"
  | "state"
  | "createdAt"
  | "charge"
  | "invoiceId"
  | "cancellation"
  | "evaluation"
>;

export interface LessonsState {
  slots: SlotRow[];
  bookings: BookingRow[];
}

export function createLessonsState(): LessonsState {
  const { slots, bookings } = createSampleBookings();
  return { slots: [...slots, ...createTimetable()], bookings };
}
