import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { type Language, LANGUAGES } from "~/lib/i18n/languages";
import { SERVER_SORT_ORDERS } from "~/lib/servers/server-list";
import type { DocumentStorage } from "~/lib/storage/document-storage";

const DOCUMENT_KEY = "settings";

const settingsSchema = z.object({
  isSetupComplete: z.boolean(),
  language: z.enum(LANGUAGES),
  defaultPollSec: z.int().positive(),
  fontSize: z.int().positive(),
  serverSortOrder: z.enum(SERVER_SORT_ORDERS),
});

type Settings = z.infer<typeof settingsSchema>;

interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export function createSettingsStore(storage: DocumentStorage, deviceLanguage: Language) {
  const storedSettings = storage.loadDocument(DOCUMENT_KEY, settingsSchema);
  const defaultSettings: Settings = {
    // Unreadable settings are not a new install. The Dashboard reports them.
    isSetupComplete: !storage.isWritable(DOCUMENT_KEY),
    language: deviceLanguage,
    defaultPollSec: 5,
    fontSize: 13,
    serverSortOrder: "name",
  };

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings ?? defaultSettings,

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      storage.saveDocument(DOCUMENT_KEY, settings);
      set({ settings });
    },
  }));
}
