import { type ReactElement, useState } from "react";
import { FlatList, View } from "react-native";

import { Skeleton } from "@/components/ui/skeleton";
import { addDays, type DateRange, DAYS_PER_WEEK, listDates } from "@/lib/datetime";
import { PAGE_PADDING } from "@/theme/layout";
import type { SlotDay } from "@/types/api";

import { DAY_BUTTON_WIDTH, DayButton } from "./day-button";

const DAY_GAP = 4;
const ITEM_WIDTH = DAY_BUTTON_WIDTH + DAY_GAP;

interface DayStripProps {
  /** Without a range, the strip spans `days` and at least a week. */
  range: Partial<DateRange>;
  days: SlotDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ range, days, selectedDate, onSelect }: DayStripProps): ReactElement {
  const slotCounts = new Map(days.map(({ date, slotCount }) => [date, slotCount]));
  const firstDate = range.from ?? days[0]?.date ?? selectedDate;
  const minLastDate = addDays(firstDate, DAYS_PER_WEEK - 1);
  const lastDate = range.to ?? days.findLast(({ date }) => date > minLastDate)?.date ?? minLastDate;
  const dates = listDates(firstDate, lastDate);
  // The strip mounts again after a student switch, and must show the day that stayed selected.
  const [initialIndex] = useState(selectedDate === days[0]?.date ? 0 : dates.indexOf(selectedDate));

  return (
    <FlatList
      horizontal
      data={dates}
      initialScrollIndex={Math.min(initialIndex, dates.length - 1)}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      keyExtractor={(date) => date}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: DAY_GAP, paddingHorizontal: PAGE_PADDING }}
      renderItem={({ item: date }) => (
        <DayButton
          date={date}
          slotCount={slotCounts.get(date) ?? 0}
          selected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      )}
    />
  );
}

export function DayStripSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-1 px-page">
      {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
        <Skeleton key={index} radius="input" className="h-14 flex-1" />
      ))}
    </View>
  );
}
