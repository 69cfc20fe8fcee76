import { AppError } from "~/lib/errors/app-error";
import type { SshKey } from "~/lib/keys/ssh-key";
import type { Server } from "~/lib/servers/server";
import { loadServerSecret, saveServerSecret, type ServerSecret } from "~/lib/servers/server-secret";
import type { SshCredentials } from "~/lib/ssh/ssh-client";
import type { BaseServices } from "~/stores/create-base-services";
import type { KeyServices } from "~/stores/keys/create-key-services";

/** Turns a server's stored secret, or the user's answer to a prompt, into SSH credentials. */
export function createCredentialSource(services: BaseServices & KeyServices) {
  const { keyring, keyStore, promptStore, secretStorage } = services;

  async function requestPassword(server: Server): Promise<string | null> {
    const request = { kind: "password", subjectName: server.name, isRetry: false } as const;
    const [password] = (await promptStore.getState().requestSecrets(request)) ?? [];
    return password || null;
  }

  async function resolveKeyCredentials(
    server: Server,
    unlockKey: (key: SshKey) => Promise<string | null>
  ): Promise<SshCredentials | null> {
    const key = keyStore.getState().findKey(server.keyId);
    const privateKey = key && (await unlockKey(key));
    return privateKey ? { type: "key", privateKey } : null;
  }

  /** Checks a typed passphrase even when the key is unlocked, because the form is about to save it. */
  async function unlockDraftKey(key: SshKey, passphrase: string | null): Promise<string | null> {
    if (passphrase === null) return keyring.unlockWithPrompt(key);

    const privateKey = await keyring.unlockWithPassphrase(key, passphrase);
    if (privateKey) return privateKey;
    throw new AppError("passphraseRejected", `the passphrase does not decrypt ${key.fingerprint}`);
  }

  return {
    async getCredentials(server: Server): Promise<SshCredentials | null> {
      const { password, passphrase } = await loadServerSecret(secretStorage, server.id);
      if (server.authType === "password") return password ? { type: "password", password } : null;

      return resolveKeyCredentials(
        server,
        async (key) =>
          keyring.getUnlockedKey(key.id) ?? keyring.unlockWithPassphrase(key, passphrase)
      );
    },

    async requestCredentials(server: Server): Promise<SshCredentials | null> {
      if (server.authType === "key") return resolveKeyCredentials(server, keyring.unlockWithPrompt);

      const password = await requestPassword(server);
      if (!password) return null;

      await saveServerSecret(secretStorage, server.id, { password, passphrase: null });
      return { type: "password", password };
    },

    /** For a form that is not saved yet: uses `secret`, asks for what it lacks, and stores nothing. */
    async resolveDraftCredentials(
      server: Server,
      secret: ServerSecret
    ): Promise<SshCredentials | null> {
      if (server.authType === "key") {
        return resolveKeyCredentials(server, (key) => unlockDraftKey(key, secret.passphrase));
      }

      const password = secret.password ?? (await requestPassword(server));
      return password ? { type: "password", password } : null;
    },
  };
}
