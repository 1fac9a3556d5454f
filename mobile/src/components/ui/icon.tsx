import type { ReactElement } from "react";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useTextColor } from "@/theme/text-color";
import type { TextTone } from "@/theme/tones";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: TextTone;
  strokeWidth?: number;
  className?: string;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = "default",
  strokeWidth = 2,
  className,
}: IconProps): ReactElement {
  const color = useTextColor(tone);

  return (
    <View aria-hidden className={className}>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
