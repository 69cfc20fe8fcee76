import * as ExpoSecureStore from "expo-secure-store";
import type { SecureStore } from "~/lib/adapters";

/** Keeps each item out of iCloud Keychain and out of a restore to another device. */
const OPTIONS = { keychainAccessible: ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
