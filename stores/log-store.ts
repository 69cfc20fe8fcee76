import { createStore } from "zustand/vanilla";
import { type CommandRunner, createDisconnectError } from "~/lib/commands/command-runner";
import { AppError, convertToAppError } from "~/lib/errors/app-error";
import { createLinePublisher } from "~/lib/logs/line-publisher";
import { joinLogLines, type LogLine } from "~/lib/logs/log-buffer";
import type { LogOptions, LogSource } from "~/lib/logs/log-source";

const FAILURE_LINE_COUNT = 3;
const MAX_STDERR_LENGTH = 4_000;

interface LogState {
  options: LogOptions;
  /** Null until the first load has an answer. A later load keeps the previous lines until then. */
  lines: LogLine[] | null;
  /** "ended": a followed source exited, as when its container stops. */
  status: "idle" | "loading" | "following" | "ended";
  error: AppError | null;
  /** Replaces the running command. It never rejects. */
  loadLines(isInteractive: boolean): Promise<void>;
  /** Ends the remote process. The lines stay, unless their load was incomplete. */
  stopLoading(): void;
  updateOptions(changes: Partial<LogOptions>): void;
}

export type LogStore = ReturnType<typeof createLogStore>;

/** The lines of one log viewer, and the command that produces them. */
export function createLogStore(commandRunner: CommandRunner, source: LogSource) {
  const { serverId, usesSudo } = source;
  let controller = new AbortController();

  return createStore<LogState>((set, get) => {
    async function streamLines(isInteractive: boolean, signal: AbortSignal): Promise<void> {
      const { options } = get();
      const publisher = createLinePublisher(options.hasTimestamps, (lines) => {
        if (!signal.aborted) set({ lines });
      });
      let stderr = "";

      const outcome = await commandRunner.streamOutput(
        { serverId, isInteractive },
        {
          command: source.buildCommand(options),
          mode: "stop",
          usesSudo,
          signal,
          onStart: () => options.isFollowing && set({ status: "following" }),
          onOutput(text, stream) {
            if (stream === "stdout") publisher.appendText(text);
            else stderr = (stderr + text).slice(-MAX_STDERR_LENGTH);
          },
        }
      );
      const lines = publisher.finishLines();
      if (signal.aborted) return;

      if (outcome.status !== "exited") {
        if (lines.length > 0) set({ lines });
        throw createDisconnectError("stop");
      }
      if (outcome.exitCode) {
        // Short output is only the error message, which is not part of the log.
        if (lines.length > FAILURE_LINE_COUNT) set({ lines });
        const output = stderr || joinLogLines(lines.slice(-FAILURE_LINE_COUNT));
        throw source.parseFailure?.(output) ?? new AppError("logsUnavailable", output);
      }
      set({ lines, status: options.isFollowing ? "ended" : "idle" });
    }

    return {
      options: { lineCount: 100, isFollowing: false, hasTimestamps: false },
      lines: null,
      status: "idle",
      error: null,

      async loadLines(isInteractive) {
        controller.abort();
        controller = new AbortController();
        const { signal } = controller;
        set({ status: "loading", error: null });
        try {
          await streamLines(isInteractive, signal);
        } catch (error) {
          if (!signal.aborted) set({ status: "idle", error: convertToAppError(error) });
        }
      },

      stopLoading() {
        controller.abort();
        // During a load, the lines can still be those of the previous options.
        set(({ status, lines }) => ({
          status: "idle",
          lines: status === "loading" ? null : lines,
        }));
      },

      updateOptions(changes) {
        const { options, status, lines, loadLines, stopLoading } = get();
        set({ options: { ...options, ...changes } });

        const hasCurrentLines = lines !== null && status !== "loading";
        if (changes.isFollowing === false && hasCurrentLines) stopLoading();
        else void loadLines(true);
      },
    };
  });
}
