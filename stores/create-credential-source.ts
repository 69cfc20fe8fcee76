import type { BaseServices } from "./create-base-services";
import type { Server } from "~/lib/servers/server";
import { loadServerSecret, saveServerSecret, type ServerSecret } from "~/lib/servers/server-secret";
import type { SshCredentials } from "~/lib/ssh/ssh-client";

/** Turns a server's stored secret, or the user's answer to a prompt, into SSH credentials. */
export function createCredentialSource({ secretStorage, promptStore }: BaseServices) {
  async function requestPassword(server: Server): Promise<string | null> {
    const request = { kind: "password", subjectName: server.name, isRetry: false } as const;
    const [password] = (await promptStore.getState().requestSecrets(request)) ?? [];
    return password || null;
  }

  return {
    async getCredentials(server: Server): Promise<SshCredentials | null> {
      const { password } = await loadServerSecret(secretStorage, server.id);
      return password ? { type: "password", password } : null;
    },

    async requestCredentials(server: Server): Promise<SshCredentials | null> {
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
      const password = secret.password ?? (await requestPassword(server));
      return password ? { type: "password", password } : null;
    },
  };
}
