import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { useTheme } from "@/theme/theme-context";
import { tones, type Tone } from "@/theme/tones";

interface TintedViewProps extends ViewProps {
  tone: Tone;
}

/** A view whose background is the tint of `tone`. */
export function TintedView({ tone, style, ...props }: TintedViewProps): ReactElement {
  const { colors } = useTheme();

  return <View style={[{ backgroundColor: colors[tones[tone].tint] }, style]} {...props} />;
}
