import type { ConnectOptions, SshConnection } from "~/lib/ssh/ssh-client";
import { createSsh2Client } from "~/lib/ssh/ssh2-client";
import { registerCleanup } from "~/test/cleanup";
import { LOOPBACK_ADDRESS, openLoopbackSocket } from "./sockets";
import type { SshLogin } from "./ssh-login";

/** Opens one connection, without the pool, that accepts any host key. */
export async function connectToTestServer(
  { port, username = "operator", password = "" }: Partial<SshLogin> & Pick<SshLogin, "port">,
  overrides: Partial<ConnectOptions> = {}
): Promise<SshConnection> {
  const connection = await createSsh2Client(openLoopbackSocket).connect({
    host: LOOPBACK_ADDRESS,
    port,
    username,
    credentials: { type: "password", password },
    preferredHostKeyType: null,
    jumpConnectionId: null,
    verifyHostKey: async () => true,
    answerChallenge: async () => null,
    onClose() {},
    ...overrides,
  });
  registerCleanup(connection.close);
  return connection;
}
