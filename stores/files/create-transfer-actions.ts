import { AppError } from "~/lib/errors/app-error";
import { isPathSegment } from "~/lib/files/file-name";
import { findAttributes } from "~/lib/files/remote-attributes";
import { joinPath } from "~/lib/files/remote-path";
import type { SftpSessions } from "~/lib/files/sftp-sessions";
import type { LocalFile, LocalFiles } from "~/lib/local-files/local-files";
import { sanitizeFileName } from "~/lib/local-files/sanitize-file-name";
import type { TransferQueue } from "./transfer-queue";

const MAX_DOWNLOAD_COUNT = 500;

interface UploadRequest {
  serverId: string;
  directoryPath: string;
  /** Resolves to true to replace the existing files, and to false to skip them. */
  confirmOverwrite(names: string[]): Promise<boolean>;
}

/** Turns a user's choice of files into queued transfers. */
export function createTransferActions(
  transferQueue: TransferQueue,
  sftpSessions: SftpSessions,
  localFiles: LocalFiles
) {
  const { enqueueTransfer } = transferQueue.getState();

  const deletePickedFiles = (files: LocalFile[]) =>
    Promise.allSettled(files.map(({ uri }) => localFiles.deletePickedFile(uri)));

  async function enqueueUploads(
    files: LocalFile[],
    { serverId, directoryPath, confirmOverwrite }: UploadRequest
  ) {
    // An Android document provider chooses the name, which can hold a slash.
    const getRemotePath = ({ name }: LocalFile) =>
      joinPath(directoryPath, isPathSegment(name) ? name : sanitizeFileName(name));

    const existingAttributes = await sftpSessions.runWithSession(
      { serverId, isInteractive: true },
      (sftp) => Promise.all(files.map((file) => findAttributes(sftp, getRemotePath(file))))
    );
    const conflictingFiles = files.filter((_, index) => existingAttributes[index]);
    const isConfirmed =
      conflictingFiles.length > 0 &&
      (await confirmOverwrite(conflictingFiles.map(({ name }) => name)));
    const skippedFiles = isConfirmed ? [] : conflictingFiles;

    for (const file of files.filter((candidate) => !skippedFiles.includes(candidate))) {
      enqueueTransfer({
        serverId,
        direction: "up",
        remotePath: getRemotePath(file),
        localUri: file.uri,
        bytesTotal: file.size,
        allowsOverwrite: conflictingFiles.includes(file),
      });
    }
    await deletePickedFiles(skippedFiles);
  }

  return {
    async pickAndUploadFiles(request: UploadRequest): Promise<void> {
      const files = await localFiles.pickFiles({ allowsMultiple: true });
      try {
        if (files.length > 0) await enqueueUploads(files, request);
      } catch (error) {
        await deletePickedFiles(files);
        throw error;
      }
    },

    downloadFiles(serverId: string, remotePaths: string[]): void {
      if (remotePaths.length > MAX_DOWNLOAD_COUNT) {
        const message = `remotePaths has ${remotePaths.length} items, limit ${MAX_DOWNLOAD_COUNT}`;
        throw new AppError("tooManyDownloads", message, { values: { limit: MAX_DOWNLOAD_COUNT } });
      }
      const opensShareSheet = remotePaths.length === 1;
      for (const remotePath of remotePaths) {
        enqueueTransfer({
          serverId,
          direction: "down",
          remotePath,
          bytesTotal: 0,
          opensShareSheet,
        });
      }
    },

    /** Newest first. */
    async listDownloads() {
      const downloads = await localFiles.listDownloads();
      return downloads.sort((first, second) => second.finishedAt - first.finishedAt);
    },

    async deleteDownload(uri: string): Promise<void> {
      await localFiles.deleteDownload(uri);
      transferQueue.getState().removeTransfers(({ localUri }) => localUri === uri);
    },
  };
}
