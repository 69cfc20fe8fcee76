import { existsSync, readFileSync } from "node:fs";
import { type PublicKeyAuthContext, utils } from "ssh2";

/** A request without a signature only asks whether the key would be accepted. */
export function isAuthorizedKey(
  { key, blob, signature, hashAlgo }: PublicKeyAuthContext,
  authorizedKeysPath: string
): boolean {
  const lines = existsSync(authorizedKeysPath)
    ? readFileSync(authorizedKeysPath, "utf8").split("\n")
    : [];

  return lines.some((line) => {
    const authorizedKey = utils.parseKey(line);
    if (authorizedKey instanceof Error || !authorizedKey.getPublicSSH().equals(key.data)) {
      return false;
    }
    return !blob || !signature || authorizedKey.verify(blob, signature, hashAlgo) === true;
  });
}
