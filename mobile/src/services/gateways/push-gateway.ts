/** `undetermined` means that the system prompt can still appear; on Android it appears twice. */
export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface PushNotification {
  id: string;
  title: string;
  body: string;
  /** JSON that returns with a tap. A relay can set it too, so validate it before use. */
  data: Record<string, unknown>;
}

export interface ScheduledReminder extends PushNotification {
  triggerAt: Date;
}

export interface PushGateway {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Null when the build has no push credentials; local notifications need none. On iOS the
   * promise can stay pending while the phone is offline.
   */
  getToken(): Promise<string | null>;
  /** Reports notifications that arrive in the foreground. Returns the unsubscribe function. */
  onReceive(listener: (notification: PushNotification) => void): () => void;
  /** Reports each tap once, including the one that launched the app. */
  onTap(listener: (notification: PushNotification) => void): () => void;
  /** Displays a system notification now. `onReceive` does not report it. */
  showNotification(notification: PushNotification): Promise<void>;
  /**
   * Replaces every pending reminder with the earliest 64 future ones of `reminders`. Without
   * permission it schedules nothing, so call it again once permission is granted.
   */
  scheduleReminders(reminders: ScheduledReminder[]): Promise<void>;
  /** Cancels pending reminders and removes delivered notifications. */
  clearAll(): Promise<void>;
}
