import type { OpenSocket } from "~/lib/ssh/ssh2-client";
import { startBridge } from "./bridge/bridge-server";
import { startDemoServers } from "./demo/demo-servers";
import { getDevPorts } from "./ports";

/** Starts the demo servers, and the bridge that the preview reaches them through. */
export async function startBackend(openSocket: OpenSocket) {
  const ports = getDevPorts();
  const previewOrigin = `http://localhost:${ports.preview}`;
  const demoLogins = await startDemoServers(ports.firstDemoServer);
  await startBridge({ port: ports.bridge, previewOrigin, demoLogins, openSocket });
  return { ports, previewOrigin, demoLogins };
}
