import { useEffect } from "react";

import { usePushPermissionRefresh } from "@/hooks/use-push-permission";
import { usePushTokenSync } from "@/hooks/use-push-token-sync";
import { useReminders } from "@/hooks/use-reminders";
import { useServices } from "@/hooks/use-services";

import { useLiveNotifications } from "./use-live-notifications";
import { useSystemNotifications } from "./use-system-notifications";

/** Mounted while an account is signed in. */
export function NotificationEffects(): null {
  const { backgroundTask } = useServices().gateways;
  // A mounted query refetches when invalidated, and each result reschedules the local reminders.
  useReminders();
  usePushPermissionRefresh();
  usePushTokenSync();
  useSystemNotifications();
  useLiveNotifications();
  useEffect(() => void backgroundTask.registerTask(), [backgroundTask]);
  return null;
}
