import { randomUUID } from "node:crypto";
import { createServer, type IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import { type WebSocket, WebSocketServer } from "ws";
import type { DemoLogin } from "~/dev/demo/demo-servers";
import type { OpenSocket } from "~/lib/ssh/ssh2-client";
import { registerCleanup } from "~/test/cleanup";
import { listenOnLoopback } from "~/test/servers/sockets";
import { createBridgeApi } from "./bridge-api";
import { connectPeer } from "./remote-calls";

/** The response to `GET /`. */
export interface BridgeSession {
  token: string;
  demoLogins: DemoLogin[];
}

interface BridgeOptions {
  port: number;
  previewOrigin: string;
  demoLogins: DemoLogin[];
  openSocket: OpenSocket;
}

function servePreview(webSocket: WebSocket, openSocket: OpenSocket): void {
  const sockets = new Set<Duplex>();

  const api = createBridgeApi(async (host, port) => {
    const socket = await openSocket(host, port);
    sockets.add(socket);
    return socket.once("close", () => sockets.delete(socket));
  });
  connectPeer(api, {
    send: (message) => webSocket.send(message),
    subscribe: (listener) => webSocket.on("message", (message: Buffer) => listener(message)),
  });

  webSocket.on("error", () => webSocket.terminate());
  webSocket.once("close", () => sockets.forEach((socket) => socket.destroy()));
}

/** Runs the app's SSH client for the browser preview. Resolves to the port. */
export function startBridge({
  port,
  previewOrigin,
  demoLogins,
  openSocket,
}: BridgeOptions): Promise<number> {
  const session: BridgeSession = { token: randomUUID(), demoLogins };
  const isFromPreview = (request: IncomingMessage) => request.headers.origin === previewOrigin;

  const httpServer = createServer((request, response) => {
    if (!isFromPreview(request)) return void response.writeHead(403).end();

    response.writeHead(200, {
      "Access-Control-Allow-Origin": previewOrigin,
      "Cache-Control": "no-store",
    });
    response.end(JSON.stringify(session));
  });
  const webSocketServer = new WebSocketServer({
    server: httpServer,
    verifyClient: ({ req }: { req: IncomingMessage }) =>
      isFromPreview(req) && req.url === `/${session.token}`,
  });
  webSocketServer.on("connection", (webSocket) => servePreview(webSocket, openSocket));

  registerCleanup(() => {
    webSocketServer.clients.forEach((webSocket) => webSocket.terminate());
    httpServer.close().closeAllConnections();
  });
  return listenOnLoopback(httpServer, port);
}
