import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { DateTile } from "@/components/ui/date-tile";
import { Pressable } from "@/components/ui/pressable";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import { formatDate, formatTimeRange } from "@/lib/format-datetime";
import { joinDetails, joinLabel } from "@/lib/text";
import type { Booking } from "@/types/api";

import { BOOKING_STATE_BADGES, DISCIPLINE_LABELS } from "./lesson-labels";
import { openLesson } from "./open-lesson";

interface LessonRowProps {
  booking: Booking;
  /** For a list that spans students. */
  studentName?: string;
  /** Replaces the date tile. */
  leading?: ReactNode;
}

export function LessonRow({ booking, studentName, leading }: LessonRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  const { slot, cancellation } = booking;
  const badge = BOOKING_STATE_BADGES[booking.state];
  const timeRange = formatTimeRange(slot.start, slot.end);
  const details = [DISCIPLINE_LABELS[slot.discipline], slot.instructorFirstName];
  const label = joinLabel([
    studentName,
    slot.title,
    formatDate(slot.start, "weekdayLong"),
    timeRange,
    ...details,
    slot.meetingPoint,
    badge.label,
    cancellation?.reason,
  ]);

  return (
    <Pressable
      role="button"
      label={label}
      onPress={() => openLesson(booking.id)}
      className="flex-row items-center gap-3 py-3"
    >
      {leading ?? <DateTile date={slot.start} />}
      <View className="flex-1 gap-px">
        <Text variant="rowTitle">{joinDetails([studentName, timeRange])}</Text>
        <Text variant="secondary" tone="muted">
          {joinDetails(details)}
        </Text>
        <Text variant="secondary" tone="muted">
          {slot.meetingPoint}
        </Text>
        {cancellation?.reason ? (
          <Text variant="secondary" tone="danger" numberOfLines={2}>
            {cancellation.reason}
          </Text>
        ) : null}
        {isNarrow && <StatusBadge {...badge} className="mt-1 self-start" />}
      </View>
      {!isNarrow && <StatusBadge {...badge} />}
    </Pressable>
  );
}
