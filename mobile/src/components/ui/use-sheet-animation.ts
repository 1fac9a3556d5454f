import { useEffect } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createTiming } from "@/theme/motion";

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 900;

interface SheetAnimationOptions {
  visible: boolean;
  dismissible: boolean;
  onClose: () => void;
}

interface SheetAnimation {
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
}

/** Slides the panel in and out with `visible`, and lets a downward drag call `onClose`. */
export function useSheetAnimation({
  visible,
  dismissible,
  onClose,
}: SheetAnimationOptions): SheetAnimation {
  const { height: windowHeight } = useWindowDimensions();
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const releaseTiming = createTiming("slow");

  useEffect(() => {
    progress.set(withTiming(visible ? 1 : 0, createTiming(visible ? "slow" : "base")));
  }, [progress, visible]);

  const dragGesture = Gesture.Pan()
    .enabled(dismissible)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, releaseTiming));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - progress.get()) * windowHeight }],
  }));

  return { dragGesture, scrimStyle, panelStyle };
}
