import pLimit from "p-limit";
import { z } from "zod";
import type { SecureStore } from "~/lib/adapters";
import { AppError } from "~/lib/errors/app-error";
import { parseStoredValue, serializeStoredValue } from "./stored-format";

/** The secure store cannot list its keys, so this item lists them. */
const INDEX_KEY = "index";

const indexSchema = z.array(z.string());

export type SecretStorage = ReturnType<typeof createSecretStorage>;

/** Versioned JSON values in the secure store. Operations run one at a time, in call order. */
export function createSecretStorage(secureStore: SecureStore) {
  const runExclusively = pLimit(1);
  let isClosed = false;

  async function readItem<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
    const text = await secureStore.getItem(key);
    return text === null ? null : parseStoredValue(key, text, schema);
  }

  async function readIndex(): Promise<string[]> {
    return (await readItem(INDEX_KEY, indexSchema)) ?? [];
  }

  /** An index that is invalid lists nothing. A failure of the secure store itself still rejects. */
  async function readValidIndex(): Promise<string[]> {
    try {
      return await readIndex();
    } catch (error) {
      if (error instanceof AppError) return [];
      throw error;
    }
  }

  function runWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.reject(new AppError("cancelled", "the secret storage is closed"));
    return runExclusively(write);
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
      return runWrite(async () => {
        // The index is written first, so that an interrupted save leaves no unlisted secret.
        const keys = await readIndex();
        if (!keys.includes(key)) await writeIndex([...keys, key]);
        await secureStore.setItem(key, serializeStoredValue(data));
      });
    },

    deleteSecret(key: string): Promise<void> {
      return runWrite(async () => {
        await secureStore.deleteItem(key);
        await writeIndex((await readIndex()).filter((indexedKey) => indexedKey !== key));
      });
    },

    /** Deletes every indexed secret, and `knownKeys` in case the index is damaged. */
    deleteAllSecrets(knownKeys: string[] = []): Promise<void> {
      return runExclusively(async () => {
        const keys = new Set([...(await readValidIndex()), ...knownKeys, INDEX_KEY]);
        for (const key of keys) await secureStore.deleteItem(key);
      });
    },

    /** Refuses later saves, so that a pending action cannot write after "Erase all data". */
    close(): void {
      isClosed = true;
    },
  };
}
