import pLimit from "p-limit";
import type { CommandOutcome } from "~/lib/commands/command";
import type { CommandRunner } from "~/lib/commands/command-runner";
import { convertToAppError } from "~/lib/errors/app-error";
import { createOutputBuffer, type OutputBuffer, type RunOutput } from "./run-output";
import type { RunSnapshot, ServerResult, SnippetRun } from "./snippet-run";

const MAX_CONCURRENT_SERVER_COUNT = 5;
const PUBLISH_INTERVAL_MS = 100;
const MAX_ERROR_MESSAGE_LENGTH = 500;

export type RunExecution = ReturnType<typeof executeRun>;

function describeOutcome(outcome: CommandOutcome, startTime: number | null): Partial<ServerResult> {
  if (outcome.status === "disconnected") return { status: "unknown" };
  return { ...outcome, durationMs: startTime === null ? null : Date.now() - startTime };
}

function describeFailure(error: unknown): Partial<ServerResult> {
  const { code, message, options } = convertToAppError(error);
  return {
    status: "failed",
    error: { code, message: message.slice(0, MAX_ERROR_MESSAGE_LENGTH), options },
  };
}

/**
 * Runs the command once on each server of `run`. It calls `onSnapshot` at most ten times a second,
 * whatever the server count and the output rate, and at once when the last result arrives.
 */
export function executeRun(
  commandRunner: CommandRunner,
  run: SnippetRun,
  onSnapshot: (snapshot: RunSnapshot) => void
) {
  const controller = new AbortController();
  const limitConcurrency = pLimit(MAX_CONCURRENT_SERVER_COUNT);
  const results = new Map(run.results.map((result) => [result.serverId, result]));
  const outputs: Record<string, RunOutput> = {};
  const changedBuffers = new Map<string, OutputBuffer>();
  let pendingCount = results.size;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDetached = false;

  function publishSnapshot(): void {
    clearTimeout(timer);
    timer = undefined;
    if (isDetached) return;

    for (const [serverId, buffer] of changedBuffers) outputs[serverId] = buffer.flushOutput();
    changedBuffers.clear();
    onSnapshot({ run: { ...run, results: [...results.values()] }, outputs: { ...outputs } });
  }

  function schedulePublish(): void {
    if (!isDetached) timer ??= setTimeout(publishSnapshot, PUBLISH_INTERVAL_MS);
  }

  function updateResult(serverId: string, changes: Partial<ServerResult>): void {
    const result = results.get(serverId);
    if (result) results.set(serverId, { ...result, ...changes });
    schedulePublish();
  }

  async function runCommand(serverId: string): Promise<Partial<ServerResult>> {
    if (controller.signal.aborted || isDetached) return { status: "skipped" };

    const buffer = createOutputBuffer();
    let startTime: number | null = null;
    updateResult(serverId, { status: "connecting" });

    const outcome = await commandRunner.streamOutput(
      { serverId, isInteractive: true },
      {
        command: run.command,
        usesSudo: run.usesSudo,
        mode: "continue",
        interpreter: "userShell",
        signal: controller.signal,
        onStart() {
          startTime = Date.now();
          updateResult(serverId, { status: "running", startedAt: new Date().toISOString() });
        },
        onOutput(text, stream) {
          buffer.appendSegment({ stream, text });
          changedBuffers.set(serverId, buffer);
          schedulePublish();
        },
      }
    );
    return describeOutcome(outcome, startTime);
  }

  async function runOnServer(serverId: string): Promise<void> {
    updateResult(serverId, await runCommand(serverId).catch(describeFailure));
    pendingCount -= 1;
    if (pendingCount === 0) publishSnapshot();
  }

  for (const serverId of results.keys()) void limitConcurrency(runOnServer, serverId);

  return {
    /** Ends the remote processes, and skips the queued servers. */
    stopRun: () => controller.abort(),

    /** Skips the queued servers and ends the snapshots. The remote processes continue. */
    detachRun(): void {
      isDetached = true;
      clearTimeout(timer);
    },
  };
}
