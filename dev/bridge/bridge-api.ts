import type { Adapters } from "~/lib/adapters";
import { createSsh2Client, type OpenSocket } from "~/lib/ssh/ssh2-client";

/** The adapters that need Node. The preview calls them through the bridge. */
export type BridgeApi = Pick<Adapters, "sshClient">;

export function createBridgeApi(openSocket: OpenSocket): BridgeApi {
  return { sshClient: createSsh2Client(openSocket) };
}
