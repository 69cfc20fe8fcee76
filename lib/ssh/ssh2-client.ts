import type { Duplex } from "stream";
import { Client } from "ssh2";
import { waitWithTimeout } from "~/lib/async/wait-with-timeout";
import { AppError } from "~/lib/errors/app-error";
import { type ConnectOptions, SSH_TIMEOUT_MS, type SshClient } from "./ssh-client";
import { wrapSsh2Connection } from "./ssh2-connection";
import { classifyTransportError } from "./ssh2-errors";
import { authenticateClient } from "./ssh2-login";
import { openTunnel } from "./ssh2-tunnel";

export type OpenSocket = (host: string, port: number) => Promise<Duplex>;

export function createSsh2Client(openSocket: OpenSocket): SshClient {
  const clientsByConnectionId = new Map<number, Client>();
  let nextConnectionId = 1;

  async function openTransport({ host, port, jumpConnectionId }: ConnectOptions): Promise<Duplex> {
    if (jumpConnectionId === null) return openSocket(host, port);

    const jumpClient = clientsByConnectionId.get(jumpConnectionId);
    if (!jumpClient) throw new AppError("disconnected", `connection ${jumpConnectionId} is closed`);
    return openTunnel(jumpClient, host, port);
  }

  async function openTransportWithTimeout(options: ConnectOptions): Promise<Duplex> {
    const pendingSocket = openTransport(options);
    try {
      return await waitWithTimeout(pendingSocket, SSH_TIMEOUT_MS);
    } catch (error) {
      // The socket can still open after the timeout.
      void Promise.allSettled([pendingSocket.then((socket) => socket.destroy())]);
      throw classifyTransportError(error);
    }
  }

  return {
    async connect(options) {
      const deadline = performance.now() + SSH_TIMEOUT_MS;
      const socket = await openTransportWithTimeout(options);
      const destroySocket = () => void socket.destroy();
      const client = new Client();

      const login = authenticateClient(client, socket, options, deadline - performance.now());
      login.catch(destroySocket);
      const { isOpenSsh } = await login;

      const connectionId = nextConnectionId++;
      clientsByConnectionId.set(connectionId, client);
      client.on("error", destroySocket);
      client.once("end", destroySocket);
      client.once("close", () => {
        clientsByConnectionId.delete(connectionId);
        options.onClose();
      });
      return wrapSsh2Connection(connectionId, client, { destroySocket, isOpenSsh });
    },
  };
}
