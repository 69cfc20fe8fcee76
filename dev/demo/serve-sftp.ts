import * as fs from "node:fs";
import { join, resolve } from "node:path";
import { type Attributes, type FileEntry, type SFTPWrapper, utils } from "ssh2";
import { getErrorMessage } from "~/lib/errors/app-error";

const { STATUS_CODE, flagsToString } = utils.sftp;
const ENTRIES_PER_RESPONSE = 100;

function convertStats({ mode, uid, gid, size, atimeMs, mtimeMs }: fs.Stats): Attributes {
  return { mode, uid, gid, size, atime: atimeMs / 1000, mtime: mtimeMs / 1000 };
}

function getStatusCode(message: string): number {
  if (/^(ENOENT|ENOTDIR|ELOOP)/.test(message)) return STATUS_CODE.NO_SUCH_FILE;
  return /^(EACCES|EPERM)/.test(message) ? STATUS_CODE.PERMISSION_DENIED : STATUS_CODE.FAILURE;
}

function readEntries(directoryPath: string): FileEntry[] {
  return fs.readdirSync(directoryPath).flatMap((filename) => {
    const stats = fs.lstatSync(join(directoryPath, filename), { throwIfNoEntry: false });
    return stats ? [{ filename, longname: filename, attrs: convertStats(stats) }] : [];
  });
}

/** Serves this computer's files. A handle is a file descriptor in decimal. */
export function serveSftp(sftp: SFTPWrapper, homeDirectory: string): void {
  /** The entries that each open directory has not sent yet. An open file has none. */
  const entriesByDescriptor = new Map<number, FileEntry[]>();
  const resolvePath = (path: string) => resolve(homeDirectory, path);

  function getDescriptor(handle: Buffer): number {
    if (entriesByDescriptor.has(Number(handle))) return Number(handle);
    throw new Error(`handle ${handle} is not open`);
  }

  function sendHandle(requestId: number, descriptor: number, entries: FileEntry[]): void {
    entriesByDescriptor.set(descriptor, entries);
    sftp.handle(requestId, Buffer.from(String(descriptor)));
  }

  /** Registers a handler that sends its own response, and answers its exception with a status. */
  function addQuery<Arguments extends unknown[]>(
    name: string,
    sendResponse: (requestId: number, ...requestArguments: Arguments) => void
  ): void {
    sftp.on(name, (requestId: number, ...requestArguments: Arguments) => {
      try {
        sendResponse(requestId, ...requestArguments);
      } catch (error) {
        sftp.status(requestId, getStatusCode(getErrorMessage(error)));
      }
    });
  }

  function addCommand<Arguments extends unknown[]>(
    name: string,
    runCommand: (...requestArguments: Arguments) => void
  ): void {
    addQuery<Arguments>(name, (requestId, ...requestArguments) => {
      runCommand(...requestArguments);
      sftp.status(requestId, STATUS_CODE.OK);
    });
  }

  function addPathQuery(name: string, getResult: (path: string) => string): void {
    addQuery(name, (requestId, path: string) => {
      const attrs = convertStats(fs.lstatSync(resolvePath(path)));
      sftp.name(requestId, [{ filename: getResult(resolvePath(path)), longname: "", attrs }]);
    });
  }

  addPathQuery("REALPATH", (path) => fs.realpathSync(path));
  addPathQuery("READLINK", (path) => fs.readlinkSync(path));
  addQuery("STAT", (requestId, path: string) =>
    sftp.attrs(requestId, convertStats(fs.statSync(resolvePath(path))))
  );
  addQuery("LSTAT", (requestId, path: string) =>
    sftp.attrs(requestId, convertStats(fs.lstatSync(resolvePath(path))))
  );
  addQuery("OPEN", (requestId, path: string, flags: number, { mode }: Partial<Attributes>) =>
    sendHandle(requestId, fs.openSync(resolvePath(path), flagsToString(flags) ?? "r", mode), [])
  );
  addQuery("OPENDIR", (requestId, path: string) => {
    const entries = readEntries(resolvePath(path));
    sendHandle(requestId, fs.openSync(resolvePath(path), "r"), entries);
  });
  addQuery("READDIR", (requestId, handle: Buffer) => {
    const entries = entriesByDescriptor.get(Number(handle))?.splice(0, ENTRIES_PER_RESPONSE);
    return entries?.length
      ? sftp.name(requestId, entries)
      : sftp.status(requestId, STATUS_CODE.EOF);
  });
  addQuery("READ", (requestId, handle: Buffer, offset: number, length: number) => {
    const buffer = Buffer.alloc(length);
    const data = buffer.subarray(0, fs.readSync(getDescriptor(handle), buffer, 0, length, offset));
    return data.length > 0 ? sftp.data(requestId, data) : sftp.status(requestId, STATUS_CODE.EOF);
  });

  addCommand("WRITE", (handle: Buffer, offset: number, data: Buffer) =>
    fs.writeSync(getDescriptor(handle), data, 0, data.length, offset)
  );
  addCommand("CLOSE", (handle: Buffer) => {
    fs.closeSync(getDescriptor(handle));
    entriesByDescriptor.delete(Number(handle));
  });
  addCommand("SETSTAT", (path: string, { mode, uid, gid }: Partial<Attributes>) => {
    if (uid !== undefined && gid !== undefined) fs.chownSync(resolvePath(path), uid, gid);
    if (mode !== undefined) fs.chmodSync(resolvePath(path), mode);
  });
  addCommand("MKDIR", (path: string) => fs.mkdirSync(resolvePath(path)));
  addCommand("RMDIR", (path: string) => fs.rmdirSync(resolvePath(path)));
  addCommand("REMOVE", (path: string) => fs.unlinkSync(resolvePath(path)));
  addCommand("RENAME", (oldPath: string, newPath: string) =>
    fs.renameSync(resolvePath(oldPath), resolvePath(newPath))
  );

  sftp.once("close", () =>
    [...entriesByDescriptor.keys()].forEach((descriptor) => fs.closeSync(descriptor))
  );
}
