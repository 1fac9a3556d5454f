import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { QueryState } from "@/components/query/query-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useSchedule } from "@/hooks/use-lessons";
import { useToday } from "@/hooks/use-today";
import { getWeekStart } from "@/lib/datetime";

import { PeriodNavigator } from "./period-navigator";
import { ScheduleAgenda } from "./schedule-agenda";
import { getSchedulePeriod, type ScheduleUnit } from "./schedule-period";

const UNIT_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
] as const;

export function FamilySchedule(): ReactElement {
  const query = useSchedule();
  const today = useToday();
  const [unit, setUnit] = useState<ScheduleUnit>("day");
  // Null follows today, so a screen left open overnight shows the new day.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const period = getSchedulePeriod(unit, selectedDate ?? today, today);

  return (
    <>
      <View className="gap-4">
        <SegmentedControl options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
        <PeriodNavigator period={period} minDate={getWeekStart(today)} onChange={setSelectedDate} />
      </View>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(lessons) => (
          <ScheduleAgenda
            lessons={lessons}
            period={period}
            today={today}
            onSelectDate={setSelectedDate}
          />
        )}
      </QueryState>
    </>
  );
}
