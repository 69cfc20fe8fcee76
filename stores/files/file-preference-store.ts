import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { SORT_ORDERS } from "~/lib/files/entry-list";
import type { DocumentStorage } from "~/lib/storage/document-storage";

const DOCUMENT_KEY = "filePreferences";

const preferencesSchema = z.object({
  /** The server of the Files tab. */
  serverId: z.string().nullable(),
  lastPathsByServerId: z.record(z.string(), z.string()),
  sortOrder: z.enum(SORT_ORDERS),
  showsHiddenFiles: z.boolean(),
  wrapsLines: z.boolean(),
});

const DEFAULT_PREFERENCES: z.infer<typeof preferencesSchema> = {
  serverId: null,
  lastPathsByServerId: {},
  sortOrder: "name",
  showsHiddenFiles: false,
  wrapsLines: true,
};

export type FilePreferenceStore = ReturnType<typeof createFilePreferenceStore>;

/** Saves each `setState`. With an unreadable document, the preferences last until the app closes. */
export function createFilePreferenceStore(documentStorage: DocumentStorage) {
  const store = createStore(
    () => documentStorage.loadDocument(DOCUMENT_KEY, preferencesSchema) ?? DEFAULT_PREFERENCES
  );
  store.subscribe((preferences) => {
    if (documentStorage.isWritable(DOCUMENT_KEY)) {
      documentStorage.saveDocument(DOCUMENT_KEY, preferences);
    }
  });
  return store;
}

/** A null `path` deletes the server's entry. */
export function saveLastPath(
  store: FilePreferenceStore,
  serverId: string,
  path: string | null
): void {
  const { [serverId]: lastPath = null, ...otherPaths } = store.getState().lastPathsByServerId;
  if (path === lastPath) return;
  store.setState({
    lastPathsByServerId: path === null ? otherPaths : { ...otherPaths, [serverId]: path },
  });
}
