import { getContrast, lighten } from "color2k";

import { gradients, type GradientStops } from "./gradients";
import { fixedColors } from "./palette";

export const MIN_TEXT_CONTRAST = 4.5;

/** Returns white or black. One of the two reaches 4.5:1 on any `backgroundColor`. */
export function getContrastColor(backgroundColor: string): string {
  const { white, black } = fixedColors;
  return getContrast(backgroundColor, white) >= MIN_TEXT_CONTRAST ? white : black;
}

/** Keeps `brandColor` unchanged under the text and lightens only the far side. */
export function getBrandGradient(brandColor: string): GradientStops {
  return {
    colors: [brandColor, brandColor, lighten(brandColor, 0.16)],
    locations: gradients.card.locations,
  };
}
