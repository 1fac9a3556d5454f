import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_PADDING } from "@/theme/layout";

const KEYBOARD_GAP = 12;

/**
 * Returns the padding that keeps a pinned footer clear of the home bar, and the
 * `keyboardVerticalOffset` that removes it again while the keyboard covers the home bar.
 */
export function useFooterPadding(): { paddingBottom: number; keyboardOffset: number } {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 8, PAGE_PADDING);
  return { paddingBottom, keyboardOffset: KEYBOARD_GAP - paddingBottom };
}
