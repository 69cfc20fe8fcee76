import { AppError, hasErrorCode } from "~/lib/errors/app-error";
import type { RemoteAttributes, SftpSession } from "~/lib/ssh/sftp-session";

/** Resolves to null when nothing has the path. A link is not followed. */
export async function findAttributes(
  sftp: SftpSession,
  path: string
): Promise<RemoteAttributes | null> {
  try {
    return await sftp.lstat(path);
  } catch (error) {
    if (hasErrorCode(error, "pathNotFound")) return null;
    throw error;
  }
}

export async function assertPathIsFree(sftp: SftpSession, path: string): Promise<void> {
  if (await findAttributes(sftp, path)) {
    throw new AppError("nameConflict", `${path} already exists`);
  }
}

/** Follows links. Opening a FIFO would block the whole session, and a device can be endless. */
export async function statRegularFile(sftp: SftpSession, path: string): Promise<RemoteAttributes> {
  const attributes = await sftp.stat(path);
  if (attributes.type === "file") return attributes;
  throw new AppError("notRegularFile", `${path} has the type ${attributes.type}, expected file`);
}

/** Resolves to the directory in which the session starts, or to `/` when the server cannot name it. */
export async function findHomeDirectory(sftp: SftpSession): Promise<string> {
  try {
    const path = await sftp.realpath(".");
    return path.startsWith("/") ? path : "/";
  } catch (error) {
    if (hasErrorCode(error, "pathNotFound", "permissionDenied")) return "/";
    throw error;
  }
}
