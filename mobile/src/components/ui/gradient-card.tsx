import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { getBrandGradient, getContrastColor } from "@/theme/brand-color";
import { gradients } from "@/theme/gradients";
import { SurfaceTextColorContext } from "@/theme/text-color";
import { useTheme } from "@/theme/theme-context";

import { Gradient } from "./gradient";
import { Mountains } from "./mountains";
import { useIsNarrow } from "./use-is-narrow";

const MOUNTAIN_WIDTHS = { large: 176, medium: 150, small: 90 };

interface GradientCardProps {
  /** Replaces the app's orange with a center's color. */
  brandColor?: string;
  mountains?: keyof typeof MOUNTAIN_WIDTHS;
  /** Extends the dark side and shrinks the mountains, so that long lines keep their contrast. */
  wideText?: boolean;
  /** Squares the bottom corners and drops the shadow, for the top part of a larger card. */
  attached?: boolean;
  className?: string;
  children: ReactNode;
}

/** `Text` and `Icon` descendants take the color that contrasts with the card. */
export function GradientCard({
  brandColor,
  mountains = "large",
  wideText = false,
  attached = false,
  className,
  children,
}: GradientCardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const hasWideText = useIsNarrow() || wideText;
  const baseGradient = hasWideText ? gradients.wideCard : gradients.card;
  const corners = attached ? "rounded-t-card" : "rounded-card";
  const shadow = brandColor ? shadows.card : shadows.primary;

  return (
    <View className={clsx(corners, className)} style={attached ? undefined : shadow}>
      <View className={clsx("overflow-hidden", corners)}>
        <Gradient gradient={brandColor ? getBrandGradient(brandColor) : baseGradient} />
        <Mountains width={MOUNTAIN_WIDTHS[hasWideText ? "small" : mountains]} />
        <SurfaceTextColorContext value={brandColor ? getContrastColor(brandColor) : colors.onSolid}>
          <View className="p-[18px]">{children}</View>
        </SurfaceTextColorContext>
      </View>
    </View>
  );
}
