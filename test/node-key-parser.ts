import * as crypto from "node:crypto";
import { createPrivateKeyParser } from "~/lib/keys/private-key-parser";
import { calculateBcryptKey } from "~/webview/bcrypt/calculate-bcrypt-key";

/** Returns the app's key parser on Node's crypto, with bcrypt on this thread in place of a WebView. */
export function createNodeKeyParser() {
  return createPrivateKeyParser(crypto, async (parameters) => calculateBcryptKey(parameters));
}
