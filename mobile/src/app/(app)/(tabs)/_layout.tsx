import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { HomeHeader } from "@/components/navigation/home-header";
import { renderGuardedRoute } from "@/components/navigation/route-guard";
import { TabBar } from "@/components/navigation/tab-bar";
import { ConnectionBanner } from "@/components/query/connection-banner";
import { useCenter } from "@/hooks/use-me";
import { getVisibleTabs } from "@/services/features";
import { useTheme } from "@/theme/theme-context";

export default function TabsLayout(): ReactElement {
  const { features } = useCenter();
  const { colors } = useTheme();
  return (
    <>
      <HomeHeader />
      <ConnectionBanner />
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={renderGuardedRoute}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      >
        {/* This order makes Home the target of Android's Back. Hidden tabs follow, and redirect. */}
        {getVisibleTabs(features).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </>
  );
}
