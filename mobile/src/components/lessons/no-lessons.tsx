import type { ReactElement } from "react";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section-label";
import type { LessonPeriod } from "@/hooks/use-lessons";

import { useBookingsAction, useNewLessonAction } from "./use-lesson-actions";

interface NoLessonsProps {
  period: LessonPeriod;
  studentName: string;
}

export function NoLessons({ period, studentName }: NoLessonsProps): ReactElement {
  const actions = { action: useNewLessonAction(), secondaryAction: useBookingsAction() };

  return period === "upcoming" ? (
    <EmptyState
      illustration="calendar"
      title="No upcoming lessons"
      message={`${studentName}’s next lesson and its meeting point will appear here.`}
      {...actions}
    />
  ) : (
    <EmptyState
      title="No completed lessons yet"
      message={`${studentName}’s past lessons and evaluations will appear here.`}
      {...actions}
    />
  );
}

/** Follows the next lesson's card when that is the only upcoming lesson. */
export function NoLaterLessons(): ReactElement {
  const { label, onPress } = useNewLessonAction();
  const bookingsAction = useBookingsAction();

  return (
    <>
      <SectionLabel title="After that" action={bookingsAction} />
      <Card variant="rows">
        <ListRow
          leading={<IconTile icon={CalendarPlus} tone="primary" />}
          title={label}
          subtitle="Nothing else is booked yet"
          onPress={onPress}
        />
      </Card>
    </>
  );
}
