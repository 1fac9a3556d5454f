import { cssInterop } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { playHaptic } from "@/theme/haptics";
import { createTiming, PRESSED_SCALE } from "@/theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export interface PressableProps extends Pick<
  NativePressableProps,
  "accessibilityHint" | "onLayout" | "testID"
> {
  role: "button" | "link" | "tab" | "radio" | "checkbox" | "switch";
  /** The accessibility label. It replaces the text of `children` for screen readers. */
  label: string;
  onPress: () => void;
  selected?: boolean;
  checked?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function ScalingPressable({
  label,
  onPress,
  selected,
  checked,
  busy,
  style,
  ...props
}: PressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) => scale.set(withTiming(value, createTiming("fast")));

  return (
    <AnimatedPressable
      {...props}
      aria-label={label}
      aria-selected={selected}
      aria-checked={checked}
      aria-busy={busy}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      onPress={() => {
        playHaptic("tap");
        onPress();
      }}
      style={[style, animatedStyle]}
    />
  );
}

// `className` is resolved to `style` outside the animated component, because NativeWind merges
// the styles that it handles into one object, which detaches an animated style.
export const Pressable = cssInterop(ScalingPressable, { className: "style" });
