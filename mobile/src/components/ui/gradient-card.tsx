import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getBrandGradient, getContrastColor } from "@/theme/brand-color";
import { gradients } from "@/theme/gradients";
import { SurfaceTextColorContext } from "@/theme/text-color";
import { useTheme } from "@/theme/theme-context";

import { Gradient } from "./gradient";
import { Mountains } from "./mountains";
import { useIsNarrow } from "./use-is-narrow";

const MOUNTAIN_WIDTHS = { large: 190, medium: 150, small: 90 };

interface GradientCardProps {
  /** Replaces the app's orange with a center's color. */
  brandColor?: string;
  mountains?: keyof typeof MOUNTAIN_WIDTHS;
  /** Squares the bottom corners and drops the shadow, for the top part of a larger card. */
  attached?: boolean;
  className?: string;
  children: ReactNode;
}

/** `Text` and `Icon` descendants take the color that contrasts with the card. */
export function GradientCard({
  brandColor,
  mountains = "large",
  attached = false,
  className,
  children,
}: GradientCardProps) {
  const { colors, shadows } = useTheme();
  // Text spans a narrow card, and would lose its contrast over larger mountains.
  const mountainWidth = MOUNTAIN_WIDTHS[useIsNarrow() ? "small" : mountains];
  const corners = attached ? "rounded-t-card" : "rounded-card";
  const shadow = brandColor ? shadows.card : shadows.primary;

  return (
    <View className={clsx(corners, className)} style={attached ? undefined : shadow}>
      <View className={clsx("overflow-hidden", corners)}>
        <Gradient gradient={brandColor ? getBrandGradient(brandColor) : gradients.card} />
        <Mountains width={mountainWidth} />
        <SurfaceTextColorContext value={brandColor ? getContrastColor(brandColor) : colors.onSolid}>
          <View className="p-[18px]">{children}</View>
        </SurfaceTextColorContext>
      </View>
    </View>
  );
}
