import { createAppInstanceStore } from "~/stores/app-instance-store";
import { registerCleanup } from "~/test/cleanup";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { buildServer, createTestServices, TEST_SECRET } from "~/test/test-services";

async function createAppWithData() {
  const appInstanceStore = createAppInstanceStore(createTestAdapters());
  registerCleanup(() => appInstanceStore.getState().dispose());
  const app = appInstanceStore.getState();

  await app.serverActions.saveServer(buildServer({ id: "web" }), TEST_SECRET);
  await app.serverActions.connectServer("web");
  await app.keyActions.generateKey("phone");
  await app.appLock.setPin("2468");
  await (await app.adapters.localFiles.createDownload("dump.sql")).finish();
  app.adapters.localFiles.queuePickedFile("upload.txt", "text");
  await app.adapters.localFiles.pickFiles({ allowsMultiple: false });
  return app;
}

async function listStoredItems({ keyValueStore, secureStore, localFiles }) {
  return [
    ...keyValueStore.items.keys(),
    ...secureStore.items.keys(),
    ...localFiles.pickedFiles.keys(),
    ...(await localFiles.listDownloads()),
  ];
}

function launchApp(adapters) {
  return createTestServices(adapters).startupStore.getState().startApp();
}

describe("erase all data", () => {
  it("leaves nothing in any store", async () => {
    const app = await createAppWithData();

    await app.eraseAllData();

    expect(await listStoredItems(app.adapters)).toEqual([]);
  });

  it("closes every connection", async () => {
    const app = await createAppWithData();

    await app.eraseAllData();

    expect(app.adapters.sshClient.openConnections.size).toBe(0);
  });

  it("finds the secrets when their index is damaged", async () => {
    const app = await createAppWithData();
    app.adapters.secureStore.items.set("index", "{");

    await app.eraseAllData();

    expect(await listStoredItems(app.adapters)).toEqual([]);
  });

  it("lets no pending action store a secret afterwards", async () => {
    const app = await createAppWithData();

    await Promise.allSettled([app.keyActions.generateKey("late"), app.eraseAllData()]);

    expect(await listStoredItems(app.adapters)).toEqual([]);
  });

  it("is completed by the next launch when the secure store fails", async () => {
    const app = await createAppWithData();
    jest.spyOn(app.adapters.secureStore, "deleteItem").mockRejectedValueOnce(new Error("busy"));
    await Promise.allSettled([app.eraseAllData()]);

    await launchApp(app.adapters);

    expect(await listStoredItems(app.adapters)).toEqual([]);
  });
});

describe("launch", () => {
  it("wipes the keychain items of a previous install", async () => {
    const { adapters } = await createAppWithData();
    adapters.keyValueStore.deleteAllItems();

    await launchApp(adapters);

    expect(adapters.secureStore.items.size).toBe(0);
  });

  it("keeps the secrets when the only stored document is corrupt", async () => {
    const { adapters } = await createAppWithData();
    const secrets = new Map(adapters.secureStore.items);
    adapters.keyValueStore.deleteAllItems();
    adapters.keyValueStore.setItem("settings", "{");

    await launchApp(adapters);

    expect(adapters.secureStore.items).toEqual(secrets);
  });

  it("deletes the picked files of the previous run", async () => {
    const { adapters } = await createAppWithData();

    await launchApp(adapters);

    expect(adapters.localFiles.pickedFiles.size).toBe(0);
  });
});
