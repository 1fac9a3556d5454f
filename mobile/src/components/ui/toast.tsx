import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { createTiming, durations } from "@/theme/motion";
import { useTheme } from "@/theme/theme-context";
import type { Tone } from "@/theme/tones";

import { IconTile } from "./icon-tile";
import { Text } from "./text";

const DISPLAY_DURATION_MS = 4000;

interface Toast {
  message: string;
  tone: Tone;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. A sheet covers toasts, so use `InlineNotice` inside one. */
export function showToast(message: string, tone: Tone = "success"): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

function clearToast(): void {
  useToastStore.setState({ toast: null });
}

/** Draws toasts at the top, clear of the keyboard, the tab bar and pinned buttons. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const { shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * 16 }],
  }));

  useEffect(() => {
    if (!toast) return;
    const animateProgress = (value: number) =>
      progress.set(withTiming(value, createTiming("base")));
    animateProgress(1);
    const timeouts = [
      setTimeout(() => animateProgress(0), DISPLAY_DURATION_MS),
      setTimeout(clearToast, DISPLAY_DURATION_MS + durations.base),
    ];
    return () => timeouts.forEach(clearTimeout);
  }, [progress, toast]);

  useEffect(() => clearToast, []);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-3" style={{ top: insets.top + 4 }}>
      <Animated.View style={animatedStyle}>
        <View
          className="flex-row items-center gap-3 rounded-card border border-border bg-card p-2.5"
          style={shadows.floating}
        >
          <IconTile icon={toast.tone === "success" ? CircleCheck : CircleAlert} tone={toast.tone} />
          <Text role="alert" weight="medium" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
