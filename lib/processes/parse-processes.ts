import { BYTES_PER_KILOBYTE } from "~/lib/byte-units";
import { parseUptimeSec } from "~/lib/metrics/parse-system";

/** `USER_HZ`, the unit of the times in `/proc/<pid>/stat`. */
const TICKS_PER_SECOND = 100;
const FILE_PREFIX_PATTERN = /^(\d+)\/\w+:/;
/** The name ends at the last parenthesis. */
const STAT_PATTERN = /^\d+ \(([^]*)\) (\S) (\d+) (\d+) (\d+) (\d+)$/;

/** A pid alone can be reused. With the start time and the boot, it names one process. */
export interface ProcessIdentity {
  pid: number;
  startTicks: number;
  bootId: string;
}

export interface RemoteProcess extends ProcessIdentity {
  name: string;
  /** The kernel's state letter, such as `R` or `Z`. */
  state: string;
  /** The effective user's name, or its id when the name is unknown. */
  user: string;
  /** Empty for a kernel thread or a zombie. */
  commandLine: string;
  /** 100 is one full core. */
  cpuPct: number;
  memoryBytes: number;
}

interface ProcessStat extends Pick<RemoteProcess, "name" | "state" | "startTicks"> {
  parentPid: number;
  cpuTicks: number;
}

export interface StatSample {
  uptimeSec: number;
  statsByPid: Map<number, ProcessStat>;
}

/** Returns each process's lines of `grep -H` output, joined by spaces. */
function groupLinesByPid(grepOutput = ""): Map<number, string> {
  const textsByPid = new Map<number, string>();
  for (const line of grepOutput.split("\n")) {
    const match = FILE_PREFIX_PATTERN.exec(line);
    if (!match) continue;

    const pid = Number(match[1]);
    const text = line.slice(match[0].length);
    textsByPid.set(pid, textsByPid.has(pid) ? `${textsByPid.get(pid)} ${text}` : text);
  }
  return textsByPid;
}

export function parseStatSample(uptime = "", statOutput = ""): StatSample {
  const statsByPid = new Map<number, ProcessStat>();
  groupLinesByPid(statOutput).forEach((text, pid) => {
    const [, name = "", state, parentPid, userTicks, systemTicks, startTicks] =
      STAT_PATTERN.exec(text) ?? [];
    if (!state) return;

    const cpuTicks = Number(userTicks) + Number(systemTicks);
    statsByPid.set(pid, {
      name,
      state,
      cpuTicks,
      parentPid: Number(parentPid),
      startTicks: Number(startTicks),
    });
  });
  return { uptimeSec: parseUptimeSec(uptime) ?? 0, statsByPid };
}

/** The first name of an id applies, as in `getpwuid`. */
function parseUserNames(users = "") {
  return new Map(
    [...users.matchAll(/^(.+):(\d+)$/gm)].reverse().map(([, name, userId]) => [userId, name])
  );
}

function calculateCpuPct(
  previous: ProcessStat | undefined,
  current: ProcessStat,
  elapsedSec: number
): number {
  if (elapsedSec <= 0) return 0;

  const previousTicks = previous?.startTicks === current.startTicks ? previous.cpuTicks : 0;
  return (100 * Math.max(0, current.cpuTicks - previousTicks)) / TICKS_PER_SECOND / elapsedSec;
}

/** Omits the script's own processes, and those that exited while it ran. */
export function parseProcesses(
  sections: Partial<Record<string, string>>,
  baseline: StatSample,
  sample: StatSample
): RemoteProcess[] {
  const statuses = groupLinesByPid(sections.status);
  const commandLines = groupLinesByPid(sections.commandLines);
  const userNames = parseUserNames(sections.users);
  const shellPid = Number(sections.shellPid);
  const bootId = sections.bootId?.trim() ?? "";
  const elapsedSec = sample.uptimeSec - baseline.uptimeSec;

  return [...sample.statsByPid].flatMap(([pid, stat]) => {
    const status = statuses.get(pid) ?? "";
    const userId = /Uid:\s+\d+\s+(\d+)/.exec(status)?.[1];
    if (!userId || pid === shellPid || stat.parentPid === shellPid) return [];

    return {
      pid,
      bootId,
      startTicks: stat.startTicks,
      name: stat.name,
      state: stat.state,
      user: userNames.get(userId) ?? userId,
      commandLine: commandLines.get(pid)?.trim() ?? "",
      cpuPct: calculateCpuPct(baseline.statsByPid.get(pid), stat, elapsedSec),
      memoryBytes: Number(/VmRSS:\s+(\d+)/.exec(status)?.[1] ?? 0) * BYTES_PER_KILOBYTE,
    };
  });
}
