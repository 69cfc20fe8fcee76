import type { z } from "zod";
import type { KeyValueStore } from "~/lib/adapters";
import { type AppError, convertToAppError } from "~/lib/errors/app-error";
import { parseStoredValue, serializeStoredValue } from "./stored-format";

export type DocumentStorage = ReturnType<typeof createDocumentStorage>;

/**
 * Versioned JSON documents in the key-value store. A document that fails to load is reported
 * through `onLoadErrorsChange` and is never overwritten.
 */
export function createDocumentStorage(
  keyValueStore: KeyValueStore,
  onLoadErrorsChange: (loadErrors: AppError[]) => void
) {
  const loadErrors = new Map<string, AppError>();
  let isClosed = false;

  return {
    /** Returns null when the document is absent or unreadable. */
    loadDocument<T>(key: string, schema: z.ZodType<T>): T | null {
      const text = keyValueStore.getItem(key);
      if (text === null) return null;

      try {
        return parseStoredValue(key, text, schema);
      } catch (error) {
        loadErrors.set(key, convertToAppError(error));
        onLoadErrorsChange([...loadErrors.values()]);
        return null;
      }
    },

    isWritable: (key: string) => !loadErrors.has(key),

    /** Throws the load error of an unreadable document. Call it before updating a store. */
    saveDocument(key: string, data: unknown): void {
      if (isClosed) return;

      const loadError = loadErrors.get(key);
      if (loadError) throw loadError;
      keyValueStore.setItem(key, serializeStoredValue(data));
    },

    deleteDocument(key: string): void {
      keyValueStore.deleteItem(key);
      if (loadErrors.delete(key)) onLoadErrorsChange([...loadErrors.values()]);
    },

    /** Moves each unreadable document to a backup key, which makes its own key writable. */
    archiveUnreadableDocuments(): void {
      for (const key of loadErrors.keys()) {
        keyValueStore.setItem(`archive.${Date.now()}.${key}`, keyValueStore.getItem(key) ?? "");
        keyValueStore.deleteItem(key);
      }
      loadErrors.clear();
      onLoadErrorsChange([]);
    },

    /** Ignores later saves, so that a pending callback cannot write after "Erase all data". */
    close(): void {
      isClosed = true;
    },
  };
}
