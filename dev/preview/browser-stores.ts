import type { KeyValueStore, SecureStore } from "~/lib/adapters";

export function createLocalStorageStore(prefix: string): KeyValueStore {
  const listOwnKeys = () => Object.keys(localStorage).filter((key) => key.startsWith(prefix));

  return {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    deleteItem: (key) => localStorage.removeItem(prefix + key),
    deleteAllItems: () => listOwnKeys().forEach((key) => localStorage.removeItem(key)),
    isEmpty: () => listOwnKeys().length === 0,
  };
}

/** A browser has no keychain: this stand-in keeps secrets in `localStorage`, unencrypted. */
export function createLocalStorageSecureStore(): SecureStore {
  const store = createLocalStorageStore("secret.");
  return {
    getItem: async (key) => store.getItem(key),
    setItem: async (key, value) => store.setItem(key, value),
    deleteItem: async (key) => store.deleteItem(key),
  };
}
