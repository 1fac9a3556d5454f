import { useStore } from "zustand";

import type { Student } from "@/types/api";

import { useMe } from "./use-me";
import { useServices } from "./use-services";

/** The selected student if still linked, else the self student, else the first. */
export function useOptionalActiveStudent(): Student | undefined {
  const { students } = useMe();
  const selectedId = useStore(useServices().stores.activeStudent, (state) => state.studentId);
  return (
    students.find((student) => student.id === selectedId) ??
    students.find((student) => student.isSelf) ??
    students[0]
  );
}

/** For the routes that `RouteGuard` replaces when the account has no students. */
export function useActiveStudent(): Student {
  const student = useOptionalActiveStudent();
  if (!student) {
    throw new Error("useActiveStudent requires a route listed in route-guard.tsx.");
  }
  return student;
}

export function useSelectStudent(): (studentId: string) => void {
  const { activeStudent } = useServices().stores;
  return (studentId) => activeStudent.setState({ studentId });
}
