import type { AppError } from "~/lib/errors/app-error";
import { formatName } from "./file-name";
import { getBaseName } from "./remote-path";

export interface Transfer {
  id: string;
  serverId: string;
  direction: "up" | "down";
  remotePath: string;
  /** The picked file of an upload. For a download, it is empty until the state is "done". */
  localUri: string;
  /** The user has confirmed that an upload replaces an existing file. */
  allowsOverwrite: boolean;
  /** The download was requested alone, so its share sheet opens when it finishes. */
  opensShareSheet: boolean;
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
  Partial<Pick<Transfer, "localUri" | "allowsOverwrite" | "opensShareSheet">>;

const PROGRESS_INTERVAL_MS = 200;
/** The weight of the latest interval in the displayed rate. */
const RATE_SMOOTHING = 0.3;

export function createTransfer(request: TransferRequest): Transfer {
  const defaults = {
    localUri: "",
    allowsOverwrite: false,
    opensShareSheet: false,
    bytesDone: 0,
    bytesPerSecond: null,
    error: null,
  };
  return { ...defaults, ...request, id: crypto.randomUUID(), state: "queued" };
}

export function isActiveTransfer({ state }: Transfer): boolean {
  return state === "queued" || state === "running";
}

export function isFinishedDownload({ state, direction }: Transfer): boolean {
  return state === "done" && direction === "down";
}

export function getTransferName({ remotePath }: Transfer): string {
  return formatName(getBaseName(remotePath));
}

/** From 0 to 100. A file that reports the size 0 has no progress until it is done. */
export function calculateProgressPct({ state, bytesDone, bytesTotal }: Transfer): number {
  if (state === "done") return 100;
  return bytesTotal > 0 ? Math.min(100, (100 * bytesDone) / bytesTotal) : 0;
}

/** Returns null while the rate or the size is unknown. */
export function calculateRemainingSec({
  bytesDone,
  bytesTotal,
  bytesPerSecond,
}: Transfer): number | null {
  return bytesPerSecond && bytesTotal > bytesDone
    ? Math.ceil((bytesTotal - bytesDone) / bytesPerSecond)
    : null;
}

/** Returns the transfer that stands for the queue: an active one, a failed one, or the newest. */
export function selectPrimaryTransfer(transfers: Transfer[]): Transfer | undefined {
  const findByState = (expectedState: Transfer["state"]) =>
    transfers.find(({ state }) => state === expectedState);
  return (
    findByState("running") ?? findByState("queued") ?? findByState("failed") ?? transfers.at(-1)
  );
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
