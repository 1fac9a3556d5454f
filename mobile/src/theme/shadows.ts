import type { ViewStyle } from "react-native";

import type { ColorScheme } from "./palette";

export type Shadows = Record<"card" | "floating" | "primary", ViewStyle>;

// `boxShadow` is drawn outside the view only; Android's `elevation` shows through a translucent one.
export const shadows: Record<ColorScheme, Shadows> = {
  light: {
    card: { boxShadow: "0 5px 8px -4px rgba(15, 23, 42, 0.08)" },
    floating: { boxShadow: "0 6px 18px rgba(15, 23, 42, 0.16)" },
    primary: { boxShadow: "0 6px 14px rgba(194, 65, 12, 0.26)" },
  },
  dark: {
    card: { boxShadow: "0 5px 8px -4px rgba(0, 0, 0, 0.3)" },
    floating: { boxShadow: "0 6px 18px rgba(0, 0, 0, 0.45)" },
    primary: { boxShadow: "0 6px 14px rgba(194, 65, 12, 0.22)" },
  },
};
