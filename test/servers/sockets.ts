import { once } from "node:events";
import { connect, createServer, type Server, type Socket } from "node:net";
import { registerCleanup } from "~/test/cleanup";

export const LOOPBACK_ADDRESS = "127.0.0.1";

function isLoopbackHost(host: string): boolean {
  return host === LOOPBACK_ADDRESS || /(^|\.)localhost$/i.test(host);
}

/** Resolves `*.localhost` itself, because not every system resolver does. */
export async function openTcpSocket(host: string, port: number): Promise<Socket> {
  const socket = connect({
    host: isLoopbackHost(host) ? LOOPBACK_ADDRESS : host,
    port,
    noDelay: true,
  });
  await once(socket, "connect");
  return socket;
}

/** Treats every other host as an unknown name, without a DNS query. */
export async function openLoopbackSocket(host: string, port: number): Promise<Socket> {
  if (!isLoopbackHost(host)) throw new Error(`ENOTFOUND: host must be loopback, received ${host}`);
  return openTcpSocket(host, port);
}

/** Listens on loopback, and resolves to the port. Port 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), "listening");
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error(`expected a TCP address, received ${address}`);
  }
  return address.port;
}

/** Starts a TCP server whose listener and sockets the next cleanup closes. */
export async function startTcpServer(onConnection: (socket: Socket) => void, requestedPort = 0) {
  const sockets = new Set<Socket>();
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on("error", () => socket.destroy());
    socket.once("close", () => sockets.delete(socket));
    onConnection(socket);
  });
  registerCleanup(() => {
    server.close();
    destroySockets();
  });
  return { port: await listenOnLoopback(server, requestedPort), sockets, destroySockets };
}

/** Returns a loopback port on which nothing listens. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), "close");
  return port;
}
