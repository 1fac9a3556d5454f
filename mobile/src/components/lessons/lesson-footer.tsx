import type { ReactElement } from "react";
import { useContactCenter } from "@/components/center/use-contact-center";
import { Button } from "@/components/ui/button";
import { useSelectStudent } from "@/hooks/use-active-student";
import { isCancellable } from "@/hooks/use-cancel-booking";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import type { Booking } from "@/types/api";

import { AddToCalendarButton } from "./add-to-calendar-button";
import { useNewLessonAction } from "./use-lesson-actions";

interface LessonFooterProps {
  booking: Booking;
  studentName?: string;
  now: number;
  onCancel: () => void;
}

/** The actions for a lesson that has not ended. */
export function LessonFooter({
  booking,
  studentName,
  now,
  onCancel,
}: LessonFooterProps): ReactElement {
  const contactAction = useContactCenter();
  const newLessonAction = useNewLessonAction();
  const selectStudent = useSelectStudent();
  const offlineReason = useWriteDisabledReason("cancel");

  const replaceLesson = () => {
    selectStudent(booking.studentId);
    newLessonAction.onPress();
  };

  if (booking.state === "Cancelled")
    return <Button label={newLessonAction.label} onPress={replaceLesson} />;
  return (
    <>
      <AddToCalendarButton slot={booking.slot} studentName={studentName} />
      {isCancellable(booking, now) ? (
        <Button
          variant="plain"
          size="small"
          label="Cancel lesson"
          disabledReason={offlineReason}
          onPress={onCancel}
        />
      ) : (
        <Button variant="plain" size="small" {...contactAction} />
      )}
    </>
  );
}
