import { spawnSync } from "node:child_process";

/** Returns the ids of this machine's processes whose command line matches `pattern`. */
export function listProcessIds(pattern: string): string[] {
  return spawnSync("pgrep", ["-f", pattern]).stdout.toString().split("\n").filter(Boolean);
}
