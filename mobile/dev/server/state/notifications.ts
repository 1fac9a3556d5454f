export type NotificationsState = Record<string, never>;

export function createNotificationsState(): NotificationsState {
  return {};
}
