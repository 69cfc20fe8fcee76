import { createBaseServices } from "./create-base-services";
import { createCommandServices } from "./create-command-services";
import { createConnectionServices } from "./create-connection-services";
import { createCredentialSource } from "./create-credential-source";
import { createDockerServices } from "./create-docker-services";
import { createFileServices } from "./create-file-services";
import { createHealthServices } from "./create-health-services";
import { createKeyActions } from "./create-key-actions";
import { createKeyLoginActions } from "./create-key-login-actions";
import { createKeyServices } from "./create-key-services";
import { createLockServices } from "./create-lock-services";
import { createServerActions } from "./create-server-actions";
import { createSnippetServices } from "./create-snippet-services";
import { createTerminalServices } from "./create-terminal-services";
import { createServerSelectionStore } from "./server-selection-store";
import { createStartupStore } from "./startup-store";
import { watchDeviceState } from "./watch-device-state";
import type { Adapters } from "~/lib/adapters";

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
