import { z } from "zod";
import type { SecretStorage } from "~/lib/storage/secret-storage";

export function getPrivateKeySecretKey(keyId: string): string {
  return `key.${keyId}`;
}

/** Resolves to the key's text as it was imported, or to null when this device does not hold it. */
export function loadPrivateKeyText(
  secretStorage: SecretStorage,
  keyId: string
): Promise<string | null> {
  return secretStorage.loadSecret(getPrivateKeySecretKey(keyId), z.string());
}
