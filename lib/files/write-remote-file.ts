import { AppError } from "~/lib/errors/app-error";
import type { RemoteAttributes, SftpSession, UploadSource } from "~/lib/ssh/sftp-session";
import { assertPathIsFree, findAttributes, statRegularFile } from "./remote-attributes";
import { getParentPath, joinPath } from "./remote-path";

const NEW_FILE_MODE = 0o666;
/** A replacement stays private until it has the owner and the mode of the file that it replaces. */
const PRIVATE_MODE = 0o600;

export interface WriteRequest extends Omit<UploadSource, "mode"> {
  path: string;
  allowsOverwrite: boolean;
  /** Fails an overwrite with `ownerChange` when the account cannot keep the owner and the group. */
  requiresSameOwner?: boolean;
  /** Receives the temporary file's path, which a disconnect leaves on the server. */
  onTemporaryPath?(temporaryPath: string): void;
}

/** Only root can set another owner. Any other account keeps the group, if it is a member. */
async function copyOwnership(sftp: SftpSession, path: string, { uid, gid }: RemoteAttributes) {
  const [outcome] = await Promise.allSettled([sftp.chown(path, uid, gid)]);
  if (outcome.status === "fulfilled") return;

  const { uid: ownUid } = await sftp.stat(path);
  await Promise.allSettled([sftp.chown(path, ownUid, gid)]);
}

async function assertOwnership(sftp: SftpSession, path: string, expected: RemoteAttributes) {
  const { uid, gid } = await sftp.stat(path);
  if (uid === expected.uid && gid === expected.gid) return;
  throw new AppError(
    "ownerChange",
    `the new file belongs to ${uid}:${gid}, expected ${expected.uid}:${expected.gid}`
  );
}

async function replacePath(sftp: SftpSession, temporaryPath: string, path: string): Promise<void> {
  if (await sftp.renameAtomically(temporaryPath, path)) return;

  // The old content exists under one of its two names at every step.
  const backupPath = `${path}.${Date.now()}.bak`;
  await sftp.rename(path, backupPath);
  try {
    await sftp.rename(temporaryPath, path);
  } catch (error) {
    await Promise.allSettled([sftp.rename(backupPath, path)]);
    throw error;
  }
  await sftp.remove(backupPath);
}

/** Uploads beside `request.path`, and calls `commit` to move the complete file into position. */
async function writeThroughTemporaryFile(
  sftp: SftpSession,
  { path, size, readChunk, onProgress, onTemporaryPath }: WriteRequest,
  mode: number,
  commit: (temporaryPath: string) => Promise<void>
): Promise<void> {
  const temporaryPath = joinPath(getParentPath(path), `.hostglass-${crypto.randomUUID()}.part`);
  onTemporaryPath?.(temporaryPath);
  try {
    await sftp.upload(temporaryPath, { size, mode, readChunk, onProgress });
    // The caller's last chance to cancel.
    await onProgress(size);
    await commit(temporaryPath);
  } catch (error) {
    await Promise.allSettled([sftp.remove(temporaryPath)]);
    throw error;
  }
}

function createFile(sftp: SftpSession, request: WriteRequest): Promise<void> {
  return writeThroughTemporaryFile(sftp, request, NEW_FILE_MODE, async (temporaryPath) => {
    await assertPathIsFree(sftp, request.path);
    await sftp.rename(temporaryPath, request.path);
  });
}

async function overwriteFile(sftp: SftpSession, request: WriteRequest): Promise<void> {
  const [attributes, path] = await Promise.all([
    statRegularFile(sftp, request.path),
    sftp.realpath(request.path),
  ]);

  await writeThroughTemporaryFile(
    sftp,
    { ...request, path },
    PRIVATE_MODE,
    async (temporaryPath) => {
      await copyOwnership(sftp, temporaryPath, attributes);
      if (request.requiresSameOwner) await assertOwnership(sftp, temporaryPath, attributes);
      await sftp.chmod(temporaryPath, attributes.mode);
      await replacePath(sftp, temporaryPath, path);
    }
  );
}

/**
 * Writes a whole file or changes nothing. An overwrite keeps the file's mode, and writes through a
 * link to its target. Without `allowsOverwrite`, an existing path fails with `nameConflict`.
 */
export async function writeRemoteFile(sftp: SftpSession, request: WriteRequest): Promise<void> {
  const isOverwrite =
    request.allowsOverwrite && (await findAttributes(sftp, request.path)) !== null;
  return isOverwrite ? overwriteFile(sftp, request) : createFile(sftp, request);
}

/** Fails when `path` exists. */
export function createEmptyFile(sftp: SftpSession, path: string): Promise<void> {
  return sftp.upload(path, {
    size: 0,
    mode: NEW_FILE_MODE,
    readChunk: async () => new Uint8Array(),
    async onProgress() {},
  });
}
