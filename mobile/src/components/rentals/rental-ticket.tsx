import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { GradientCard } from "@/components/ui/gradient-card";
import { Text } from "@/components/ui/text";
import { useIsNarrow } from "@/components/ui/use-is-narrow";
import { useCenter } from "@/hooks/use-me";
import { useStudentName } from "@/hooks/use-student-name";
import { formatDate } from "@/lib/format-datetime";
import { useTheme } from "@/theme/theme-context";
import type { RentalCard } from "@/types/api";

import { EndedRental } from "./ended-rental";
import { RentalCode } from "./rental-code";
import { hasRentalEnded } from "./rental-state";

export function RentalTicket({ card }: { card: RentalCard }): ReactElement {
  const center = useCenter();
  const studentName = useStudentName(card.studentId);
  const isNarrow = useIsNarrow();
  const { colors, shadows } = useTheme();
  return (
    <View className="rounded-card bg-card" style={shadows.card}>
      <GradientCard brandColor={center.brandColor} mountains="small" attached>
        <Text variant="label" className={isNarrow ? "mb-2" : "mb-5"}>
          {center.name}
        </Text>
        <Text role="heading" variant={isNarrow ? "heading" : "title"}>
          {card.item}
        </Text>
        <Text weight="medium">{studentName}</Text>
      </GradientCard>
      <View className="flex-row justify-between gap-3 px-[18px] py-4">
        <ValidityDate label="Valid from" date={card.validFrom} />
        <ValidityDate label="Valid to" date={card.validTo} className="text-right" />
      </View>
      {/* iOS cannot dash a border that is set on one side only. */}
      <Svg aria-hidden width="100%" height={2}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray={[6, 4]}
        />
      </Svg>
      <View className="items-center gap-2 px-4 pb-6 pt-4">
        {hasRentalEnded(card) ? (
          <EndedRental card={card} />
        ) : (
          <>
            <RentalCode code={card.code} />
            <Text variant="secondary" tone="muted" className="text-center">
              {describeUsage(card)}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

function ValidityDate({
  label,
  date,
  className,
}: {
  label: string;
  date: string;
  className?: string;
}): ReactElement {
  return (
    <View accessible className="shrink">
      <Text variant="secondary" tone="muted" className={className}>
        {label}
      </Text>
      <Text variant="rowTitle" className={className}>
        {formatDate(date, "shortWithYear")}
      </Text>
    </View>
  );
}

function describeUsage({ state, validFrom }: RentalCard): string {
  const start = state === "Upcoming" ? ` from ${formatDate(validFrom, "long")}` : "";
  return `Show this at the rental desk${start}. Works\u00a0offline.`;
}
