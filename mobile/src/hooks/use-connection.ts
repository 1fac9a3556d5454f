import {
  hashKey,
  notifyManager,
  onlineManager,
  type Query,
  type QueryCache,
  useQueryClient,
} from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { isConnectionFailure } from "@/services/api/api-error";
import { isServingFallback } from "@/services/cache/query-client";
import { queryRoots } from "@/services/cache/query-roots";
import { isScreenQuery } from "@/services/cache/screen-queries";

export function useNetworkOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
}

/**
 * When the screen's oldest data, or else `/me`, was read, in milliseconds.
 * Null while the device is online and `useIsServingCache` is false.
 */
export function useOfflineUpdatedAt(): number | null {
  const isOnline = useNetworkOnline();
  const isServingCache = useIsServingCache();
  const pathname = usePathname();
  return useQueryCacheValue((queryCache) => {
    if (isOnline && !isServingCache) return null;
    const updateTimes = queryCache
      .findAll({ predicate: (query) => isScreenQuery(query, pathname) })
      .flatMap(({ state }) => (state.data === undefined ? [] : state.dataUpdatedAt));
    return updateTimes.length > 0 ? Math.min(...updateTimes) : getMeUpdatedAt(queryCache);
  });
}

/**
 * Why a write is not possible now, for a button's `disabledReason`; undefined when it is.
 * `action` completes the sentence, as in "book" or "cancel this lesson".
 */
export function useWriteDisabledReason(action: string): string | undefined {
  const isOnline = useNetworkOnline();
  const isServingCache = useIsServingCache();
  if (!isOnline) {
    return `You’re offline. Reconnect to ${action}.`;
  }
  return isServingCache ? `Can’t reach the center. You can ${action} once it’s back.` : undefined;
}

/** True when a read of the data on display failed, or any mounted read lost the connection. */
function useIsServingCache(): boolean {
  const pathname = usePathname();
  return useQueryCacheValue((queryCache) =>
    findFailedReads(queryCache).some(
      (query) =>
        query.queryKey[0] === queryRoots.me ||
        isScreenQuery(query, pathname) ||
        isConnectionFailure(query.state.error),
    ),
  );
}

function useQueryCacheValue<Value>(selectValue: (queryCache: QueryCache) => Value): Value {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    // The cache emits while other components render; batchCalls defers the update.
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => selectValue(queryCache));
}

function getMeUpdatedAt(queryCache: QueryCache): number | null {
  return queryCache.get(hashKey([queryRoots.me]))?.state.dataUpdatedAt ?? null;
}

function findFailedReads(queryCache: QueryCache): Query[] {
  const lastContactAt = getMeUpdatedAt(queryCache) ?? 0;
  // A screen that reopens after an outage holds that outage's error until its refetch completes.
  const hasObsoleteError = ({ state }: Query): boolean =>
    state.fetchStatus === "fetching" && state.errorUpdatedAt < lastContactAt;
  return queryCache.findAll({
    type: "active",
    predicate: (query) => isServingFallback(query.state) && !hasObsoleteError(query),
  });
}

function subscribeToNetwork(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}
