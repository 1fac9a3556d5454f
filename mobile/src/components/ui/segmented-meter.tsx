import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";

import { getProgressAccessibilityProps, ProgressBar, type ProgressProps } from "./progress-bar";

const MAX_SEGMENT_COUNT = 20;

/** One segment per unit of `max`. Above 20 they would be too thin, so it draws a plain bar. */
export function SegmentedMeter(props: ProgressProps): ReactElement {
  const { value, max, className } = props;
  if (max < 1 || max > MAX_SEGMENT_COUNT) return <ProgressBar {...props} />;

  return (
    <View {...getProgressAccessibilityProps(props)} className={clsx("flex-row gap-1", className)}>
      {Array.from({ length: max }, (_, index) => (
        <View
          key={index}
          className={clsx("h-2 flex-1 rounded-full", index < value ? "bg-accent" : "bg-fill")}
        />
      ))}
    </View>
  );
}
