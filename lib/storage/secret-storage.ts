import pLimit from "p-limit";
import { z } from "zod";
import { parseStoredValue, serializeStoredValue } from "./stored-format";
import type { SecureStore } from "~/lib/adapters";

/** The secure store cannot list its keys, so this item lists them. */
const INDEX_KEY = "index";

const indexSchema = z.array(z.string());

export type SecretStorage = ReturnType<typeof createSecretStorage>;

/** Versioned JSON values in the secure store. Operations run one at a time, in call order. */
export function createSecretStorage(secureStore: SecureStore) {
  const runExclusively = pLimit(1);

  async function readItem<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
    const text = await secureStore.getItem(key);
    return text === null ? null : parseStoredValue(key, text, schema);
  }

  async function readIndex(): Promise<string[]> {
    return (await readItem(INDEX_KEY, indexSchema)) ?? [];
  }

  function writeIndex(keys: string[]): Promise<void> {
    return secureStore.setItem(INDEX_KEY, serializeStoredValue(keys));
  }

  return {
    /** Resolves to null when the secret is absent. Rejects when it cannot be read. */
    loadSecret<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
      return runExclusively(() => readItem(key, schema));
    },

    saveSecret(key: string, data: unknown): Promise<void> {
      return runExclusively(async () => {
        // The index is written first, so that an interrupted save leaves no unlisted secret.
        const keys = await readIndex();
        if (!keys.includes(key)) await writeIndex([...keys, key]);
        await secureStore.setItem(key, serializeStoredValue(data));
      });
    },

    deleteSecret(key: string): Promise<void> {
      return runExclusively(async () => {
        await secureStore.deleteItem(key);
        await writeIndex((await readIndex()).filter((indexedKey) => indexedKey !== key));
      });
    },

    deleteAllSecrets(): Promise<void> {
      return runExclusively(async () => {
        for (const key of await readIndex()) await secureStore.deleteItem(key);
        await secureStore.deleteItem(INDEX_KEY);
      });
    },
  };
}
