import { pickTextFile } from "~/lib/local-files/pick-text-file";
import { createFakeLocalFiles } from "~/test/fakes/memory-local-files";

const LIMIT = { maxBytes: 8, errorCode: "importTooLarge" };

function createFilesWithPick(content) {
  const localFiles = createFakeLocalFiles();
  localFiles.queuePickedFile("config", content);
  return localFiles;
}

it("returns the text without its byte order mark", async () => {
  const file = await pickTextFile(createFilesWithPick("\ufeffHost"), LIMIT);

  expect(file).toEqual({ name: "config", text: "Host" });
});

it("returns null when the picker is cancelled", async () => {
  expect(await pickTextFile(createFakeLocalFiles(), LIMIT)).toBeNull();
});

it("refuses a file over the limit", async () => {
  const result = pickTextFile(createFilesWithPick("123456789"), LIMIT);

  await expect(result).rejects.toMatchObject({ code: "importTooLarge" });
});

it.each([
  ["Latin-1", Buffer.from("café", "latin1")],
  ["UTF-16", Buffer.from("\ufeffa", "utf16le")],
])("refuses a file in %s", async (_encoding, content) => {
  const result = pickTextFile(createFilesWithPick(content), LIMIT);

  await expect(result).rejects.toMatchObject({ code: "notUtf8" });
});

it.each(["small", "over the limit"])("deletes the copy of a file that is %s", async (content) => {
  const localFiles = createFilesWithPick(content);

  await Promise.allSettled([pickTextFile(localFiles, LIMIT)]);

  expect(localFiles.pickedFiles.size).toBe(0);
});
