import { Buffer } from "buffer";
import type { Download, LocalFile, LocalFiles } from "~/lib/local-files/local-files";
import { sanitizeFileName } from "~/lib/local-files/sanitize-file-name";

export interface MemoryFile {
  name: string;
  content: Buffer;
}

interface SystemDialogs {
  pickFiles(options: { allowsMultiple: boolean }): Promise<MemoryFile[]>;
  shareFile(file: MemoryFile): void;
}

/** Keeps every file in memory. `dialogs` stands in for the document picker and the share sheet. */
export function createMemoryLocalFiles(dialogs: SystemDialogs) {
  const pickedFiles = new Map<string, MemoryFile>();
  const downloads = new Map<string, MemoryFile & { download: Download }>();

  function getFile(uri: string): MemoryFile {
    const file = pickedFiles.get(uri) ?? downloads.get(uri);
    if (!file) throw new Error(`no file has the uri ${uri}`);
    return { name: file.name, content: file.content };
  }

  function describeFile({ name, content }: MemoryFile): LocalFile {
    return { name, size: content.length, uri: `memory:${crypto.randomUUID()}` };
  }

  function addPickedFile(file: MemoryFile): LocalFile {
    const localFile = describeFile(file);
    pickedFiles.set(localFile.uri, file);
    return localFile;
  }

  const localFiles: LocalFiles = {
    pickFiles: async (options) => (await dialogs.pickFiles(options)).map(addPickedFile),
    deletePickedFile: async (uri) => void pickedFiles.delete(uri),

    async openFile(uri) {
      const { content } = getFile(uri);
      return {
        readBytes: async (offset, length) =>
          new Uint8Array(content.subarray(offset, offset + length)),
        async close() {},
      };
    },

    async createDownload(remoteName) {
      const chunks: Buffer[] = [];
      return {
        appendBytes: async (chunk) => void chunks.push(Buffer.from(chunk)),
        discard: async () => void chunks.splice(0),
        async finish() {
          const file = { name: sanitizeFileName(remoteName), content: Buffer.concat(chunks) };
          const download = { ...describeFile(file), finishedAt: Date.now() };
          downloads.set(download.uri, { ...file, download });
          return download;
        },
      };
    },

    listDownloads: async () => Array.from(downloads.values(), ({ download }) => download),
    shareDownload: async (uri) => dialogs.shareFile(getFile(uri)),
    deleteDownload: async (uri) => void downloads.delete(uri),
    deleteAllDownloads: async () => downloads.clear(),
    shareTextFile: async (name, text) =>
      dialogs.shareFile({ name: sanitizeFileName(name), content: Buffer.from(text) }),
    deleteTemporaryFiles: async () => pickedFiles.clear(),
  };
  return { ...localFiles, pickedFiles };
}

/** Local files for a test, which chooses what the picker returns and reads what was shared. */
export function createFakeLocalFiles() {
  const queuedFiles: MemoryFile[] = [];
  const sharedFiles: MemoryFile[] = [];

  return {
    ...createMemoryLocalFiles({
      pickFiles: async () => queuedFiles.splice(0),
      shareFile: (file) => sharedFiles.push(file),
    }),
    sharedFiles,
    /** Adds a file to the result of the next `pickFiles`. Without one, the picker is cancelled. */
    queuePickedFile(name: string, content: string | Uint8Array): void {
      queuedFiles.push({ name, content: Buffer.from(content) });
    },
  };
}
