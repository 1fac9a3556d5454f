import type { BookingLine } from "@/services/booking/basket";
import type { Student } from "@/types/api";

/** Keeps the order of `students`, and omits those without a line. */
export function groupByStudent<Line extends BookingLine>(
  lines: Line[],
  students: Student[],
): { student: Student; lines: Line[] }[] {
  return students
    .map((student) => ({ student, lines: lines.filter((line) => line.studentId === student.id) }))
    .filter((group) => group.lines.length > 0);
}

/** Example: `Anna, Mia and Theo`. Hermes has no `Intl.ListFormat`. */
export function formatStudentNames(lines: BookingLine[], students: Student[]): string {
  const names = groupByStudent(lines, students).map(({ student }) => student.firstName);
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ");
}
