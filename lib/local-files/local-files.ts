export interface LocalFile {
  name: string;
  /** In bytes. */
  size: number;
  uri: string;
}

export interface Download extends LocalFile {
  /** Milliseconds since the epoch. */
  finishedAt: number;
}

export interface LocalFileReader {
  /** Resolves to fewer than `length` bytes only at the end of the file. Calls may overlap. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Writes to a temporary file, so that an interrupted download is never listed. */
export interface DownloadWriter {
  /** Chunks are written in call order. */
  appendBytes(chunk: Uint8Array): Promise<void>;
  finish(): Promise<Download>;
  /** Deletes the temporary file. It does nothing after a successful `finish`. */
  discard(): Promise<void>;
}

/** The document picker, the share sheet and the app's own files. */
export interface LocalFiles {
  /** Resolves to temporary copies of the chosen files, or to no file when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
  /** Deletes the temporary copy, and never the user's original. */
  deletePickedFile(uri: string): Promise<void>;
  /** Opens a picked file or a download. */
  openFile(uri: string): Promise<LocalFileReader>;
  /** `remoteName` may be any text. Each download has its own directory, so names can repeat. */
  createDownload(remoteName: string): Promise<DownloadWriter>;
  /** Resolves to the finished downloads, in no particular order. */
  listDownloads(): Promise<Download[]>;
  shareDownload(uri: string): Promise<void>;
  deleteDownload(uri: string): Promise<void>;
  deleteAllDownloads(): Promise<void>;
  shareTextFile(name: string, text: string): Promise<void>;
  /** Deletes picked copies, shared text files and unfinished downloads. */
  deleteTemporaryFiles(): Promise<void>;
}
