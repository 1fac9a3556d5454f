import type { BottomTabBarProps } from "expo-router/js-tabs";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessageCircle from "lucide-react-native/icons/message-circle";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { EdgeFade } from "@/components/ui/edge-fade";
import { TAB_LIST_PROPS } from "@/components/ui/tab-list-props";
import { useTabBarLayout } from "@/components/ui/use-tab-bar-layout";
import { useCenter } from "@/hooks/use-me";
import { useUnreadMessageCount } from "@/hooks/use-unread-message-count";
import { isRouteAvailable, type TabName } from "@/services/features";
import { TAB_BAR_HEIGHT } from "@/theme/layout";
import { useTheme } from "@/theme/theme-context";

import { type TabAppearance, TabButton } from "./tab-button";

const TABS: Record<string, TabAppearance> = {
  lessons: { label: "Lessons", icon: MountainSnow },
  book: { label: "Book", icon: CalendarPlus },
  wallet: { label: "Wallet & Billing", shortLabel: "Wallet", icon: Wallet },
  messages: { label: "Messages", icon: MessageCircle },
  more: { label: "More", icon: Ellipsis },
} satisfies Record<TabName, TabAppearance>;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { features } = useCenter();
  const { shadows } = useTheme();
  const { bottomOffset } = useTabBarLayout();
  const unreadMessageCount = useUnreadMessageCount();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) {
    return null;
  }
  return (
    <>
      {/* Hides the rows that would show between the bar and the bottom of the screen. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottomOffset + TAB_BAR_HEIGHT / 2 }}
      >
        <EdgeFade color="background" height={TAB_BAR_HEIGHT / 2} />
      </View>
      <View
        {...TAB_LIST_PROPS}
        className="absolute inset-x-3.5 flex-row rounded-tab-bar border border-border bg-card px-2"
        style={[shadows.floating, { bottom: bottomOffset, height: TAB_BAR_HEIGHT }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const tab = isRouteAvailable(name, features) && TABS[name];
          return (
            tab && (
              <TabButton
                key={key}
                {...tab}
                selected={index === state.index}
                unreadCount={name === "messages" ? unreadMessageCount : 0}
                onPress={() => {
                  navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                  navigation.navigate(name);
                }}
              />
            )
          );
        })}
      </View>
    </>
  );
}
