import { router } from "expo-router";
import type { ReactElement } from "react";

import { CenteredScreen } from "@/components/navigation/centered-screen";
import { EmptyState } from "@/components/ui/empty-state";

export default function NotFoundRoute(): ReactElement {
  return (
    <CenteredScreen>
      <EmptyState
        illustration="signpost"
        title="Page not found"
        message="This link leads off the marked runs. It may be old or mistyped."
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </CenteredScreen>
  );
}
