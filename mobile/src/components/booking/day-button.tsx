import { clsx } from "clsx";
import type { ReactElement } from "react";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { formatDate } from "@/lib/format-datetime";
import { formatCount } from "@/lib/plural";
import { joinLabel } from "@/lib/text";
import type { SlotDay } from "@/types/api";

export const DAY_BUTTON_WIDTH = 47;

const APPEARANCES = {
  selected: { surface: "border-transparent bg-solid", weekdayTone: "onSolid", dayTone: "onSolid" },
  available: { surface: "border-border bg-card", weekdayTone: "muted", dayTone: "default" },
  empty: { surface: "border-transparent bg-transparent", weekdayTone: "muted", dayTone: "muted" },
} as const;

interface DayButtonProps extends SlotDay {
  selected: boolean;
  onPress: () => void;
}

export function DayButton({ date, slotCount, selected, onPress }: DayButtonProps): ReactElement {
  const isEmpty = slotCount === 0;
  const unselectedAppearance = isEmpty ? APPEARANCES.empty : APPEARANCES.available;
  const { surface, weekdayTone, dayTone } = selected ? APPEARANCES.selected : unselectedAppearance;

  return (
    <Pressable
      role="button"
      label={joinLabel([formatDate(date, "weekdayLong"), formatCount(slotCount, "lesson")])}
      selected={selected}
      disabled={isEmpty}
      onPress={onPress}
      className={clsx("min-h-14 items-center justify-center rounded-input border py-1", surface)}
      style={{ width: DAY_BUTTON_WIDTH }}
    >
      <Text variant="tab" weight="bold" tone={weekdayTone} className="uppercase">
        {formatDate(date, "weekday")}
      </Text>
      <Text
        variant="heading"
        weight={isEmpty ? "regular" : "bold"}
        tone={dayTone}
        maxFontSizeMultiplier={1.3}
        className="-mb-0.5"
      >
        {formatDate(date, "day")}
      </Text>
    </Pressable>
  );
}
