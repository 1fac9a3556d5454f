import { useState } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createTiming } from "@/theme/motion";

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 5;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Pinch, drag and double-tap zoom for content that fills the view whose layout it is given. */
export function useZoom(): Zoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // In unscaled points, so that a change of scale keeps the view's center on the same spot.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const clampOffset = (offset: number, length: number): number => {
    "worklet";
    const maxOffset = (length * (1 - 1 / scale.get())) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };

  const toggleZoom = (): void => {
    const timing = createTiming("base");
    scale.set(withTiming(isZoomed ? 1 : TOGGLED_SCALE, timing));
    offsetX.set(withTiming(0, timing));
    offsetY.set(withTiming(0, timing));
    setIsZoomed(!isZoomed);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => {
        "worklet";
        scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      })
      .onEnd(() => {
        "worklet";
        scheduleOnRN(setIsZoomed, scale.get() > 1);
      }),
    // Disabled at normal size, where a drag belongs to the system's back gesture.
    Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        "worklet";
        offsetX.set(clampOffset(offsetX.get() + changeX / scale.get(), width));
        offsetY.set(clampOffset(offsetY.get() + changeY / scale.get(), height));
      }),
    Gesture.Tap().numberOfTaps(2).maxDistance(20).runOnJS(true).onStart(toggleZoom),
  );

  const style = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
    ],
  }));

  return {
    gesture,
    style,
    isZoomed,
    toggleZoom,
    handleLayout: ({ nativeEvent }) => setSize(nativeEvent.layout),
  };
}
