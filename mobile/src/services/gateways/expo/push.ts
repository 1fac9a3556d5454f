import * as Notifications from "expo-notifications";

import type { PushGateway, PushNotification } from "../push-gateway";
import { clearNotifications, replaceReminders, showNotification } from "./local-notifications";
import { getPermissionStatus, requestPermission } from "./notification-permission";

function toPushNotification({ request }: Notifications.Notification): PushNotification {
  const { title, body, data } = request.content;
  return { id: request.identifier, title: title ?? "", body: body ?? "", data: data ?? {} };
}

async function getToken(): Promise<string | null> {
  try {
    return (await Notifications.getDevicePushTokenAsync()).data;
  } catch {
    // An Android build with no `googleServicesFile` has no token, which is a normal state.
    return null;
  }
}

function onTap(listener: (notification: PushNotification) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would take this tap for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    listener(toPushNotification(notification));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createPushGateway(): PushGateway {
  // Without a handler, the system drops a notification that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  const shownIds = new Set<string>();
  let lastOperation = Promise.resolve();

  /** Runs operations in order, so that a slow schedule cannot outlive a later `clearAll`. */
  function enqueueOperation(runOperation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  }

  return {
    getPermissionStatus,
    requestPermission,
    getToken,
    onTap,
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const isShownByApp = shownIds.delete(notification.request.identifier);
        if (!isShownByApp) listener(toPushNotification(notification));
      });
      return () => subscription.remove();
    },
    showNotification(notification) {
      shownIds.add(notification.id);
      return enqueueOperation(() => showNotification(notification));
    },
    scheduleReminders: (reminders) => enqueueOperation(() => replaceReminders(reminders)),
    clearAll: () => enqueueOperation(clearNotifications),
  };
}
