import { randomUUID } from "node:crypto";
import { type AuthContext, Server, type ServerConfig, type Session, utils } from "ssh2";
import { parseHostKey } from "~/lib/ssh/ssh2-host-key";
import { isAuthorizedKey } from "./authorized-keys";
import { runSessionCommand } from "./run-session-command";
import { startTcpServer } from "./sockets";

interface SshServerOptions extends Pick<ServerConfig, "algorithms"> {
  port?: number;
  hostPrivateKey?: string;
  password?: string;
  authorizedKeysPath?: string;
  /** Replaces password and key authentication. */
  handleAuth?(context: AuthContext): void;
  /** Replaces the default session, which runs `exec` requests in a real `sh`. */
  handleSession?(session: Session): void;
}

function serveExecRequests(session: Session): void {
  session.on("exec", (accept, _reject, { command }) => runSessionCommand(accept(), command));
}

export function parseTestKey(privateKey: string) {
  const key = utils.parseKey(privateKey);
  if (key instanceof Error) throw key;
  return key;
}

/** Starts ssh2's server in this process, on loopback. */
export async function startSshServer(options: SshServerOptions = {}) {
  const { hostPrivateKey = utils.generateKeyPairSync("ed25519").private, password = randomUUID() } =
    options;
  /** The method of each authentication request, except "none". */
  const authAttempts: string[] = [];

  function checkCredentials(context: AuthContext): void {
    const isValidPassword = context.method === "password" && context.password === password;
    const isValidKey =
      context.method === "publickey" && isAuthorizedKey(context, options.authorizedKeysPath ?? "");
    if (isValidPassword || isValidKey) context.accept();
    else context.reject(["password", "publickey"]);
  }

  const { handleAuth = checkCredentials, handleSession = serveExecRequests } = options;
  const sshServer = new Server(
    { hostKeys: [hostPrivateKey], algorithms: options.algorithms },
    (client) => {
      client.on("error", () => client.end());
      client.on("session", (accept) => handleSession(accept()));
      client.on("authentication", (context) => {
        if (context.method !== "none") authAttempts.push(context.method);
        handleAuth(context);
      });
    }
  );

  const tcpServer = await startTcpServer((socket) => sshServer.injectSocket(socket), options.port);
  const hostKey = await parseHostKey(parseTestKey(hostPrivateKey).getPublicSSH());
  return { ...tcpServer, username: "operator", password, hostKey, authAttempts };
}
