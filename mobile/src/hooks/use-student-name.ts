import { useMe } from "./use-me";

export function useStudentName(studentId: string): string | undefined {
  return useMe().students.find(({ id }) => id === studentId)?.firstName;
}
