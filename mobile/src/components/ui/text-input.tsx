import { clsx } from "clsx";
import { transparentize } from "color2k";
import type { ReactElement, Ref } from "react";
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useTheme } from "@/theme/theme-context";
import { fontFamilies, maxFontScales, typeScale } from "@/theme/typography";

export interface TextInputProps extends Omit<NativeTextInputProps, "style"> {
  /** The accessibility label. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** An input with the theme's font and colors, and no frame. */
export function TextInput({ label, className, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      // iOS makes the highlight translucent itself. Android would draw it opaque behind the text.
      selectionColor={Platform.OS === "ios" ? colors.accent : transparentize(colors.accent, 0.65)}
      selectionHandleColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales.body}
      className={clsx("outline-none", className)}
      // No `lineHeight`: iOS draws single-line input text off center with it.
      style={{
        color: colors.foreground,
        fontFamily: fontFamilies.regular,
        fontSize: typeScale.rowTitle.fontSize,
      }}
      {...props}
    />
  );
}
