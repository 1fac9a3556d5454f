import { Stack } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import { useTheme } from "@/theme/theme-context";

interface AppStackProps extends Pick<ComponentProps<typeof Stack>, "screenLayout" | "children"> {
  animation?: "default" | "fade";
}

/** Every screen draws its own header. */
export function AppStack({ animation = "default", ...stackProps }: AppStackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      {...stackProps}
      screenOptions={{
        animation,
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
