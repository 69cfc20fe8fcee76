import { AppError } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import type {
  AuthChallenge,
  ConnectOptions,
  HostKey,
  SshClient,
  SshConnection,
} from "./ssh-client";

export interface LoginRequest extends Pick<
  ConnectOptions,
  "credentials" | "jumpConnectionId" | "answerChallenge" | "onClose"
> {
  server: Server;
  /** Called for a key other than the trusted one. Resolves to true when the user accepts it. */
  requestHostKeyTrust(hostKey: HostKey): Promise<boolean>;
}

interface LoginProgress {
  untrustedHostKey?: HostKey;
  pendingAnswers?: Promise<string[] | null>;
}

export function createHostKeyError(server: Server, hostKey: HostKey): AppError {
  if (server.hostKeyFingerprint === null) {
    return new AppError("hostKeyUntrusted", `host key ${hostKey.fingerprint} is not trusted`);
  }
  const message = `expected host key ${server.hostKeyFingerprint}, received ${hostKey.fingerprint}`;
  return new AppError("hostKeyMismatch", message);
}

/**
 * Logs in to one server. Prompts can outlast the socket, which the server or the OS may close
 * while the user is in another app: the login then restarts with `savedAnswers`.
 */
export async function connectToServer(
  sshClient: SshClient,
  request: LoginRequest,
  savedAnswers: string[] | null = null
): Promise<SshConnection> {
  const { server } = request;
  const progress: LoginProgress = {};
  let unsentAnswers = savedAnswers;

  async function verifyHostKey(hostKey: HostKey): Promise<boolean> {
    const isTrusted = hostKey.fingerprint === server.hostKeyFingerprint;
    if (!isTrusted) progress.untrustedHostKey = hostKey;
    return isTrusted;
  }

  async function answerChallenge(challenge: AuthChallenge): Promise<string[] | null> {
    progress.pendingAnswers = unsentAnswers ? undefined : request.answerChallenge(challenge);
    const answers = unsentAnswers ?? (await progress.pendingAnswers) ?? null;
    progress.pendingAnswers = undefined;
    unsentAnswers = null;
    return answers;
  }

  try {
    return await sshClient.connect({
      host: server.host,
      port: server.port,
      username: server.username,
      preferredHostKeyType: server.hostKeyType,
      credentials: request.credentials,
      jumpConnectionId: request.jumpConnectionId,
      onClose: request.onClose,
      verifyHostKey,
      answerChallenge,
    });
  } catch (error) {
    if (progress.untrustedHostKey) {
      return connectAfterTrust(sshClient, request, progress.untrustedHostKey);
    }
    if (!progress.pendingAnswers) throw error;

    const answers = await progress.pendingAnswers;
    if (!answers) throw new AppError("signInRequired", "the login challenge was not answered");
    return connectToServer(sshClient, request, answers);
  }
}

async function connectAfterTrust(
  sshClient: SshClient,
  request: LoginRequest,
  hostKey: HostKey
): Promise<SshConnection> {
  if (!(await request.requestHostKeyTrust(hostKey))) {
    throw createHostKeyError(request.server, hostKey);
  }

  const server = { ...request.server, ...getTrustFields(hostKey) };
  return connectToServer(sshClient, { ...request, server });
}

/** Returns the fields of a server whose user has just accepted `hostKey`. */
export function getTrustFields(hostKey: HostKey) {
  return {
    hostKeyType: hostKey.type,
    hostKeyFingerprint: hostKey.fingerprint,
    status: "unknown",
  } satisfies Partial<Server>;
}
