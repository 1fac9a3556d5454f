import { getLocalDate, HOUR_MS, toOffsetDateTime } from "@/lib/datetime";
import { formatDateTime, formatRelativeDate, formatTime } from "@/lib/format-datetime";
import type { Booking, Reminder } from "@/types/api";

import { listAccountBookings } from "../lessons/bookings";
import type { AccountContext } from "../route";

const LEAD_HOURS = [24, 2];
const MAX_REMINDER_COUNT = 64;

export function listReminders(context: AccountContext): Reminder[] {
  return listAccountBookings(context)
    .filter(({ state }) => state === "Booked")
    .flatMap((booking) => LEAD_HOURS.map((hours) => buildReminder(context, booking, hours)))
    .filter(({ dueAt }) => Date.parse(dueAt) > Date.now())
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))
    .slice(0, MAX_REMINDER_COUNT);
}

function buildReminder(
  { center, getStudent }: AccountContext,
  { id, studentId, slot }: Booking,
  leadHours: number,
): Reminder {
  const { firstName, isSelf } = getStudent(studentId);
  const dueAt = toOffsetDateTime(
    Date.parse(slot.start) - leadHours * HOUR_MS,
    center.utcOffsetMinutes,
  );
  const day = formatRelativeDate(slot.start, getLocalDate(dueAt)).toLowerCase();
  return {
    id: `${id}${leadHours}`,
    bookingId: id,
    studentId,
    studentName: firstName,
    lessonTitle: slot.title,
    lessonStart: slot.start,
    dueAt,
    title: `${isSelf ? "Your" : `${firstName}’s`} lesson is ${day} at ${formatTime(slot.start)}`,
    body: `${slot.title}, ${formatDateTime(slot.start)}. Meeting point: ${slot.meetingPoint}`,
  };
}
