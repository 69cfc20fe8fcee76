export interface RemoteAttributes {
  type: "file" | "directory" | "link" | "special";
  size: number;
  /** The 12 permission bits, without the file type. */
  mode: number;
  uid: number;
  gid: number;
  /** Milliseconds since the epoch, in whole seconds. */
  modifiedAt: number;
}

export interface RemoteEntry extends RemoteAttributes {
  name: string;
}

export interface UploadSource {
  size: number;
  /** The mode of a new file, before the server's umask. */
  mode: number;
  readChunk(offset: number, length: number): Promise<Uint8Array>;
  /** Receives the number of bytes that the server has confirmed. */
  onProgress(byteCount: number): Promise<void>;
}

/** An operation that takes a callback stops, and rejects, when that callback rejects. */
export interface SftpSession {
  /** Reports the entries in batches, without `.` and `..`. Links are not followed. */
  list(directoryPath: string, onBatch: (entries: RemoteEntry[]) => Promise<void>): Promise<void>;
  /** Reads up to `size` bytes, in order. A `size` of 0, as under `/proc`, reads to the end. */
  download(
    path: string,
    size: number,
    writeChunk: (chunk: Uint8Array) => Promise<void>
  ): Promise<void>;
  /** Creates a file. It fails when `path` exists. */
  upload(path: string, source: UploadSource): Promise<void>;
  stat(path: string): Promise<RemoteAttributes>;
  lstat(path: string): Promise<RemoteAttributes>;
  realpath(path: string): Promise<string>;
  readlink(path: string): Promise<string>;
  chmod(path: string, mode: number): Promise<void>;
  chown(path: string, uid: number, gid: number): Promise<void>;
  mkdir(path: string): Promise<void>;
  rmdir(path: string): Promise<void>;
  remove(path: string): Promise<void>;
  /** OpenSSH fails when `newPath` exists. Other servers may overwrite it. */
  rename(oldPath: string, newPath: string): Promise<void>;
  /** Replaces `newPath` atomically. Resolves to false on a server without that extension. */
  renameAtomically(oldPath: string, newPath: string): Promise<boolean>;
  close(): Promise<void>;
}
