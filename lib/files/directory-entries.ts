import { hasErrorCode } from "~/lib/errors/app-error";
import type { RemoteAttributes, RemoteEntry, SftpSession } from "~/lib/ssh/sftp-session";
import { buildSortKey } from "~/lib/text/sort-key";
import { joinPath } from "./remote-path";

export interface DirectoryEntry extends RemoteEntry {
  path: string;
  sortKey: string;
  /** The attributes after links are followed. Null when a link's target cannot be reached. */
  target: RemoteAttributes | null;
  link: { targetPath: string; isBroken: boolean } | null;
}

export function createDirectoryEntry(directoryPath: string, entry: RemoteEntry): DirectoryEntry {
  const path = joinPath(directoryPath, entry.name);
  return { path, sortKey: buildSortKey(entry.name), target: entry, link: null, ...entry };
}

async function resolveLink(sftp: SftpSession, entry: DirectoryEntry): Promise<DirectoryEntry> {
  const [targetPath, target] = await Promise.allSettled([
    sftp.readlink(entry.path),
    sftp.stat(entry.path),
  ]);
  return {
    ...entry,
    target: target.status === "fulfilled" ? target.value : null,
    link: {
      targetPath: targetPath.status === "fulfilled" ? targetPath.value : "?",
      isBroken: target.status === "rejected" && hasErrorCode(target.reason, "pathNotFound"),
    },
  };
}

/** Reports the entries in batches, with their links resolved. An exception of `onBatch` stops it. */
export function listDirectory(
  sftp: SftpSession,
  directoryPath: string,
  onBatch: (entries: DirectoryEntry[]) => void
): Promise<void> {
  return sftp.list(directoryPath, async (remoteEntries) => {
    const entries = remoteEntries.map((entry) => createDirectoryEntry(directoryPath, entry));
    const links = await Promise.all(
      entries.filter(({ type }) => type === "link").map((entry) => resolveLink(sftp, entry))
    );
    onBatch(entries.filter(({ type }) => type !== "link").concat(links));
  });
}

export function isDirectory({ target }: DirectoryEntry): boolean {
  return target?.type === "directory";
}

export function isRegularFile({ target }: DirectoryEntry): boolean {
  return target?.type === "file";
}
