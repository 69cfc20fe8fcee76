import { AppError } from "~/lib/errors/app-error";
import {
  applyServerSettings,
  createServer,
  formatEndpoint,
  type Server,
} from "~/lib/servers/server";
import { type ServerFormOutput, splitServerFormOutput } from "~/lib/servers/server-form";
import { testConnection } from "~/lib/servers/test-connection";
import { getTrustFields } from "~/lib/ssh/connect-to-server";
import type { HostKey } from "~/lib/ssh/ssh-client";
import type { Services } from "~/stores/create-services";

/**
 * Tests and saves the values of one open server form. A host key that the user trusts during a
 * test is stored with the server on save, if the host and port are still the tested ones.
 */
export function createServerDraft(services: Services, savedServerId: string | undefined) {
  const { connectionPool, credentialSource, promptStore, serverActions, serverStore } = services;
  const trustedKeysByEndpoint = new Map<string, HostKey>();

  function buildDraft(formOutput: ServerFormOutput) {
    const { settings, secret } = splitServerFormOutput(formOutput);
    const editedServer = savedServerId
      ? applyServerSettings(serverStore.getState().getServer(savedServerId), settings)
      : createServer(settings);

    const trustedKey = trustedKeysByEndpoint.get(formatEndpoint(settings));
    const server: Server = trustedKey
      ? { ...editedServer, ...getTrustFields(trustedKey) }
      : editedServer;
    return { server, secret };
  }

  return {
    /** Resolves to the duration of the echo command in milliseconds. */
    async testConnection(formOutput: ServerFormOutput): Promise<number> {
      const { server, secret } = buildDraft(formOutput);
      const credentials = await credentialSource.resolveDraftCredentials(server, secret);
      if (!credentials) {
        throw new AppError("credentialsMissing", `no ${server.authType} was entered`);
      }

      async function requestHostKeyTrust(hostKey: HostKey): Promise<boolean> {
        const isTrusted = await promptStore.getState().confirmHostKey(server, hostKey);
        if (isTrusted) trustedKeysByEndpoint.set(formatEndpoint(server), hostKey);
        return isTrusted;
      }

      return testConnection(connectionPool, { server, credentials, requestHostKeyTrust });
    },

    async saveServer(formOutput: ServerFormOutput): Promise<void> {
      const { server, secret } = buildDraft(formOutput);
      await serverActions.saveServer(server, secret);
      // Polling never prompts, so the first connection of an untested server starts here.
      if (server.hostKeyFingerprint === null) void serverActions.connectServer(server.id);
    },
  };
}
