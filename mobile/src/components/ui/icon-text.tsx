import type { ReactElement } from "react";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { useWindowDimensions, View } from "react-native";

import { maxFontScales, typeScale } from "@/theme/typography";

import { Icon } from "./icon";
import { Text, type TextProps } from "./text";

interface IconTextProps extends TextProps {
  icon: LucideIcon;
}

/** The icon is centered on the first line of the text. */
export function IconText({
  icon,
  variant = "body",
  tone,
  className,
  ...props
}: IconTextProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales[variant]);

  return (
    <View className={clsx("flex-row gap-1.5", className)}>
      <View
        className="justify-center"
        style={{ height: typeScale[variant].lineHeight * fontScale }}
      >
        <Icon icon={icon} size={variant === "body" ? 17 : 15} tone={tone} />
      </View>
      <Text variant={variant} tone={tone} className="shrink" {...props} />
    </View>
  );
}
