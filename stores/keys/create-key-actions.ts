import { AppError } from "~/lib/errors/app-error";
import { generateEd25519Key } from "~/lib/keys/openssh-format";
import type { ParsedPrivateKey } from "~/lib/keys/private-key-parser";
import { getPrivateKeySecretKey, loadPrivateKeyText } from "~/lib/keys/private-key-storage";
import { listServersUsingKey, MAX_KEY_NAME_LENGTH, type SshKey } from "~/lib/keys/ssh-key";
import { createInUseError } from "~/lib/servers/in-use-error";
import { formatKeyType } from "~/lib/ssh/fingerprint";
import type { BaseServices } from "~/stores/create-base-services";
import type { KeyServices } from "./create-key-services";

/** Changes to a key that span its record and its private key. */
export function createKeyActions(services: BaseServices & KeyServices) {
  const { i18n, keyring, keyStore, secretStorage, serverStore } = services;

  async function addKey(text: string, name: string, parsedKey: ParsedPrivateKey): Promise<SshKey> {
    const { type, publicKey, fingerprint, comment } = parsedKey;
    const key = {
      id: crypto.randomUUID(),
      name: (name || comment.trim() || formatKeyType(type)).slice(0, MAX_KEY_NAME_LENGTH),
      type,
      publicKey,
      fingerprint,
      createdAt: new Date().toISOString(),
    };

    await secretStorage.saveSecret(getPrivateKeySecretKey(key.id), text);
    try {
      keyStore.getState().addKey(key);
    } catch (error) {
      await secretStorage.deleteSecret(getPrivateKeySecretKey(key.id));
      throw error;
    }
    return key;
  }

  /** A restored backup holds a key's record without its private key, which a new import supplies. */
  async function restoreKey(text: string, key: SshKey): Promise<SshKey> {
    if ((await loadPrivateKeyText(secretStorage, key.id)) !== null) {
      const values = { name: key.name };
      throw new AppError("keyDuplicate", `a saved key has ${key.fingerprint}`, { values });
    }
    await secretStorage.saveSecret(getPrivateKeySecretKey(key.id), text);
    return key;
  }

  /** Stores `text` unchanged, so an encrypted key stays encrypted. An empty name uses its comment. */
  async function importKey(text: string, name: string): Promise<SshKey> {
    const parsedKey = await keyring.parseWithPrompt(text, name || i18n.t("serverForm.key"));
    if (!parsedKey) throw new AppError("cancelled", "no passphrase was entered");

    const { keys } = keyStore.getState();
    const savedKey = keys.find(({ fingerprint }) => fingerprint === parsedKey.fingerprint);
    const key = await (savedKey ? restoreKey(text, savedKey) : addKey(text, name, parsedKey));
    keyring.setUnlockedKey(key.id, parsedKey.privateKey);
    return key;
  }

  function assertKeyIsUnused(keyId: string): void {
    const servers = listServersUsingKey(serverStore.getState().servers, keyId);
    if (servers.length > 0) throw createInUseError("keyInUse", servers);
  }

  return {
    importKey,
    assertKeyIsUnused,
    generateKey: (name: string) => importKey(generateEd25519Key(), name),

    async deleteKey(keyId: string): Promise<void> {
      assertKeyIsUnused(keyId);
      await secretStorage.deleteSecret(getPrivateKeySecretKey(keyId));
      keyring.setUnlockedKey(keyId, undefined);
      keyStore.getState().removeKey(keyId);
    },
  };
}
