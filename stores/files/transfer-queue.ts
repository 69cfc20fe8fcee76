import { createStore } from "zustand/vanilla";
import { convertToAppError } from "~/lib/errors/app-error";
import { runTransfer } from "~/lib/files/run-transfer";
import type { SftpSessions } from "~/lib/files/sftp-sessions";
import {
  createTransfer,
  isActiveTransfer,
  type Transfer,
  type TransferRequest,
} from "~/lib/files/transfer";
import type { LocalFiles } from "~/lib/local-files/local-files";

interface TransferQueueState {
  /** Oldest first. */
  transfers: Transfer[];
  /** Returns the transfer's id. */
  enqueueTransfer(request: TransferRequest): string;
  cancelTransfer(transferId: string): void;
  /** Starts a failed or cancelled transfer again from its first byte. */
  retryTransfer(transferId: string): void;
  /** Cancels each match and removes it from the list. A finished download stays in app storage. */
  removeTransfers(isMatch: (transfer: Transfer) => boolean): void;
}

export type TransferQueue = ReturnType<typeof createTransferQueue>;

/** Runs one transfer at a time for each server, so that a transfer's flow control sees the whole link. */
export function createTransferQueue(sftpSessions: SftpSessions, localFiles: LocalFiles) {
  const runsByServerId = new Map<string, { transferId: string; controller: AbortController }>();

  return createStore<TransferQueueState>((set, get) => {
    const findTransfer = (transferId: string) =>
      get().transfers.find(({ id }) => id === transferId);

    function updateTransfer(transferId: string, changes: Partial<Transfer>): void {
      set({
        transfers: get().transfers.map((transfer) =>
          transfer.id === transferId ? { ...transfer, ...changes } : transfer
        ),
      });
    }

    function abortRun({ id, serverId }: Transfer): void {
      const run = runsByServerId.get(serverId);
      if (run?.transferId === id) run.controller.abort();
    }

    function deletePickedFile({ direction, localUri }: Transfer): void {
      if (direction === "up") void Promise.allSettled([localFiles.deletePickedFile(localUri)]);
    }

    async function executeTransfer(transfer: Transfer, signal: AbortSignal): Promise<void> {
      const { id, serverId } = transfer;
      const onChange = (changes: Partial<Transfer>) => updateTransfer(id, changes);

      onChange({ state: "running" });
      try {
        const result = await sftpSessions.runWithSession(
          { serverId, isInteractive: true },
          (sftp, onTemporaryPath) =>
            runTransfer(transfer, { sftp, localFiles, signal, onChange, onTemporaryPath })
        );
        onChange({ ...result, bytesDone: result.bytesTotal, state: "done" });
        deletePickedFile(transfer);
      } catch (error) {
        if (!signal.aborted) onChange({ state: "failed", error: convertToAppError(error) });
      }
    }

    function startNextTransfer(serverId: string): void {
      const nextTransfer = get().transfers.find(
        (transfer) => transfer.serverId === serverId && transfer.state === "queued"
      );
      if (!nextTransfer || runsByServerId.has(serverId)) return;

      const controller = new AbortController();
      runsByServerId.set(serverId, { transferId: nextTransfer.id, controller });
      void executeTransfer(nextTransfer, controller.signal).then(() => {
        runsByServerId.delete(serverId);
        startNextTransfer(serverId);
      });
    }

    return {
      transfers: [],

      enqueueTransfer(request) {
        const transfer = createTransfer(request);
        set({ transfers: [...get().transfers, transfer] });
        startNextTransfer(transfer.serverId);
        return transfer.id;
      },

      cancelTransfer(transferId) {
        const transfer = findTransfer(transferId);
        if (!transfer || !isActiveTransfer(transfer)) return;

        abortRun(transfer);
        updateTransfer(transferId, { state: "cancelled" });
      },

      retryTransfer(transferId) {
        const transfer = findTransfer(transferId);
        if (transfer?.state !== "failed" && transfer?.state !== "cancelled") return;

        updateTransfer(transferId, {
          state: "queued",
          bytesDone: 0,
          bytesPerSecond: null,
          error: null,
        });
        startNextTransfer(transfer.serverId);
      },

      removeTransfers(isMatch) {
        const removedTransfers = new Set(get().transfers.filter(isMatch));
        set({ transfers: get().transfers.filter((transfer) => !removedTransfers.has(transfer)) });
        removedTransfers.forEach(abortRun);
        removedTransfers.forEach(deletePickedFile);
      },
    };
  });
}

/** Calls `listener` when a running transfer becomes "done" or "failed". */
export function subscribeToTransferEnd(
  transferQueue: TransferQueue,
  listener: (transfer: Transfer) => void
) {
  return transferQueue.subscribe(({ transfers }, previousState) => {
    const previousTransfers = new Set(previousState.transfers);
    transfers
      .filter((transfer) => !previousTransfers.has(transfer))
      .filter(({ state }) => state === "done" || state === "failed")
      .forEach((transfer) => listener(transfer));
  });
}
