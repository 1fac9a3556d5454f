import type { ReactElement } from "react";
import { LessonList } from "@/components/lessons/lesson-list";
import { useActiveStudent } from "@/hooks/use-active-student";

export default function LessonsRoute(): ReactElement {
  const student = useActiveStudent();
  return <LessonList student={student} />;
}
