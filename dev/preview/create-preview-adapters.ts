import type { Adapters } from "~/lib/adapters";
import { IframeWebView } from "./IframeWebView";
import { connectToBridge } from "./bridge-client";
import { createBrowserLocalFiles } from "./browser-local-files";
import { browserAppStateMonitor, browserNetworkMonitor } from "./browser-monitors";
import { createLocalStorageSecureStore, createLocalStorageStore } from "./browser-stores";

export function createPreviewAdapters(): Adapters {
  const bridgeApi = connectToBridge();

  return {
    sshClient: { connect: async (options) => (await bridgeApi).sshClient.connect(options) },
    keyValueStore: createLocalStorageStore("store."),
    secureStore: createLocalStorageSecureStore(),
    localFiles: createBrowserLocalFiles(),
    networkMonitor: browserNetworkMonitor,
    appStateMonitor: browserAppStateMonitor,
    getLanguageTags: () => [...navigator.languages],
    WebView: IframeWebView,
  };
}
