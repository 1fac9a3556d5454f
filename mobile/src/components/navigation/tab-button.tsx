import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { CountBadge } from "@/components/ui/count-badge";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";

const MAX_FONT_SCALE = 1.2;
/** The narrowest window, at a font scale of 1, in which five full labels fit. */
const FULL_LABELS_MIN_WIDTH = 350;

export interface TabAppearance {
  label: string;
  shortLabel?: string;
  icon: LucideIcon;
}

interface TabButtonProps extends TabAppearance {
  selected: boolean;
  unreadCount: number;
  onPress: () => void;
}

export function TabButton({
  label,
  shortLabel = label,
  icon,
  selected,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / Math.min(fontScale, MAX_FONT_SCALE) < FULL_LABELS_MIN_WIDTH;
  const tone = selected ? "primary" : "muted";
  return (
    <Pressable
      role="tab"
      label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      selected={selected}
      onPress={onPress}
      className="min-w-11 grow items-center justify-center gap-0.5"
    >
      <View>
        <Icon icon={icon} size={24} tone={tone} />
        <View className="absolute -top-1.5 left-3.5">
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <Text
        variant="tab"
        tone={tone}
        weight={selected ? "bold" : "medium"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {isNarrow ? shortLabel : label}
      </Text>
    </Pressable>
  );
}
