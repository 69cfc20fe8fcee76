import { AppError } from "~/lib/errors/app-error";
import type { ConnectionPool, ConnectionTarget } from "~/lib/ssh/connection-pool";
import type { ChannelListener, ChannelResult, SshChannel } from "~/lib/ssh/ssh-client";
import { encodeUtf8 } from "~/lib/text/utf8";
import type { CommandOutcome, CommandRequest } from "./command";
import { createOutputReader } from "./output-reader";
import { parseSudoError } from "./sudo-errors";
import type { PasswordResult, SudoPasswords } from "./sudo-passwords";
import { buildSupervisedScript, STOP_REQUEST } from "./supervisor";

/** Longer than the supervisor's 2 s between SIGTERM and SIGKILL. */
const STOP_TIMEOUT_MS = 8_000;

export interface CommandDependencies {
  connectionPool: ConnectionPool;
  sudoPasswords: SudoPasswords;
}

/** Runs one command under the supervisor. A rejection means that the command did not start. */
export function runSupervisedCommand(
  { connectionPool, sudoPasswords }: CommandDependencies,
  target: ConnectionTarget,
  request: CommandRequest,
  onData: ChannelListener["onData"]
): Promise<CommandOutcome> {
  return new Promise((resolve, reject) => {
    const { signal } = request;
    const canSupplyPassword = target.isInteractive || sudoPasswords.hasPassword(target.serverId);
    const { script, escapedInput } = buildSupervisedScript(request, canSupplyPassword);
    let phase: "launching" | "prompting" | "running" | "settled" = "launching";
    let channel: SshChannel | undefined;
    let stopTimer: ReturnType<typeof setTimeout> | undefined;
    let reportPasswordResult: ((result: PasswordResult) => void) | undefined;

    function writeText(text: string): void {
      void channel?.write(encodeUtf8(text));
    }

    function releaseResources(): void {
      phase = "settled";
      clearTimeout(stopTimer);
      signal?.removeEventListener("abort", stopCommand);
      reportPasswordResult?.("unknown");
      void channel?.close();
    }

    function finishCommand(outcome: CommandOutcome): void {
      resolve(outcome);
      releaseResources();
    }

    function failCommand(error: unknown): void {
      reject(error);
      releaseResources();
    }

    /** While launching, `sh` or sudo would consume the stop request, so `handleStart` sends it. */
    function stopCommand(): void {
      if (!channel || phase === "prompting") return finishCommand({ status: "stopped" });

      if (phase === "running") writeText(STOP_REQUEST);
      stopTimer = setTimeout(() => finishCommand({ status: "disconnected" }), STOP_TIMEOUT_MS);
    }

    async function submitPassword(password: string): Promise<PasswordResult> {
      if (phase !== "prompting") return "unknown";

      phase = "launching";
      return new Promise((resolveResult) => {
        reportPasswordResult = resolveResult;
        writeText(`${password}\n`);
      });
    }

    function handleSudoPrompt(): void {
      if (phase !== "launching" || !request.usesSudo) return;

      phase = "prompting";
      if (reportPasswordResult) reportPasswordResult("rejected");
      else {
        const prompt = { isWaiting: () => phase === "prompting", submitPassword };
        sudoPasswords.answerPrompt(target, prompt).catch(failCommand);
      }
      if (signal?.aborted) stopCommand();
    }

    function handleStart(): void {
      phase = "running";
      reportPasswordResult?.("accepted");
      if (signal?.aborted) {
        // The supervisor exits without running the command when its input is incomplete.
        if (escapedInput) void channel?.end();
        else writeText(STOP_REQUEST);
        return;
      }
      if (escapedInput) writeText(escapedInput);
      request.onStart?.();
    }

    function handleClose({ exitCode, isDisconnected }: ChannelResult): void {
      if (phase === "settled") return;
      if (isDisconnected) return finishCommand({ status: "disconnected" });
      if (signal?.aborted) return finishCommand({ status: "stopped" });
      if (phase === "running") return finishCommand({ status: "exited", exitCode });

      reportPasswordResult?.("rejected");
      const preamble = outputReader.getPreamble();
      failCommand(request.usesSudo ? parseSudoError(preamble) : new AppError("noShell", preamble));
    }

    function sendScript(openedChannel: SshChannel): void {
      channel = openedChannel;
      if (phase === "settled") void channel.close();
      else writeText(script);
    }

    const outputReader = createOutputReader(request.interpreter, {
      onSudoPrompt: handleSudoPrompt,
      onStart: handleStart,
      onData,
    });
    const listener: ChannelListener = {
      onData: (chunk, stream) => phase !== "settled" && outputReader.readChunk(chunk, stream),
      onClose: handleClose,
    };

    if (signal?.aborted) return stopCommand();
    signal?.addEventListener("abort", stopCommand);
    connectionPool.exec(target, "sh", listener).then(sendScript, failCommand);
  });
}
