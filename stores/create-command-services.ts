import type { CoreServices } from "./create-connection-services";

/** The core services, with the runner for stoppable commands and sudo. */
export type CommandServices = CoreServices & ReturnType<typeof createCommandServices>;

export function createCommandServices(_core: CoreServices) {
  return {};
}
