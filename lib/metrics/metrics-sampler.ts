import { waitWithTimeout } from "~/lib/async/wait-with-timeout";
import { AppError } from "~/lib/errors/app-error";
import type { ConnectionPool } from "~/lib/ssh/connection-pool";
import { runScript } from "~/lib/ssh/run-script";
import { getSectionHeader, parseSections } from "~/lib/ssh/script-sections";
import { SSH_TIMEOUT_MS } from "~/lib/ssh/ssh-client";
import {
  type CounterSnapshot,
  createMetricSample,
  type MetricSample,
  parseCounterSnapshot,
  parseSampleDisks,
  type SampleDisk,
} from "./metric-sample";
import { parseSystemInfo, type SystemInfo } from "./parse-system";
import { buildPollScript, DISKS_SECTION } from "./poll-script";

/** How long a sample waits for `df`. A later result goes into the next sample. */
const DF_GRACE_PERIOD_MS = 500;
/** Counters older than this would give an average over the pause, not the current usage. */
const MAX_BASELINE_AGE_MS = 90_000;

export interface PollResult {
  sample: MetricSample;
  systemInfo: SystemInfo | null;
  /** The sample has no earlier counters to compare with, so it has no CPU or network values. */
  isBaseline: boolean;
  /** Time that the script took, without the login. */
  durationMs: number;
}

/** Reads one server's metrics, with one exec channel for each sample. */
export function createMetricsSampler(connectionPool: ConnectionPool, serverId: string) {
  const target = { serverId, isInteractive: false };
  let previousSnapshot: CounterSnapshot | null = null;
  let systemInfo: SystemInfo | null = null;
  let disks: SampleDisk[] = [];
  /** Start time of the `df` that has not returned yet. A dead network mount blocks it for good. */
  let dfStartedAt: number | null = null;

  function takeBaseline(): CounterSnapshot | null {
    const snapshot = previousSnapshot;
    previousSnapshot = null;
    return snapshot && Date.now() - snapshot.gauges.at < MAX_BASELINE_AGE_MS ? snapshot : null;
  }

  async function storeDisks(completion: Promise<{ stdout: string }>): Promise<void> {
    dfStartedAt = Date.now();
    try {
      disks = parseSampleDisks(parseSections((await completion).stdout)[DISKS_SECTION] ?? "");
    } finally {
      dfStartedAt = null;
    }
  }

  /** Resolves to stdout as soon as every section before `df` has arrived. */
  function runPollScript(includesSystemInfo: boolean, signal: AbortSignal) {
    const includesDisks = dfStartedAt === null;
    const script = buildPollScript({ includesSystemInfo, includesDisks });

    return new Promise<{ stdout: string; diskUpdate: Promise<unknown> }>((resolve, reject) => {
      const completion = runScript(connectionPool, target, script, {
        signal,
        timeoutMs: null,
        onProgress(stdout) {
          if (stdout.includes(getSectionHeader(DISKS_SECTION))) resolve({ stdout, diskUpdate });
        },
      });
      const diskUpdate: Promise<unknown> = includesDisks ? storeDisks(completion) : completion;
      Promise.all([completion, diskUpdate]).then(
        ([{ stdout }]) => resolve({ stdout, diskUpdate }),
        reject
      );
    });
  }

  async function readSections(includesSystemInfo: boolean) {
    const controller = new AbortController();
    try {
      const pendingOutput = runPollScript(includesSystemInfo, controller.signal);
      const { stdout, diskUpdate } = await waitWithTimeout(pendingOutput, SSH_TIMEOUT_MS);
      await Promise.allSettled([waitWithTimeout(diskUpdate, DF_GRACE_PERIOD_MS)]);
      return parseSections(stdout);
    } catch (error) {
      controller.abort();
      throw error;
    }
  }

  return {
    async readSample(): Promise<PollResult> {
      const baseline = takeBaseline();
      await connectionPool.getConnection(target);
      const startTime = performance.now();
      const sections = await readSections(baseline === null);

      const snapshot = parseCounterSnapshot(sections, Date.now());
      if (snapshot.gauges.memTotalMB === 0) {
        throw new AppError("metricsUnavailable", "/proc/meminfo is missing or has no MemTotal");
      }
      previousSnapshot = snapshot;
      if (baseline === null) systemInfo = parseSystemInfo(sections.os ?? "", sections.kernel ?? "");

      const areDisksStale = dfStartedAt !== null && Date.now() - dfStartedAt >= SSH_TIMEOUT_MS;
      const sample = createMetricSample(baseline, snapshot, { disks, areDisksStale });
      return {
        sample,
        systemInfo,
        isBaseline: baseline === null,
        durationMs: performance.now() - startTime,
      };
    },
  };
}
