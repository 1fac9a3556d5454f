import { Platform, type ViewProps } from "react-native";

/**
 * For the parent of `tab` controls. iOS has no trait for `tablist` or `tab`: VoiceOver finds tabs
 * as the native children of a `tabbar`, so that view must not be flattened.
 */
export const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: "tabbar", collapsable: false },
  default: { role: "tablist" },
});
