import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { QueryState } from "@/components/query/query-state";
import { EmptyState } from "@/components/ui/empty-state";
import { InlineNotice } from "@/components/ui/inline-notice";
import { RefreshControl } from "@/components/ui/refresh-control";
import { useCenter } from "@/hooks/use-me";
import { useMessages } from "@/hooks/use-messages";
import { useUnsentMessages } from "@/hooks/use-outbox";
import { useRefresh } from "@/hooks/use-refresh";
import { useToday } from "@/hooks/use-today";

import { ThreadList, type ThreadListRef } from "./thread-list";
import { buildThreadRows } from "./thread-rows";
import { ThreadSkeleton } from "./thread-skeleton";
import { useThreadAnnouncements } from "./use-thread-announcements";

export function Thread({ listRef }: { listRef: ThreadListRef }): ReactElement {
  const center = useCenter();
  const query = useMessages();
  const refresh = useRefresh();
  const unsentMessages = useUnsentMessages();
  const today = useToday();
  const rows = buildThreadRows(query.data ?? [], unsentMessages, today);
  useThreadAnnouncements();

  if (rows.length > 0) {
    return (
      <>
        {!query.data && query.isError && (
          <InlineNotice
            tone="neutral"
            message="Earlier messages will appear once the center can be reached."
            className="mx-page mt-3"
          />
        )}
        <ThreadList rows={rows} ref={listRef} />
      </>
    );
  }
  return (
    <View className="flex-1">
      <ScrollView
        contentContainerClassName="grow px-page"
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl onRefresh={refresh} />}
      >
        <QueryState query={query} skeleton={<ThreadSkeleton />}>
          {() => (
            <EmptyState
              illustration="messages"
              title="No messages yet"
              message={`Ask ${center.name} about lessons, gear or a lost glove.`}
            />
          )}
        </QueryState>
      </ScrollView>
    </View>
  );
}
