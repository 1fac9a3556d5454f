import { LessonList } from "@/components/lessons/lesson-list";
import { useActiveStudent } from "@/hooks/use-active-student";

export default function LessonsRoute() {
  const student = useActiveStudent();
  return <LessonList student={student} />;
}
