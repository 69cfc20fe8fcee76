import * as fs from "node:fs";
import { basename, dirname, join } from "node:path";
import type { Download, LocalFiles } from "~/lib/local-files/local-files";
import { sanitizeFileName } from "~/lib/local-files/sanitize-file-name";
import { createTemporaryDirectory } from "./temporary-directory";

function allocatePath(parentDirectory: string, name: string): string {
  const directoryPath = join(parentDirectory, crypto.randomUUID());
  fs.mkdirSync(directoryPath, { recursive: true });
  return join(directoryPath, name);
}

function describeFile(path: string): Download {
  const { size, mtimeMs } = fs.statSync(path);
  return { name: basename(path), size, uri: path, finishedAt: mtimeMs };
}

function listPaths(directoryPath: string): string[] {
  const names = fs.existsSync(directoryPath) ? fs.readdirSync(directoryPath) : [];
  return names.map((name) => join(directoryPath, name));
}

async function deleteDirectory(directoryPath: string): Promise<void> {
  fs.rmSync(directoryPath, { recursive: true, force: true });
}

/** Local files on this computer's disk, for integration tests and benchmarks. A `uri` is a path. */
export function createDiskLocalFiles() {
  const downloadsDirectory = createTemporaryDirectory();
  const temporaryDirectory = createTemporaryDirectory();
  const queuedPaths: string[] = [];
  const sharedPaths: string[] = [];

  function copyPickedFile(sourcePath: string) {
    const copyPath = allocatePath(temporaryDirectory, basename(sourcePath));
    fs.copyFileSync(sourcePath, copyPath);
    return describeFile(copyPath);
  }

  const localFiles: LocalFiles = {
    pickFiles: async () => queuedPaths.splice(0).map(copyPickedFile),
    deletePickedFile: async (uri) => fs.rmSync(uri, { force: true }),

    // Reads and writes are synchronous, as they are on the phone.
    async openFile(uri) {
      const handle = await fs.promises.open(uri);
      return {
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(handle.fd, bytes, 0, length, offset));
        },
        close: () => handle.close(),
      };
    },

    async createDownload(remoteName) {
      const partialPath = allocatePath(temporaryDirectory, "partial");
      const handle = await fs.promises.open(partialPath, "a");
      return {
        appendBytes: async (chunk) => fs.appendFileSync(handle.fd, chunk),
        async finish() {
          await handle.close();
          const path = allocatePath(downloadsDirectory, sanitizeFileName(remoteName));
          fs.renameSync(partialPath, path);
          return describeFile(path);
        },
        async discard() {
          await handle.close();
          await deleteDirectory(dirname(partialPath));
        },
      };
    },

    listDownloads: async () => listPaths(downloadsDirectory).flatMap(listPaths).map(describeFile),
    shareDownload: async (uri) => void sharedPaths.push(uri),
    deleteDownload: (uri) => deleteDirectory(dirname(uri)),
    deleteAllDownloads: () => deleteDirectory(downloadsDirectory),

    async shareTextFile(name, text) {
      const path = allocatePath(temporaryDirectory, sanitizeFileName(name));
      fs.writeFileSync(path, text);
      sharedPaths.push(path);
    },

    deleteTemporaryFiles: () => deleteDirectory(temporaryDirectory),
  };

  return {
    ...localFiles,
    sharedPaths,
    /** Adds the file at `path` to the result of the next `pickFiles`. */
    queuePickedPath: (path: string) => void queuedPaths.push(path),
  };
}
