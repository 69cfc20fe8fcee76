import type { Adapters } from "~/lib/adapters";
import { IframeWebView } from "./IframeWebView";
import { connectToBridge } from "./bridge-client";
import { createBrowserLocalFiles } from "./browser-local-files";
import { browserBiometrics, browserPinCrypto } from "./browser-lock";
import { browserAppStateMonitor, browserNetworkMonitor } from "./browser-monitors";
import { createLocalStorageSecureStore, createLocalStorageStore } from "./browser-stores";

export function createPreviewAdapters(): Adapters {
  const bridgeApi = connectToBridge();

  return {
    sshClient: { connect: async (options) => (await bridgeApi).sshClient.connect(options) },
    createKeyParser: (deriveBcryptKey) => ({
      async parsePrivateKey(text, passphrase) {
        const parser = await (await bridgeApi).createKeyParser(deriveBcryptKey);
        return parser.parsePrivateKey(text, passphrase);
      },
    }),
    keyValueStore: createLocalStorageStore("store."),
    secureStore: createLocalStorageSecureStore(),
    localFiles: createBrowserLocalFiles(),
    networkMonitor: browserNetworkMonitor,
    appStateMonitor: browserAppStateMonitor,
    biometrics: browserBiometrics,
    pinCrypto: browserPinCrypto,
    async setScreenPrivacy() {},
    getLanguageTags: () => [...navigator.languages],
    WebView: IframeWebView,
  };
}
