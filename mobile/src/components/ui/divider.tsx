import type { ReactElement } from "react";
import { clsx } from "clsx";
import { View } from "react-native";

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={clsx("h-px bg-border", className)} />;
}
