import { statSync } from "node:fs";
import { isActiveTransfer, type Transfer, type TransferRequest } from "~/lib/files/transfer";
import type { SshLogin } from "./servers/ssh-login";
import { createServicesForLogin } from "./test-services";
import { waitUntil } from "./wait-until";

const TRANSFER_TIMEOUT_MS = 600_000;

/** Builds the app's services for a running test server, with functions that drive its transfer queue. */
export async function createTransferClient(login: SshLogin) {
  const app = await createServicesForLogin(login);
  const { localFiles } = app.adapters;
  const { transferQueue } = app.services;

  function startTransfer(request: Omit<TransferRequest, "serverId">) {
    const id = transferQueue.getState().enqueueTransfer({ ...request, serverId: app.server.id });
    const waitForTransfer = (isExpected: (transfer: Transfer) => boolean) =>
      waitUntil(
        () =>
          transferQueue
            .getState()
            .transfers.find((transfer) => transfer.id === id && isExpected(transfer)),
        TRANSFER_TIMEOUT_MS
      );

    return {
      waitForProgress: () => waitForTransfer(({ bytesDone }) => bytesDone > 0),
      waitForEnd: () => waitForTransfer((transfer) => !isActiveTransfer(transfer)),
      cancel: () => transferQueue.getState().cancelTransfer(id),
      retry: () => transferQueue.getState().retryTransfer(id),
    };
  }

  return {
    ...app,
    startDownload: (remotePath: string) =>
      startTransfer({ direction: "down", remotePath, bytesTotal: 0 }),

    async startUpload(localPath: string, remotePath: string, allowsOverwrite = false) {
      localFiles.queuePickedPath(localPath);
      const [file] = await localFiles.pickFiles({ allowsMultiple: false });
      return startTransfer({
        direction: "up",
        remotePath,
        allowsOverwrite,
        localUri: file?.uri,
        bytesTotal: statSync(localPath).size,
      });
    },

    /** Connects, and resolves once the session has answered every earlier request. */
    waitForSession: () =>
      app.services.sftpSessions.runWithSession(app.target, (sftp) => sftp.realpath(".")),
  };
}
