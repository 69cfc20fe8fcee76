import type { ServerChannel } from "ssh2";
import type { PreviewApp } from "~/test/e2e/preview-app";
import { startSshServer } from "~/test/servers/ssh2-server";

/** Restarts the app with one demo server replaced by a server that no other scene shares. */
export async function routeToPrivateServer(
  app: PreviewApp,
  serverName: string,
  handleCommand: (channel: ServerChannel, command: string) => void
): Promise<void> {
  const { port, hostKey } = await startSshServer({
    password: (await app.fetchDemoLogin(serverName)).password,
    handleSession: (session) =>
      session.on("exec", (accept, _reject, { command }) => handleCommand(accept(), command)),
  });
  await app.updateStoredServers({
    [serverName]: { port, hostKeyType: hostKey.type, hostKeyFingerprint: hostKey.fingerprint },
  });
}
