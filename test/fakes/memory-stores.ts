import type { KeyValueStore, SecureStore } from "~/lib/adapters";

type InspectableStore<Store> = Store & { items: Map<string, string> };

export function createMemoryKeyValueStore(): InspectableStore<KeyValueStore> {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    deleteItem: (key) => void items.delete(key),
    deleteAllItems: () => items.clear(),
    isEmpty: () => items.size === 0,
  };
}

export function createMemorySecureStore(): InspectableStore<SecureStore> {
  const { items, getItem, setItem, deleteItem } = createMemoryKeyValueStore();
  return {
    items,
    getItem: async (key) => getItem(key),
    setItem: async (key, value) => setItem(key, value),
    deleteItem: async (key) => deleteItem(key),
  };
}
