import { queryRoots } from "../cache/query-roots";
import type { CoreServices } from "../core-services";
import { createPushPermission, type PushPermission } from "./push-permission";
import { createRemindersQueryOptions, scheduleLocalReminders } from "./reminders";

export interface NotificationServices {
  permission: PushPermission;
}

/** Runs while the entry point loads, also on a background launch that mounts no component. */
export function createNotificationServices(core: CoreServices): NotificationServices {
  const { api, gateways, queryClient, session, stores } = core;
  const permission = createPushPermission(gateways.push);
  let lastScheduling = Promise.resolve();

  // A restored cache emits no `success`. It can be older than what a background run scheduled.
  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (hasNewData && event.query.queryKey[0] === queryRoots.reminders) {
      lastScheduling = scheduleLocalReminders(core);
    }
  });

  permission.store.subscribe(({ status }, previous) => {
    if (previous.status !== null && status !== previous.status) {
      lastScheduling = scheduleLocalReminders(core);
    }
  });

  gateways.backgroundTask.defineTask(async () => {
    await session.restoreSession();
    if (stores.session.getState().status === "signedIn") {
      await queryClient.fetchQuery({ ...createRemindersQueryOptions(api), staleTime: 0 });
      await lastScheduling;
    }
  });

  session.onErase(() => gateways.backgroundTask.unregisterTask());

  return { permission };
}
