import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryClient } from "@tanstack/react-query";
import { type Persister, persistQueryClient } from "@tanstack/react-query-persist-client";

import type { Me } from "@/types/api";

import { CACHE_VERSION, deserializeCache, serializeCache } from "./cache-format";
import { hasRoot, queryRoots, TRANSIENT_QUERY_ROOTS } from "./query-roots";

const STORAGE_KEY_PREFIX = "query-cache:";

/** Mirrors the query cache to one AsyncStorage row per center and account. */
export interface AccountCache {
  /** Restores the stored queries, then stores every change. */
  openCache(centerId: string, accountId: string): Promise<void>;
  setMe(me: Me): void;
  eraseCache(): Promise<void>;
}

export function getCacheStorageKey(centerId: string, accountId: string): string {
  return `${STORAGE_KEY_PREFIX}${centerId}:${accountId}`;
}

export function createAccountCache(queryClient: QueryClient): AccountCache {
  let persistence: { persister: Persister; unsubscribe: () => void } | null = null;

  return {
    async openCache(centerId, accountId) {
      persistence?.unsubscribe();
      const persister = createAsyncStoragePersister({
        storage: AsyncStorage,
        key: getCacheStorageKey(centerId, accountId),
        serialize: serializeCache,
        deserialize: deserializeCache,
      });
      const [unsubscribe, restoration] = persistQueryClient({
        queryClient,
        persister,
        buster: CACHE_VERSION,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
      });
      persistence = { persister, unsubscribe };
      await restoration;
    },

    setMe(me) {
      queryClient.setQueryData([queryRoots.me], me);
    },

    async eraseCache() {
      persistence?.unsubscribe();
      // removeClient also cancels a throttled write that has not started.
      await persistence?.persister.removeClient();
      persistence = null;
      // The center list is public, and Change center is already loading it.
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey[0] !== queryRoots.centers,
      });
      queryClient.getMutationCache().clear();
      // An expired session's row was never opened in this process.
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
    },
  };
}

// The default stores only successful queries, so one failed refetch would drop offline data.
function shouldStoreQuery(query: Query): boolean {
  return query.state.data !== undefined && !hasRoot(query, TRANSIENT_QUERY_ROOTS);
}
