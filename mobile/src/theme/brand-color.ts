import { getContrast, lighten } from "color2k";

import type { GradientStops } from "./gradients";
import { fixedColors } from "./palette";

export const MIN_TEXT_CONTRAST = 4.5;
const LIGHTEN_AMOUNTS = [0.16, 0.12, 0.08, 0.04];

/** Returns white or black. One of the two reaches 4.5:1 on any `backgroundColor`. */
export function getContrastColor(backgroundColor: string): string {
  const { white, black } = fixedColors;
  return getContrast(backgroundColor, white) >= MIN_TEXT_CONTRAST ? white : black;
}

/** Lightens the far side of `brandColor` as far as the contrast of its text allows. */
export function getBrandGradient(brandColor: string): GradientStops {
  const textColor = getContrastColor(brandColor);
  const farColor = LIGHTEN_AMOUNTS.map((amount) => lighten(brandColor, amount)).find(
    (color) => getContrast(color, textColor) >= MIN_TEXT_CONTRAST,
  );
  return { colors: [brandColor, brandColor, farColor ?? brandColor], locations: [0, 0.15, 1] };
}
