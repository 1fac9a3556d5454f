import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useTabBarLayout } from "@/components/ui/use-tab-bar-layout";
import { useMe } from "@/hooks/use-me";
import { formatCount } from "@/lib/plural";
import type { BookingLine } from "@/services/booking/basket";
import { useTheme } from "@/theme/theme-context";

import { formatStudentNames } from "./student-groups";

const TAB_BAR_GAP = 8;

interface BasketBarProps {
  lines: BookingLine[];
  onReview: () => void;
  onHeightChange: (height: number) => void;
}

export function BasketBar({ lines, onReview, onHeightChange }: BasketBarProps): ReactElement {
  const { students } = useMe();
  const { shadows } = useTheme();
  const { clearance } = useTabBarLayout();
  const title = `${formatCount(lines.length, "lesson")} to book`;
  useAnnouncement(title);

  return (
    <View
      className="absolute inset-x-3.5 flex-row items-center gap-3 rounded-tab-bar border border-primary bg-primary-tint py-2 pl-5 pr-2"
      style={[shadows.floating, { bottom: clearance + TAB_BAR_GAP }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height + TAB_BAR_GAP)}
    >
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {lines.length === 1
            ? "Tap others to add them"
            : `For ${formatStudentNames(lines, students)}`}
        </Text>
      </View>
      <Button size="small" label="Review" onPress={onReview} />
    </View>
  );
}
