import { useWindowDimensions } from "react-native";

/** Tells whether the window, divided by the system's text scale, is narrower than `minWidth`. */
export function useIsNarrow(minWidth = 350): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** True from about 160% text on a 390-point phone, where pinned content would fill the screen. */
export function useIsVeryNarrow(): boolean {
  return useIsNarrow(245);
}
