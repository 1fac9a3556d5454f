import { transparentize } from "color2k";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { useTheme } from "@/theme/theme-context";

import { useFooterPadding } from "./use-footer-padding";

interface PinnedFooterProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Stays above the home bar and the keyboard. Scrolling content fades out at its top edge. */
export function PinnedFooter({ onHeightChange, children }: PinnedFooterProps): ReactElement {
  const { background } = useTheme().colors;
  const { paddingBottom, keyboardOffset } = useFooterPadding();

  return (
    <KeyboardStickyView offset={{ opened: -keyboardOffset }}>
      <View className="pointer-events-none absolute inset-x-0 -top-4 h-4">
        <LinearGradient
          colors={[transparentize(background, 1), background]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View
        className="gap-3 bg-background px-page pt-2"
        style={{ paddingBottom }}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
