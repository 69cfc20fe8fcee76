import { AppError } from "~/lib/errors/app-error";
import { createUtf8Decoder, encodeUtf8 } from "~/lib/text/utf8";
import type { ConnectionPool, ConnectionTarget } from "./connection-pool";
import { buildInlineCommand } from "./shell-quote";
import {
  type ChannelListener,
  type ChannelResult,
  SSH_TIMEOUT_MS,
  type SshChannel,
  type SshConnection,
} from "./ssh-client";

/** Output before this line comes from the login shell's rc files. */
export const START_MARKER = "--hostglass-start--";

export const DEFAULT_MAX_OUTPUT_BYTES = 8 * 1024 * 1024;

export interface ScriptOptions {
  /** Counted from the start of the script. Null waits without limit. Default: `SSH_TIMEOUT_MS`. */
  timeoutMs?: number | null;
  /** More output fails with `outputTooLarge`. */
  maxOutputBytes?: number;
  /** Closes the channel and fails with `cancelled`. */
  signal?: AbortSignal;
  /** Sends the script in the exec request, which saves a round trip. See `buildInlineCommand`. */
  isInline?: boolean;
  /** Receives all of stdout so far, after each chunk. */
  onProgress?(stdout: string): void;
}

export interface ScriptResult {
  stdout: string;
  stderr: string;
  exitCode: number | null;
}

/** The braces make `sh` read the whole script before a command can consume stdin. */
function wrapScript(script: string): string {
  return `{\nexport LC_ALL=C\necho ${START_MARKER}\n${script}\n} </dev/null\n`;
}

function wrapInlineScript(script: string): string {
  return buildInlineCommand(`exec </dev/null; export LC_ALL=C; echo ${START_MARKER}; ${script}`);
}

function extractScriptOutput(stdout: string): string | null {
  const markerIndex = stdout.indexOf(`${START_MARKER}\n`);
  return markerIndex === -1 ? null : stdout.slice(markerIndex + START_MARKER.length + 1);
}

/** Runs a short POSIX script. It is sent on the stdin of `sh`, so the login shell never parses it. */
export function runScriptOnConnection(
  connection: Pick<SshConnection, "exec">,
  script: string,
  options: ScriptOptions = {}
): Promise<ScriptResult> {
  const { timeoutMs = SSH_TIMEOUT_MS, maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES, signal } = options;

  return new Promise((resolve, reject) => {
    const decoders = { stdout: createUtf8Decoder(), stderr: createUtf8Decoder() };
    const output = { stdout: "", stderr: "" };
    let byteCount = 0;
    let isSettled = false;
    let channel: SshChannel | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function markSettled(): void {
      isSettled = true;
      clearTimeout(timer);
      signal?.removeEventListener("abort", cancelScript);
    }

    function failScript(error: unknown): void {
      markSettled();
      reject(error);
      void channel?.close();
    }

    function cancelScript(): void {
      failScript(new AppError("cancelled", "the script was cancelled"));
    }

    const handleData: ChannelListener["onData"] = (chunk, stream) => {
      if (isSettled) return;
      byteCount += chunk.length;
      if (byteCount > maxOutputBytes) {
        return failScript(new AppError("outputTooLarge", `output exceeds ${maxOutputBytes} bytes`));
      }
      output[stream] += decoders[stream](chunk);
      options.onProgress?.(extractScriptOutput(output.stdout) ?? "");
    };

    function handleClose({ exitCode, isDisconnected }: ChannelResult): void {
      markSettled();
      const stdout = extractScriptOutput(output.stdout);
      if (isDisconnected) {
        reject(new AppError("disconnected", "the connection closed during a script"));
      } else if (stdout === null) reject(new AppError("noShell", output.stderr || output.stdout));
      else resolve({ stdout, stderr: output.stderr, exitCode });
    }

    function sendScript(openedChannel: SshChannel): void {
      channel = openedChannel;
      if (isSettled) return void channel.close();

      if (timeoutMs !== null) {
        const message = `the script did not finish within ${timeoutMs} ms`;
        timer = setTimeout(() => failScript(new AppError("timeout", message)), timeoutMs);
      }
      if (options.isInline) return;
      void channel.write(encodeUtf8(wrapScript(script)));
      void channel.end();
    }

    if (signal?.aborted) return cancelScript();
    const command = options.isInline ? wrapInlineScript(script) : "sh";
    signal?.addEventListener("abort", cancelScript);
    connection
      .exec(command, { onData: handleData, onClose: handleClose })
      .then(sendScript, failScript);
  });
}

/** Runs a short POSIX script on the pooled connection of a saved server. */
export function runScript(
  connectionPool: ConnectionPool,
  target: ConnectionTarget,
  script: string,
  options?: ScriptOptions
): Promise<ScriptResult> {
  const exec: SshConnection["exec"] = (command, listener) =>
    connectionPool.exec(target, command, listener);
  return runScriptOnConnection({ exec }, script, options);
}
