import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";

import { radii } from "@/theme/layout";

interface SkeletonProps {
  /** Sets the size. */
  className: string;
  radius?: keyof typeof radii;
}

/** A placeholder block. A `SkeletonGroup` around a screen's blocks animates and labels them. */
export function Skeleton({ className, radius = "tile" }: SkeletonProps): ReactElement {
  return <View className={clsx("bg-fill", className)} style={{ borderRadius: radii[radius] }} />;
}
