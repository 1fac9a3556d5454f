import { useState } from "react";
import type { LayoutChangeEvent, ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createTiming } from "@/theme/motion";

import {
  clampTransform,
  INITIAL_TRANSFORM,
  MIN_SCALE,
  type Point,
  scaleTransform,
  type Size,
} from "./zoom-transform";

const TOGGLED_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Pinch, drag and double-tap zoom for a photo that fits the view whose layout it is given. */
export function useZoom(aspectRatio: number): Zoom {
  const [isZoomed, setIsZoomed] = useState(false);
  const [view, setView] = useState<Size>({ width: 0, height: 0 });
  const transform = useSharedValue(INITIAL_TRANSFORM);
  const layout = { view, aspectRatio };

  const toggleZoomAt = (focalPoint: Point): void => {
    const scale = isZoomed ? MIN_SCALE : TOGGLED_SCALE;
    const target = scaleTransform(transform.get(), scale, focalPoint, layout);
    transform.set(withTiming(target, createTiming("base")));
    setIsZoomed(!isZoomed);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange, focalX: x, focalY: y }) => {
        "worklet";
        const current = transform.get();
        transform.set(scaleTransform(current, current.scale * scaleChange, { x, y }, layout));
      })
      .onEnd(() => {
        "worklet";
        scheduleOnRN(setIsZoomed, transform.get().scale > MIN_SCALE);
      }),
    // Disabled at normal size, where a drag belongs to the system's back gesture.
    Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        "worklet";
        const { scale, x, y } = transform.get();
        transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
      }),
    Gesture.Tap().numberOfTaps(2).maxDistance(20).runOnJS(true).onStart(toggleZoomAt),
  );

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    isZoomed,
    toggleZoom: () => toggleZoomAt({ x: view.width / 2, y: view.height / 2 }),
    handleLayout: ({ nativeEvent }) => setView(nativeEvent.layout),
  };
}
