import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export interface PersistedStore<State> extends StoreApi<State> {
  persist: { rehydrate: () => Promise<void> | void };
}

/** The store holds `initialState` until `restoreStores` has read AsyncStorage. */
export function createPersistedStore<State>(
  storageKey: string,
  initialState: State,
): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
