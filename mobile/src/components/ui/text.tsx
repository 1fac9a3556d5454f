import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useTextColor } from "@/theme/text-color";
import type { TextTone } from "@/theme/tones";
import {
  fontFamilies,
  maxFontScales,
  typeScale,
  type FontWeight,
  type TextVariant,
} from "@/theme/typography";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

export function Text({
  variant = "body",
  tone = "default",
  weight,
  style,
  ...props
}: TextProps): ReactElement {
  const color = useTextColor(tone);
  const fontFamily = weight ? fontFamilies[weight] : typeScale[variant].fontFamily;
  // If layout rounds the view below a fixed line height, no size fits and iOS draws 4-point text.
  const lineHeight = props.adjustsFontSizeToFit ? undefined : typeScale[variant].lineHeight;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typeScale[variant], { color, fontFamily, lineHeight }, style]}
      {...props}
    />
  );
}
