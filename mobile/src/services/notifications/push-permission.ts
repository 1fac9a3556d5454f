import { createStore, type StoreApi } from "zustand";

import type { PermissionStatus, PushGateway } from "../gateways/push-gateway";

export interface PushPermission {
  /** `status` is null until the first `refreshStatus`. */
  store: StoreApi<{ status: PermissionStatus | null }>;
  refreshStatus: () => Promise<void>;
  /** Shows the system prompt, unless the user has given a final answer. */
  requestPermission: () => Promise<void>;
}

export function createPushPermission(push: PushGateway): PushPermission {
  const store = createStore<{ status: PermissionStatus | null }>(() => ({ status: null }));
  return {
    store,
    refreshStatus: async () => store.setState({ status: await push.getPermissionStatus() }),
    requestPermission: async () => store.setState({ status: await push.requestPermission() }),
  };
}
