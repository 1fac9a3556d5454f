import { router } from "expo-router";

import { openLesson } from "@/components/lessons/open-lesson";
import { openTab } from "@/components/navigation/open-tab";
import { useSelectStudent } from "@/hooks/use-active-student";
import { useRouteAvailable } from "@/hooks/use-me";
import { useMarkNotificationRead } from "@/hooks/use-notifications";
import { useInvalidate } from "@/hooks/use-refresh";
import { AFFECTED_QUERY_ROOTS } from "@/services/notifications/affected-query-roots";
import type { NotificationTarget } from "@/services/notifications/notification-target";

/** The result selects the target's student, opens its screen and marks its inbox entry read. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const selectStudent = useSelectStudent();
  const invalidate = useInvalidate();
  const { mutate: markRead } = useMarkNotificationRead();
  const hasSchedule = useRouteAvailable("schedule");

  return (target) => {
    if (target.studentId) {
      selectStudent(target.studentId);
    }
    if (target.id) {
      markRead(target.id);
    }
    void invalidate(...AFFECTED_QUERY_ROOTS[target.kind]);
    openTargetScreen(target, hasSchedule);
  };
}

function openTargetScreen({ kind, targetId }: NotificationTarget, hasSchedule: boolean): void {
  switch (kind) {
    case "reminder":
    case "evaluation_recorded":
    case "booking_created":
    case "booking_changed":
    case "booking_cancelled":
    case "request_accepted":
      return targetId
        ? openLesson(targetId)
        : router.navigate(hasSchedule ? "/schedule" : "/bookings");
    case "request_declined":
      return router.navigate({ pathname: "/bookings", params: { segment: "requests" } });
    case "waitlist_offered":
      return router.navigate({ pathname: "/bookings", params: { segment: "waitlist" } });
    case "invoice_issued":
    case "invoice_overdue":
    case "payment_received":
      return router.navigate(
        targetId ? { pathname: "/invoice/[id]", params: { id: targetId } } : "/invoices",
      );
    case "message_received":
      return openTab("/messages");
  }
}
