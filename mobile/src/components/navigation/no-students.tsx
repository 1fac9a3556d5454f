import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { ContactCard } from "@/components/center/contact-card";
import { EmptyState } from "@/components/ui/empty-state";
import { RefreshControl } from "@/components/ui/refresh-control";
import { useListPadding } from "@/components/ui/use-list-padding";
import { useCenter } from "@/hooks/use-me";
import { useRefresh } from "@/hooks/use-refresh";

export function NoStudents(): ReactElement {
  const center = useCenter();
  const refresh = useRefresh();
  const padding = useListPadding("tab");
  return (
    <ScrollView
      contentContainerStyle={padding}
      refreshControl={<RefreshControl onRefresh={refresh} />}
    >
      <EmptyState
        illustration="mountains"
        title="No students yet"
        message={`Ask ${center.name} to add you or your children to this account.`}
      />
      <ContactCard center={center} />
    </ScrollView>
  );
}
