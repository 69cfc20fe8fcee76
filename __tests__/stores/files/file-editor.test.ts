import { FakeCommands } from "~/test/fakes/fake-commands";
import { openEditor } from "~/test/file-editor";
import { createServicesWithServer } from "~/test/test-services";

async function createFile(text) {
  const { services, server, sshClient } = await createServicesWithServer();
  sshClient.fileSystem.addEntry("/file", text);
  return {
    sshClient,
    commands: new FakeCommands(sshClient),
    openFile: () => openEditor(services, server.id, "/file"),
  };
}

it("applies the size limit to a file that reports the size 0", async () => {
  const { sshClient, openFile } = await createFile("x".repeat(1024 * 1024 + 1));
  sshClient.fileSystem.operations.stat = async () => ({ type: "file", size: 0 });

  expect((await openFile()).getState().error.code).toBe("fileTooLarge");
});

it("ignores a change to a draft that has been discarded", async () => {
  const editor = await (await createFile("old")).openFile();
  const { revision } = editor.getState();
  editor.applyChanges(revision, [{ from: 0, to: 0, insert: "a" }]);

  editor.discardDraft();
  editor.applyChanges(revision, [{ from: 1, to: 1, insert: "b" }]);

  expect(editor.getState().draft).toBe("old");
});

it("recognizes a save that completed after the connection was cut", async () => {
  const { sshClient, commands, openFile } = await createFile("old");
  commands.addResponse(/mktemp/, ({ input }) => {
    sshClient.fileSystem.addEntry("/file", input);
    sshClient.dropConnections();
  });
  const editor = await openFile();
  await editor.saveText("new");

  await editor.reviewChanges("draft");

  expect(editor.getState()).toMatchObject({ file: { text: "new" }, review: null, error: null });
  expect(editor.canRevert()).toBe(true);
});

it("names the backup when the old content cannot be restored", async () => {
  const { commands, openFile } = await createFile("old");
  commands.addResponse(/mktemp/, { stdout: "/var/tmp/backup\n", exitCode: 1 });
  const editor = await openFile();

  await editor.saveText("new");

  expect(editor.getState().error).toMatchObject({
    code: "restoreFailed",
    options: { values: { backupPath: "/var/tmp/backup" } },
  });
});
