import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR_HEIGHT } from "@/theme/layout";

const MIN_BOTTOM_OFFSET = 12;

interface TabBarLayout {
  /** Distance from the bottom of the window to the bottom of the floating tab bar. */
  bottomOffset: number;
  /** Distance from the bottom of the window to the top of the floating tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_OFFSET);
  return { bottomOffset, clearance: bottomOffset + TAB_BAR_HEIGHT };
}
