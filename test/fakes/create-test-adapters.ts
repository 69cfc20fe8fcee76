import type { Adapters } from "~/lib/adapters";
import { createNodeKeyParser } from "~/test/node-key-parser";
import { createFakeLockAdapters } from "./fake-lock-adapters";
import { createFakeMonitor } from "./fake-monitor";
import { FakeSshClient } from "./fake-ssh-client";
import { createFakeWebView } from "./fake-web-view";
import { createFakeLocalFiles } from "./memory-local-files";
import { createMemoryKeyValueStore, createMemorySecureStore } from "./memory-stores";

export function createTestAdapters() {
  return {
    ...createFakeWebView(),
    ...createFakeLockAdapters(),
    sshClient: new FakeSshClient(),
    createKeyParser: createNodeKeyParser,
    keyValueStore: createMemoryKeyValueStore(),
    secureStore: createMemorySecureStore(),
    localFiles: createFakeLocalFiles(),
    networkMonitor: createFakeMonitor<boolean>(),
    appStateMonitor: createFakeMonitor<boolean>(),
    getLanguageTags: () => ["en-US"],
  } satisfies Adapters;
}
