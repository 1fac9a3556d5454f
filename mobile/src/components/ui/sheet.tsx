import type { ReactElement } from "react";
import { clsx } from "clsx";
import { useIsFocused } from "expo-router";
import { Modal, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { SurfaceTextColorContext } from "@/theme/text-color";
import { useTheme } from "@/theme/theme-context";

import { SheetPanel, type SheetPanelProps } from "./sheet-panel";
import { useSheetPresentation } from "./use-sheet-presentation";

export interface SheetProps extends Omit<SheetPanelProps, "dismissible"> {
  dismissible?: boolean;
  /** Called once the modal is gone: the time to navigate, open a picker or clear its content. */
  onClosed?: () => void;
}

/** The app's bottom sheet. A sheet made visible while another is open waits for it to close. */
export function Sheet({ dismissible = true, onClosed, ...props }: SheetProps): ReactElement {
  const { variables } = useTheme();
  // A notification tap can open another screen. The sheet hides until its own returns,
  // or it would cover that screen and block its sheets.
  const isShown = useIsFocused() && props.visible;
  const { isPresented, handleDismiss } = useSheetPresentation(
    isShown,
    props.visible ? undefined : onClosed,
  );

  const requestClose = () => {
    if (dismissible) props.onClose();
  };

  return (
    <Modal
      visible={isPresented}
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
      onDismiss={handleDismiss}
    >
      {/* A modal is a separate native window, outside the app's gesture root and theme view. */}
      <GestureHandlerRootView>
        <View
          // A closing sheet ignores touches, so that a double tap cannot confirm twice.
          className={clsx("flex-1", !isShown && "pointer-events-none")}
          style={variables}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={requestClose}
        >
          <SurfaceTextColorContext value={null}>
            <SheetPanel {...props} visible={isShown} dismissible={dismissible} />
          </SurfaceTextColorContext>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
