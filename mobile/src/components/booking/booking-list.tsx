import type { ReactElement } from "react";

import { LessonRow } from "@/components/lessons/lesson-row";
import { useNewLessonAction } from "@/components/lessons/use-lesson-actions";
import { PagedList } from "@/components/query/paged-list";
import { CardRow } from "@/components/ui/card-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SectionLabel } from "@/components/ui/section-label";
import { groupIntoSections } from "@/components/ui/section-rows";
import { useBookings } from "@/hooks/use-bookings";
import { formatDate } from "@/lib/format-datetime";
import type { Student } from "@/types/api";

/** The student's bookings in every state, latest first. */
export function BookingList({ student }: { student: Student }): ReactElement {
  const query = useBookings(student.id, "all");
  const newLessonAction = useNewLessonAction();

  return (
    <PagedList
      screenType="detail"
      query={query}
      data={groupIntoSections(query.data ?? [], ({ slot }) => formatDate(slot.start, "month"))}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === "label" ? (
          <SectionLabel title={row.title} />
        ) : (
          <CardRow position={row.position}>
            <LessonRow booking={row.item} />
          </CardRow>
        )
      }
      skeleton={<ListSkeleton rowCount={5} />}
      empty={
        <EmptyState
          illustration="calendar"
          title="No bookings yet"
          message={`${student.firstName}’s booked, attended and cancelled lessons will appear here.`}
          action={newLessonAction}
        />
      }
    />
  );
}
