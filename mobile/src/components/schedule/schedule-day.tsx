import type { ReactElement } from "react";
import { LessonRow } from "@/components/lessons/lesson-row";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { useMe } from "@/hooks/use-me";
import type { Booking } from "@/types/api";

export function ScheduleDay({ lessons }: { lessons: Booking[] }): ReactElement {
  const { students } = useMe();

  return (
    <Card variant="rows">
      {lessons.map((booking) => {
        const studentIndex = students.findIndex(({ id }) => id === booking.studentId);
        const name = students[studentIndex]?.firstName ?? "";
        return (
          <LessonRow
            key={booking.id}
            booking={booking}
            studentName={name}
            leading={<Avatar name={name} colorIndex={studentIndex} size={40} />}
          />
        );
      })}
    </Card>
  );
}
