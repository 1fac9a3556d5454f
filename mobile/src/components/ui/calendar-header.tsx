import type { ReactElement } from "react";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { formatDate } from "@/lib/format-datetime";

import { useCalendarOptions } from "./calendar-context";
import { IconButton } from "./icon-button";
import { Text } from "./text";

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

interface CalendarHeaderProps {
  /** The displayed month, as the library's XDate. */
  month: { toString: (format: string) => string };
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactElement {
  const { minDate, maxDate } = useCalendarOptions();
  const yearMonth = month.toString("yyyy-MM");

  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          label="Previous month"
          disabled={minDate.startsWith(yearMonth)}
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="rowTitle" className="flex-1 text-center">
          {formatDate(`${yearMonth}-01`, "month")}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label="Next month"
          disabled={maxDate?.startsWith(yearMonth)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="tab"
            weight="bold"
            tone="muted"
            className="flex-1 text-center uppercase"
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}
