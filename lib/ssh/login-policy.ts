import { AppError } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import type { SshCredentials } from "./ssh-client";

export interface CredentialSource {
  /** Resolves to null when the credentials are not available without a prompt. */
  getCredentials(server: Server): Promise<SshCredentials | null>;
  /** Asks the user. Resolves to null when the user cancels. */
  requestCredentials(server: Server): Promise<SshCredentials | null>;
}

function assertUnattendedLoginAllowed(server: Server): void {
  if (server.status === "hostKeyMismatch") {
    throw new AppError("hostKeyMismatch", `the host key is no longer ${server.hostKeyFingerprint}`);
  }
  if (server.hostKeyFingerprint === null) {
    throw new AppError("hostKeyUntrusted", `${server.host} has no trusted host key`);
  }
  if (server.needsSignIn) {
    throw new AppError("signInRequired", `${server.host} requires a one-time code`);
  }
}

/** Returns the credentials for a login, or rejects when the server must not be contacted. */
export async function prepareLogin(
  server: Server,
  source: CredentialSource,
  isInteractive: boolean
): Promise<SshCredentials> {
  // Repeating a rejected login gets the device banned by tools such as fail2ban.
  if (server.status === "authFailed") {
    throw new AppError("authFailed", `the previous login of ${server.username} was rejected`);
  }

  let credentials = await source.getCredentials(server);
  if (isInteractive) credentials ??= await source.requestCredentials(server);
  if (!credentials) {
    throw new AppError(
      "credentialsMissing",
      `no ${server.authType} is available for ${server.host}`
    );
  }

  if (!isInteractive) assertUnattendedLoginAllowed(server);
  return credentials;
}
