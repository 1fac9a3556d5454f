import type { ReactElement } from "react";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { addDays, DAYS_PER_WEEK } from "@/lib/datetime";
import { joinLabel } from "@/lib/text";

import type { SchedulePeriod } from "./schedule-period";

interface PeriodNavigatorProps {
  period: SchedulePeriod;
  minDate: string;
  /** Receives the first date of the adjacent period. */
  onChange: (date: string) => void;
}

export function PeriodNavigator({ period, minDate, onChange }: PeriodNavigatorProps): ReactElement {
  const { unit, from, title, subtitle } = period;
  const dayCount = unit === "day" ? 1 : DAYS_PER_WEEK;
  const label = joinLabel([title, subtitle]);
  useAnnouncement(label);

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={`Previous ${unit}`}
        disabled={from <= minDate}
        onPress={() => onChange(addDays(from, -dayCount))}
      />
      <View accessible role="heading" aria-label={label} className="flex-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" tone="muted" className="text-center">
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={`Next ${unit}`}
        onPress={() => onChange(addDays(from, dayCount))}
      />
    </View>
  );
}
