import { AppError } from "~/lib/errors/app-error";
import type { ConnectionPool, ConnectionTarget } from "~/lib/ssh/connection-pool";
import { runScript } from "~/lib/ssh/run-script";
import { parseSections } from "~/lib/ssh/script-sections";
import {
  parseProcesses,
  parseStatSample,
  type RemoteProcess,
  type StatSample,
} from "./parse-processes";
import { buildProcessScript } from "./process-script";

/** A younger baseline gives a coarse CPU value, and an older one does not give the current value. */
const MIN_BASELINE_AGE_MS = 500;
const MAX_BASELINE_AGE_MS = 20_000;

/** Returns a function that lists one server's processes. Each call is the next call's CPU baseline. */
export function createProcessReader(connectionPool: ConnectionPool) {
  let previous: { sample: StatSample; readAt: number } | undefined;

  function getBaseline(): StatSample | undefined {
    if (!previous) return undefined;

    const ageMs = Date.now() - previous.readAt;
    return ageMs >= MIN_BASELINE_AGE_MS && ageMs <= MAX_BASELINE_AGE_MS
      ? previous.sample
      : undefined;
  }

  return async function listProcesses(target: ConnectionTarget): Promise<RemoteProcess[]> {
    const cachedBaseline = getBaseline();
    const { stdout, stderr } = await runScript(
      connectionPool,
      target,
      buildProcessScript(!cachedBaseline)
    );
    const sections = parseSections(stdout);
    const sample = parseStatSample(sections.uptime, sections.stat);
    if (sample.statsByPid.size === 0) {
      throw new AppError("processesUnavailable", stderr || "no /proc/<pid>/stat file is readable");
    }

    previous = { sample, readAt: Date.now() };
    const baseline =
      cachedBaseline ?? parseStatSample(sections.baselineUptime, sections.baselineStat);
    return parseProcesses(sections, baseline, sample);
  };
}
