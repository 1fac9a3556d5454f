import type { SecureStorageGateway } from "@/services/gateways/secure-storage-gateway";

export interface FakeSecureStorage extends SecureStorageGateway {
  items: Map<string, string>;
}

/** expo-secure-store rejects the same keys. */
function validateKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`Key "${key}" may contain only letters, digits, ".", "-" and "_".`);
  }
  return key;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(validateKey(key)) ?? null,
    setItem: async (key, value) => void items.set(validateKey(key), value),
    removeItem: async (key) => void items.delete(validateKey(key)),
  };
}
