import type {
  PermissionStatus,
  PushGateway,
  PushNotification,
} from "@/services/gateways/push-gateway";

import { createFakePush } from "../fake-push";

const DELIVERY_INTERVAL_MS = 5000;

/** Displays the fake's notifications through the browser's, for as long as the tab is open. */
export function createBrowserPush(): PushGateway {
  const push = createFakePush();

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const { permission } = Notification;
    push.permissionStatus = permission === "default" ? "undetermined" : permission;
    return push.permissionStatus;
  }

  async function showNotification(notification: PushNotification): Promise<void> {
    const { id, title, body } = notification;
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      push.tapNotification(notification);
    };
  }

  push.onReceive(showNotification);
  setInterval(() => push.deliverRemindersUntil(new Date()), DELIVERY_INTERVAL_MS);

  return {
    ...push,
    getPermissionStatus,
    showNotification,
    getToken: async () => null,
    async requestPermission() {
      await Notification.requestPermission();
      return getPermissionStatus();
    },
    async scheduleReminders(reminders) {
      await getPermissionStatus();
      await push.scheduleReminders(reminders);
    },
  };
}
