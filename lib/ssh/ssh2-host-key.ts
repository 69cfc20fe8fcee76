import { Buffer } from "buffer";
import type { ServerHostKeyAlgorithm } from "ssh2";
import { calculateFingerprint } from "./fingerprint";
import type { HostKey } from "./ssh-client";

/** ssh2's default signature algorithms, in its order, by the type of key that they use. */
const ALGORITHMS_BY_KEY_TYPE = new Map<string | null, ServerHostKeyAlgorithm[]>([
  ["ssh-ed25519", ["ssh-ed25519"]],
  ["ecdsa-sha2-nistp256", ["ecdsa-sha2-nistp256"]],
  ["ecdsa-sha2-nistp384", ["ecdsa-sha2-nistp384"]],
  ["ecdsa-sha2-nistp521", ["ecdsa-sha2-nistp521"]],
  ["ssh-rsa", ["rsa-sha2-512", "rsa-sha2-256", "ssh-rsa"]],
]);

/** Lists the trusted key's algorithms first, so that a server that gains a key still presents it. */
export function orderHostKeyAlgorithms(preferredKeyType: string | null): ServerHostKeyAlgorithm[] {
  const preferredAlgorithms = ALGORITHMS_BY_KEY_TYPE.get(preferredKeyType) ?? [];
  return [...new Set([preferredAlgorithms, ...ALGORITHMS_BY_KEY_TYPE.values()].flat())];
}

/** `keyBlob` starts with the key type as an SSH string: a 32-bit length, then the text. */
export async function parseHostKey(keyBlob: Uint8Array): Promise<HostKey> {
  const buffer = Buffer.from(keyBlob);
  const type = buffer.toString("latin1", 4, 4 + buffer.readUInt32BE(0));
  return { type, fingerprint: await calculateFingerprint(keyBlob) };
}
