import { createFakeMonitor } from "./fake-monitor";
import { FakeSshClient } from "./fake-ssh-client";
import { createFakeWebView } from "./fake-web-view";
import { createFakeLocalFiles } from "./memory-local-files";
import { createMemoryKeyValueStore, createMemorySecureStore } from "./memory-stores";
import type { Adapters } from "~/lib/adapters";

export function createTestAdapters() {
  return {
    ...createFakeWebView(),
    sshClient: new FakeSshClient(),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    localFiles: createFakeLocalFiles(),
    networkMonitor: createFakeMonitor<boolean>(),
    appStateMonitor: createFakeMonitor<boolean>(),
    getLanguageTags: () => ["en-US"],
  } satisfies Adapters;
}
