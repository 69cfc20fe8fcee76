import type { CoreServices } from "./create-connection-services";

export function createTerminalServices(_core: CoreServices) {
  return {};
}
