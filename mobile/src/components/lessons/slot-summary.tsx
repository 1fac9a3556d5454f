import type { ReactElement } from "react";
import { View } from "react-native";

import { DateTile } from "@/components/ui/date-tile";
import { Text } from "@/components/ui/text";
import { formatDate, formatTimeRange } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { Slot } from "@/types/api";

import { DISCIPLINE_LABELS } from "./lesson-labels";

/** Identifies the lesson that a sheet is about. */
export function SlotSummary({ slot }: { slot: Slot }): ReactElement {
  const details = [
    formatDate(slot.start, "short"),
    DISCIPLINE_LABELS[slot.discipline],
    slot.levelName,
    slot.instructorFirstName,
  ];

  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <DateTile date={slot.start} />
      <View className="flex-1 gap-px">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="rowTitle" className="shrink">
            {slot.title}
          </Text>
          <Text variant="rowTitle" className="shrink">
            {formatTimeRange(slot.start, slot.end)}
          </Text>
        </View>
        <Text variant="secondary" tone="muted">
          {joinDetails(details)}
        </Text>
        <Text variant="secondary" tone="muted">
          {slot.meetingPoint}
        </Text>
      </View>
    </View>
  );
}
