import "./global.css";

import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme } from "nativewind";
import { type ReactElement, useEffect, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";

import type { ThemePreference } from "./palette";
import { ThemeContext, themes } from "./theme-context";

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = themes[preference === "system" ? systemScheme : preference];

  // The keyboard, pickers and other system UI follow the native scheme.
  useEffect(() => {
    colorScheme.set(preference);
  }, [preference]);

  // The native root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  // On iOS, a stack's own background shows around a screen while it slides or fades.
  const baseTheme = theme.scheme === "dark" ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background: theme.colors.background };

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-background" style={theme.variables}>
        <NavigationThemeProvider value={{ ...baseTheme, colors }}>
          {children}
        </NavigationThemeProvider>
      </View>
    </ThemeContext>
  );
}
