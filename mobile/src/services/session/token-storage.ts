import { z } from "zod";
import { createStore, type StoreApi } from "zustand";

import type { SecureStorageGateway } from "../gateways/secure-storage-gateway";
import { parseJson } from "../parse-json";

const STORAGE_KEY = "tokens";

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** When `accessToken` expires, in milliseconds on the device's clock. */
  expiresAt: z.number(),
});

export type Tokens = z.infer<typeof tokensSchema>;

export interface TokenStorage {
  /** The in-memory copy of secure storage. */
  store: StoreApi<{ tokens: Tokens | null }>;
  restoreTokens(): Promise<void>;
  saveTokens(tokens: Tokens): Promise<void>;
  removeTokens(): Promise<void>;
}

export function createTokenStorage(secureStorage: SecureStorageGateway): TokenStorage {
  const store = createStore<{ tokens: Tokens | null }>(() => ({ tokens: null }));
  return {
    store,
    async restoreTokens() {
      store.setState({ tokens: parseJson(await secureStorage.getItem(STORAGE_KEY), tokensSchema) });
    },
    async saveTokens(tokens) {
      store.setState({ tokens });
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    },
    async removeTokens() {
      store.setState({ tokens: null });
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
