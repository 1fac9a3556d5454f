import {
  hashKey,
  notifyManager,
  onlineManager,
  type Query,
  type QueryCache,
  useQueryClient,
} from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";

import { isServingFallback } from "@/services/cache/query-client";
import { queryRoots } from "@/services/cache/query-roots";

export function useNetworkOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

/**
 * When the oldest of the cached data on display was read, in milliseconds.
 * Null while the device is online and the reads succeed.
 */
export function useOfflineUpdatedAt(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const isOnline = useNetworkOnline();
  const subscribe = useCallback(
    // The cache emits while other components render; batchCalls defers the update.
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => {
    const queries = isOnline
      ? findFailedReads(queryCache)
      : queryCache.findAll({ type: "active", predicate: ({ state }) => state.data !== undefined });
    return queries.length > 0 ? Math.min(...queries.map(({ state }) => state.dataUpdatedAt)) : null;
  });
}

function findFailedReads(queryCache: QueryCache): Query[] {
  const lastContactAt = queryCache.get(hashKey([queryRoots.me]))?.state.dataUpdatedAt ?? 0;
  // A screen that reopens after an outage holds that outage's error until its refetch completes.
  const hasObsoleteError = ({ state }: Query): boolean =>
    state.fetchStatus === "fetching" && state.errorUpdatedAt < lastContactAt;
  return queryCache.findAll({
    type: "active",
    predicate: (query) => isServingFallback(query.state) && !hasObsoleteError(query),
  });
}

/**
 * Why a write is not possible now, for a button's `disabledReason`; undefined when it is.
 * `action` completes the sentence, as in "book" or "cancel this lesson".
 */
export function useWriteDisabledReason(action: string): string | undefined {
  const isOnline = useNetworkOnline();
  const isServingCache = useOfflineUpdatedAt() !== null;
  if (!isOnline) {
    return `You’re offline. Reconnect to ${action}.`;
  }
  return isServingCache ? `Can’t reach the center. You can ${action} once it’s back.` : undefined;
}

function subscribeToNetwork(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}
