import type { ReactElement } from "react";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useTabBarLayout } from "@/components/ui/use-tab-bar-layout";

/** Takes the height of the floating tab bar, or of the keyboard once that is taller. */
export function KeyboardSpacer(): ReactElement {
  const { clearance } = useTabBarLayout();
  // The library reports the keyboard's height as a negative translation.
  const { height: translation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(clearance, -translation.value) }));
  return <Animated.View style={style} />;
}
