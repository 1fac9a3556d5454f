import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { CenterLogo } from "@/components/center/center-logo";
import { Gradient } from "@/components/ui/gradient";
import { Mountains } from "@/components/ui/mountains";
import { Text } from "@/components/ui/text";
import { getBrandGradient, getContrastColor } from "@/theme/brand-color";
import { fixedColors } from "@/theme/palette";
import type { Center } from "@/types/api";

export function SignInHero({ center }: { center: Center }): ReactElement {
  const { width } = useWindowDimensions();
  const [heroHeight, setHeroHeight] = useState(0);
  const hasLightText = getContrastColor(center.brandColor) === fixedColors.white;
  return (
    <>
      <StatusBar style={hasLightText ? "light" : "dark"} />
      <View
        className="min-h-40 grow-[3] overflow-hidden"
        onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
      >
        <Gradient gradient={getBrandGradient(center.brandColor)} direction="vertical" />
        <Mountains width={width} height={Math.min(width * 0.57, heroHeight * 0.62)} />
      </View>
      <View className="grow items-center px-page pb-6">
        <View className="-mt-12 rounded-[30px] bg-background p-1">
          <CenterLogo center={center} size={88} />
        </View>
        <Text variant="title" role="heading" className="mt-3 text-center">
          {center.name}
        </Text>
        <Text tone="muted" className="mt-2 max-w-72 text-center">
          Lessons, punch cards and messages for you and your family in {center.town}.
        </Text>
      </View>
    </>
  );
}
