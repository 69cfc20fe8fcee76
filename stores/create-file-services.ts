import type { CommandServices } from "./create-command-services";
import { subscribeToServerDeletion } from "./server-store";
import { createTransferQueue } from "./transfer-queue";
import { createSftpSessions } from "~/lib/files/sftp-sessions";

export function createFileServices({
  adapters,
  addDisposer,
  connectionPool,
  serverStore,
}: CommandServices) {
  const sftpSessions = createSftpSessions(connectionPool);
  const transferQueue = createTransferQueue(sftpSessions, adapters.localFiles);
  const { removeTransfer } = transferQueue.getState();
  const getTransfers = () => transferQueue.getState().transfers;

  subscribeToServerDeletion(serverStore, (deletedServerId) => {
    getTransfers()
      .filter(({ serverId }) => serverId === deletedServerId)
      .forEach(({ id }) => removeTransfer(id));
  });
  addDisposer(() => getTransfers().forEach(({ id }) => removeTransfer(id)));

  return { sftpSessions, transferQueue };
}
