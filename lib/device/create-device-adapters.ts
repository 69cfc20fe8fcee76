import { getLocales } from "expo-localization";
import QuickCrypto from "react-native-quick-crypto";
import type { Adapters } from "~/lib/adapters";
import { createPrivateKeyParser } from "~/lib/keys/private-key-parser";
import { createSsh2Client } from "~/lib/ssh/ssh2-client";
import { DeviceWebView } from "./DeviceWebView";
import { appStateMonitor } from "./app-state-monitor";
import { biometrics } from "./biometrics";
import { createKeyValueStore } from "./key-value-store";
import { localFiles } from "./local-files";
import { networkMonitor } from "./network-monitor";
import { openSocket } from "./open-socket";
import { pinCrypto } from "./pin-crypto";
import { setScreenPrivacy } from "./screen-privacy";
import { secureStore } from "./secure-store";

export function createDeviceAdapters(): Adapters {
  return {
    sshClient: createSsh2Client(openSocket),
    createKeyParser: (deriveBcryptKey) => createPrivateKeyParser(QuickCrypto, deriveBcryptKey),
    keyValueStore: createKeyValueStore(),
    secureStore,
    localFiles,
    networkMonitor,
    appStateMonitor,
    biometrics,
    pinCrypto,
    setScreenPrivacy,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    WebView: DeviceWebView,
  };
}
