import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Download, DownloadWriter, LocalFiles } from "~/lib/local-files/local-files";
import { sanitizeFileName } from "~/lib/local-files/sanitize-file-name";

const getDownloadsDirectory = () => new Directory(Paths.document, "downloads");
const getTemporaryDirectory = () => new Directory(Paths.cache, "temporary");
/** expo-document-picker copies each picked file here, on both platforms. */
const getPickerDirectory = () => new Directory(Paths.cache, "DocumentPicker");

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns a file that does not exist yet, in a new subdirectory of `parentDirectory`. */
function allocateFile(parentDirectory: Directory, name: string): File {
  const directory = new Directory(parentDirectory, crypto.randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, sanitizeFileName(name));
}

function describeDownload(file: File): Download {
  return { name: file.name, size: file.size, uri: file.uri, finishedAt: file.lastModified ?? 0 };
}

async function createDownload(remoteName: string): Promise<DownloadWriter> {
  const partialFile = allocateFile(getTemporaryDirectory(), "partial");
  const partialDirectory = partialFile.parentDirectory;
  partialFile.create();
  const handle = partialFile.open(FileMode.Append);
  let isOpen = true;

  function closeHandle(): void {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  }

  return {
    appendBytes: async (chunk) => handle.writeBytes(chunk),

    async finish() {
      closeHandle();
      const file = allocateFile(getDownloadsDirectory(), remoteName);
      await partialFile.move(file);
      deleteIfPresent(partialDirectory);
      return describeDownload(file);
    },

    async discard() {
      closeHandle();
      deleteIfPresent(partialDirectory);
    },
  };
}

export const localFiles: LocalFiles = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
    // A document provider may report no size or a wrong one, so the copy is measured.
    return (assets ?? []).map(({ name, uri }) => ({ name, uri, size: new File(uri).size }));
  },

  deletePickedFile: async (uri) => deleteIfPresent(new File(uri)),

  async openFile(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    let isOpen = true;

    return {
      async readBytes(offset, length) {
        // On iOS, a seek on a closed handle raises a native exception.
        if (!isOpen) throw new Error(`${uri} is closed`);
        handle.offset = offset;
        return handle.readBytes(length);
      },
      async close() {
        if (isOpen) handle.close();
        isOpen = false;
      },
    };
  },

  createDownload,

  async listDownloads() {
    const directory = getDownloadsDirectory();
    return (directory.exists ? directory.list() : [])
      .flatMap((entry) => (entry instanceof Directory ? entry.list() : []))
      .filter((entry) => entry instanceof File)
      .map(describeDownload);
  },

  shareDownload: (uri) => shareAsync(uri),
  deleteDownload: async (uri) => deleteIfPresent(new File(uri).parentDirectory),
  deleteAllDownloads: async () => deleteIfPresent(getDownloadsDirectory()),

  async shareTextFile(name, text) {
    // The file stays until the next launch: on Android, the receiver reads it after the sheet closes.
    const file = allocateFile(getTemporaryDirectory(), name);
    file.create();
    file.write(text);
    await shareAsync(file.uri);
  },

  async deleteTemporaryFiles() {
    deleteIfPresent(getTemporaryDirectory());
    deleteIfPresent(getPickerDirectory());
  },
};
