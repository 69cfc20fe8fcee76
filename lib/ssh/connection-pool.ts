import { AppError, hasErrorCode } from "~/lib/errors/app-error";
import { isResolvedByPrompt } from "~/lib/servers/server-state";
import type { ChannelOpener, Closable, PooledConnection } from "./pooled-connection";
import {
  type ConnectorDependencies,
  createServerConnector,
  type LoginOutcome,
  type LoginParameters,
} from "./server-connector";
import type { ChannelListener, ShellOptions, SshConnection } from "./ssh-client";

/** A server gets a further connection only when the open ones are at its session limit. */
const MAX_CONNECTIONS_PER_SERVER = 6;

interface PoolDependencies extends ConnectorDependencies {
  setServerStatus(serverId: string, outcome: LoginOutcome): void;
}

export interface ConnectionTarget {
  serverId: string;
  /** True for a user's action, which may open prompts. False for polling and automatic retries. */
  isInteractive: boolean;
}

interface PoolEntry {
  connections: PooledConnection[];
  pendingLogin?: { promise: Promise<PooledConnection>; isInteractive: boolean };
}

export type ConnectionPool = ReturnType<typeof createConnectionPool>;

function releaseOnClose(listener: ChannelListener, releaseLease: () => void): ChannelListener {
  return {
    onData: listener.onData,
    onClose(result) {
      releaseLease();
      listener.onClose(result);
    },
  };
}

/** Shares each server's SSH connection among all features. */
export function createConnectionPool(dependencies: PoolDependencies) {
  const entries = new Map<string, PoolEntry>();
  const connector = createServerConnector(dependencies, (serverId, isInteractive) =>
    getPooledConnection({ serverId, isInteractive })
  );

  async function addConnection(entry: PoolEntry, { serverId, isInteractive }: ConnectionTarget) {
    const isCurrentEntry = () => entries.get(serverId) === entry;

    function reportOutcome(outcome: LoginOutcome): void {
      if (isCurrentEntry()) dependencies.setServerStatus(serverId, outcome);
    }

    try {
      const pooled = await connector.connectSavedServer(serverId, isInteractive, reportOutcome);
      if (!isCurrentEntry()) {
        pooled.close();
        throw new AppError("cancelled", `server ${serverId} was disconnected during login`);
      }
      entry.connections = [...entry.connections.filter(({ isClosed }) => !isClosed()), pooled];
      return pooled;
    } finally {
      entry.pendingLogin = undefined;
    }
  }

  async function getPooledConnection(
    target: ConnectionTarget,
    excludedConnections: PooledConnection[] = []
  ): Promise<PooledConnection> {
    const entry = entries.get(target.serverId) ?? { connections: [] };
    entries.set(target.serverId, entry);

    const openConnection = entry.connections.find(
      (pooled) => pooled.acceptsChannels() && !excludedConnections.includes(pooled)
    );
    if (openConnection) return openConnection;

    entry.pendingLogin ??= {
      promise: addConnection(entry, target),
      isInteractive: target.isInteractive,
    };
    const login = entry.pendingLogin;
    try {
      return await login.promise;
    } catch (error) {
      // A user's action that joined a poll's login starts its own, which can open the prompt.
      const needsOwnLogin =
        target.isInteractive && !login.isInteractive && isResolvedByPrompt(error);
      if (needsOwnLogin) return getPooledConnection(target, excludedConnections);
      throw error;
    }
  }

  async function openChannel<Channel extends Closable>(
    target: ConnectionTarget,
    open: ChannelOpener<Channel>
  ): Promise<Channel> {
    const fullConnections: PooledConnection[] = [];
    for (;;) {
      const pooled = await getPooledConnection(target, fullConnections);
      try {
        return await pooled.openChannel(open);
      } catch (error) {
        fullConnections.push(pooled);
        const isAtSessionLimit = hasErrorCode(error, "channelRefused") && pooled.allowsSessions();
        if (!isAtSessionLimit || fullConnections.length === MAX_CONNECTIONS_PER_SERVER) throw error;
      }
    }
  }

  function disconnectServer(serverId: string): void {
    entries.get(serverId)?.connections.forEach((pooled) => pooled.close());
    entries.delete(serverId);
  }

  async function probeServer(serverId: string): Promise<void> {
    await Promise.all(entries.get(serverId)?.connections.map((pooled) => pooled.probe()) ?? []);
  }

  return {
    openChannel,
    disconnectServer,
    /** Closes the server's connections that no longer answer. */
    probeServer,
    probeAllServers: () => Promise.all([...entries.keys()].map(probeServer)),
    disconnectAllServers: () => [...entries.keys()].forEach(disconnectServer),

    isConnected: (serverId: string) =>
      entries.get(serverId)?.connections.some((pooled) => pooled.acceptsChannels()) ?? false,

    /** Logs in unless a connection is open. */
    async getConnection(target: ConnectionTarget): Promise<SshConnection> {
      return (await getPooledConnection(target)).connection;
    },

    exec: (target: ConnectionTarget, command: string, listener: ChannelListener) =>
      openChannel(target, (connection, releaseLease) =>
        connection.exec(command, releaseOnClose(listener, releaseLease))
      ),

    openShell: (target: ConnectionTarget, options: ShellOptions, listener: ChannelListener) =>
      openChannel(target, (connection, releaseLease) =>
        connection.openShell(options, releaseOnClose(listener, releaseLease))
      ),

    /** Makes the next channel use a new login. Open channels, such as terminals, continue. */
    renewLogin(serverId: string): void {
      entries.get(serverId)?.connections.forEach((pooled) => pooled.drain());
    },

    /** Logs in with settings that need not be saved. It sets no status, and the caller closes it. */
    async openUnpooledConnection(parameters: Omit<LoginParameters, "isInteractive">) {
      const login = await connector.openConnection({ ...parameters, isInteractive: true });
      return login.pooledConnection.connection;
    },
  };
}
