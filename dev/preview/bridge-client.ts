import type { BridgeApi } from "~/dev/bridge/bridge-api";
import type { BridgeSession } from "~/dev/bridge/bridge-server";
import { connectPeer } from "~/dev/bridge/remote-calls";
import { BRIDGE_PORT_OFFSET } from "~/dev/ports";

const BRIDGE_ADDRESS = `127.0.0.1:${Number(location.port) + BRIDGE_PORT_OFFSET}`;

export async function fetchBridgeSession(): Promise<BridgeSession> {
  const response = await fetch(`http://${BRIDGE_ADDRESS}/`);
  return response.json();
}

export async function connectToBridge(): Promise<BridgeApi> {
  const { token } = await fetchBridgeSession();
  const webSocket = new WebSocket(`ws://${BRIDGE_ADDRESS}/${token}`);
  webSocket.binaryType = "arraybuffer";

  const peer = connectPeer<BridgeApi>(null, {
    send: (message) => webSocket.send(message),
    subscribe: (listener) =>
      webSocket.addEventListener("message", ({ data }) => listener(new Uint8Array(data))),
  });
  webSocket.addEventListener("close", peer.close);

  await new Promise((resolve, reject) => {
    webSocket.addEventListener("open", resolve);
    webSocket.addEventListener("error", () =>
      reject(new Error(`no SSH bridge at ${BRIDGE_ADDRESS}`))
    );
  });
  return peer.getRemoteApi();
}
