import { type ReactElement, useState } from "react";

import { DataScreen } from "@/components/query/data-screen";
import { QueryState } from "@/components/query/query-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { Skeleton } from "@/components/ui/skeleton";
import { useBooking } from "@/hooks/use-bookings";
import { hasEnded } from "@/hooks/use-lessons";
import { useStudentName } from "@/hooks/use-student-name";
import { useNow } from "@/hooks/use-now";
import { hasErrorCode } from "@/services/api/api-error";

import { CancelSheet } from "./cancel-sheet";
import { LessonFooter } from "./lesson-footer";
import { LessonOverview } from "./lesson-overview";

const SKELETON = (
  <>
    <Skeleton className="h-8 w-3/5" />
    <Skeleton className="mt-2 h-4 w-1/2" />
    <ListSkeleton rowCount={3} />
  </>
);

export function LessonDetail({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const now = useNow();
  const [isCancelSheetVisible, setIsCancelSheetVisible] = useState(false);
  const booking = hasErrorCode(query.error, "not_found") ? undefined : query.data;
  const studentName = useStudentName(booking?.studentId ?? "");

  const footer = booking && !hasEnded(booking, now) && (
    <LessonFooter
      booking={booking}
      studentName={studentName}
      now={now}
      onCancel={() => setIsCancelSheetVisible(true)}
    />
  );

  return (
    <>
      <DataScreen title={studentName ? `${studentName}’s lesson` : "Lesson"} footer={footer}>
        <QueryState query={query} skeleton={SKELETON}>
          {(data) => <LessonOverview booking={data} now={now} />}
        </QueryState>
      </DataScreen>
      {booking && (
        <CancelSheet
          booking={booking}
          visible={isCancelSheetVisible}
          onClose={() => setIsCancelSheetVisible(false)}
        />
      )}
    </>
  );
}
