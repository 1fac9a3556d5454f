import { toOffsetDateTime } from "@/lib/datetime";
import type {
  Notification,
  NotificationCategory,
  NotificationKind,
  NotifyPrefs,
} from "@/types/api";

import { getAccountCenter, publishEvent } from "../messaging/thread";
import { accountIds } from "../state/accounts";
import type { ServerState } from "../state/server-state";

export const DEFAULT_PREFS: NotifyPrefs = {
  lessons: true,
  bookings: true,
  payments: true,
  messages: true,
};

const CATEGORIES: Record<NotificationKind, NotificationCategory> = {
  reminder: "lessons",
  evaluation_recorded: "lessons",
  booking_created: "bookings",
  booking_changed: "bookings",
  booking_cancelled: "bookings",
  request_accepted: "bookings",
  request_declined: "bookings",
  waitlist_offered: "bookings",
  invoice_issued: "payments",
  invoice_overdue: "payments",
  payment_received: "payments",
  message_received: "messages",
};

export type NotificationFields = Pick<Notification, "kind"> &
  Partial<Omit<Notification, "id" | "category">>;

export function buildNotification(
  id: string,
  fields: NotificationFields & { createdAt: string },
): Notification {
  return {
    id,
    accountId: accountIds.guardian,
    category: CATEGORIES[fields.kind],
    title: "News from the center",
    body: "Open it for the details.",
    studentId: null,
    targetId: null,
    readAt: null,
    ...fields,
  };
}

/** Adds an inbox entry, by default the guardian's, and publishes it to open sockets. */
export function addNotification(state: ServerState, fields: NotificationFields): Notification {
  const { accountId = accountIds.guardian } = fields;
  const createdAt = toOffsetDateTime(
    Date.now(),
    getAccountCenter(state, accountId).utcOffsetMinutes,
  );
  const notification = buildNotification(state.createId(), { createdAt, ...fields });
  state.notifications.entries.unshift(notification);
  const shouldAlert = getPrefs(state, accountId)[notification.category];
  publishEvent(state, accountId, { type: "notification.new", notification, shouldAlert });
  return notification;
}

export function listNotifications(state: ServerState, accountId: string): Notification[] {
  return state.notifications.entries.filter((entry) => entry.accountId === accountId);
}

export function getPrefs(state: ServerState, accountId: string): NotifyPrefs {
  return state.notifications.prefs.get(accountId) ?? DEFAULT_PREFS;
}
