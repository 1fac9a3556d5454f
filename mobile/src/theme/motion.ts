import { Easing, ReduceMotion, type WithTimingConfig } from "react-native-reanimated";

export const durations = { fast: 150, base: 220, slow: 320 } as const;

export const PRESSED_SCALE = 0.97;

/** Returns a `withTiming` config that jumps to the end value when the system reduces motion. */
export function createTiming(speed: keyof typeof durations): WithTimingConfig {
  return {
    duration: durations[speed],
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.System,
  };
}
