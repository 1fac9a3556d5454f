import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";

import { formatDateTime } from "@/lib/format-datetime";
import type { Reminder, ReminderList } from "@/types/api";

import { type ApiClient, readData } from "../api/api-client";
import { queryRoots } from "../cache/query-roots";
import type { CoreServices } from "../core-services";
import type { NotificationTarget } from "./notification-target";

const REMINDERS_QUERY_KEY = [queryRoots.reminders];

export function createRemindersQueryOptions(api: ApiClient): UseQueryOptions<ReminderList> {
  return {
    queryKey: REMINDERS_QUERY_KEY,
    queryFn: () => readData(api.GET("/reminders")),
  };
}

/** Cancels matching reminders without waiting for a refetch, which can fail on a weak signal. */
export function removeReminders(
  queryClient: QueryClient,
  shouldRemove: (reminder: Reminder) => boolean,
): void {
  queryClient.setQueryData<ReminderList>(
    REMINDERS_QUERY_KEY,
    (list) => list && { ...list, results: list.results.filter((row) => !shouldRemove(row)) },
  );
}

/** Replaces the phone's pending local notifications with the cached reminder list. */
export async function scheduleLocalReminders(core: CoreServices): Promise<void> {
  const { status, accountId } = core.stores.session.getState();
  const list = core.queryClient.getQueryData<ReminderList>(REMINDERS_QUERY_KEY);
  if (status !== "signedIn" || !accountId || !list) {
    return;
  }
  await core.gateways.push.scheduleReminders(
    list.results.map(({ id, title, body, dueAt, studentId, bookingId }) => ({
      id: `reminder-${id}`,
      title,
      body: `${body}\nLast checked ${formatDateTime(list.checkedAt)}`,
      triggerAt: new Date(dueAt),
      data: {
        accountId,
        kind: "reminder",
        studentId,
        targetId: bookingId,
      } satisfies NotificationTarget,
    })),
  );
}
