import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PermissionStatus } from "../push-gateway";

export const REMINDERS_CHANNEL_ID = "reminders";
/** Also the `defaultChannel` in app.json. */
export const UPDATES_CHANNEL_ID = "updates";

export async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, {
    name: "Lesson reminders",
    importance,
  });
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
    name: "Updates from your ski center",
    importance,
  });
}

function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === "granted") return "granted";
  // Android 13 reports the status `denied` before the first prompt too.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

export async function getPermissionStatus(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

export async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 shows the prompt only once a channel exists.
  await createChannels();
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
}
