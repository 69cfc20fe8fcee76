import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createTemporaryDirectory } from "~/test/temporary-directory";

export type KeyPair = ReturnType<typeof generateKeyPair>;

/** Returns the type of a public key line, and the fingerprint that `ssh-keygen -l` prints for it. */
export function describePublicKey(publicKey: string) {
  const [, fingerprint = ""] = execFileSync("ssh-keygen", ["-lf", "-"], { input: publicKey })
    .toString()
    .split(" ");
  const [type = ""] = publicKey.split(" ");
  return { type, fingerprint };
}

export function generateKeyPair(keygenArguments = ["-t", "ed25519"]) {
  const path = join(createTemporaryDirectory(), "key");
  execFileSync("ssh-keygen", ["-q", "-N", "", "-C", "", ...keygenArguments, "-f", path]);

  const publicKey = readFileSync(`${path}.pub`, "utf8");
  return {
    path,
    privateKey: readFileSync(path, "utf8"),
    publicKey,
    ...describePublicKey(publicKey),
  };
}
