import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useMe } from "@/hooks/use-me";
import { useInvalidate } from "@/hooks/use-refresh";
import { useServices } from "@/hooks/use-services";
import { queryRoots } from "@/services/cache/query-roots";
import type { PushNotification } from "@/services/gateways/push-gateway";
import { AFFECTED_QUERY_ROOTS } from "@/services/notifications/affected-query-roots";
import { parseNotificationTarget } from "@/services/notifications/notification-target";

import { useOpenNotification } from "./use-open-notification";

/** Handles the arrival of, and taps on, notifications that the operating system displays. */
export function useSystemNotifications(): void {
  const { push } = useServices().gateways;
  const { account } = useMe();
  const invalidate = useInvalidate();
  const openNotification = useOpenNotification();
  // At launch "/" redirects to Home, which would dismiss a screen that a tap opened earlier.
  const isLaunching = usePathname() === "/";

  const handleTap = useEffectEvent(({ data }: PushNotification) => {
    const target = parseNotificationTarget(data, account.id);
    if (target) {
      openNotification(target);
    }
  });

  const handleArrival = useEffectEvent(({ data }: PushNotification) => {
    const target = parseNotificationTarget(data, account.id);
    if (target) {
      void invalidate(queryRoots.notifications, ...AFFECTED_QUERY_ROOTS[target.kind]);
    }
  });

  useEffect(
    () => (isLaunching ? undefined : push.onTap((notification) => handleTap(notification))),
    [push, isLaunching],
  );
  useEffect(() => push.onReceive((notification) => handleArrival(notification)), [push]);
}
