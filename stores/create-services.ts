import { createBaseServices } from "./create-base-services";
import { createConnectionServices } from "./create-connection-services";
import { createCredentialSource } from "./create-credential-source";
import { createServerActions } from "./create-server-actions";
import { createServerSelectionStore } from "./server-selection-store";
import { watchDeviceState } from "./watch-device-state";
import type { Adapters } from "~/lib/adapters";

export type Services = ReturnType<typeof createServices>;

/** Builds the stores and long-lived objects of one app instance. */
export function createServices(adapters: Adapters) {
  const base = createBaseServices(adapters);
  const credentialSource = createCredentialSource(base);
  const core = { ...base, ...createConnectionServices(base, credentialSource) };
  watchDeviceState(core);

  return {
    ...core,
    credentialSource,
    serverActions: createServerActions(core),
    serverSelectionStore: createServerSelectionStore(),
  };
}
