import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CenterLogo } from "@/components/center/center-logo";
import { Gradient } from "@/components/ui/gradient";
import { Mountains } from "@/components/ui/mountains";
import { Text } from "@/components/ui/text";
import { getBrandGradient, getContrastColor } from "@/theme/brand-color";
import { fixedColors } from "@/theme/palette";
import type { Center } from "@/types/api";

const MOUNTAINS_ASPECT_RATIO = 1.9;

interface SignInHeroProps {
  center: Center;
  /** False makes room for a notice on a small phone. */
  hasTagline: boolean;
}

export function SignInHero({ center, hasTagline }: SignInHeroProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const mountainsHeight = width / MOUNTAINS_ASPECT_RATIO;
  const hasLightText = getContrastColor(center.brandColor) === fixedColors.white;
  return (
    <>
      <StatusBar style={hasLightText ? "light" : "dark"} />
      <View className="grow-[3]" style={{ minHeight: insets.top + mountainsHeight }}>
        <Gradient gradient={getBrandGradient(center.brandColor)} direction="vertical" />
        <Mountains width={width} height={mountainsHeight} />
      </View>
      <View className="grow items-center px-page pb-4">
        <View className="-mt-12 rounded-[29px] bg-background p-1">
          <CenterLogo center={center} size={88} />
        </View>
        <Text variant="title" role="heading" className="mt-3 text-center">
          {center.name}
        </Text>
        {hasTagline && (
          <Text tone="muted" className="mt-2 max-w-72 text-center">
            Lessons, punch cards and messages for you and your family in {center.town}.
          </Text>
        )}
      </View>
    </>
  );
}
