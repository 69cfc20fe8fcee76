import { waitWithTimeout } from "~/lib/async/wait-with-timeout";
import type { ConnectionPool } from "~/lib/ssh/connection-pool";
import { runScriptOnConnection } from "~/lib/ssh/run-script";
import type { LoginParameters } from "~/lib/ssh/server-connector";
import { SSH_TIMEOUT_MS } from "~/lib/ssh/ssh-client";

/** Logs in and runs `echo`. Resolves to the duration of that command in milliseconds. */
export async function testConnection(
  connectionPool: ConnectionPool,
  parameters: Omit<LoginParameters, "isInteractive">
): Promise<number> {
  const connection = await connectionPool.openUnpooledConnection(parameters);
  try {
    const startTime = performance.now();
    await waitWithTimeout(runScriptOnConnection(connection, "echo ok"), SSH_TIMEOUT_MS);
    return performance.now() - startTime;
  } finally {
    await connection.close();
  }
}
