import type { ReactElement } from "react";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Icon } from "./icon";
import { Text, type TextProps } from "./text";

interface IconTextProps extends TextProps {
  icon: LucideIcon;
}

export function IconText({
  icon,
  variant = "body",
  tone,
  className,
  ...props
}: IconTextProps): ReactElement {
  return (
    <View className={clsx("flex-row items-center gap-1.5", className)}>
      <Icon icon={icon} size={variant === "body" ? 17 : 15} tone={tone} />
      <Text variant={variant} tone={tone} className="shrink" {...props} />
    </View>
  );
}
