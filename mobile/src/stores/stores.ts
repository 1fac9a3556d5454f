import { createStore, type StoreApi } from "zustand";

import type { ThemePreference } from "@/theme/palette";
import type { Center } from "@/types/api";

import { createPersistedStore, type PersistedStore } from "./persisted-store";

export interface SessionState {
  /** `expired` and `inactive` are signed-out states that Sign-in explains. */
  status: "signedIn" | "signedOut" | "expired" | "inactive";
  /** The account whose data is on the device. It stays set until that data is erased. */
  accountId: string | null;
}

export interface Stores {
  session: PersistedStore<SessionState>;
  center: PersistedStore<{ center: Center | null }>;
  appearance: PersistedStore<{ preference: ThemePreference }>;
  /** `null` selects the default student. */
  activeStudent: StoreApi<{ studentId: string | null }>;
  /** The URL that was open when the session expired. */
  returnUrl: StoreApi<{ url: string | null }>;
}

export function createStores(): Stores {
  return {
    session: createPersistedStore<SessionState>("session", {
      status: "signedOut",
      accountId: null,
    }),
    center: createPersistedStore("center", { center: null }),
    appearance: createPersistedStore("appearance", { preference: "system" }),
    activeStudent: createStore(() => ({ studentId: null })),
    returnUrl: createStore(() => ({ url: null })),
  };
}

export async function restoreStores({ session, center, appearance }: Stores): Promise<void> {
  await Promise.all([session, center, appearance].map(async (store) => store.persist.rehydrate()));
}
