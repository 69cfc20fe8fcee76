import { AppError } from "~/lib/errors/app-error";
import { assertIsNoJumpHost, findJumpProblem } from "~/lib/servers/jump-hosts";
import { hasSameLogin, type Server } from "~/lib/servers/server";
import {
  EMPTY_SERVER_SECRET,
  loadServerSecret,
  saveServerSecret,
  type ServerSecret,
} from "~/lib/servers/server-secret";
import type { CoreServices } from "~/stores/create-connection-services";

/** Changes to a server that span its record, its secret, its connection and its metrics. */
export function createServerActions(services: CoreServices) {
  const { checkStore, connectionPool, metricsPoller, metricsStores, secretStorage, serverStore } =
    services;
  const { addServers, updateServer, removeServer } = serverStore.getState();

  function resetConnection(serverId: string): void {
    metricsPoller.resetServer(serverId);
    connectionPool.disconnectServer(serverId);
    checkStore.getState().clearCheck(serverId);
  }

  async function addServer(server: Server, secret: ServerSecret): Promise<void> {
    await saveServerSecret(secretStorage, server.id, secret);
    try {
      addServers([server]);
    } catch (error) {
      await saveServerSecret(secretStorage, server.id, EMPTY_SERVER_SECRET);
      throw error;
    }
  }

  async function replaceServer(
    previousServer: Server,
    server: Server,
    secret: ServerSecret
  ): Promise<void> {
    const previousSecret = await loadServerSecret(secretStorage, server.id);
    await saveServerSecret(secretStorage, server.id, secret);
    updateServer(server.id, server);

    const isSameHost = previousServer.hostKeyFingerprint === server.hostKeyFingerprint;
    if (!isSameHost) metricsStores.clearMetrics(server.id);

    // Renaming or tagging a server must not end its terminals and transfers.
    const isConnectionValid =
      isSameHost &&
      hasSameLogin(previousServer, server) &&
      previousSecret.password === secret.password &&
      connectionPool.isConnected(server.id);
    if (isConnectionValid) metricsPoller.resumeServer(server.id);
    else resetConnection(server.id);
  }

  return {
    /** Adds `server`, or replaces the saved server with the same id. */
    async saveServer(server: Server, secret: ServerSecret): Promise<void> {
      const { serversById } = serverStore.getState();
      const jumpProblem = findJumpProblem(server, serversById);
      if (jumpProblem) throw new AppError(jumpProblem, `jumpServerId is ${server.jumpServerId}`);

      const previousServer = serversById.get(server.id);
      return previousServer
        ? replaceServer(previousServer, server, secret)
        : addServer(server, secret);
    },

    async deleteServer(serverId: string): Promise<void> {
      assertIsNoJumpHost(serverStore.getState().servers, serverId);
      await saveServerSecret(secretStorage, serverId, EMPTY_SERVER_SECRET);
      removeServer(serverId);
      resetConnection(serverId);
      metricsStores.clearMetrics(serverId);
    },

    /** Logs in with prompts, then polls. A failure resolves to false, and sets the server's status. */
    async connectServer(serverId: string): Promise<boolean> {
      const [login] = await Promise.allSettled([
        connectionPool.getConnection({ serverId, isInteractive: true }),
      ]);
      if (login.status === "rejected") return false;

      await metricsPoller.checkServers([serverId]);
      return true;
    },
  };
}
