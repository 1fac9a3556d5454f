import type { ReactElement } from "react";
import { View } from "react-native";

import { formatDate } from "@/lib/format-datetime";

import { Text } from "./text";

interface DateTileProps {
  /** An ISO date or datetime. */
  date: string;
}

/** Its row is the accessibility element, because TalkBack would stop on a nested one too. */
export function DateTile({ date }: DateTileProps): ReactElement {
  return (
    <View className="min-h-12 min-w-12 items-center justify-center rounded-input bg-background p-1">
      <Text variant="tab" weight="bold" tone="muted" className="uppercase">
        {formatDate(date, "weekday")}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3} className="-mb-0.5 -mt-px">
        {formatDate(date, "day")}
      </Text>
    </View>
  );
}
