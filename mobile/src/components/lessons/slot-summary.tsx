import type { ReactElement } from "react";
import { View } from "react-native";

import { DateTile } from "@/components/ui/date-tile";
import { ListRow } from "@/components/ui/list-row";
import { formatDate, formatTimeRange } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { Slot } from "@/types/api";

import { DISCIPLINE_LABELS } from "./lesson-labels";

/** Identifies the lesson that a sheet is about. */
export function SlotSummary({ slot }: { slot: Slot }): ReactElement {
  return (
    <View accessible>
      <ListRow
        leading={<DateTile date={slot.start} />}
        title={joinDetails([slot.title, formatTimeRange(slot.start, slot.end)])}
        subtitle={[
          joinDetails([
            formatDate(slot.start, "short"),
            DISCIPLINE_LABELS[slot.discipline],
            slot.levelName,
            slot.instructorFirstName,
          ]),
          slot.meetingPoint,
        ]}
      />
    </View>
  );
}
