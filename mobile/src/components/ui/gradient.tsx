import type { ReactElement } from "react";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import type { GradientStops } from "@/theme/gradients";

const DIRECTIONS = {
  horizontal: { start: { x: 0, y: 0.3 }, end: { x: 1, y: 0.7 } },
  vertical: { start: { x: 0.4, y: 0 }, end: { x: 0.6, y: 1 } },
};

interface GradientProps {
  gradient: GradientStops;
  direction?: keyof typeof DIRECTIONS;
}

/** Fills its parent, which clips it to rounded corners with `overflow-hidden`. */
export function Gradient({ gradient, direction = "horizontal" }: GradientProps): ReactElement {
  return (
    <LinearGradient {...gradient} {...DIRECTIONS[direction]} style={StyleSheet.absoluteFill} />
  );
}
