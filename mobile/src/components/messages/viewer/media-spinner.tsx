import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { useTheme } from "@/theme/theme-context";

export function MediaSpinner(): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <ActivityIndicator aria-label="Loading" size="large" color={colors.foreground} />
    </View>
  );
}
