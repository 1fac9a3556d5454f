import * as Notifications from "expo-notifications";

import { selectPendingReminders } from "../pending-reminders";
import type { PushNotification, ScheduledReminder } from "../push-gateway";
import {
  createChannels,
  getPermissionStatus,
  REMINDERS_CHANNEL_ID,
  UPDATES_CHANNEL_ID,
} from "./notification-permission";

/** Replaces a pending notification with the same `id`. */
async function scheduleNotification(
  { id, title, body, data }: PushNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
}

export async function showNotification(notification: PushNotification): Promise<void> {
  if ((await getPermissionStatus()) !== "granted") return;
  await createChannels();
  await scheduleNotification(notification, { channelId: UPDATES_CHANNEL_ID });
}

/** Android fires an inexact alarm late, and reports its due time as the trigger's `value`. */
function isOverdue({ trigger }: Notifications.NotificationRequest): boolean {
  return trigger !== null && "value" in trigger && Number(trigger.value) <= Date.now();
}

/** Cancels only obsolete reminders, so that a background run that is cut short loses none. */
export async function replaceReminders(reminders: ScheduledReminder[]): Promise<void> {
  const isGranted = (await getPermissionStatus()) === "granted";
  await createChannels();
  const scheduledRequests = await Notifications.getAllScheduledNotificationsAsync();
  const pendingReminders = isGranted ? selectPendingReminders(reminders) : [];
  const pendingIds = new Set(pendingReminders.map(({ id }) => id));

  await Promise.all(
    scheduledRequests
      .filter((request) => !pendingIds.has(request.identifier) && !isOverdue(request))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
  await Promise.all(
    pendingReminders.map((reminder) =>
      scheduleNotification(reminder, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.triggerAt,
        channelId: REMINDERS_CHANNEL_ID,
      }),
    ),
  );
}

export async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}
