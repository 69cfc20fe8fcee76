import { execFileSync } from "node:child_process";
import { createHash, randomBytes } from "node:crypto";
import * as fs from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { integer, sample } from "fast-check";
import { startDropbearServer } from "~/test/servers/dropbear-server";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { startTcpProxy } from "~/test/servers/tcp-proxy";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import { pollServer } from "~/test/test-services";
import { createTransferClient } from "~/test/transfers";
import { waitUntil } from "~/test/wait-until";

const FIVE_MEGABYTES = 5 * 1024 * 1024;
const SLOW_LINK = { bytesPerSecond: 2_000_000 };

function calculateSha256(path) {
  return createHash("sha256").update(fs.readFileSync(path)).digest("hex");
}

function createLocalFile(content) {
  const path = `${createTemporaryDirectory()}/local`;
  fs.writeFileSync(path, content);
  return path;
}

async function startClient(linkOptions, sshdOptions) {
  const sshd = await startOpenSshServer(sshdOptions);
  const proxy = await startTcpProxy(sshd.port, linkOptions);
  const remotePath = `${sshd.homeDirectory}/remote`;

  function createRemoteFile(content, mode = 0o644) {
    fs.writeFileSync(remotePath, content, { mode });
    fs.chownSync(remotePath, sshd.userId, sshd.userId);
  }

  const client = await createTransferClient({ ...sshd, port: proxy.port });
  return {
    ...client,
    sshd,
    proxy,
    remotePath,
    createRemoteFile,
    listHome: () => fs.readdirSync(sshd.homeDirectory),
  };
}

describe.each([FIVE_MEGABYTES, 0])("acceptance 9: a file of %d bytes", (size) => {
  it("uploads with a matching SHA-256", async () => {
    const { startUpload, remotePath } = await startClient();
    const localPath = createLocalFile(randomBytes(size));

    const transfer = await (await startUpload(localPath, remotePath)).waitForEnd();

    expect(transfer).toMatchObject({ state: "done", bytesDone: size, bytesTotal: size });
    expect(calculateSha256(remotePath)).toBe(calculateSha256(localPath));
  });

  it("downloads with a matching SHA-256", async () => {
    const { startDownload, createRemoteFile, remotePath } = await startClient();
    createRemoteFile(randomBytes(size));

    const { localUri } = await startDownload(remotePath).waitForEnd();

    expect(calculateSha256(localUri)).toBe(calculateSha256(remotePath));
  });
});

it.each([
  [10, 2],
  [1, 1],
])(
  "uploads a large file intact at MaxSessions %d, on %d channels",
  async (maxSessions, channelCount) => {
    const configLines = [`MaxSessions ${maxSessions}`, "LogLevel VERBOSE"];
    const { sshd, startUpload, remotePath } = await startClient(
      { roundTripMs: 20 },
      { configLines }
    );
    const localPath = createLocalFile(randomBytes(6 * FIVE_MEGABYTES + 1));

    await (await startUpload(localPath, remotePath)).waitForEnd();

    expect(calculateSha256(remotePath)).toBe(calculateSha256(localPath));
    expect(sshd.getLog().match(/Starting session/g)).toHaveLength(channelCount);
  }
);

describe("an upload to an existing name", () => {
  it("fails without a confirmed overwrite", async () => {
    const { startUpload, createRemoteFile, remotePath } = await startClient();
    createRemoteFile("old");

    const transfer = await (await startUpload(createLocalFile("new"), remotePath)).waitForEnd();

    expect(transfer.error.code).toBe("nameConflict");
    expect(fs.readFileSync(remotePath, "utf8")).toBe("old");
  });

  it("keeps the file's mode", async () => {
    const { startUpload, createRemoteFile, remotePath } = await startClient();
    createRemoteFile("old", 0o750);

    await (await startUpload(createLocalFile("replaced"), remotePath, true)).waitForEnd();

    expect(fs.statSync(remotePath)).toMatchObject({ mode: 0o100750, size: 8 });
  });

  it("writes through a link", async () => {
    const { startUpload, createRemoteFile, remotePath } = await startClient();
    createRemoteFile("old");
    fs.symlinkSync(remotePath, `${remotePath}.link`);

    await (await startUpload(createLocalFile("new"), `${remotePath}.link`, true)).waitForEnd();

    expect(fs.readFileSync(remotePath, "utf8")).toBe("new");
  });

  it("leaves only the old file after a cancel", async () => {
    const { startUpload, createRemoteFile, remotePath, listHome } = await startClient(SLOW_LINK);
    createRemoteFile("old");
    const upload = await startUpload(
      createLocalFile(randomBytes(FIVE_MEGABYTES)),
      remotePath,
      true
    );
    await upload.waitForProgress();

    upload.cancel();

    await waitUntil(() => listHome().length === 1);
    expect(fs.readFileSync(remotePath, "utf8")).toBe("old");
  });

  it("holds the old or the whole new content after a cut at each of 20 seeded points", async () => {
    const client = await startClient({ roundTripMs: 20, bytesPerSecond: 4_000_000 });
    const localPath = createLocalFile(randomBytes(300_000));
    const validHashes = [calculateSha256(localPath), calculateSha256(createLocalFile("old"))];
    const hashes = [];

    for (const delayMs of sample(integer({ min: 0, max: 280 }), {
      seed: 7,
      numRuns: 20,
      unbiased: true,
    })) {
      client.createRemoteFile("old");
      await client.waitForSession();
      const upload = await client.startUpload(localPath, client.remotePath, true);
      await sleep(delayMs);
      client.proxy.cutConnections();
      await upload.waitForEnd();
      await waitUntil(() => !client.services.connectionPool.isConnected(client.server.id));
      hashes.push(calculateSha256(client.remotePath));
      client.proxy.restoreLink();
    }

    expect(validHashes).toEqual(expect.arrayContaining(hashes));
  });
});

describe("an interrupted transfer", () => {
  it.each(["cutConnections", "stallConnections"])(
    "fails after %s, and finishes on retry",
    async (fault) => {
      const { proxy, startDownload, createRemoteFile, remotePath } = await startClient(SLOW_LINK);
      createRemoteFile(randomBytes(FIVE_MEGABYTES));
      const download = startDownload(remotePath);
      await download.waitForProgress();

      proxy[fault]();
      const interruptedTransfer = await download.waitForEnd();
      proxy.restoreLink();
      download.retry();

      expect([interruptedTransfer, await download.waitForEnd()]).toMatchObject([
        { state: "failed", error: { code: "disconnected" } },
        { state: "done" },
      ]);
    }
  );

  it("has its temporary file removed by the next session", async () => {
    const { proxy, startUpload, remotePath, listHome, waitForSession } =
      await startClient(SLOW_LINK);
    const upload = await startUpload(createLocalFile(randomBytes(FIVE_MEGABYTES)), remotePath);
    await upload.waitForProgress();
    proxy.cutConnections();
    await upload.waitForEnd();
    proxy.restoreLink();

    await waitForSession();

    expect(listHome()).toEqual([]);
  });
});

describe("errors", () => {
  it.each([
    ["/missing", "pathNotFound"],
    ["/proc/1/environ", "permissionDenied"],
    ["/dev/zero", "notRegularFile"],
  ])("fails a download of %s with %s", async (path, expectedCode) => {
    const { startDownload } = await startClient();

    expect((await startDownload(path).waitForEnd()).error.code).toBe(expectedCode);
  });

  it("never opens a FIFO", async () => {
    const { startDownload, remotePath } = await startClient();
    execFileSync("mkfifo", [remotePath]);

    expect((await startDownload(remotePath).waitForEnd()).error.code).toBe("notRegularFile");
  });

  it("names a full disk", async () => {
    const { startUpload } = await startClient(
      {},
      { setupScript: "mount -t tmpfs -o size=256k tmpfs /mnt" }
    );

    const upload = await startUpload(createLocalFile(randomBytes(FIVE_MEGABYTES)), "/mnt/large");

    expect((await upload.waitForEnd()).error.code).toBe("diskFull");
  });

  it.each(["Welcome back", "欢迎回来"])(
    "names the rc file greeting %j as the cause, and stays connected",
    async (greeting) => {
      const { services, server, sshd, waitForSession } = await startClient(
        {},
        { sftpCommand: "/usr/lib/openssh/sftp-server" }
      );
      fs.writeFileSync(`${sshd.homeDirectory}/.bashrc`, `echo ${greeting}`);

      await expect(waitForSession()).rejects.toMatchObject({ code: "sftpGreeting" });

      await pollServer(services, server);
      expect(sshd.getLog().match(/Accepted/g)).toHaveLength(1);
    }
  );

  it("reports Dropbear's missing SFTP server, and stays online", async () => {
    const { services, server, waitForSession } = await createTransferClient(
      await startDropbearServer()
    );

    await expect(waitForSession()).rejects.toMatchObject({ code: "sftpUnavailable" });

    expect((await pollServer(services, server)).status).toBe("online");
  });
});

it("downloads the content of a file that reports the size 0", async () => {
  const { startDownload } = await startClient();

  const { localUri } = await startDownload("/proc/version").waitForEnd();

  expect(calculateSha256(localUri)).toBe(calculateSha256("/proc/version"));
});
