import type { DeletionRequest, Notification, NotifyPrefs } from "@/types/api";

import { createSampleNotifications } from "../notifications/sample-notifications";

export interface NotificationsState {
  /** Newest first. */
  entries: Notification[];
  /** By account id. An account with no entry has every category enabled. */
  prefs: Map<string, NotifyPrefs>;
  /** By account id, as this server has one device. */
  pushTokens: Map<string, string | null>;
  hasRelay: boolean;
  deletionRequests: DeletionRequest[];
}

export function createNotificationsState(): NotificationsState {
  return {
    entries: createSampleNotifications(),
    prefs: new Map(),
    pushTokens: new Map(),
    hasRelay: false,
    deletionRequests: [],
  };
}
