import { AppError, getErrorMessage, hasErrorCode } from "~/lib/errors/app-error";
import { buildInstallScript } from "~/lib/keys/install-script";
import { listServersUsingKey, type SshKey } from "~/lib/keys/ssh-key";
import { EMPTY_SERVER_SECRET, saveServerSecret } from "~/lib/servers/server-secret";
import { testConnection } from "~/lib/servers/test-connection";
import { runScript } from "~/lib/ssh/run-script";
import type { CoreServices } from "~/stores/create-connection-services";
import type { KeyServices } from "./create-key-services";

/** Makes servers log in with a key. */
export function createKeyLoginActions(services: CoreServices & KeyServices) {
  const { checkStore, connectionPool, keyring, metricsPoller, serverStore } = services;

  function resumeIfCredentialsWereMissing(serverId: string): void {
    const { checks, clearCheck } = checkStore.getState();
    if (!hasErrorCode(checks[serverId]?.error, "credentialsMissing", "privateKeyMissing")) return;

    clearCheck(serverId);
    metricsPoller.resumeServer(serverId);
  }

  async function verifyKeyLogin(serverId: string, privateKey: string): Promise<void> {
    try {
      await testConnection(connectionPool, {
        server: serverStore.getState().getServer(serverId),
        credentials: { type: "key", privateKey },
        requestHostKeyTrust: async () => false,
      });
    } catch (error) {
      if (!hasErrorCode(error, "authFailed", "authMethodDenied")) throw error;
      throw new AppError("keyNotAccepted", getErrorMessage(error));
    }
  }

  /** Open connections stay, because the account is the same. The next login uses the key. */
  function assignKey(serverIds: string[], keyId: string): void {
    serverStore.getState().updateServers(serverIds, { authType: "key", keyId });
    serverIds.forEach(resumeIfCredentialsWereMissing);
  }

  services.addDisposer(
    keyring.subscribeToUnlock((keyId) => {
      const servers = listServersUsingKey(serverStore.getState().servers, keyId);
      servers.forEach(({ id }) => resumeIfCredentialsWereMissing(id));
    })
  );

  return {
    assignKey,

    /** Authorizes the key on the server, and proves with a second login that it works. */
    async installKey(serverId: string, key: SshKey): Promise<void> {
      const privateKey = await keyring.unlockWithPrompt(key);
      if (!privateKey) throw new AppError("cancelled", "no passphrase was entered");

      const target = { serverId, isInteractive: true };
      const { exitCode, stderr } = await runScript(connectionPool, target, buildInstallScript(key));
      if (exitCode !== null && exitCode !== 0) throw new AppError("keyInstallFailed", stderr);
      await verifyKeyLogin(serverId, privateKey);
    },

    /** Assigns the key, and deletes the server's saved password. */
    async switchServerToKey(serverId: string, keyId: string): Promise<void> {
      assignKey([serverId], keyId);
      await saveServerSecret(services.secretStorage, serverId, EMPTY_SERVER_SECRET);
    },
  };
}
