import { execSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { startDropbearServer } from "~/test/servers/dropbear-server";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import { createServicesForLogin, pollServer } from "~/test/test-services";

/** Returns the columns of the first row below the header. */
function readFirstRow(command) {
  return execSync(command).toString().split("\n")[1].split(/\s+/).map(parseFloat);
}

describe.each([
  ["OpenSSH", startOpenSshServer],
  ["Dropbear with BusyBox", startDropbearServer],
])("%s", (_name, startServer) => {
  async function readSample() {
    const { services, server } = await createServicesForLogin(await startServer());
    return (await pollServer(services, server)).sample;
  }

  it("reports the memory that free reports", async () => {
    const sample = await readSample();

    const [, totalKB, , , , , availableKB] = readFirstRow("free -k");
    expect(sample.memTotalMB).toBe(totalKB / 1024);
    // Other processes allocate memory between the two reads.
    expect(sample.memUsedMB / sample.memTotalMB).toBeCloseTo(1 - availableKB / totalKB, 1);
  });

  it("reports the root disk that df reports", async () => {
    const rootDisk = (await readSample()).disks.find(({ mount }) => mount === "/");

    const [, totalKB, , , usedPct] = readFirstRow("df -P -k /");
    expect(rootDisk.totalGB).toBe(totalKB / 1024 ** 2);
    expect(Math.abs(rootDisk.usedPct - usedPct)).toBeLessThanOrEqual(1);
  });

  it("reports each core", async () => {
    const coreCount = readFileSync("/proc/stat", "utf8").match(/^cpu\d/gm).length;

    expect((await readSample()).corePcts).toHaveLength(coreCount);
  });
});

it("keeps sampling with one outstanding df while df hangs", async () => {
  const directoryPath = createTemporaryDirectory();
  mkdirSync(`${directoryPath}/bin`);
  const hangingDf = `#!/bin/sh\necho started >>"$HOME/df.log"\nwhile [ -d ${directoryPath} ]; do sleep 0.2; done\n`;
  writeFileSync(`${directoryPath}/bin/df`, hangingDf, { mode: 0o755 });
  const sshd = await startOpenSshServer({
    configLines: [`SetEnv PATH=${directoryPath}/bin:/usr/bin`],
  });
  const { services, server } = await createServicesForLogin(sshd);

  await pollServer(services, server);
  await sleep(10_000);
  const result = await pollServer(services, server);

  expect(result).toMatchObject({
    status: "online",
    sample: { areDisksStale: true, cpuPct: expect.any(Number) },
  });
  expect(readFileSync(`${sshd.homeDirectory}/df.log`, "utf8")).toBe("started\n");
});
