import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { RefreshControl } from "@/components/ui/refresh-control";
import { Text } from "@/components/ui/text";
import { useListPadding } from "@/components/ui/use-list-padding";
import { useMe } from "@/hooks/use-me";
import { useRefresh } from "@/hooks/use-refresh";
import { joinLabel } from "@/lib/text";

import { AccountSection } from "./account-section";
import { SettingsSection } from "./settings-section";

export function MoreMenu(): ReactElement {
  const { account } = useMe();
  const refresh = useRefresh();
  const padding = useListPadding("tab");
  return (
    <ScrollView
      contentContainerStyle={padding}
      refreshControl={<RefreshControl onRefresh={refresh} />}
    >
      <Card variant="rows" className="py-2">
        <ListRow
          title={account.name}
          subtitle={account.email}
          label={joinLabel(["Profile", account.name, account.email])}
          leading={<Avatar name={account.name} size={52} />}
          onPress={() => router.navigate("/profile")}
        />
      </Card>
      <SettingsSection />
      <AccountSection />
      <Text variant="secondary" tone="muted" className="mt-5 text-center">
        Slopeday {Constants.expoConfig?.version}
      </Text>
    </ScrollView>
  );
}
