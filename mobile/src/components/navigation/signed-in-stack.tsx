import type { ReactElement } from "react";

import { EndSessionButton } from "@/components/auth/end-session-button";
import { MessagingEffects } from "@/components/messages/messaging-effects";
import { NotificationEffects } from "@/components/notifications/notification-effects";
import { QueryEffects } from "@/components/query/query-effects";
import { QueryState } from "@/components/query/query-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { MeContext, useMeQuery } from "@/hooks/use-me";
import { useServices } from "@/hooks/use-services";

import { AppStack } from "./app-stack";
import { CenteredScreen } from "./centered-screen";
import { renderGuardedRoute } from "./route-guard";

export function SignedInStack(): ReactElement {
  const { session } = useServices();
  const meQuery = useMeQuery();

  // Sign-in caches /me, so it is missing only after the stored cache was dropped.
  if (!meQuery.data) {
    return (
      <CenteredScreen>
        <QueryState query={meQuery} skeleton={<ListSkeleton hasHero rowCount={4} />}>
          {() => null}
        </QueryState>
        {meQuery.isError && <EndSessionButton label="Sign out" endSession={session.signOut} />}
      </CenteredScreen>
    );
  }
  return (
    <MeContext value={meQuery.data}>
      <AppStack screenLayout={renderGuardedRoute} />
      <MessagingEffects />
      <NotificationEffects />
      <QueryEffects meUpdatedAt={meQuery.dataUpdatedAt} />
    </MeContext>
  );
}
