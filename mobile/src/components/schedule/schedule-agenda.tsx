import type { ReactElement } from "react";
import { View } from "react-native";

import { useNewLessonAction } from "@/components/lessons/use-lesson-actions";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionLabel } from "@/components/ui/section-label";
import { getLocalDate, listDates } from "@/lib/datetime";
import { formatDate } from "@/lib/format-datetime";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import type { Booking } from "@/types/api";

import { ScheduleDay } from "./schedule-day";
import type { SchedulePeriod } from "./schedule-period";

interface ScheduleAgendaProps {
  /** The whole schedule, by start time. */
  lessons: Booking[];
  period: SchedulePeriod;
  today: string;
  onSelectDate: (date: string) => void;
}

export function ScheduleAgenda(props: ScheduleAgendaProps): ReactElement | ReactElement[] {
  const { lessons, period, today } = props;
  const days = listDates(period.from, period.to)
    .map((date) => ({
      date,
      lessons: lessons.filter(({ slot }) => getLocalDate(slot.start) === date),
    }))
    .filter((day) => day.lessons.length > 0);

  if (days.length === 0) return <EmptyPeriod {...props} />;
  return days.map((day) => (
    <View key={day.date}>
      <SectionLabel
        title={
          period.unit === "day"
            ? formatCount(day.lessons.length, "lesson")
            : joinDetails([day.date === today && "Today", formatDate(day.date, "weekdayLong")])
        }
      />
      <ScheduleDay lessons={day.lessons} />
    </View>
  ));
}

function EmptyPeriod({ lessons, period, onSelectDate }: ScheduleAgendaProps): ReactElement {
  const newLessonAction = useNewLessonAction();
  const nextDate = lessons
    .filter(({ state }) => state !== "Cancelled")
    .map(({ slot }) => getLocalDate(slot.start))
    .find((date) => date > period.to);

  return (
    <EmptyState
      illustration="calendar"
      title={`A free ${period.unit}`}
      message={
        nextDate
          ? `The next lesson is on ${formatDate(nextDate, "weekdayLong")}.`
          : "Nobody has a lesson coming up."
      }
      action={
        nextDate
          ? { label: "Show next lesson", onPress: () => onSelectDate(nextDate) }
          : newLessonAction
      }
    />
  );
}
