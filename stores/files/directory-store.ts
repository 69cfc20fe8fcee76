import { createStore } from "zustand/vanilla";
import { AppError, convertToAppError, hasErrorCode } from "~/lib/errors/app-error";
import { type DirectoryEntry, listDirectory } from "~/lib/files/directory-entries";
import { findHomeDirectory } from "~/lib/files/remote-attributes";
import { isWithinPath } from "~/lib/files/remote-path";
import type { SftpSessions } from "~/lib/files/sftp-sessions";
import type { SftpSession } from "~/lib/ssh/sftp-session";
import { type FilePreferenceStore, saveLastPath } from "./file-preference-store";

export interface DirectoryState {
  /** Null until the first directory is known. */
  path: string | null;
  /** Null until the first batch arrives. */
  entries: DirectoryEntry[] | null;
  /** `entries` are the first batches of a listing that is not complete. */
  isPartial: boolean;
  error: AppError | null;
  openDirectory(path: string): Promise<void>;
  /** Lists the current directory, and keeps its entries visible meanwhile. It never rejects. */
  refreshDirectory(isInteractive: boolean): Promise<void>;
}

/** The directory that the browser shows for one server. */
export function createDirectoryStore(
  serverId: string,
  sftpSessions: SftpSessions,
  preferenceStore: FilePreferenceStore
) {
  /** The complete listings of the current directory and its ancestors, which make going up instant. */
  let cachedListings: { path: string; entries: DirectoryEntry[] }[] = [];
  let latestLoad = new AbortController();

  return createStore<DirectoryState>((set, get) => {
    async function listPath(sftp: SftpSession, path: string, signal: AbortSignal): Promise<void> {
      const showsBatches = get().entries === null;
      let entries: DirectoryEntry[] = [];

      await listDirectory(sftp, path, (batch) => {
        if (signal.aborted) throw new AppError("cancelled", `the listing of ${path} was replaced`);
        entries = entries.concat(batch);
        if (showsBatches) set({ path, entries, isPartial: true });
      });
      if (signal.aborted) return;

      cachedListings = cachedListings
        .filter((listing) => listing.path !== path && isWithinPath(path, listing.path))
        .concat({ path, entries });
      set({ path, entries, isPartial: false, error: null });
      saveLastPath(preferenceStore, serverId, path);
    }

    async function listInitialDirectory(sftp: SftpSession, signal: AbortSignal): Promise<void> {
      const lastPath = preferenceStore.getState().lastPathsByServerId[serverId];
      try {
        if (lastPath) return await listPath(sftp, lastPath, signal);
      } catch (error) {
        if (!hasErrorCode(error, "pathNotFound", "permissionDenied", "sftpFailure")) throw error;
      }

      const homePath = await findHomeDirectory(sftp);
      if (signal.aborted) return;
      set({ path: homePath });
      await listPath(sftp, homePath, signal);
    }

    return {
      path: null,
      entries: null,
      isPartial: false,
      error: null,

      openDirectory(path) {
        const entries = cachedListings.find((listing) => listing.path === path)?.entries ?? null;
        set({ path, entries, isPartial: false, error: null });
        return get().refreshDirectory(true);
      },

      async refreshDirectory(isInteractive) {
        latestLoad.abort();
        latestLoad = new AbortController();
        const { signal } = latestLoad;
        const { path, entries } = get();
        if (entries === null) set({ error: null });

        try {
          await sftpSessions.runWithSession({ serverId, isInteractive }, (sftp) =>
            path === null ? listInitialDirectory(sftp, signal) : listPath(sftp, path, signal)
          );
        } catch (error) {
          if (signal.aborted) return;
          const isInaccessible = hasErrorCode(error, "pathNotFound", "permissionDenied");
          set({
            error: convertToAppError(error),
            entries: isInaccessible ? null : get().entries,
            isPartial: false,
          });
        }
      },
    };
  });
}
