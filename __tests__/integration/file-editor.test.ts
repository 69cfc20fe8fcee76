import { execFileSync } from "node:child_process";
import * as fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { integer, sample } from "fast-check";
import { openEditor } from "~/test/file-editor";
import { answerSecretPrompts } from "~/test/prompts";
import { listProcessIds } from "~/test/servers/list-processes";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { buildSudoFiles } from "~/test/servers/sudo-rules";
import { startTcpProxy } from "~/test/servers/tcp-proxy";
import { createServicesForLogin } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

const SFTP_ONLY = { configLines: ["ForceCommand internal-sftp"] };

async function startClient(sshdOptions = {}, linkOptions = {}) {
  const sshd = await startOpenSshServer({ etcFiles: buildSudoFiles(), ...sshdOptions });
  const proxy = await startTcpProxy(sshd.port, linkOptions);
  const { services, server } = await createServicesForLogin({ ...sshd, port: proxy.port });
  const path = `${sshd.homeDirectory}/-a 'b' "c"\n$(书)!.conf`;
  answerSecretPrompts(services, [sshd.password]);

  function createFile(content, { userId = sshd.userId, mode = 0o644 } = {}) {
    fs.writeFileSync(path, content);
    fs.chownSync(path, userId, userId);
    fs.chmodSync(path, mode);
  }

  return {
    sshd,
    proxy,
    path,
    createFile,
    readFile: () => fs.readFileSync(path, "utf8"),
    openFile: (filePath = path) => openEditor(services, server.id, filePath),
    isConnected: () => services.connectionPool.isConnected(server.id),
  };
}

describe.each([
  ["with a shell", {}, false],
  ["with sudo", {}, true],
  ["with only SFTP", SFTP_ONLY, false],
])("a save %s", (_description, sshdOptions, usesSudo) => {
  const owner = usesSudo ? { userId: 0 } : {};

  it("writes through a link, and keeps the mode, the owner and the line endings", async () => {
    const { path, createFile, openFile, readFile } = await startClient(sshdOptions);
    createFile("a\r\nb\r\n", { ...owner, mode: 0o6754 });
    fs.symlinkSync(path, `${path}.link`);
    const { mode, uid, gid } = fs.statSync(path);

    await (await openFile(`${path}.link`)).saveText("a\\n 书 %s\n", usesSudo);

    expect(readFile()).toBe("a\\n 书 %s\r\n");
    expect(fs.statSync(path)).toMatchObject({ mode, uid, gid });
  });

  it("can empty a file and revert that after the file is reopened", async () => {
    const { createFile, openFile, readFile } = await startClient(sshdOptions);
    createFile("old\n", owner);
    await (await openFile()).saveText("", usesSudo);
    const savedContent = readFile();

    const editor = await openFile();
    await editor.reviewChanges("history");
    await editor.saveReviewedChanges(usesSudo);

    expect([savedContent, readFile()]).toEqual(["", "old\n"]);
  });
});

describe.each([
  ["without sudo", false, {}],
  ["with sudo", true, { userId: 0 }],
])("an interrupted save %s", (_description, usesSudo, owner) => {
  it("leaves the old or the whole new content after a cut at each of 20 seeded points", async () => {
    const client = await startClient({}, { roundTripMs: 4, bytesPerSecond: 3_000_000 });
    const newText = "new line\n".repeat(20_000);
    const contents = [];

    async function prepareSave() {
      client.createFile("old\n", owner);
      const editor = await client.openFile();
      await editor.reviewText(newText);
      return () => editor.saveReviewedChanges(usesSudo);
    }

    // The cuts are spread over the duration of one whole save on this machine.
    const saveWithoutCut = await prepareSave();
    const startTime = performance.now();
    await saveWithoutCut();
    const durationMs = performance.now() - startTime;

    for (const percent of sample(integer({ min: 0, max: 110 }), {
      seed: 7,
      numRuns: 20,
      unbiased: true,
    })) {
      const save = (await prepareSave())();
      await sleep((durationMs * percent) / 100);
      client.proxy.cutConnections();
      await save;
      await waitUntil(
        () => !client.isConnected() && listProcessIds(client.sshd.homeDirectory).length === 0
      );
      contents.push(client.readFile());
      client.proxy.restoreLink();
    }

    expect(["old\n", newText]).toEqual(expect.arrayContaining(contents));
  });
});

describe("a save", () => {
  it("keeps the inode, which hard links and bind mounts refer to", async () => {
    const { path, createFile, openFile } = await startClient();
    createFile("old\n");
    fs.linkSync(path, `${path}.hard`);

    await (await openFile()).saveText("new\n");

    expect(fs.readFileSync(`${path}.hard`, "utf8")).toBe("new\n");
  });

  it("writes nothing when the file changes during the review", async () => {
    const { createFile, openFile, readFile } = await startClient();
    createFile("old\n");
    const editor = await openFile();
    await editor.reviewText("new\n");
    createFile("odd\n");

    await editor.saveReviewedChanges();

    expect([editor.getState().error.code, readFile()]).toEqual(["fileChanged", "odd\n"]);
  });

  it.each([
    ["permissionDenied", {}, 0o644],
    ["ownerChange", SFTP_ONLY, 0o666],
  ])("of root's file fails with %s, and keeps the draft", async (code, sshdOptions, mode) => {
    const { createFile, openFile, readFile } = await startClient(sshdOptions);
    createFile("old\n", { userId: 0, mode });
    const editor = await openFile();

    await editor.saveText("new\n");

    expect(editor.getState()).toMatchObject({ error: { code }, draft: "new\n" });
    expect(readFile()).toBe("old\n");
  });

  it("restores the old content when the disk is full", async () => {
    const { openFile } = await startClient({
      setupScript:
        "mount -t tmpfs -o size=64k,mode=755 tmpfs /mnt; echo old >/mnt/file; chmod 666 /mnt/file",
    });
    const editor = await openFile("/mnt/file");

    await editor.saveText("new line\n".repeat(20_000));

    expect(editor.getState().error.code).toBe("diskFull");
    expect((await openFile("/mnt/file")).getState().draft).toBe("old\n");
  });
});

describe("opening", () => {
  it("needs sudo for a file that only root can read", async () => {
    const { createFile, openFile } = await startClient();
    createFile("secret\n", { userId: 0, mode: 0o600 });
    const editor = await openFile();
    const { error } = editor.getState();

    await editor.loadFile(true);

    expect([error.code, editor.getState().draft]).toEqual(["permissionDenied", "secret\n"]);
  });

  it.each([false, true])(
    "refuses a FIFO, a device and a file over 1 MB (sudo: %s)",
    async (usesSudo) => {
      const { path, createFile, openFile } = await startClient();
      createFile("x".repeat(1024 * 1024 + 1));
      execFileSync("mkfifo", [`${path}.fifo`]);
      const errorCodes = [];

      for (const filePath of [`${path}.fifo`, "/dev/zero", path]) {
        const editor = await openFile(filePath);
        await editor.loadFile(usesSudo);
        errorCodes.push(editor.getState().error.code);
      }

      expect(errorCodes).toEqual(["notRegularFile", "notRegularFile", "fileTooLarge"]);
    }
  );
});
