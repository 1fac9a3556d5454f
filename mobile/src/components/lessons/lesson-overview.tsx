import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { InlineNotice } from "@/components/ui/inline-notice";
import { SectionLabel } from "@/components/ui/section-label";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { isCancellable } from "@/hooks/use-cancel-booking";
import { hasEnded } from "@/hooks/use-lessons";
import { useToday } from "@/hooks/use-today";
import { formatRelativeDate, formatTimeRange } from "@/lib/format-datetime";
import { joinDetails } from "@/lib/text";
import type { Booking } from "@/types/api";

import { CancelDeadlineRow } from "./cancel-deadline-row";
import { CancellationNotice } from "./cancellation-notice";
import { ChargeRow } from "./charge-row";
import { EvaluationCard } from "./evaluation-card";
import { LessonFacts } from "./lesson-facts";
import { BOOKING_STATE_BADGES } from "./lesson-labels";

interface LessonOverviewProps {
  booking: Booking;
  now: number;
}

export function LessonOverview({ booking, now }: LessonOverviewProps): ReactElement {
  const { slot, state, evaluation, cancellation } = booking;
  const date = formatRelativeDate(slot.start, useToday(), "weekdayShortWithYear");
  const isCompleted = hasEnded(booking, now);
  const awaitsEvaluation =
    isCompleted && !evaluation && (state === "Booked" || state === "Attended");

  return (
    <View>
      <View className="gap-3">
        <View className="gap-0.5">
          <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2 gap-y-1">
            <Text role="heading" variant="title" className="shrink">
              {slot.title}
            </Text>
            <StatusBadge {...BOOKING_STATE_BADGES[state]} />
          </View>
          <Text weight="medium">{joinDetails([date, formatTimeRange(slot.start, slot.end)])}</Text>
        </View>
        {cancellation && <CancellationNotice cancellation={cancellation} charge={booking.charge} />}
        {evaluation && (
          <EvaluationCard evaluation={evaluation} instructorName={slot.instructorFirstName} />
        )}
        {awaitsEvaluation && (
          <InlineNotice
            title="No evaluation yet"
            message={`If ${slot.instructorFirstName} writes one, it will appear here.`}
          />
        )}
      </View>
      <SectionLabel title="About this lesson" />
      <LessonFacts slot={slot} />
      <SectionLabel title="Booking" />
      <Card variant="rows">
        {state === "Booked" && !isCompleted && (
          <CancelDeadlineRow
            deadline={booking.cancelDeadline}
            isOpen={isCancellable(booking, now)}
          />
        )}
        <ChargeRow booking={booking} />
      </Card>
    </View>
  );
}
