import type { ReactElement } from "react";

import { SuccessMessage } from "@/components/ui/success-message";
import { useStudentName } from "@/hooks/use-student-name";
import type { WaitlistEntry } from "@/types/api";

export function WaitlistConfirmation({ entry }: { entry: WaitlistEntry }): ReactElement {
  const studentName = useStudentName(entry.studentId);
  // A repeated join can return an entry that has its offer already, and so has no position.
  const position = entry.position ?? 1;

  return (
    <SuccessMessage
      title="On the waitlist"
      message={`${studentName} is number ${position} in line. We’ll tell you as soon as a place is yours to accept.`}
    />
  );
}
