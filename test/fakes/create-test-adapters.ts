import { createFakeMonitor } from "./fake-monitor";
import { FakeSshClient } from "./fake-ssh-client";
import { createFakeWebView } from "./fake-web-view";
import { createMemoryKeyValueStore, createMemorySecureStore } from "./memory-stores";
import type { Adapters } from "~/lib/adapters";

export function createTestAdapters() {
  return {
    ...createFakeWebView(),
    sshClient: new FakeSshClient(),
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    networkMonitor: createFakeMonitor<boolean>(),
    appStateMonitor: createFakeMonitor<boolean>(),
    getLanguageTags: () => ["en-US"],
  } satisfies Adapters;
}
