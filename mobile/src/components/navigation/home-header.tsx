import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CenterLogo } from "@/components/center/center-logo";
import { InboxBell } from "@/components/notifications/inbox-bell";
import { Text } from "@/components/ui/text";
import { useCenter } from "@/hooks/use-me";

import { StudentSwitcher } from "./student-switcher";

export function HomeHeader(): ReactElement {
  const center = useCenter();
  const insets = useSafeAreaInsets();
  return (
    <View className="gap-2 border-b border-border bg-card pb-2" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-3 px-page pt-2">
        <CenterLogo center={center} size={36} />
        <Text
          variant="rowTitle"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {center.name}
        </Text>
        <InboxBell />
      </View>
      <StudentSwitcher />
    </View>
  );
}
