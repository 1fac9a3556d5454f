import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";

import { formatDate } from "@/lib/format-datetime";

import { useCalendarOptions, type DaySelection } from "./calendar-context";
import { Pressable } from "./pressable";
import { Text } from "./text";

const RANGE_BAND_CLASSES: Partial<Record<DaySelection, string>> = {
  start: "left-1/2 right-0",
  inside: "left-0 right-0",
  end: "left-0 right-1/2",
};

export function CalendarDay({ date: day }: { date?: DateData }): ReactElement | null {
  const { minDate, maxDate, getSelection, onSelect } = useCalendarOptions();
  if (!day) return null;

  const date = day.dateString;
  const selection = getSelection(date);
  const isDisabled = date < minDate || (maxDate !== undefined && date > maxDate);
  const isFilled = selection !== "none" && selection !== "inside";
  const bandClass = RANGE_BAND_CLASSES[selection];

  return (
    <Pressable
      role="button"
      label={formatDate(date, "weekdayLong")}
      selected={selection !== "none"}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className={clsx("h-11 items-center justify-center self-stretch", isDisabled && "opacity-30")}
    >
      {bandClass ? (
        <View className={clsx("absolute inset-y-0.5 bg-primary-tint", bandClass)} />
      ) : null}
      {isFilled && <View className="absolute h-10 w-10 rounded-full bg-solid" />}
      <Text
        weight={isFilled ? "bold" : "medium"}
        tone={isFilled ? "onSolid" : "default"}
        maxFontSizeMultiplier={1.5}
      >
        {day.day}
      </Text>
    </Pressable>
  );
}
