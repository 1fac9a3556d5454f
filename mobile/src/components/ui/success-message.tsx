import Check from "lucide-react-native/icons/check";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { joinLabel } from "@/lib/text";
import { playHaptic } from "@/theme/haptics";
import { createTiming } from "@/theme/motion";

import { Icon } from "./icon";
import { Text } from "./text";
import { TintedView } from "./tinted-view";
import { useAnnouncement } from "./use-announcement";

interface SuccessMessageProps {
  title: string;
  message?: string;
}

/** Confirms a completed action with a check mark, a haptic and an announcement. */
export function SuccessMessage({ title, message }: SuccessMessageProps): ReactElement {
  const scale = useSharedValue(0.6);
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(joinLabel([title, message]));

  useEffect(() => {
    playHaptic("success");
    scale.set(withTiming(1, createTiming("slow")));
  }, [scale]);

  return (
    <View className="items-center gap-2 py-4">
      <Animated.View style={markStyle}>
        <TintedView
          tone="success"
          className="h-[76px] w-[76px] items-center justify-center rounded-full"
        >
          <Icon icon={Check} size={40} tone="success" />
        </TintedView>
      </Animated.View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
