import { clsx } from "clsx";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { createTiming } from "@/theme/motion";

const ON_OFFSET = 20;

interface SwitchIndicatorProps {
  value: boolean;
  disabled?: boolean;
}

/** The track and thumb of a `SwitchRow`, which handles presses and accessibility. */
export function SwitchIndicator({ value, disabled }: SwitchIndicatorProps): ReactElement {
  const targetOffset = value ? ON_OFFSET : 0;
  const offset = useSharedValue(targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(targetOffset, createTiming("fast")));
  }, [offset, targetOffset]);

  return (
    <View
      className={clsx(
        "w-[52px] items-start rounded-full p-1",
        value ? "bg-solid" : "bg-graphic",
        disabled && "opacity-40",
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}
