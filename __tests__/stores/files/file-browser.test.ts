import { createServicesWithServer, createTestServices } from "~/test/test-services";

async function openDirectory(path) {
  const app = await createServicesWithServer();
  const { fileSystem } = app.sshClient;
  const browser = app.services.getFileBrowser(app.server.id);
  fileSystem.addEntry(path, "", { type: "directory" });
  await browser.openDirectory(path);

  async function getPathAfterRestart() {
    const restartedBrowser = createTestServices(app.adapters).getFileBrowser(app.server.id);
    await restartedBrowser.refreshDirectory(false);
    return restartedBrowser.store.getState().path;
  }
  return { ...app, browser, fileSystem, getPathAfterRestart };
}

it("opens the last directory after a restart", async () => {
  const { getPathAfterRestart } = await openDirectory("/srv");

  expect(await getPathAfterRestart()).toBe("/srv");
});

it("opens the home directory when the last one is deleted", async () => {
  const { fileSystem, getPathAfterRestart } = await openDirectory("/srv");

  fileSystem.nodes.delete("/srv");

  expect(await getPathAfterRestart()).toBe("/home/deploy");
});

it("ignores the listing of a directory that the user has left", async () => {
  const { browser, fileSystem } = await openDirectory("/srv");
  // Resolving the link makes this listing the slower one.
  fileSystem.addEntry("/etc/link", "/srv", { type: "link" });

  await Promise.all([browser.openDirectory("/etc"), browser.openDirectory("/srv")]);

  expect(browser.store.getState()).toMatchObject({ path: "/srv", entries: [] });
});

it("deletes the last directory of a deleted server", async () => {
  const { services, server } = await openDirectory("/srv");

  await services.serverActions.deleteServer(server.id);

  expect(services.filePreferenceStore.getState().lastPathsByServerId).toEqual({});
});

it("deletes nothing after a cancel", async () => {
  const { browser, fileSystem } = await openDirectory("/srv");

  const deletion = browser.deleteEntries(
    [{ path: "/srv", type: "directory" }],
    AbortSignal.abort()
  );

  await expect(deletion).rejects.toMatchObject({ code: "cancelled" });
  expect(fileSystem.nodes.has("/srv")).toBe(true);
});
