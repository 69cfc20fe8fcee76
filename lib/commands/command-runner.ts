import { Buffer } from "buffer";
import { AppError } from "~/lib/errors/app-error";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import { DEFAULT_MAX_OUTPUT_BYTES, type ScriptResult } from "~/lib/ssh/run-script";
import { createUtf8Decoder } from "~/lib/text/utf8";
import type { CommandOutcome, CommandRequest, OutputStream } from "./command";
import { type CommandDependencies, runSupervisedCommand } from "./run-supervised-command";

interface StreamRequest extends CommandRequest {
  onOutput(text: string, stream: OutputStream): void;
}

interface CollectRequest extends CommandRequest {
  /** More output stops the command and fails with `outputTooLarge`. Default: 8 MB. */
  maxOutputBytes?: number;
  /** Stops the command and fails with `timeout`. Prompts do not count. Default: no limit. */
  timeoutMs?: number;
}

export interface CommandOutput extends ScriptResult {
  stdoutBytes: Uint8Array;
}

export type CommandRunner = ReturnType<typeof createCommandRunner>;

/** Runs commands that can be stopped, must outlive the connection, or need sudo. */
export function createCommandRunner(dependencies: CommandDependencies) {
  /** Reports decoded output as it arrives. A rejection means that the command did not start. */
  function streamOutput(target: ConnectionTarget, request: StreamRequest): Promise<CommandOutcome> {
    const decoders = { stdout: createUtf8Decoder(), stderr: createUtf8Decoder() };
    return runSupervisedCommand(dependencies, target, request, (chunk, stream) => {
      const text = decoders[stream](chunk);
      if (text) request.onOutput(text, stream);
    });
  }

  /** Resolves when the command exits, with any exit code. `signal` fails it with `cancelled`. */
  async function collectOutput(
    target: ConnectionTarget,
    request: CollectRequest
  ): Promise<CommandOutput> {
    const { maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES, timeoutMs, signal } = request;
    const controller = new AbortController();
    const stopCommand = () => controller.abort();
    const chunks: Record<OutputStream, Buffer[]> = { stdout: [], stderr: [] };
    let byteCount = 0;
    let stopReason = new AppError("cancelled", "the command was cancelled");
    let timer: ReturnType<typeof setTimeout> | undefined;

    function stopWithError(error: AppError): void {
      if (!controller.signal.aborted) stopReason = error;
      stopCommand();
    }

    function restartTimer(): void {
      clearTimeout(timer);
      if (timeoutMs === undefined) return;
      const message = `the command did not finish within ${timeoutMs} ms`;
      timer = setTimeout(() => stopWithError(new AppError("timeout", message)), timeoutMs);
    }

    function handleStart(): void {
      restartTimer();
      request.onStart?.();
    }

    function addChunk(chunk: Uint8Array, stream: OutputStream): void {
      byteCount += chunk.length;
      if (byteCount <= maxOutputBytes) chunks[stream].push(Buffer.from(chunk));
      else stopWithError(new AppError("outputTooLarge", `output exceeds ${maxOutputBytes} bytes`));
    }

    if (signal?.aborted) throw stopReason;
    signal?.addEventListener("abort", stopCommand);
    if (!target.isInteractive) restartTimer();

    const limitedRequest = { ...request, signal: controller.signal, onStart: handleStart };
    const run = runSupervisedCommand(dependencies, target, limitedRequest, addChunk);
    const outcome = await run.finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener("abort", stopCommand);
    });

    if (controller.signal.aborted) throw stopReason;
    if (outcome.status !== "exited") throw createDisconnectError(request.mode);

    const stdoutBytes = Buffer.concat(chunks.stdout);
    const stderr = Buffer.concat(chunks.stderr).toString();
    return { stdoutBytes, stdout: stdoutBytes.toString(), stderr, exitCode: outcome.exitCode };
  }

  return { streamOutput, collectOutput };
}

/** Returns the error for the outcome "disconnected" of a command in `mode`. */
export function createDisconnectError(mode: CommandRequest["mode"]): AppError {
  const code = mode === "continue" ? "outcomeUnknown" : "disconnected";
  return new AppError(code, "the connection closed before the command exited");
}
