import { vars } from "nativewind";
import { createContext, use } from "react";
import type { ViewStyle } from "react-native";

import { getVariableName, palettes, type ColorScheme, type Palette } from "./palette";
import { shadows, type Shadows } from "./shadows";

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  shadows: Shadows;
  /** The style that defines the palette's CSS variables for a view's descendants. */
  variables: ViewStyle;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = palettes[scheme];
  const variables = vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [getVariableName(name), color]),
    ),
  );
  return { scheme, colors, shadows: shadows[scheme], variables };
}

export const themes = { light: createTheme("light"), dark: createTheme("dark") };

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
