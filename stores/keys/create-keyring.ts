import { createStore } from "zustand/vanilla";
import { AppError, hasErrorCode } from "~/lib/errors/app-error";
import type { ParsedPrivateKey, PrivateKeyParser } from "~/lib/keys/private-key-parser";
import { loadPrivateKeyText } from "~/lib/keys/private-key-storage";
import type { SshKey } from "~/lib/keys/ssh-key";
import type { BaseServices } from "~/stores/create-base-services";

type ParseText = (text: string) => Promise<ParsedPrivateKey | null>;

/** Decrypts private keys, and keeps them in memory until the app closes. */
export function createKeyring(base: BaseServices, parser: PrivateKeyParser) {
  const unlockedKeyStore = createStore<Partial<Record<string, string>>>(() => ({}));
  const pendingUnlocks = new Map<string, Promise<string | null>>();

  function getUnlockedKey(keyId: string): string | null {
    return unlockedKeyStore.getState()[keyId] ?? null;
  }

  function setUnlockedKey(keyId: string, privateKey: string | undefined): void {
    unlockedKeyStore.setState({ [keyId]: privateKey });
  }

  /** Resolves to null when the key is encrypted and `passphrase` is absent or wrong. */
  async function tryPassphrase(text: string, passphrase: string | null) {
    try {
      return await parser.parsePrivateKey(text, passphrase);
    } catch (error) {
      if (hasErrorCode(error, "passphraseRejected")) return null;
      throw error;
    }
  }

  /** Asks for the passphrase of an encrypted key until it is right. Resolves to null on cancel. */
  async function parseWithPrompt(text: string, keyName: string) {
    const { requestSecrets } = base.promptStore.getState();
    let parsedKey = await tryPassphrase(text, null);

    for (let isRetry = false; !parsedKey; isRetry = true) {
      const [passphrase] =
        (await requestSecrets({ kind: "passphrase", subjectName: keyName, isRetry })) ?? [];
      if (passphrase === undefined) return null;
      parsedKey = await tryPassphrase(text, passphrase);
    }
    return parsedKey;
  }

  async function unlockStoredKey(key: SshKey, parseText: ParseText): Promise<string | null> {
    const text = await loadPrivateKeyText(base.secretStorage, key.id);
    if (text === null) {
      throw new AppError("privateKeyMissing", `the secure store holds no key ${key.id}`);
    }

    const parsedKey = await parseText(text);
    if (parsedKey) setUnlockedKey(key.id, parsedKey.privateKey);
    return parsedKey?.privateKey ?? null;
  }

  /** Concurrent calls with the same key and `attemptName` share one derivation or one prompt. */
  function unlockOnce(key: SshKey, attemptName: string, parseText: ParseText) {
    const attemptId = `${key.id} ${attemptName}`;
    const pendingUnlock =
      pendingUnlocks.get(attemptId) ??
      unlockStoredKey(key, parseText).finally(() => pendingUnlocks.delete(attemptId));
    pendingUnlocks.set(attemptId, pendingUnlock);
    return pendingUnlock;
  }

  return {
    getUnlockedKey,
    setUnlockedKey,
    parseWithPrompt,

    /** Resolves to the unencrypted key, or to null when `passphrase` does not decrypt it. */
    unlockWithPassphrase: (key: SshKey, passphrase: string | null) =>
      unlockOnce(key, JSON.stringify(passphrase), (text) => tryPassphrase(text, passphrase)),

    /** Resolves to the unencrypted key, or to null when the user cancels the prompt. */
    unlockWithPrompt: async (key: SshKey) =>
      getUnlockedKey(key.id) ??
      unlockOnce(key, "prompt", (text) => parseWithPrompt(text, key.name)),

    subscribeToUnlock: (listener: (keyId: string) => void) =>
      unlockedKeyStore.subscribe((privateKeys, previousKeys) =>
        Object.keys(privateKeys)
          .filter((keyId) => privateKeys[keyId] && !previousKeys[keyId])
          .forEach(listener)
      ),
  };
}
