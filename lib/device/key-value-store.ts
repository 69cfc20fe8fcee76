import { createMMKV } from "react-native-mmkv";
import type { KeyValueStore } from "~/lib/adapters";

export function createKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV({ id: "hostglass" });

  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    deleteItem: (key) => void mmkv.remove(key),
    deleteAllItems: () => mmkv.clearAll(),
    isEmpty: () => mmkv.length === 0,
  };
}
