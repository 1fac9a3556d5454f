import { clsx } from "clsx";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { type ColorScheme, palettes, type ThemePreference } from "@/theme/palette";

export const APPEARANCE_LABELS: Record<ThemePreference, string> = {
  system: "System",
  light: "Light",
  dark: "Dark",
};

const THUMBNAIL_ROW_OFFSETS = [72, 96];

interface AppearanceOptionProps {
  preference: ThemePreference;
  selected: boolean;
  onPress: () => void;
}

export function AppearanceOption({
  preference,
  selected,
  onPress,
}: AppearanceOptionProps): ReactElement {
  const label = APPEARANCE_LABELS[preference];
  const isSystem = preference === "system";
  return (
    <Pressable
      role="radio"
      label={label}
      checked={selected}
      onPress={onPress}
      className="flex-1 items-center gap-2"
    >
      <View
        className={clsx(
          "aspect-[3/5] w-full flex-row overflow-hidden rounded-input border-2",
          selected ? "border-accent" : "border-border",
        )}
      >
        <ThumbnailHalf side="left" scheme={isSystem ? "light" : preference} />
        <ThumbnailHalf side="right" scheme={isSystem ? "dark" : preference} />
      </View>
      <Text weight={selected ? "bold" : "medium"} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Icon
        icon={selected ? CircleCheck : Circle}
        size={24}
        tone={selected ? "primary" : "muted"}
      />
    </Pressable>
  );
}

/** One half of a 90 by 150 drawing of the Lessons screen. */
function ThumbnailHalf({
  side,
  scheme,
}: {
  side: "left" | "right";
  scheme: ColorScheme;
}): ReactElement {
  const colors = palettes[scheme];
  return (
    <Svg
      width="50%"
      height="100%"
      viewBox={side === "left" ? "0 0 45 150" : "45 0 45 150"}
      preserveAspectRatio="none"
    >
      <Rect width={90} height={150} fill={colors.background} />
      <Rect width={90} height={20} fill={colors.card} />
      <Rect x={8} y={8} width={30} height={5} rx={2.5} fill={colors.muted} />
      <Rect x={8} y={28} width={74} height={36} rx={7} fill={colors.solid} />
      <Rect x={15} y={37} width={36} height={6} rx={3} fill={colors.onSolid} />
      <Rect x={15} y={48} width={22} height={4} rx={2} fill={colors.onSolid} opacity={0.6} />
      {THUMBNAIL_ROW_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(8 ${offset})`}>
          <Rect width={74} height={19} rx={6} fill={colors.card} />
          <Rect x={5} y={4.5} width={10} height={10} rx={3} fill={colors.fill} />
          <Rect x={20} y={7.5} width={42} height={4} rx={2} fill={colors.graphic} />
        </G>
      ))}
      <Rect x={8} y={130} width={74} height={13} rx={6.5} fill={colors.card} />
    </Svg>
  );
}
