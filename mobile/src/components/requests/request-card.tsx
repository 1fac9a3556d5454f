import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { View } from "react-native";

import { openLesson } from "@/components/lessons/open-lesson";
import { Card } from "@/components/ui/card";
import { CardFooter } from "@/components/ui/card-footer";
import { IconText } from "@/components/ui/icon-text";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { useWriteDisabledReason } from "@/hooks/use-connection";
import { formatDate } from "@/lib/format-datetime";
import type { LessonRequest } from "@/types/api";

import { formatDateList, REQUEST_STATE_TONES, REQUEST_TITLES } from "./request-labels";

interface RequestCardProps {
  request: LessonRequest;
  onWithdraw: () => void;
}

export function RequestCard({ request, onWithdraw }: RequestCardProps): ReactElement {
  const { state, note, bookingId, declineReason } = request;
  const offlineReason = useWriteDisabledReason("withdraw");
  const footerProps =
    state === "Pending"
      ? { action: { label: "Withdraw", onPress: onWithdraw }, disabledReason: offlineReason }
      : {
          action: bookingId ? { label: "View lesson", onPress: () => openLesson(bookingId) } : null,
        };

  return (
    <Card variant="rows" className="mb-3">
      <View accessible className="gap-1.5 py-3.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="rowTitle">{REQUEST_TITLES[request.discipline]}</Text>
          <StatusBadge label={state} tone={REQUEST_STATE_TONES[state]} />
        </View>
        <IconText icon={CalendarDays}>{formatDateList(request.preferredDates)}</IconText>
        {note ? <Text tone="muted">{note}</Text> : null}
        {declineReason ? (
          <Card variant="inset" className="mt-1 gap-1">
            <Text variant="label" tone="muted">
              The center’s answer
            </Text>
            <Text>{declineReason}</Text>
          </Card>
        ) : null}
      </View>
      <CardFooter {...footerProps}>
        <Text variant="secondary" tone="muted">
          Sent {formatDate(request.createdAt, "shortWithYear")}
        </Text>
      </CardFooter>
    </Card>
  );
}
