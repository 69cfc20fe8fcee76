import { parseSampleDisks } from "~/lib/metrics/metric-sample";
import { parseUptimeSec } from "~/lib/metrics/parse-system";
import { buildSectionedScript, parseSections } from "~/lib/ssh/script-sections";
import { parseUnits } from "~/lib/systemd/parse-units";
import { FAILED_UNITS_COMMAND, SYSTEMD_TEST } from "~/lib/systemd/systemd-commands";
import { parseReadOnlyMounts } from "./parse-mounts";
import { BOOT_ID_COMMAND, TIMEOUT_FUNCTION } from "./script-fragments";
import type { BootCounters } from "./visit-tracker";

const PRESSURE_PATTERN = /^some avg10=\S+ avg60=([\d.]+) avg300=([\d.]+)/m;

/** A dead network mount hangs `df`, and a stalled D-Bus hangs `systemctl`. */
export const HEALTH_SCRIPT = `exec 2>/dev/null\n${TIMEOUT_FUNCTION}\n${buildSectionedScript({
  bootId: BOOT_ID_COMMAND,
  uptime: "cat /proc/uptime",
  oomKills: "grep '^oom_kill ' /proc/vmstat",
  cpuPressure: "cat /proc/pressure/cpu",
  memoryPressure: "cat /proc/pressure/memory",
  ioPressure: "cat /proc/pressure/io",
  // The filter drops the long rows of container filesystems.
  mounts: "grep -v '[^ ]/[^ ]* overlay rw' /proc/mounts",
  // Only the paths leave the server, because mount options can hold a password.
  writablePaths: "awk '$1 !~ /^#/ && $4 !~ /(^|,)ro(,|$)/ { print $2 }' /etc/fstab",
  rebootRequired: "ls /run/reboot-required /run/reboot-needed",
  rebootPackages: "sort -u /run/reboot-required.pkgs",
  systemd: `${SYSTEMD_TEST} && echo running`,
  failedUnits: `${SYSTEMD_TEST} && run_with_timeout ${FAILED_UNITS_COMMAND}`,
  // BusyBox rejects `-l`.
  inodes: "run_with_timeout df -P -i -l || run_with_timeout df -P -i",
})}`;

/** Returns the lower of the 1-minute and 5-minute shares of time in which a task was stalled. */
function parseSustainedPressurePct(pressure = ""): number | null {
  const match = PRESSURE_PATTERN.exec(pressure);
  return match && Math.min(Number(match[1]), Number(match[2]));
}

function parseBootCounters(bootId = "", vmstat = ""): BootCounters | null {
  const match = /^oom_kill (\d+)$/m.exec(vmstat);
  return bootId.trim() ? { bootId: bootId.trim(), oomKillCount: match && Number(match[1]) } : null;
}

export type HealthSnapshot = ReturnType<typeof parseHealthSnapshot>;

/** Parses the output of `HEALTH_SCRIPT`. A source that the host lacks gives null or an empty list. */
export function parseHealthSnapshot(stdout: string) {
  const sections = parseSections(stdout);
  return {
    counters: parseBootCounters(sections.bootId, sections.oomKills),
    uptimeSec: parseUptimeSec(sections.uptime ?? ""),
    pressurePcts: {
      cpu: parseSustainedPressurePct(sections.cpuPressure),
      memory: parseSustainedPressurePct(sections.memoryPressure),
      io: parseSustainedPressurePct(sections.ioPressure),
    },
    readOnlyMounts: parseReadOnlyMounts(sections.mounts ?? "", sections.writablePaths ?? ""),
    isRebootRequired: Boolean(sections.rebootRequired?.trim()),
    rebootPackages: sections.rebootPackages?.match(/\S+/g) ?? [],
    hasSystemd: Boolean(sections.systemd?.trim()),
    failedUnitNames: parseUnits(sections.failedUnits ?? "").map(({ name }) => name),
    // Network filesystems often report invented inode counts.
    inodeUsages: parseSampleDisks(sections.inodes ?? "")
      .filter(({ isRemote }) => !isRemote)
      .map(({ mount, usedPct }) => ({ mount, usedPct })),
  };
}
