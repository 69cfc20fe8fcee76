import * as crypto from "node:crypto";
import type { DeriveBcryptKey } from "~/lib/keys/key-crypto";
import { createPrivateKeyParser } from "~/lib/keys/private-key-parser";
import { createSsh2Client, type OpenSocket } from "~/lib/ssh/ssh2-client";

/** The adapters that need Node. The preview calls them through the bridge. */
export type BridgeApi = ReturnType<typeof createBridgeApi>;

export function createBridgeApi(openSocket: OpenSocket) {
  return {
    sshClient: createSsh2Client(openSocket),
    createKeyParser: async (deriveBcryptKey: DeriveBcryptKey) =>
      createPrivateKeyParser(crypto, deriveBcryptKey),
  };
}
