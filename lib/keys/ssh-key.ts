import { z } from "zod";
import { AppError } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import { formatKeyType } from "~/lib/ssh/fingerprint";
import { reportAs } from "~/lib/validation/fields";

export const MAX_KEY_NAME_LENGTH = 100;

/** The public half of a key. The private key is in the secure store, under the key's id. */
export const sshKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(["ed25519", "rsa", "ecdsa"]),
  /** The algorithm and the base64 blob, without a comment. */
  publicKey: z.string(),
  fingerprint: z.string(),
  createdAt: z.iso.datetime(),
});

export type SshKey = z.infer<typeof sshKeySchema>;

export const keyNameField = z
  .string()
  .trim()
  .min(1, reportAs("required"))
  .max(MAX_KEY_NAME_LENGTH, reportAs("tooLong"));

/** Maps an algorithm such as `ssh-rsa` to its type. Throws for a key that the app cannot use. */
export function getKeyType(algorithm: string): SshKey["type"] {
  if (algorithm === "ssh-ed25519") return "ed25519";
  if (algorithm === "ssh-rsa") return "rsa";
  if (/^ecdsa-sha2-nistp\d+$/.test(algorithm)) return "ecdsa";

  const message = `the key's algorithm is ${algorithm}`;
  if (algorithm === "ssh-dss") throw new AppError("keyIsDsa", message);
  throw new AppError(algorithm.startsWith("sk-") ? "keyIsFido" : "keyTypeUnsupported", message);
}

/** Returns the key's line for `authorized_keys`, with its name as the comment. */
export function formatPublicKeyLine({ publicKey, name }: SshKey): string {
  return `${publicKey} ${name.replace(/[\s\x00-\x1f]+/g, " ")}`;
}

/** "Ed25519 · SHA256:q8Zr…41xE". */
export function formatKeySummary({ type, fingerprint }: SshKey): string {
  return `${formatKeyType(type)} · ${fingerprint.replace(/(:.{4}).+(.{4})$/, "$1…$2")}`;
}

export function listServersUsingKey(servers: Server[], keyId: string): Server[] {
  return servers.filter((server) => server.keyId === keyId);
}
