import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { localFiles } from "~/lib/device/local-files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function saveDownload(name, ...chunks) {
  const writer = await localFiles.createDownload(name);
  for (const chunk of chunks) await writer.appendBytes(Uint8Array.from(chunk));
  return writer.finish();
}

function createPickerCopy() {
  const directory = new Directory(Paths.cache, "DocumentPicker");
  directory.create({ intermediates: true });
  const file = new File(directory, "copy");
  file.write("abc");
  return file;
}

afterEach(async () => {
  await localFiles.deleteAllDownloads();
  await localFiles.deleteTemporaryFiles();
});

it("reads a range of the chunks of a download", async () => {
  const reader = await localFiles.openFile((await saveDownload("a.bin", [1, 2], [3, 4])).uri);

  expect([...(await reader.readBytes(1, 10))]).toEqual([2, 3, 4]);
});

it("keeps a download inside the downloads directory", async () => {
  expect((await saveDownload("../../mmkv")).uri).toMatch(/\/downloads\/[\w-]+\/\.\._\.\._mmkv$/);
});

it("keeps two downloads with one name apart", async () => {
  const firstDownload = await saveDownload("a.bin", [1]);
  await saveDownload("a.bin", [1, 2]);

  await localFiles.deleteDownload(firstDownload.uri);

  expect(await localFiles.listDownloads()).toMatchObject([{ name: "a.bin", size: 2 }]);
});

it("lists no unfinished download", async () => {
  await localFiles.createDownload("a.bin");

  expect(await localFiles.listDownloads()).toEqual([]);
});

it("measures a picked file whose provider reports no size", async () => {
  const { uri } = createPickerCopy();
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "id_rsa", uri }] });

  const files = await localFiles.pickFiles({ allowsMultiple: false });

  expect(files).toEqual([{ name: "id_rsa", size: 3, uri }]);
});

it("counts the picker's copies as temporary files", async () => {
  const file = createPickerCopy();

  await localFiles.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

it("shares text as a file", async () => {
  await localFiles.shareTextFile("key.pub", "ssh-ed25519");

  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("ssh-ed25519");
});
