import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { HomeHeader } from "@/components/navigation/home-header";
import { renderGuardedRoute } from "@/components/navigation/route-guard";
import { TabBar } from "@/components/navigation/tab-bar";
import { ConnectionBanner } from "@/components/query/connection-banner";
import { useCenter } from "@/hooks/use-me";
import { isRouteAvailable, TAB_NAMES } from "@/services/features";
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
        {TAB_NAMES.map((name) => (
          <Tabs.Protected key={name} guard={isRouteAvailable(name, features)}>
            <Tabs.Screen name={name} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </>
  );
}
