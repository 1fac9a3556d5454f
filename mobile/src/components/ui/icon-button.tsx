import type { ReactElement } from "react";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { gradients } from "@/theme/gradients";

import type { Action } from "./action";
import { CountBadge } from "./count-badge";
import { Gradient } from "./gradient";
import { Icon } from "./icon";
import { Pressable } from "./pressable";

const VARIANTS = {
  fill: { surface: "bg-fill", tone: "default" },
  primary: { surface: "bg-solid", tone: "onSolid" },
  plain: { surface: "bg-transparent", tone: "primary" },
} as const;

interface IconButtonProps extends Action {
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  variant = "fill",
  badgeCount = 0,
  disabled,
  className,
  ...action
}: IconButtonProps): ReactElement {
  const isPrimary = variant === "primary";
  const { surface, tone } = VARIANTS[isPrimary && disabled ? "fill" : variant];

  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={clsx("h-11 w-11", className)}
      {...action}
    >
      <View
        className={clsx(
          "flex-1 items-center justify-center overflow-hidden rounded-full",
          surface,
          disabled && "opacity-40",
        )}
      >
        {isPrimary && !disabled && <Gradient gradient={gradients.button} />}
        <Icon icon={icon} size={21} tone={tone} />
      </View>
      <CountBadge count={badgeCount} className="absolute -right-1 -top-0.5" />
    </Pressable>
  );
}
