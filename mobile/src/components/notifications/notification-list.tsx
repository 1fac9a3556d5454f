import { router } from "expo-router";
import type { ReactElement } from "react";

import { PagedList } from "@/components/query/paged-list";
import { CardRow } from "@/components/ui/card-row";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSkeleton } from "@/components/ui/list-skeleton";
import { SectionLabel } from "@/components/ui/section-label";
import { groupIntoSections } from "@/components/ui/section-rows";
import { showToast } from "@/components/ui/toast";
import { useNetworkOnline } from "@/hooks/use-connection";
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from "@/hooks/use-notifications";
import { useToday } from "@/hooks/use-today";
import { formatRelativeDate } from "@/lib/format-datetime";
import { formatError } from "@/services/api/error-message";

import { NotificationRow } from "./notification-row";
import { PermissionNotice } from "./permission-notice";
import { useOpenNotification } from "./use-open-notification";

export function NotificationList(): ReactElement {
  const query = useNotifications();
  const today = useToday();
  const unreadCount = useUnreadNotificationCount();
  const isOnline = useNetworkOnline();
  const openNotification = useOpenNotification();
  const markAllRead = useMarkAllNotificationsRead();
  const markAllReadAction = {
    label: markAllRead.isPending ? "Marking as read…" : "Mark all as read",
    onPress: () =>
      markAllRead.mutate(undefined, {
        onError: (error) => showToast(formatError(error), "danger"),
      }),
  };
  const rows = groupIntoSections(query.data ?? [], ({ createdAt }) =>
    formatRelativeDate(createdAt, today, "weekdayLong"),
  );

  return (
    <PagedList
      query={query}
      data={rows}
      screenType="detail"
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<PermissionNotice />}
      renderItem={({ item: row, index }) =>
        row.type === "label" ? (
          <SectionLabel
            title={row.title}
            action={index === 0 && unreadCount > 0 && isOnline ? markAllReadAction : undefined}
          />
        ) : (
          <CardRow position={row.position}>
            <NotificationRow notification={row.item} onPress={() => openNotification(row.item)} />
          </CardRow>
        )
      }
      skeleton={<ListSkeleton rowCount={5} />}
      empty={
        <EmptyState
          illustration="inbox"
          title="No updates yet"
          message="Reminders and news about your lessons, bookings and payments will appear here."
          secondaryAction={{
            label: "Choose your notifications",
            onPress: () => router.navigate("/notification-settings"),
          }}
        />
      }
    />
  );
}
