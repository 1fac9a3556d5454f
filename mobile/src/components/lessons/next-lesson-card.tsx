import type { ReactElement } from "react";
import MapPin from "lucide-react-native/icons/map-pin";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import { GradientCard } from "@/components/ui/gradient-card";
import { IconText } from "@/components/ui/icon-text";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { useToday } from "@/hooks/use-today";
import { formatDuration, formatRelativeDate, formatTime } from "@/lib/format-datetime";
import { joinDetails, joinLabel } from "@/lib/text";
import type { Booking } from "@/types/api";

import { BOOKING_STATE_BADGES, DISCIPLINE_LABELS } from "./lesson-labels";
import { openLesson } from "./open-lesson";

const MAX_SHORT_LINE_LENGTH = 26;

export function NextLessonCard({ booking }: { booking: Booking }): ReactElement {
  const { slot } = booking;
  const today = useToday();
  const hasStarted = Date.parse(slot.start) <= useNow();
  const status = [
    hasStarted ? "Current lesson" : "Next lesson",
    BOOKING_STATE_BADGES[booking.state].label,
  ];
  const time = hasStarted
    ? `Now, until ${formatTime(slot.end)}`
    : `${formatRelativeDate(slot.start, today)}, ${formatTime(slot.start)}`;
  const details = [
    DISCIPLINE_LABELS[slot.discipline],
    slot.title,
    formatDuration(slot.start, slot.end),
  ];
  const instructor = `with ${slot.instructorFirstName}`;
  const hasLongLine = [joinDetails(details), slot.meetingPoint, instructor].some(
    (line) => line.length > MAX_SHORT_LINE_LENGTH,
  );

  return (
    <Pressable
      role="button"
      label={joinLabel([...status, time, ...details, slot.meetingPoint, instructor])}
      onPress={() => openLesson(booking.id)}
    >
      <GradientCard wideText={hasLongLine}>
        <Text variant="label">{joinDetails(status)}</Text>
        <Text variant="title" className="mt-1">
          {time}
        </Text>
        {/* Small text stays on the dark side of the gradient. */}
        <View className="w-4/5">
          <Text weight="medium">{joinDetails(details)}</Text>
          <IconText icon={MapPin} className="mt-3.5">
            {slot.meetingPoint}
          </IconText>
          <IconText icon={UserRound} className="mt-0.5">
            {instructor}
          </IconText>
        </View>
      </GradientCard>
    </Pressable>
  );
}
