import { readFileSync } from "node:fs";
import { join } from "node:path";

/** Above Linux's largest pid, so that no signal can reach a real process. */
const FIRST_PID = 4_194_305;
const USER_NAMES = ["root", "nobody", "www-data", "postgres", "deploy", "admin", "pi"];

/** Returns the files of a host's processes, from `processes.txt`. */
export function createProcessSimulation(hostName: string) {
  const startTime = Date.now();
  const processes = readFileSync(join(__dirname, "processes.txt"), "utf8")
    .split("\n")
    .map((line, index) => ({ pid: FIRST_PID + 37 * index, columns: line.split("|") }))
    .filter(({ columns: [hosts] }) => hosts === "all" || hosts === hostName);

  const staticFiles: Record<string, string> = {
    "etc/passwd": USER_NAMES.map(
      (name, userId) => `${name}:x:${userId}:${userId}::/:/bin/sh\n`
    ).join(""),
  };
  for (const { pid, columns } of processes) {
    const [, , user = "", , , memoryMB, commandLine = ""] = columns;
    const userId = USER_NAMES.indexOf(user);
    staticFiles[`proc/${pid}/status`] =
      `Uid:\t${userId}\t${userId}\nVmRSS:\t${Number(memoryMB) * 1024} kB\n`;
    staticFiles[`proc/${pid}/cmdline`] = commandLine;
  }

  function generateStatFiles(): Record<string, string> {
    const elapsedSec = (Date.now() - startTime) / 1000;
    return Object.fromEntries(
      processes.map(({ pid, columns: [, name, , state, cpuPct] }) => [
        `proc/${pid}/stat`,
        `${pid} (${name}) ${state} 1 0 0 0 0 0 0 0 0 0 ${Math.round(Number(cpuPct) * elapsedSec)} 0 0 0 20 0 1 0 100 0 0\n`,
      ])
    );
  }

  return { staticFiles, generateStatFiles };
}
