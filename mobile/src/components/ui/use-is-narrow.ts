import { useWindowDimensions } from "react-native";

/** Tells whether the window, divided by the system's text scale, is narrower than `minWidth`. */
export function useIsNarrow(minWidth = 350): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
