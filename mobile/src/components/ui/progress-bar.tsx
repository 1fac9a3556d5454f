import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View, type ViewProps } from "react-native";

export interface ProgressProps {
  value: number;
  max: number;
  /** The accessibility label. */
  label: string;
  className?: string;
}

export function getProgressAccessibilityProps({ value, max, label }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": max,
    "aria-valuenow": value,
  };
}

export function ProgressBar(props: ProgressProps): ReactElement {
  const { value, max, className } = props;
  const fraction = max > 0 ? Math.min(Math.max(value / max, 0), 1) : 0;

  return (
    <View
      {...getProgressAccessibilityProps(props)}
      className={clsx("h-2 rounded-full bg-fill", className)}
    >
      {fraction > 0 && (
        <View
          className="h-2 min-w-2 rounded-full bg-accent"
          style={{ width: `${fraction * 100}%` }}
        />
      )}
    </View>
  );
}
