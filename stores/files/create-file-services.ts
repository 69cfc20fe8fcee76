import { createRemoteTextFiles } from "~/lib/editor/remote-text-files";
import { createSaveHistory } from "~/lib/editor/save-history";
import { getParentPath } from "~/lib/files/remote-path";
import { createSftpSessions } from "~/lib/files/sftp-sessions";
import { createDateFormatter } from "~/lib/i18n/create-date-formatter";
import { type CommandServices, subscribeToAccountChange } from "~/stores/create-command-services";
import { subscribeToServerDeletion } from "~/stores/servers/server-store";
import { createTransferActions } from "./create-transfer-actions";
import { createFileBrowser, type FileBrowser } from "./file-browser";
import { createFilePreferenceStore, saveLastPath } from "./file-preference-store";
import { createOpenFileStore } from "./open-file-store";
import { createTransferQueue, subscribeToTransferEnd } from "./transfer-queue";

export function createFileServices(services: CommandServices) {
  const { adapters, addDisposer, serverStore } = services;
  const browsersByServerId = new Map<string, FileBrowser>();
  const sftpSessions = createSftpSessions(services.connectionPool);
  const transferQueue = createTransferQueue(sftpSessions, adapters.localFiles);
  const filePreferenceStore = createFilePreferenceStore(services.documentStorage);
  const saveHistory = createSaveHistory();
  const openFileStore = createOpenFileStore({
    remoteTextFiles: createRemoteTextFiles(sftpSessions, services.commandRunner),
    saveHistory,
    onSave: ({ serverId, path }) => refreshParentDirectory(serverId, path),
  });
  const { removeTransfers } = transferQueue.getState();

  function refreshParentDirectory(serverId: string, path: string): void {
    const browser = browsersByServerId.get(serverId);
    if (browser?.store.getState().path === getParentPath(path)) {
      void browser.refreshDirectory(false);
    }
  }

  function getFileBrowser(serverId: string): FileBrowser {
    const browser =
      browsersByServerId.get(serverId) ??
      createFileBrowser({ sftpSessions, filePreferenceStore, openFileStore }, serverId);
    browsersByServerId.set(serverId, browser);
    return browser;
  }

  function deleteServerData(serverId: string): void {
    const { pane, closeFile } = openFileStore.getState();
    if (pane?.serverId === serverId) closeFile(pane);
    removeTransfers((transfer) => transfer.serverId === serverId);
    browsersByServerId.delete(serverId);
    saveLastPath(filePreferenceStore, serverId, null);
  }

  addDisposer(() => removeTransfers(() => true));
  addDisposer(subscribeToServerDeletion(serverStore, deleteServerData));
  addDisposer(subscribeToAccountChange(serverStore, saveHistory.deleteServerRecords));
  addDisposer(
    subscribeToTransferEnd(transferQueue, ({ direction, state, serverId, remotePath }) => {
      if (direction === "up" && state === "done") refreshParentDirectory(serverId, remotePath);
    })
  );

  return {
    sftpSessions,
    transferQueue,
    transferActions: createTransferActions(transferQueue, sftpSessions, adapters.localFiles),
    filePreferenceStore,
    openFileStore,
    getFileBrowser,
    dateFormatter: createDateFormatter(services.i18n),
  };
}
