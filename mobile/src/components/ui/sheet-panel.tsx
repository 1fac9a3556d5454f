import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { Pressable as NativePressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EdgeFade } from "./edge-fade";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { useFooterPadding } from "./use-footer-padding";
import { useIsVeryNarrow } from "./use-is-narrow";
import { useSheetAnimation } from "./use-sheet-animation";

export interface SheetPanelProps {
  visible: boolean;
  /** Without a title there is no close button, so the content must offer one. */
  title?: string;
  /** Called when the user asks to close. The caller then sets `visible` to false. */
  onClose: () => void;
  /** False blocks every way of closing, for example while a request is pending. */
  dismissible: boolean;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  visible,
  title,
  onClose,
  dismissible,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFooterPinned = !useIsVeryNarrow();
  const { paddingBottom, keyboardOffset } = useFooterPadding();
  const { dragGesture, scrimStyle, panelStyle } = useSheetAnimation({
    visible,
    dismissible,
    onClose,
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <NativePressable
          aria-hidden
          tabIndex={-1}
          disabled={!dismissible}
          onPress={() => onClose()}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={[styles.container, { marginTop: insets.top + 12 }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <View className="shrink rounded-t-sheet bg-card" style={{ paddingBottom }}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="px-page pb-2">
                <View className="my-2.5 h-1 w-9 self-center rounded-full bg-graphic-soft" />
                {title ? (
                  <View className="flex-row items-center gap-3">
                    <Text role="heading" variant="heading" className="flex-1">
                      {title}
                    </Text>
                    <IconButton icon={X} label="Close" disabled={!dismissible} onPress={onClose} />
                  </View>
                ) : null}
              </View>
            </GestureDetector>
            <ScrollView
              className="grow-0"
              contentContainerClassName="px-page pb-3"
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
            >
              {children}
              {footer && !isFooterPinned ? <View className="gap-3 pt-4">{footer}</View> : null}
            </ScrollView>
            {footer && isFooterPinned ? (
              <View className="gap-3 px-page pt-1">
                <EdgeFade color="card" height={12} />
                {footer}
              </View>
            ) : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

// NativeWind's `className` has no effect on these animated and third-party views.
const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1 },
});
