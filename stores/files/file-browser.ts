import { hasErrorCode } from "~/lib/errors/app-error";
import { countDescendants, deleteTrees, type TreeRoot } from "~/lib/files/directory-tree";
import { assertPathIsFree, findHomeDirectory } from "~/lib/files/remote-attributes";
import { getParentPath, joinPath, resolvePath } from "~/lib/files/remote-path";
import type { SftpSessions } from "~/lib/files/sftp-sessions";
import { createEmptyFile } from "~/lib/files/write-remote-file";
import type { SftpSession } from "~/lib/ssh/sftp-session";
import { createDirectoryStore } from "./directory-store";
import type { RemoteFile } from "./file-editor";
import type { FilePreferenceStore } from "./file-preference-store";
import type { OpenFileStore } from "./open-file-store";

interface FileBrowserDependencies {
  sftpSessions: SftpSessions;
  filePreferenceStore: FilePreferenceStore;
  openFileStore: OpenFileStore;
}

export type FileBrowser = ReturnType<typeof createFileBrowser>;

/** One server's current directory, and the user's actions on it. */
export function createFileBrowser(
  { sftpSessions, filePreferenceStore, openFileStore }: FileBrowserDependencies,
  serverId: string
) {
  const store = createDirectoryStore(serverId, sftpSessions, filePreferenceStore);
  const { openDirectory, refreshDirectory } = store.getState();
  const { closePaneWithin } = openFileStore.getState();

  function runOperation<Result>(operation: (sftp: SftpSession) => Promise<Result>) {
    return sftpSessions.runWithSession({ serverId, isInteractive: true }, operation);
  }

  /** A failed change can be partial, so the list is refreshed in either case. */
  function runChange(change: (sftp: SftpSession) => Promise<void>): Promise<void> {
    return runOperation(change).finally(() => void refreshDirectory(false));
  }

  function createAtFreePath(path: string, create: (sftp: SftpSession) => Promise<void>) {
    return runChange(async (sftp) => {
      await assertPathIsFree(sftp, path);
      await create(sftp);
    });
  }

  async function locatePath(sftp: SftpSession, typedPath: string): Promise<RemoteFile> {
    const homePath = await findHomeDirectory(sftp);
    const path = resolvePath(typedPath, store.getState().path ?? homePath, homePath);
    try {
      return { serverId, path, attributes: await sftp.stat(path) };
    } catch (error) {
      // The viewer offers sudo for a file in a directory that the account cannot enter.
      if (hasErrorCode(error, "permissionDenied")) return { serverId, path, attributes: null };
      throw error;
    }
  }

  return {
    serverId,
    store,
    openDirectory,
    refreshDirectory,
    createDirectory: (path: string) => createAtFreePath(path, (sftp) => sftp.mkdir(path)),
    createFile: (path: string) => createAtFreePath(path, (sftp) => createEmptyFile(sftp, path)),
    changeMode: (path: string, mode: number) => runChange((sftp) => sftp.chmod(path, mode)),
    countDescendants: (entries: TreeRoot[], signal: AbortSignal) =>
      runOperation((sftp) => countDescendants(sftp, entries, signal)),

    async renamePath(path: string, newName: string): Promise<void> {
      const newPath = joinPath(getParentPath(path), newName);
      if (newPath === path) return;
      await createAtFreePath(newPath, (sftp) => sftp.rename(path, newPath));
      closePaneWithin(serverId, [path]);
    },

    async deleteEntries(entries: TreeRoot[], signal: AbortSignal): Promise<void> {
      await runChange((sftp) => deleteTrees(sftp, entries, signal));
      closePaneWithin(
        serverId,
        entries.map(({ path }) => path)
      );
    },

    /** Opens a directory and resolves to null, or resolves to the file that the caller is to open. */
    async goToPath(typedPath: string): Promise<RemoteFile | null> {
      const remoteFile = await runOperation((sftp) => locatePath(sftp, typedPath));
      if (remoteFile.attributes?.type !== "directory") return remoteFile;
      void openDirectory(remoteFile.path);
      return null;
    },
  };
}
