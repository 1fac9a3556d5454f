import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { joinLabel } from "@/lib/text";

import type { Action } from "./action";
import { Icon } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

interface ChipProps extends Action, Pick<PressableProps, "className" | "disabled" | "onLayout"> {
  /** A second line below `label`. */
  caption?: string;
  accessibilityLabel?: string;
  role?: "button" | "tab" | "radio" | "checkbox";
  selected?: boolean;
  icon?: LucideIcon;
  /** A round element, such as an avatar, that sits in the chip's left curve. */
  leading?: ReactNode;
  /** Shows a chevron, for a chip that opens a sheet of options. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  caption,
  accessibilityLabel,
  role = "button",
  selected = false,
  icon,
  leading,
  hasMenu = false,
  className,
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? "primary" : "default";
  const state = role === "radio" || role === "checkbox" ? { checked: selected } : { selected };

  return (
    <Pressable
      role={role}
      label={accessibilityLabel ?? joinLabel([label, caption])}
      className={clsx(
        "min-h-11 max-w-64 flex-row items-center rounded-full border py-1.5 pr-3.5",
        leading ? "gap-2 pl-1.5" : "gap-1.5 pl-3.5",
        selected ? "border-primary bg-primary-tint" : "border-border bg-card",
        className,
      )}
      {...state}
      {...props}
    >
      {leading}
      {icon && <Icon icon={icon} size={17} tone={tone} />}
      <View className="shrink">
        <Text
          variant={caption ? "secondary" : "body"}
          weight={caption ? "bold" : "medium"}
          tone={tone}
          numberOfLines={1}
        >
          {label}
        </Text>
        {caption ? (
          <Text variant="badge" weight="regular" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </View>
      {hasMenu && <Icon icon={ChevronDown} size={17} tone={tone} />}
    </Pressable>
  );
}
