import { chmodSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { measureDiskUsage } from "~/lib/health/disk-usage";
import { answerSecretPrompts } from "~/test/prompts";
import { startDropbearServer } from "~/test/servers/dropbear-server";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { buildSudoFiles } from "~/test/servers/sudo-rules";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import { createServicesForLogin } from "~/test/test-services";

function createFiles(sizesKB) {
  const directoryPath = join(createTemporaryDirectory(), "it's $data");
  for (const [path, sizeKB] of Object.entries(sizesKB)) {
    mkdirSync(dirname(join(directoryPath, path)), { recursive: true });
    writeFileSync(join(directoryPath, path), Buffer.alloc(sizeKB * 1024, 1));
  }
  return directoryPath;
}

async function measureDirectory(login, directoryPath, usesSudo = false) {
  const { services, target } = await createServicesForLogin(login);
  answerSecretPrompts(services, [login.password]);
  return measureDiskUsage(services.commandRunner, target, { directoryPath, usesSudo });
}

async function readReport(login) {
  const { services, target } = await createServicesForLogin(login);
  return services.readHealthReport(target);
}

describe.each([
  ["OpenSSH", startOpenSshServer],
  ["Dropbear with BusyBox", startDropbearServer],
])("%s", (_name, startServer) => {
  it("reads the health sources of a host without systemd", async () => {
    expect(await readReport(await startServer())).toMatchObject({
      counters: { bootId: readFileSync("/proc/sys/kernel/random/boot_id", "utf8").trim() },
      inodeUsages: expect.arrayContaining([{ mount: "/", usedPct: expect.any(Number) }]),
      hasSystemd: false,
      failedUnitNames: [],
      isRebootRequired: false,
    });
  });

  it("measures one level, largest first", async () => {
    const directoryPath = createFiles({ "-small\\n": 8, "logs/old/a": 400, "a\n9999\t.": 100 });
    symlinkSync("logs", join(directoryPath, "link"));

    const usage = await measureDirectory(await startServer(), directoryPath);

    expect(usage.entries).toMatchObject([
      { name: "logs", isDirectory: true },
      { name: "a\n9999\t.", isDirectory: false, sizeBytes: 102_400 },
      { name: "-small\\n", isDirectory: false },
      { name: "link", isDirectory: false },
    ]);
  });

  it("retains the 200 largest entries", async () => {
    const sizesKB = Array.from({ length: 400 }, (_, index) => (index % 2) * 8);

    const usage = await measureDirectory(await startServer(), createFiles(sizesKB));

    expect(usage).toMatchObject({
      isTruncated: true,
      entries: Array(200).fill({ sizeBytes: 8192 }),
    });
  });

  it("marks a result that omits an unreadable directory", async () => {
    const directoryPath = createFiles({ "private/a": 400 });
    chmodSync(join(directoryPath, "private"), 0o700);

    expect(await measureDirectory(await startServer(), directoryPath)).toMatchObject({
      isPartial: true,
    });
  });

  it("reports a missing directory", async () => {
    const result = measureDirectory(
      await startServer(),
      join(createTemporaryDirectory(), "missing")
    );

    await expect(result).rejects.toMatchObject({ code: "pathNotFound" });
  });
});

it("measures a private directory only with sudo", async () => {
  const sshd = await startOpenSshServer({ etcFiles: buildSudoFiles() });
  const directoryPath = createFiles({ dump: 400 });
  chmodSync(directoryPath, 0o700);

  await expect(measureDirectory(sshd, directoryPath)).rejects.toMatchObject({
    code: "permissionDenied",
  });
  expect((await measureDirectory(sshd, directoryPath, true)).entries).toMatchObject([
    { sizeBytes: 409_600 },
  ]);
});

it("reads the packages that require a reboot", async () => {
  const setupScript =
    "touch /run/reboot-required; printf 'libc6\\nlibc6\\n' >/run/reboot-required.pkgs";

  const report = await readReport(await startOpenSshServer({ setupScript }));

  expect(report).toMatchObject({ isRebootRequired: true, rebootPackages: ["libc6"] });
});
