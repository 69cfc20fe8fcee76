import { z } from "zod";
import type { SecretStorage } from "~/lib/storage/secret-storage";

const serverSecretSchema = z.object({
  password: z.string().nullable(),
  passphrase: z.string().nullable(),
});

export type ServerSecret = z.infer<typeof serverSecretSchema>;

export const EMPTY_SERVER_SECRET: ServerSecret = { password: null, passphrase: null };

export function getServerSecretKey(serverId: string): string {
  return `server.${serverId}`;
}

export async function loadServerSecret(
  secretStorage: SecretStorage,
  serverId: string
): Promise<ServerSecret> {
  const secret = await secretStorage.loadSecret(getServerSecretKey(serverId), serverSecretSchema);
  return secret ?? EMPTY_SERVER_SECRET;
}

/** Saving an empty secret deletes the item. */
export function saveServerSecret(
  secretStorage: SecretStorage,
  serverId: string,
  secret: ServerSecret
): Promise<void> {
  const key = getServerSecretKey(serverId);
  const isEmpty = secret.password === null && secret.passphrase === null;
  return isEmpty ? secretStorage.deleteSecret(key) : secretStorage.saveSecret(key, secret);
}
