import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_PADDING } from "@/theme/layout";

import { IconButton } from "./icon-button";
import { PinnedFooter } from "./pinned-footer";
import { RefreshControl } from "./refresh-control";
import { Text } from "./text";
import { useIsVeryNarrow } from "./use-is-narrow";
import { useListPadding } from "./use-list-padding";

// Leaves room below a focused field for its error and counter.
const FOCUSED_FIELD_MARGIN = 48;

interface DetailScreenProps {
  title: string;
  /** An `IconButton` at the right of the header. */
  headerAction?: ReactNode;
  /** Full-width content between the header and the body, such as the offline banner. */
  banner?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls and pads itself. */
  scrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen that a link opened has no previous screen, and returns to Home. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function DetailScreen({
  title,
  headerAction,
  banner,
  footer,
  scrollable = true,
  onRefresh,
  children,
}: DetailScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listPadding = useListPadding("detail");
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterInline = useIsVeryNarrow() && scrollable;
  const isFooterPinned = Boolean(footer) && !isFooterInline;

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-page py-2">
        <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
        <Text
          role="heading"
          variant="rowTitle"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-11">{headerAction}</View>
      </View>
      {banner}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          contentContainerStyle={
            isFooterPinned ? { ...listPadding, paddingBottom: PAGE_PADDING } : listPadding
          }
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl onRefresh={onRefresh} />}
        >
          {children}
          {footer && isFooterInline ? <View className="gap-3 pt-5">{footer}</View> : null}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {isFooterPinned && <PinnedFooter onHeightChange={setFooterHeight}>{footer}</PinnedFooter>}
    </View>
  );
}
