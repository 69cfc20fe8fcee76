import type { AppError } from "~/lib/errors/app-error";

export interface Transfer {
  id: string;
  serverId: string;
  direction: "up" | "down";
  remotePath: string;
  /** The picked file of an upload. For a download, it is empty until the state is "done". */
  localUri: string;
  /** The user has confirmed that an upload replaces an existing file. */
  allowsOverwrite: boolean;
  bytesDone: number;
  bytesTotal: number;
  bytesPerSecond: number | null;
  state: "queued" | "running" | "done" | "failed" | "cancelled";
  error: AppError | null;
}

export type TransferRequest = Pick<
  Transfer,
  "serverId" | "direction" | "remotePath" | "bytesTotal"
> &
  Partial<Pick<Transfer, "localUri" | "allowsOverwrite">>;

const PROGRESS_INTERVAL_MS = 200;
/** The weight of the latest interval in the displayed rate. */
const RATE_SMOOTHING = 0.3;

export function createTransfer(request: TransferRequest): Transfer {
  const defaults = {
    localUri: "",
    allowsOverwrite: false,
    bytesDone: 0,
    bytesPerSecond: null,
    error: null,
  };
  return { ...defaults, ...request, id: crypto.randomUUID(), state: "queued" };
}

export function isActiveTransfer({ state }: Transfer): boolean {
  return state === "queued" || state === "running";
}

/** Returns a function that takes each new byte count, and reports it with the rate a few times a second. */
export function createProgressReporter(
  report: (progress: Pick<Transfer, "bytesDone" | "bytesPerSecond">) => void
) {
  let previous = { time: performance.now(), bytesDone: 0 };
  let bytesPerSecond: number | null = null;

  return function reportProgress(bytesDone: number): void {
    const time = performance.now();
    if (time - previous.time < PROGRESS_INTERVAL_MS) return;

    const latestRate = (1000 * (bytesDone - previous.bytesDone)) / (time - previous.time);
    bytesPerSecond =
      RATE_SMOOTHING * latestRate + (1 - RATE_SMOOTHING) * (bytesPerSecond ?? latestRate);
    previous = { time, bytesDone };
    report({ bytesDone, bytesPerSecond });
  };
}
