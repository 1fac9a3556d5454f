import * as SecureStore from "expo-secure-store";

import type { SecureStorageGateway } from "../secure-storage-gateway";

// The background task reads the tokens while the phone is locked. They name this device's
// session, so a backup must not carry them to another phone.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorageGateway: SecureStorageGateway = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
