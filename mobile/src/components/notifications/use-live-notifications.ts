import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { showToast } from "@/components/ui/toast";
import { useIsForeground } from "@/hooks/use-is-foreground";
import { usePushPermissionStatus } from "@/hooks/use-push-permission";
import { useInvalidate, useRefresh } from "@/hooks/use-refresh";
import { useIsRelayed } from "@/hooks/use-reminders";
import { useServices } from "@/hooks/use-services";
import { invalidateStudentRoots } from "@/services/cache/query-client";
import { queryRoots } from "@/services/cache/query-roots";
import { AFFECTED_QUERY_ROOTS } from "@/services/notifications/affected-query-roots";
import type { SocketStatus } from "@/services/socket/socket-client";
import type { NotificationKind, NotificationNewEvent } from "@/types/api";

/** The screens that show an event themselves: the Booked sheet and the thread. */
const SILENT_PATHNAMES: Partial<Record<NotificationKind, string[]>> = {
  booking_created: ["/book", "/bookings"],
  invoice_issued: ["/book", "/bookings"],
  message_received: ["/messages"],
};

/** Refreshes the data that a `notification.new` socket event concerns, and alerts the user. */
export function useLiveNotifications(): void {
  const { gateways, queryClient, socket } = useServices();
  const invalidate = useInvalidate();
  const refresh = useRefresh();
  const isForeground = useIsForeground();
  const permissionStatus = usePushPermissionStatus();
  const isRelayed = useIsRelayed();
  const pathname = usePathname();

  const handleEvent = useEffectEvent(({ notification, shouldAlert }: NotificationNewEvent) => {
    const { id, kind, title, body, studentId } = notification;
    const roots = [queryRoots.notifications, ...AFFECTED_QUERY_ROOTS[kind]];
    if (studentId) void invalidateStudentRoots(queryClient, roots, [studentId]);
    else void invalidate(...roots);
    const isOnScreen = isForeground && SILENT_PATHNAMES[kind]?.includes(pathname);
    if (!shouldAlert || isOnScreen) {
      return;
    }
    if (permissionStatus !== "granted") {
      showToast(title, "info");
    } else if (!isRelayed && kind !== "reminder") {
      void gateways.push.showNotification({ id, title, body, data: notification });
    }
  });

  // Events are not replayed. Unlike the return of the network or the app, the end of a socket
  // failure makes no query refetch by itself, and the missed events can concern any of them.
  const handleConnect = useEffectEvent((previousStatus: SocketStatus) =>
    previousStatus === "failed"
      ? refresh()
      : invalidate(queryRoots.notifications, queryRoots.reminders),
  );

  useEffect(() => socket.subscribe("notification.new", (event) => handleEvent(event)), [socket]);
  useEffect(() => socket.subscribeToConnect((status) => void handleConnect(status)), [socket]);
}
