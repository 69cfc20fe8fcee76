import { screen } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppError } from "~/lib/errors/app-error";
import { pressControl } from "~/test/jest/render-app";
import { pressMenuItem, renderFiles } from "~/test/jest/render-files";

jest.mock("expo-keep-awake");
beforeEach(() => jest.clearAllMocks());

async function uploadFile(localFiles, name, content) {
  localFiles.queuePickedFile(name, content);
  await pressMenuItem("Add to this folder", "Upload files");
}

async function startStalledDownload() {
  const { localFiles } = await renderFiles({ "dump.sql": "data" });
  localFiles.createDownload = () => new Promise(() => {});
  await pressMenuItem("Actions for dump.sql", "Download");
}

it("acceptance 9: reaches 100% and lists the uploaded file with its size", async () => {
  const { localFiles } = await renderFiles();

  await uploadFile(localFiles, "data.bin", new Uint8Array(5 * 1024 * 1024));

  expect(screen.getByText("Uploaded · 5.0 MB · 100%")).toBeOnTheScreen();
  expect(screen.getByText(/^5\.0 MB · Jan/)).toBeOnTheScreen();
});

it.each([
  ["Replace", "new"],
  ["Skip", "old"],
])("applies the answer %s to a name conflict", async (answer, expectedText) => {
  const { fileSystem, localFiles } = await renderFiles({ "a.txt": "old" });
  await uploadFile(localFiles, "a.txt", "new");

  await pressControl(answer);

  expect(fileSystem.readText("a.txt")).toBe(expectedText);
  expect(localFiles.pickedFiles.size).toBe(0);
});

it("keeps a picked name with slashes inside the directory", async () => {
  const { fileSystem, localFiles } = await renderFiles();

  await uploadFile(localFiles, "../a.txt", "text");

  expect(fileSystem.readText(".._a.txt")).toBe("text");
});

it("retries a failed download, and then opens the share sheet", async () => {
  const { localFiles } = await renderFiles({ "a.txt": "text" });
  jest.spyOn(localFiles, "createDownload").mockRejectedValueOnce(new AppError("disconnected", ""));
  await pressMenuItem("Actions for a.txt", "Download");

  await pressControl("Retry a.txt");

  expect(localFiles.sharedFiles).toMatchObject([{ name: "a.txt" }]);
});

it("keeps the screen awake on another tab", async () => {
  await startStalledDownload();

  await pressControl("Settings", "tab");

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it("releases the screen after a cancel", async () => {
  await startStalledDownload();

  await pressControl("Cancel dump.sql");

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

it("deletes a download of an earlier launch", async () => {
  const { localFiles } = await renderFiles();
  await (await localFiles.createDownload("old.tar")).finish();
  await pressMenuItem("Folder actions", "Transfers");

  await pressMenuItem("Delete old.tar", "Delete");

  expect(await localFiles.listDownloads()).toEqual([]);
  expect(screen.queryByText("old.tar")).toBeNull();
});
