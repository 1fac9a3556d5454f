import type { DeletionRequest } from "@/types/api";

import { getPage, requireRow } from "../http";
import { getLocalNow } from "../local-time";
import { getPrefs, listNotifications } from "../notifications/inbox";
import { listReminders } from "../notifications/reminders";
import { type AccountContext, defineRoute, type Route } from "../route";

export const notificationsRoutes: Route[] = [
  defineRoute("get", "/notifications", ({ state, account, query }) =>
    getPage(listNotifications(state, account.id), query),
  ),

  defineRoute("get", "/notifications/unread-count", ({ state, account }) => ({
    unreadCount: listNotifications(state, account.id).filter(({ readAt }) => !readAt).length,
  })),

  defineRoute("post", "/notifications/{id}/read", ({ state, account, center, id }) => {
    const entry = requireRow(listNotifications(state, account.id).find((row) => row.id === id));
    entry.readAt ??= getLocalNow(center);
  }),

  defineRoute("post", "/notifications/read-all", ({ state, account, center }) => {
    for (const entry of listNotifications(state, account.id)) {
      entry.readAt ??= getLocalNow(center);
    }
  }),

  defineRoute("get", "/notify-prefs", ({ state, account }) => getPrefs(state, account.id)),

  defineRoute("put", "/notify-prefs", ({ state, account, body }) => {
    state.notifications.prefs.set(account.id, body);
    return body;
  }),

  defineRoute("put", "/me/push-token", ({ state, account, body }) => {
    state.notifications.pushTokens.set(account.id, body.pushToken);
  }),

  defineRoute("get", "/reminders", (context) => {
    const { state, account, center } = context;
    const { hasRelay, pushTokens } = state.notifications;
    const isRelayed = hasRelay && Boolean(pushTokens.get(account.id));
    const isListed = !isRelayed && getPrefs(state, account.id).lessons;
    return {
      results: isListed ? listReminders(context) : [],
      checkedAt: getLocalNow(center),
      isRelayed,
    };
  }),

  defineRoute("get", "/deletion-requests", listDeletionRequests),

  defineRoute("post", "/deletion-requests", (context) => {
    const [existingRequest] = listDeletionRequests(context);
    return existingRequest ?? Response.json(addDeletionRequest(context), { status: 201 });
  }),
];

function listDeletionRequests({ state, account }: AccountContext): DeletionRequest[] {
  return state.notifications.deletionRequests.filter(({ accountId }) => accountId === account.id);
}

function addDeletionRequest({ state, account, center }: AccountContext): DeletionRequest {
  const request: DeletionRequest = {
    id: state.createId(),
    accountId: account.id,
    requestedAt: getLocalNow(center),
    state: "Open",
  };
  state.notifications.deletionRequests.push(request);
  return request;
}
