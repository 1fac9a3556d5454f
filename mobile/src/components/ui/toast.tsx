import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { createTiming, durations } from "@/theme/motion";
import { SurfaceTextColorContext } from "@/theme/text-color";
import { useTheme } from "@/theme/theme-context";
import type { Tone } from "@/theme/tones";

import { IconText } from "./icon-text";
import { announceMessage } from "./use-announcement";

const DISPLAY_DURATION_MS = 4000;

interface Toast {
  message: string;
  tone: Tone;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. A sheet covers toasts, so use `InlineNotice` inside one. */
export function showToast(message: string, tone: Tone = "success"): void {
  useToastStore.setState({ toast: { message, tone } });
  announceMessage(message);
}

function clearToast(): void {
  useToastStore.setState({ toast: null });
}

/** Draws toasts at the top, clear of the keyboard, the tab bar and pinned buttons. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { colors, shadows } = useTheme();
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
    <View className="pointer-events-none absolute inset-x-3" style={{ top: insets.top + 6 }}>
      <Animated.View style={animatedStyle}>
        <View
          className="min-h-12 max-w-full justify-center self-center rounded-sheet bg-foreground px-4 py-2"
          style={shadows.floating}
        >
          <SurfaceTextColorContext value={colors.background}>
            <IconText
              role="alert"
              icon={toast.tone === "success" ? CircleCheck : CircleAlert}
              weight="medium"
            >
              {toast.message}
            </IconText>
          </SurfaceTextColorContext>
        </View>
      </Animated.View>
    </View>
  );
}
