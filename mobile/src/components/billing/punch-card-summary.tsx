import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { GradientCard } from "@/components/ui/gradient-card";
import { IconText } from "@/components/ui/icon-text";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import { useStudentName } from "@/hooks/use-student-name";
import { formatCount } from "@/lib/plural";
import { joinDetails } from "@/lib/text";
import type { PunchCard } from "@/types/api";

import { CreditDots } from "./credit-dots";
import { formatExpiry, getPunchCardBadge } from "./punch-card-labels";

/** A gradient card while the credits can be spent, and a plain one afterwards. */
export function PunchCardSummary({ card }: { card: PunchCard }): ReactElement {
  const studentName = useStudentName(card.studentId);
  const isNarrow = useIsNarrow();
  const isActive = card.state === "Active";
  const content = (
    <View className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" tone="muted" className="max-w-[75%] shrink">
            {joinDetails([card.name, studentName])}
          </Text>
          {!isActive && <StatusBadge {...getPunchCardBadge(card)} />}
        </View>
        <Text variant="figure" tone="muted">
          {card.creditsLeft}
          <Text
            variant="rowTitle"
            weight="medium"
            tone="muted"
            style={{ letterSpacing: 0, lineHeight: undefined }}
          >
            {` of ${formatCount(card.total, "credit")} left`}
          </Text>
        </Text>
      </View>
      {isActive && <CreditDots creditsLeft={card.creditsLeft} total={card.total} />}
      <IconText icon={CalendarClock} weight="medium" tone="muted" className="w-4/5">
        {formatExpiry(card, isNarrow ? "shortWithYear" : "longWithYear")}
      </IconText>
    </View>
  );
  return isActive ? (
    <GradientCard mountains="small">{content}</GradientCard>
  ) : (
    <Card>{content}</Card>
  );
}
