import { Buffer } from "buffer";

/** Returns the fingerprint of a public key in SSH wire format, as `ssh-keygen -l` prints it. */
export async function calculateFingerprint(publicKeyBlob: Uint8Array): Promise<string> {
  const digest = await crypto.subtle.digest("SHA-256", new Uint8Array(publicKeyBlob));
  return `SHA256:${Buffer.from(digest).toString("base64").replace(/=+$/, "")}`;
}

/** Returns "Ed25519", "ECDSA" or "RSA" for a key type such as `ssh-ed25519` or `ed25519`. */
export function formatKeyType(keyType: string): string {
  if (keyType.includes("ed25519")) return "Ed25519";
  if (keyType.includes("ecdsa")) return "ECDSA";
  return keyType.includes("rsa") ? "RSA" : keyType;
}
