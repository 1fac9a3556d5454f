import { createContext, use } from "react";

import { useTheme } from "./theme-context";
import { tones, type TextTone } from "./tones";

/** Set by a colored surface. It replaces the `default` and `muted` colors of its content. */
export const SurfaceTextColorContext = createContext<string | null>(null);

export function useTextColor(tone: TextTone): string {
  const { colors } = useTheme();
  const surfaceTextColor = use(SurfaceTextColorContext);

  switch (tone) {
    case "default":
      return surfaceTextColor ?? colors.foreground;
    case "muted":
      return surfaceTextColor ?? colors.muted;
    case "onSolid":
      return colors.onSolid;
    default:
      return colors[tones[tone].color];
  }
}
