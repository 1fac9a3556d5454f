import { transparentize } from "color2k";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/theme-context";

interface EdgeFadeProps {
  /** The parent's background. */
  color: "background" | "card";
  height: number;
}

/** Fades out the content that scrolls behind its parent's top edge. */
export function EdgeFade({ color, height }: EdgeFadeProps): ReactElement {
  const opaqueColor = useTheme().colors[color];
  return (
    <View className="pointer-events-none absolute inset-x-0" style={{ top: -height, height }}>
      <LinearGradient
        colors={[transparentize(opaqueColor, 1), opaqueColor]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
