import { addNotification, type NotificationFields } from "../../dev/server/notifications/inbox";
import type { MemoryApp } from "../../dev/start-memory-app";
import { renderApp } from "../helpers/render-app";
import { actAndFlush } from "../helpers/time";

/** Renders the app on a phone that already allows notifications. */
export function renderWithPermission(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    ...options,
    arrange(app) {
      app.gateways.push.permissionStatus = "granted";
      return options.arrange?.(app);
    },
  });
}

export function sendLiveNotification({ server }: MemoryApp, fields: NotificationFields) {
  return actAndFlush(() => addNotification(server.state, fields));
}

/** When the phone will display the booking's reminders, as UTC datetimes. */
export function getReminderTimes({ gateways }: MemoryApp, bookingId: string) {
  return gateways.push.pendingReminders
    .filter(({ data }) => data.targetId === bookingId)
    .map(({ triggerAt }) => triggerAt.toISOString());
}

export function getDeliveredTitles({ gateways }: MemoryApp) {
  return gateways.push.deliveredNotifications.map(({ title }) => title);
}
