import { isFailureExitCode, SIGKILL_EXIT_CODE } from "./container";
import type { Inspection } from "./parse-inspection";

/** A container in a restart loop is in the state "running" between two exits. */
const RESTART_LOOP_MIN_COUNT = 3;
const RESTART_LOOP_MAX_UPTIME_MS = 30_000;

const EXIT_REASONS = [
  [0, "finished"],
  [126, "notExecutable"],
  [127, "commandNotFound"],
  [130, "stopped"],
  [134, "crashed"],
  [SIGKILL_EXIT_CODE, "killed"],
  [139, "crashed"],
  [143, "stopped"],
] as const;

export interface Diagnosis {
  /** A key under `docker.diagnosis` in the locale files. */
  reason:
    | (typeof EXIT_REASONS)[number][1]
    | "failed"
    | "memoryLimit"
    | "hostMemory"
    | "restartLoop"
    | "recentRestarts"
    | "startFailed"
    | "unhealthy"
    | "dead";
  tone: "info" | "warning" | "error";
  /** The daemon's error, or the health check's last output. */
  evidence?: string;
}

function diagnoseRunningContainer(inspection: Inspection, currentTime: number): Diagnosis | null {
  if (inspection.isUnhealthy) {
    return { reason: "unhealthy", tone: "warning", evidence: inspection.lastHealthOutput };
  }
  const uptimeMs = currentTime - (inspection.startedAt ?? 0);
  const isLooping =
    inspection.restartCount >= RESTART_LOOP_MIN_COUNT && uptimeMs < RESTART_LOOP_MAX_UPTIME_MS;
  return isLooping ? { reason: "recentRestarts", tone: "warning" } : null;
}

/** Returns why the container stopped or is unhealthy, or null when nothing needs explaining. */
export function diagnoseContainer(inspection: Inspection, currentTime: number): Diagnosis | null {
  const { state, exitCode, startError } = inspection;
  if (state === "running") return diagnoseRunningContainer(inspection, currentTime);
  if (state === "paused") return null;
  if (state === "dead") return { reason: "dead", tone: "error", evidence: startError };
  if (startError) return { reason: "startFailed", tone: "error", evidence: startError };
  if (state === "created") return null;

  // The flag also stays set when only a child process was killed and the container stopped later.
  if (inspection.isOomKilled && isFailureExitCode(exitCode)) {
    return { reason: inspection.memoryLimitBytes ? "memoryLimit" : "hostMemory", tone: "error" };
  }
  if (state === "restarting") return { reason: "restartLoop", tone: "error" };

  const reason = EXIT_REASONS.find(([code]) => code === exitCode)?.[1] ?? "failed";
  return { reason, tone: isFailureExitCode(exitCode) ? "error" : "info" };
}
