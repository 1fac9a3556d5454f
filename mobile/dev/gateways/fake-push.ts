import { createEmitter } from "@/lib/emitter";
import { selectPendingReminders } from "@/services/gateways/pending-reminders";
import type {
  PermissionStatus,
  PushGateway,
  PushNotification,
  ScheduledReminder,
} from "@/services/gateways/push-gateway";

export interface FakePush extends PushGateway {
  permissionStatus: PermissionStatus;
  /** The user's answer to the system prompt, which appears only while undetermined. */
  promptAnswer: PermissionStatus;
  token: string | null;
  pendingReminders: ScheduledReminder[];
  /** The content of the notification tray. */
  deliveredNotifications: PushNotification[];
  /** Delivers `notification` as a push relay would. */
  receiveNotification(notification: PushNotification): void;
  /** With no listener yet, this is the tap that launches the app. */
  tapNotification(notification: PushNotification): void;
  /** Delivers each pending reminder that triggers at or before `time`. */
  deliverRemindersUntil(time: Date): void;
}

export function createFakePush(): FakePush {
  const arrivals = createEmitter<PushNotification>();
  const taps = createEmitter<PushNotification>();
  const launchTaps: PushNotification[] = [];

  const push: FakePush = {
    permissionStatus: "undetermined",
    promptAnswer: "granted",
    token: "fake-push-token",
    pendingReminders: [],
    deliveredNotifications: [],

    getPermissionStatus: async () => push.permissionStatus,
    async requestPermission() {
      if (push.permissionStatus === "undetermined") push.permissionStatus = push.promptAnswer;
      return push.permissionStatus;
    },
    getToken: async () => push.token,
    onReceive: arrivals.subscribe,
    onTap(listener) {
      launchTaps.splice(0).forEach((notification) => listener(notification));
      return taps.subscribe(listener);
    },
    async showNotification(notification) {
      if (push.permissionStatus === "granted") push.deliveredNotifications.push(notification);
    },
    async scheduleReminders(reminders) {
      push.pendingReminders =
        push.permissionStatus === "granted" ? selectPendingReminders(reminders) : [];
    },
    async clearAll() {
      push.pendingReminders = [];
      push.deliveredNotifications = [];
    },

    receiveNotification(notification) {
      push.deliveredNotifications.push(notification);
      arrivals.emit(notification);
    },
    tapNotification(notification) {
      if (taps.hasListeners()) taps.emit(notification);
      else launchTaps.push(notification);
    },
    deliverRemindersUntil(time) {
      const dueReminders = push.pendingReminders.filter(({ triggerAt }) => triggerAt <= time);
      push.pendingReminders = push.pendingReminders.filter(({ triggerAt }) => triggerAt > time);
      dueReminders.forEach(push.receiveNotification);
    },
  };
  return push;
}
