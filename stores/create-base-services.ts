import type { Adapters } from "~/lib/adapters";
import { createFormatters } from "~/lib/i18n/create-formatters";
import { createI18n } from "~/lib/i18n/create-i18n";
import { selectLanguage } from "~/lib/i18n/languages";
import { createDocumentStorage } from "~/lib/storage/document-storage";
import { createSecretStorage } from "~/lib/storage/secret-storage";
import { createServerStore } from "~/stores/servers/server-store";
import { createAppStatusStore } from "./app-status-store";
import { createPromptStore } from "./prompt-store";
import { createSettingsStore } from "./settings-store";

export type BaseServices = ReturnType<typeof createBaseServices>;

/** Storage, settings and the other services that need no connection. */
export function createBaseServices(adapters: Adapters) {
  const appStatusStore = createAppStatusStore();
  const documentStorage = createDocumentStorage(adapters.keyValueStore, (storageErrors) => {
    // A document can load during a render, in which no other component may be updated.
    queueMicrotask(() => appStatusStore.setState({ storageErrors }));
  });
  const settingsStore = createSettingsStore(
    documentStorage,
    selectLanguage(adapters.getLanguageTags())
  );
  const promptStore = createPromptStore();
  const disposers = [documentStorage.close, promptStore.getState().cancelAllPrompts];

  const i18n = createI18n(settingsStore.getState().settings.language);
  settingsStore.subscribe(({ settings }) => {
    if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
  });

  return {
    adapters,
    appStatusStore,
    documentStorage,
    secretStorage: createSecretStorage(adapters.secureStore),
    settingsStore,
    serverStore: createServerStore(documentStorage),
    promptStore,
    i18n,
    formatters: createFormatters(i18n),

    /** Registers a function that ends a service's timers, subscriptions and channels. */
    addDisposer(disposer: () => void): void {
      disposers.push(disposer);
    },

    /** Stops every service, the most recently created one first. */
    dispose(): void {
      disposers
        .splice(0)
        .reverse()
        .forEach((disposer) => disposer());
    },
  };
}
