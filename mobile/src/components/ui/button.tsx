import type { ReactElement } from "react";
import { clsx } from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, View } from "react-native";

import { gradients } from "@/theme/gradients";
import { useTextColor } from "@/theme/text-color";
import { useTheme } from "@/theme/theme-context";
import type { TextTone } from "@/theme/tones";

import type { Action } from "./action";
import { Gradient } from "./gradient";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

interface Appearance {
  surface: string;
  tone: TextTone;
}

const VARIANTS = {
  primary: { surface: "bg-solid", tone: "onSolid" },
  outline: { surface: "border border-graphic-soft bg-card", tone: "default" },
  plain: { surface: "bg-transparent", tone: "primary" },
  danger: { surface: "bg-alert", tone: "onSolid" },
  black: { surface: "border border-graphic bg-charcoal", tone: "onSolid" },
} satisfies Record<string, Appearance>;

const SIZES = { large: "min-h-[54px] px-6", small: "min-h-11 px-4" };

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** Shows a spinner and ignores presses. */
  pending?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string | null;
  className?: string;
}

function getAppearance(variant: keyof typeof VARIANTS, isDisabled: boolean): Appearance {
  if (!isDisabled) return VARIANTS[variant];
  return { surface: variant === "plain" ? "bg-transparent" : "bg-fill", tone: "neutral" };
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  accessibilityLabel = label,
  pending = false,
  disabled = false,
  disabledReason,
  className,
}: ButtonProps): ReactElement {
  const { shadows } = useTheme();
  const isDisabled = disabled || Boolean(disabledReason);
  const hasGradient = variant === "primary" && !isDisabled;
  const { surface, tone } = getAppearance(variant, isDisabled);
  const textColor = useTextColor(tone);

  return (
    <View className={clsx(variant !== "plain" && "gap-2", className)}>
      <Pressable
        role="button"
        label={accessibilityLabel}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled || pending}
        busy={pending}
        onPress={onPress}
        className="rounded-full"
        style={hasGradient ? shadows.primary : undefined}
      >
        {/* A separate view clips the gradient, because `overflow: hidden` clips a shadow on iOS. */}
        <View
          className={clsx(
            "flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-2",
            SIZES[size],
            surface,
          )}
        >
          {hasGradient && <Gradient gradient={gradients.button} />}
          {pending ? (
            <ActivityIndicator aria-hidden color={textColor} />
          ) : (
            icon && <Icon icon={icon} tone={tone} />
          )}
          <Text
            variant={size === "large" ? "rowTitle" : "body"}
            weight="bold"
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </Pressable>
      {disabledReason ? (
        <Text variant="secondary" tone="muted" className="text-center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}
