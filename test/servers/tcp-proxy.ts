import { connect, type Socket } from "node:net";
import { LOOPBACK_ADDRESS, startTcpServer } from "./sockets";

interface LinkOptions {
  roundTripMs?: number;
  /** The bandwidth of each direction of each connection. */
  bytesPerSecond?: number;
}

/** Delivers each chunk, and then the end of the stream, in order and after the link's delay. */
function forwardData(
  source: Socket,
  destination: Socket,
  options: LinkOptions,
  isStalled: () => boolean
): void {
  const { roundTripMs = 0, bytesPerSecond = Infinity } = options;
  const queue: { dueAt: number; deliver(): void }[] = [];
  // The first byte follows the round trip of the TCP handshake.
  let linkFreeAt = performance.now() + roundTripMs;

  function deliverDueItems(): void {
    while (queue[0] && queue[0].dueAt <= performance.now()) queue.shift()?.deliver();
    if (queue[0] && !destination.destroyed) {
      setTimeout(deliverDueItems, queue[0].dueAt - performance.now());
    }
  }

  function enqueueItem(byteCount: number, deliver: () => void): void {
    if (isStalled()) return;
    linkFreeAt = Math.max(linkFreeAt, performance.now()) + (1000 * byteCount) / bytesPerSecond;
    if (queue.push({ dueAt: linkFreeAt + roundTripMs / 2, deliver }) === 1) deliverDueItems();
  }

  source.on("data", (chunk) => enqueueItem(chunk.length, () => destination.write(chunk)));
  source.once("close", () => enqueueItem(0, () => destination.destroySoon()));
}

/** A loopback proxy that delays, throttles, stalls or cuts the connections to `targetPort`. */
export async function startTcpProxy(targetPort: number, options: LinkOptions = {}) {
  const stalledSockets = new WeakSet<Socket>();
  let mode: "forwarding" | "stalled" | "cut" = "forwarding";

  const { port, sockets, destroySockets } = await startTcpServer((clientSocket) => {
    if (mode === "cut") return void clientSocket.resetAndDestroy();
    if (mode === "stalled") stalledSockets.add(clientSocket);

    const serverSocket = connect({ host: LOOPBACK_ADDRESS, port: targetPort, noDelay: true });
    const isStalled = () => stalledSockets.has(clientSocket);
    serverSocket.on("error", () => serverSocket.destroy());
    clientSocket.once("close", () => (isStalled() || mode === "cut") && serverSocket.destroy());
    forwardData(clientSocket, serverSocket, options, isStalled);
    forwardData(serverSocket, clientSocket, options, isStalled);
  });

  return {
    port,
    getConnectionCount: () => sockets.size,

    /** Closes the open connections, and resets new ones. */
    cutConnections(): void {
      mode = "cut";
      destroySockets();
    },

    /** Discards all data without closing anything. A connection that has stalled never recovers. */
    stallConnections(): void {
      mode = "stalled";
      sockets.forEach((socket) => stalledSockets.add(socket));
    },

    /** Forwards new connections again. */
    restoreLink(): void {
      mode = "forwarding";
    },
  };
}
