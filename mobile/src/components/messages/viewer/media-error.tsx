import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import type { AttachmentKind } from "@/types/api";

export function MediaError({
  kind,
  onRetry,
}: {
  kind: AttachmentKind;
  onRetry: () => void;
}): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow px-page">
      <EmptyState
        illustration="error"
        title={`Couldn’t load the ${kind}`}
        message="Check your signal and try again."
        action={{ label: "Retry", onPress: onRetry }}
      />
    </ScrollView>
  );
}
