import { getLocalDate, MINUTE_MS } from "@/lib/datetime";
import type { Booking, Progress, Student } from "@/types/api";

import { LEVELS } from "../state/centers";

/** `bookings` are the student's, by start time. */
export function buildProgress(student: Student, bookings: Booking[]): Progress {
  const attended = bookings.filter(({ state }) => state === "Attended");
  const levelIndex = LEVELS.findIndex(({ code }) => code === student.levelCode);
  const attendedMs = attended.reduce(
    (sum, { slot }) => sum + Date.parse(slot.end) - Date.parse(slot.start),
    0,
  );
  const entries = attended.flatMap(({ id, slot, evaluation }) =>
    (evaluation?.skills ?? []).map(({ name, score }) => ({
      name,
      datedScore: { bookingId: id, date: getLocalDate(slot.start), score },
    })),
  );
  return {
    studentId: student.id,
    levelCode: student.levelCode,
    attendedLessonCount: attended.length,
    attendedMinutes: attendedMs / MINUTE_MS,
    levels: LEVELS.map((level, index) => {
      const lesson = attended.find(({ evaluation }) => evaluation?.newLevelCode === level.code);
      return {
        ...level,
        isReached: index <= levelIndex,
        reachedOn: lesson ? getLocalDate(lesson.slot.start) : null,
      };
    }),
    skills: [...new Set(entries.map(({ name }) => name))].map((name) => ({
      name,
      scores: entries.filter((entry) => entry.name === name).map(({ datedScore }) => datedScore),
    })),
  };
}
