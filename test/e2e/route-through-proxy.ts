import { startTcpProxy } from "~/test/servers/tcp-proxy";
import type { PreviewApp } from "./preview-app";

/** Restarts the app with a fault proxy in front of one demo server. `runCleanups` stops the proxy. */
export async function routeThroughProxy(app: PreviewApp, serverName: string) {
  const proxy = await startTcpProxy((await app.fetchDemoLogin(serverName)).port);
  await app.updateStoredServers({ [serverName]: { port: proxy.port } });
  return proxy;
}
