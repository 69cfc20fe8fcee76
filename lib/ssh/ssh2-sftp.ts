import { type FileEntryWithStats, type SFTPWrapper, type Stats, utils } from "ssh2";
import { AppError } from "~/lib/errors/app-error";
import { isPathSegment } from "~/lib/files/file-name";
import type { RemoteAttributes, RemoteEntry, SftpSession } from "./sftp-session";
import { sendSftpRequest } from "./ssh2-sftp-request";
import { downloadRemoteFile, type OpenUploadChannel, uploadRemoteFile } from "./ssh2-sftp-transfer";

const PERMISSION_BITS = 0o7777;
/** OpenSSH returns 100 entries for each request. The first round also detects the end of a short list. */
const FIRST_ROUND_REQUEST_COUNT = 2;
const LATER_ROUND_REQUEST_COUNT = 16;

function getEntryType(stats: Stats): RemoteAttributes["type"] {
  if (stats.isFile()) return "file";
  if (stats.isDirectory()) return "directory";
  return stats.isSymbolicLink() ? "link" : "special";
}

/** The protocol lets a server omit each attribute. */
function convertStats(stats: Stats): RemoteAttributes {
  const { size = 0, mode = 0, uid = 0, gid = 0, mtime = 0 } = stats;
  return {
    type: getEntryType(stats),
    size,
    mode: mode & PERMISSION_BITS,
    uid,
    gid,
    modifiedAt: mtime * 1000,
  };
}

/** Resolves to null at the end of the directory. */
function readBatch(sftp: SFTPWrapper, path: string, handle: Buffer) {
  return sendSftpRequest<FileEntryWithStats[] | null>(path, (callback) =>
    sftp.readdir(handle, (error, entries) => {
      const isEnd = error && "code" in error && error.code === utils.sftp.STATUS_CODE.EOF;
      return isEnd ? callback(null, null) : callback(error, entries);
    })
  );
}

async function listEntries(
  sftp: SFTPWrapper,
  path: string,
  onBatch: (entries: RemoteEntry[]) => Promise<void>
) {
  const handle = await sendSftpRequest<Buffer>(path, (callback) => sftp.opendir(path, callback));
  try {
    for (let requestCount = FIRST_ROUND_REQUEST_COUNT; ; requestCount = LATER_ROUND_REQUEST_COUNT) {
      const batches = await Promise.all(
        Array.from({ length: requestCount }, () => readBatch(sftp, path, handle))
      );
      // A name with a slash would address a path outside the directory.
      const entries = batches
        .flatMap((batch) => batch ?? [])
        .filter(({ filename }) => isPathSegment(filename));
      await onBatch(
        entries.map(({ filename, attrs }) => ({ name: filename, ...convertStats(attrs) }))
      );
      if (batches.includes(null)) return;
    }
  } finally {
    void Promise.allSettled([sendSftpRequest(path, (callback) => sftp.close(handle, callback))]);
  }
}

export function closeOnFailure(sftp: SFTPWrapper): SFTPWrapper {
  sftp.on("error", () => sftp.end());
  // A server that ends only its output would leave each later request unanswered.
  sftp.once("end", () => sftp.end());
  return sftp;
}

export function wrapSsh2Sftp(
  sftp: SFTPWrapper,
  onClose: () => void,
  openUploadChannel: OpenUploadChannel | null
): SftpSession {
  closeOnFailure(sftp).once("close", () => onClose());

  return {
    list: (path, onBatch) => listEntries(sftp, path, onBatch),
    download: (path, size, writeChunk) => downloadRemoteFile(sftp, path, size, writeChunk),
    upload: (path, source) => uploadRemoteFile(sftp, path, source, openUploadChannel),
    stat: (path) =>
      sendSftpRequest<Stats>(path, (callback) => sftp.stat(path, callback)).then(convertStats),
    lstat: (path) =>
      sendSftpRequest<Stats>(path, (callback) => sftp.lstat(path, callback)).then(convertStats),
    realpath: (path) => sendSftpRequest(path, (callback) => sftp.realpath(path, callback)),
    readlink: (path) => sendSftpRequest(path, (callback) => sftp.readlink(path, callback)),
    chmod: (path, mode) => sendSftpRequest(path, (callback) => sftp.chmod(path, mode, callback)),
    chown: (path, uid, gid) =>
      sendSftpRequest(path, (callback) => sftp.chown(path, uid, gid, callback)),
    mkdir: (path) => sendSftpRequest(path, (callback) => sftp.mkdir(path, callback)),
    rmdir: (path) => sendSftpRequest(path, (callback) => sftp.rmdir(path, callback)),
    remove: (path) => sendSftpRequest(path, (callback) => sftp.unlink(path, callback)),
    rename: (oldPath, newPath) =>
      sendSftpRequest(newPath, (callback) => sftp.rename(oldPath, newPath, callback)),

    async renameAtomically(oldPath, newPath) {
      try {
        await sendSftpRequest(newPath, (callback) =>
          sftp.ext_openssh_rename(oldPath, newPath, callback)
        );
        return true;
      } catch (error) {
        // ssh2 throws a plain Error, without sending anything, when the server lacks the extension.
        if (error instanceof AppError) throw error;
        return false;
      }
    },

    close: async () => sftp.end(),
  };
}
