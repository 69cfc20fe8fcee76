import { AppError, convertToAppError } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import { connectToServer, createHostKeyError } from "./connect-to-server";
import { type CredentialSource, prepareLogin } from "./login-policy";
import { createPooledConnection, type PooledConnection } from "./pooled-connection";
import type { AuthChallenge, HostKey, SshClient, SshCredentials } from "./ssh-client";

export type LoginOutcome = { error: AppError } | { error: null; needsSignIn: boolean };

export interface ConnectorDependencies extends CredentialSource {
  sshClient: SshClient;
  /** Throws `serverNotFound` for an unknown id. */
  getServer(serverId: string): Server;
  /** Asks the user, and stores the key when it is accepted. */
  requestHostKeyTrust(server: Server, hostKey: HostKey): Promise<boolean>;
  requestChallengeAnswers(server: Server, challenge: AuthChallenge): Promise<string[] | null>;
}

export interface LoginParameters {
  server: Server;
  credentials: SshCredentials;
  isInteractive: boolean;
  requestHostKeyTrust(hostKey: HostKey): Promise<boolean>;
}

type GetPooledConnection = (serverId: string, isInteractive: boolean) => Promise<PooledConnection>;

/** Opens the pool's connections: directly, or through the pooled connection of a jump host. */
export function createServerConnector(
  dependencies: ConnectorDependencies,
  getPooledConnection: GetPooledConnection
) {
  async function getJumpConnection(jumpServerId: string, isInteractive: boolean) {
    const { name } = dependencies.getServer(jumpServerId);
    try {
      return await getPooledConnection(jumpServerId, isInteractive);
    } catch (error) {
      const { code, message, options } = convertToAppError(error);
      throw new AppError(code, message, { jumpHost: { id: jumpServerId, name }, ...options });
    }
  }

  async function openConnection(parameters: LoginParameters) {
    const { server, isInteractive } = parameters;
    const jump = server.jumpServerId
      ? await getJumpConnection(server.jumpServerId, isInteractive)
      : null;
    const releaseJumpLease = jump?.acquireLease();
    let pooledConnection: PooledConnection | undefined;
    let needsSignIn = false;

    try {
      const connection = await connectToServer(dependencies.sshClient, {
        ...parameters,
        jumpConnectionId: jump?.connection.id ?? null,
        async answerChallenge(challenge) {
          needsSignIn = true;
          return isInteractive ? dependencies.requestChallengeAnswers(server, challenge) : null;
        },
        onClose() {
          pooledConnection?.markClosed();
          releaseJumpLease?.();
        },
      });
      pooledConnection = createPooledConnection(connection, needsSignIn);
      return { pooledConnection, needsSignIn };
    } catch (error) {
      releaseJumpLease?.();
      throw error;
    }
  }

  /** Logs in to a saved server, and passes each change of its status to `reportOutcome`. */
  async function connectSavedServer(
    serverId: string,
    isInteractive: boolean,
    reportOutcome: (outcome: LoginOutcome) => void
  ): Promise<PooledConnection> {
    const server = dependencies.getServer(serverId);

    async function requestHostKeyTrust(hostKey: HostKey): Promise<boolean> {
      const currentServer = dependencies.getServer(serverId);
      reportOutcome({ error: createHostKeyError(currentServer, hostKey) });
      return isInteractive && dependencies.requestHostKeyTrust(currentServer, hostKey);
    }

    try {
      const credentials = await prepareLogin(server, dependencies, isInteractive);
      const login = await openConnection({
        server,
        credentials,
        isInteractive,
        requestHostKeyTrust,
      });
      reportOutcome({ error: null, needsSignIn: login.needsSignIn });
      return login.pooledConnection;
    } catch (error) {
      reportOutcome({ error: convertToAppError(error) });
      throw error;
    }
  }

  return { openConnection, connectSavedServer };
}
