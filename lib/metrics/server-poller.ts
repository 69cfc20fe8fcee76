import { type AppError, convertToAppError, hasErrorCode } from "~/lib/errors/app-error";
import { isBlockingError } from "~/lib/servers/server-state";
import type { ConnectionPool } from "~/lib/ssh/connection-pool";
import { createMetricsSampler, type PollResult } from "./metrics-sampler";

/** Delay between the baseline and the first sample that has a CPU value. */
const SECOND_POLL_DELAY_MS = 300;
const MAX_BACKOFF_MS = 60_000;

export interface PollerDependencies {
  connectionPool: ConnectionPool;
  getPollSec(serverId: string): number;
  onResult(serverId: string, result: PollResult): void;
  onError(serverId: string, error: AppError): void;
}

export type ServerPoller = ReturnType<typeof createServerPoller>;

/** Schedules the polls of one server. They never overlap. */
export function createServerPoller(dependencies: PollerDependencies, serverId: string) {
  const { connectionPool } = dependencies;
  const sampler = createMetricsSampler(connectionPool, serverId);
  let isActive = false;
  let isDisposed = false;
  let failureCount = 0;
  /** `performance.now()` of the next poll. Infinity while the server waits for the user. */
  let nextPollAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pendingPoll: Promise<void> | null = null;

  function scheduleNextPoll(): void {
    clearTimeout(timer);
    if (!isActive || pendingPoll || nextPollAt === Infinity) return;
    timer = setTimeout(pollOnce, Math.max(0, nextPollAt - performance.now()));
  }

  /** A pooled connection can be dead, as after the background. One new connection then decides. */
  async function readSampleWithReconnect(): Promise<PollResult> {
    const wasConnected = connectionPool.isConnected(serverId);
    try {
      return await sampler.readSample();
    } catch (error) {
      if (!wasConnected || isDisposed || !hasErrorCode(error, "disconnected")) throw error;
      return sampler.readSample();
    }
  }

  async function publishSample(): Promise<PollResult> {
    const result = await readSampleWithReconnect();
    if (!isDisposed) dependencies.onResult(serverId, result);
    return result;
  }

  async function publishSamples(): Promise<void> {
    const { isBaseline, durationMs } = await publishSample();
    if (!isBaseline) return;

    await new Promise((resolve) =>
      setTimeout(resolve, Math.max(0, SECOND_POLL_DELAY_MS - durationMs))
    );
    if (!isDisposed) await publishSample();
  }

  /** Returns the delay until the next poll. */
  function handleFailure(error: AppError, intervalMs: number): number {
    dependencies.onError(serverId, error);
    if (isBlockingError(error) && !error.options.jumpHost) return Infinity;
    if (error.code === "timeout") void connectionPool.probeServer(serverId);

    failureCount += 1;
    return Math.min(MAX_BACKOFF_MS, intervalMs * 2 ** (failureCount - 1));
  }

  async function runPoll(): Promise<void> {
    if (isDisposed) return;

    const intervalMs = dependencies.getPollSec(serverId) * 1000;
    try {
      await publishSamples();
      failureCount = 0;
      nextPollAt = performance.now() + intervalMs;
    } catch (error) {
      if (isDisposed) return;
      nextPollAt = performance.now() + handleFailure(convertToAppError(error), intervalMs);
    }
  }

  /** Polls now, or joins the poll in progress. It never rejects. */
  function pollOnce(): Promise<void> {
    clearTimeout(timer);
    pendingPoll ??= runPoll().finally(() => {
      pendingPoll = null;
      scheduleNextPoll();
    });
    return pendingPoll;
  }

  function setActive(value: boolean): void {
    isActive = value;
    scheduleNextPoll();
  }

  return {
    pollOnce,
    setActive,

    /** Ends a backoff or a stop: the next poll starts as soon as the poller is active. */
    resetSchedule(): void {
      failureCount = 0;
      nextPollAt = 0;
      scheduleNextPoll();
    },

    dispose(): void {
      isDisposed = true;
      setActive(false);
    },
  };
}
