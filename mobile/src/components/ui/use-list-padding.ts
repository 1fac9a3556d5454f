import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PAGE_PADDING } from "@/theme/layout";

import { useTabBarLayout } from "./use-tab-bar-layout";

interface ListPadding {
  paddingHorizontal: number;
  paddingTop: number;
  paddingBottom: number;
}

/** Returns the `contentContainerStyle` that lets a list scroll clear of the tab bar or home bar. */
export function useListPadding(screen: "tab" | "detail"): ListPadding {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const isTab = screen === "tab";

  return {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: isTab ? 16 : 8,
    paddingBottom: (isTab ? clearance : insets.bottom) + PAGE_PADDING,
  };
}
