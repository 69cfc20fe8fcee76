import { createBaseServices } from "./create-base-services";
import { createCommandServices } from "./create-command-services";
import { createConnectionServices } from "./create-connection-services";
import { createCredentialSource } from "./create-credential-source";
import { createDockerServices } from "./create-docker-services";
import { createServerActions } from "./create-server-actions";
import { createTerminalServices } from "./create-terminal-services";
import { createServerSelectionStore } from "./server-selection-store";
import { watchDeviceState } from "./watch-device-state";
import type { Adapters } from "~/lib/adapters";

export type Services = ReturnType<typeof createServices>;

/** Builds the stores and long-lived objects of one app instance. */
export function createServices(adapters: Adapters) {
  const base = createBaseServices(adapters);
  const credentialSource = createCredentialSource(base);
  const core = { ...base, ...createConnectionServices(base, credentialSource) };
  const commandServices = { ...core, ...createCommandServices(core) };
  watchDeviceState(core);

  return {
    ...commandServices,
    ...createTerminalServices(core),
    ...createDockerServices(commandServices),
    credentialSource,
    serverActions: createServerActions(core),
    serverSelectionStore: createServerSelectionStore(),
  };
}
