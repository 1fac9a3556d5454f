import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

import { QueryState } from "@/components/query/query-state";
import { CardRow } from "@/components/ui/card-row";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { RefreshControl } from "@/components/ui/refresh-control";
import { SectionLabel } from "@/components/ui/section-label";
import { groupIntoSections } from "@/components/ui/section-rows";
import { useListPadding } from "@/components/ui/use-list-padding";
import { useNow } from "@/hooks/use-now";
import { useRefresh } from "@/hooks/use-refresh";
import { useReminders } from "@/hooks/use-reminders";
import { useToday } from "@/hooks/use-today";
import { formatDate } from "@/lib/format-datetime";
import type { Reminder } from "@/types/api";

import { NoReminders } from "./no-reminders";
import { PermissionNotice } from "./permission-notice";
import { ReminderRow } from "./reminder-row";

export function ReminderList(): ReactElement {
  const query = useReminders();
  const now = useNow();
  const today = useToday();
  const refresh = useRefresh();
  const padding = useListPadding("detail");
  const reminders = query.data?.results.filter(({ dueAt }) => Date.parse(dueAt) > now) ?? [];
  const rows = groupIntoSections(selectNextReminders(reminders), (reminder) =>
    formatDate(reminder.lessonStart, "month"),
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl onRefresh={refresh} />}
      ListHeaderComponent={<PermissionNotice />}
      renderItem={({ item: row }) =>
        row.type === "label" ? (
          <SectionLabel title={row.title} />
        ) : (
          <CardRow position={row.position}>
            <ReminderRow reminder={row.item} today={today} />
          </CardRow>
        )
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={<ListSkeleton />}>
          {({ isRelayed }) => <NoReminders isRelayed={isRelayed} />}
        </QueryState>
      }
    />
  );
}

/** Keeps each lesson's earliest reminder, and orders the result by the lessons' starts. */
function selectNextReminders(reminders: Reminder[]): Reminder[] {
  const bookingIds = reminders.map(({ bookingId }) => bookingId);
  return reminders
    .filter(({ bookingId }, index) => bookingIds.indexOf(bookingId) === index)
    .sort((first, second) => Date.parse(first.lessonStart) - Date.parse(second.lessonStart));
}
