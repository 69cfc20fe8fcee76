import type { AppError } from "~/lib/errors/app-error";

export const LOG_LINE_COUNTS = [100, 500, 1000];

export interface LogOptions {
  lineCount: number;
  isFollowing: boolean;
  /** Each line then starts with an ISO 8601 timestamp and a space. */
  hasTimestamps: boolean;
}

/** Anything whose log a POSIX command prints, such as a container or a systemd unit. */
export interface LogSource {
  serverId: string;
  usesSudo: boolean;
  /** The log is the command's stdout. End the command with `2>&1` to show both streams in order. */
  buildCommand(options: LogOptions): string;
  /** Explains a non-zero exit code from the end of the output. Default: `logsUnavailable`. */
  parseFailure?(output: string): AppError;
}
