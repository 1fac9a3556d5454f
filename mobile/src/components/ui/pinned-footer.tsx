import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { EdgeFade } from "./edge-fade";
import { useFooterPadding } from "./use-footer-padding";

interface PinnedFooterProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Stays above the home bar and the keyboard. Scrolling content fades out at its top edge. */
export function PinnedFooter({ onHeightChange, children }: PinnedFooterProps): ReactElement {
  const { paddingBottom, keyboardOffset } = useFooterPadding();

  return (
    <KeyboardStickyView offset={{ opened: -keyboardOffset }}>
      <EdgeFade color="background" height={16} />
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
