import type { TextStyle } from "react-native";

// One family per weight: Android falls back to the system font when `fontWeight` is set on a
// font that was loaded at run time.
export const fontFamilies = {
  regular: "DMSans_400Regular",
  medium: "DMSans_500Medium",
  bold: "DMSans_700Bold",
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, bold } = fontFamilies;

export const typeScale = {
  figure: { fontFamily: bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.4 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  tab: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** Limits of the system's text scaling. Display sizes grow less, so a word still fits a line. */
export const maxFontScales: Record<TextVariant, number> = {
  figure: 1.3,
  title: 1.5,
  heading: 1.8,
  rowTitle: 2,
  body: 2,
  secondary: 2,
  badge: 2,
  label: 2,
  tab: 1.2,
};
