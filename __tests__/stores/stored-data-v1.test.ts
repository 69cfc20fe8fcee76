import { createVisitTracker } from "~/lib/health/visit-tracker";
import { loadPrivateKeyText } from "~/lib/keys/private-key-storage";
import { loadServerSecret } from "~/lib/servers/server-secret";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import storedData from "~/test/fixtures/stored-data-v1.json";
import { createTestServices } from "~/test/test-services";

const STORED_VALUES = { ...storedData.keyValueStore, ...storedData.secureStore };

function openStoredData() {
  const adapters = createTestAdapters();
  for (const [storeName, values] of Object.entries(storedData)) {
    for (const [key, value] of Object.entries(values)) {
      adapters[storeName].items.set(key, JSON.stringify(value));
    }
  }
  return createTestServices(adapters);
}

it.each([
  ["servers", ({ serverStore }) => serverStore.getState().servers],
  ["settings", ({ settingsStore }) => settingsStore.getState().settings],
  ["keys", ({ keyStore }) => keyStore.getState().keys],
  ["snippets", ({ snippetStore }) => snippetStore.getState().snippets],
  ["snippetRuns.snippet-1", ({ snippetHistory }) => snippetHistory.getRuns("snippet-1")],
  [
    "snippetOutputs.run-1",
    ({ snippetHistory }) => snippetHistory.loadSnapshot({ id: "run-1" }).outputs,
  ],
  ["metrics.server-1", ({ metricsStores }) => metricsStores.getStore("server-1").getState()],
  ["filePreferences", ({ filePreferenceStore }) => filePreferenceStore.getState()],
  ["server.server-1", ({ secretStorage }) => loadServerSecret(secretStorage, "server-1")],
  ["server.server-2", ({ secretStorage }) => loadServerSecret(secretStorage, "server-2")],
])("opens every field of %s", async (key, loadValue) => {
  expect(await loadValue(openStoredData())).toMatchObject(STORED_VALUES[key].data);
});

it("opens a private key", async () => {
  await expect(loadPrivateKeyText(openStoredData().secretStorage, "key-1")).resolves.toBe(
    "private key text"
  );
});

it("accepts the stored PIN", async () => {
  const { appLock } = openStoredData();

  await appLock.loadLock();

  await expect(appLock.unlockWithPin("1234")).resolves.toBe(true);
});

it("counts out-of-memory kills from the stored visit", () => {
  const tracker = createVisitTracker(openStoredData().documentStorage);

  expect(
    tracker.recordCounters("server-1", { bootId: "boot-1", oomKillCount: 6 }).oomKillCount
  ).toBe(2);
});

it("finds a run's output through the stored index", () => {
  const { adapters, snippetActions } = openStoredData();

  snippetActions.clearHistory("snippet-1");

  expect(adapters.keyValueStore.getItem("snippetOutputs.run-1")).toBeNull();
});
