import { QueryClientProvider } from "@tanstack/react-query";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastHost } from "@/components/ui/toast";
import { useAppearance } from "@/hooks/use-appearance";
import { useServices } from "@/hooks/use-services";
import { ThemeProvider } from "@/theme/theme-provider";

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { queryClient } = useServices();
  const { preference } = useAppearance();
  useEffect(() => hideSplashScreen(), []);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>
          <ThemeProvider preference={preference}>
            {children}
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
