import { getLocales } from "expo-localization";
import { DeviceWebView } from "./DeviceWebView";
import { appStateMonitor } from "./app-state-monitor";
import { createKeyValueStore } from "./key-value-store";
import { localFiles } from "./local-files";
import { networkMonitor } from "./network-monitor";
import { openSocket } from "./open-socket";
import { secureStore } from "./secure-store";
import type { Adapters } from "~/lib/adapters";
import { createSsh2Client } from "~/lib/ssh/ssh2-client";

export function createDeviceAdapters(): Adapters {
  return {
    sshClient: createSsh2Client(openSocket),
    keyValueStore: createKeyValueStore(),
    secureStore,
    localFiles,
    networkMonitor,
    appStateMonitor,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    WebView: DeviceWebView,
  };
}
