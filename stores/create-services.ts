import type { Adapters } from "~/lib/adapters";
import { createDockerServices } from "~/stores/docker/create-docker-services";
import { createFileServices } from "~/stores/files/create-file-services";
import { createKeyActions } from "~/stores/keys/create-key-actions";
import { createKeyLoginActions } from "~/stores/keys/create-key-login-actions";
import { createKeyServices } from "~/stores/keys/create-key-services";
import { createLockServices } from "~/stores/lock/create-lock-services";
import { createCredentialSource } from "~/stores/servers/create-credential-source";
import { createServerActions } from "~/stores/servers/create-server-actions";
import { createServerSelectionStore } from "~/stores/servers/server-selection-store";
import { createSnippetServices } from "~/stores/snippets/create-snippet-services";
import { createTerminalServices } from "~/stores/terminal/create-terminal-services";
import { createBaseServices } from "./create-base-services";
import { createCommandServices } from "./create-command-services";
import { createConnectionServices } from "./create-connection-services";
import { createHealthServices } from "./create-health-services";
import { createStartupStore } from "./startup-store";
import { watchDeviceState } from "./watch-device-state";

export type Services = ReturnType<typeof createServices>;

/** Builds the stores and long-lived objects of one app instance. */
export function createServices(adapters: Adapters) {
  const base = createBaseServices(adapters);
  // The lock subscribes to the app's state first, so it is up before anything else resumes.
  const lockServices = createLockServices(base);
  const keyServices = createKeyServices(base);
  const credentialSource = createCredentialSource({ ...base, ...keyServices });
  const core = { ...base, ...createConnectionServices(base, credentialSource) };
  const commandServices = { ...core, ...createCommandServices(core) };
  watchDeviceState(core);

  return {
    ...commandServices,
    ...createTerminalServices(core),
    ...createDockerServices(commandServices),
    ...createFileServices(commandServices),
    ...lockServices,
    ...keyServices,
    ...createSnippetServices(commandServices),
    ...createHealthServices(commandServices),
    credentialSource,
    keyActions: createKeyActions({ ...base, ...keyServices }),
    keyLoginActions: createKeyLoginActions({ ...core, ...keyServices }),
    startupStore: createStartupStore({ ...base, ...lockServices }),
    serverActions: createServerActions(core),
    serverSelectionStore: createServerSelectionStore(),
  };
}
