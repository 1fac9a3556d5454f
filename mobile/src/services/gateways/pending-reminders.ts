import type { ScheduledReminder } from "./push-gateway";

/** iOS keeps at most this many pending local notifications for an app. */
const MAX_PENDING_REMINDERS = 64;

export function selectPendingReminders(reminders: ScheduledReminder[]): ScheduledReminder[] {
  return reminders
    .filter((reminder) => reminder.triggerAt.getTime() > Date.now())
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_PENDING_REMINDERS);
}
