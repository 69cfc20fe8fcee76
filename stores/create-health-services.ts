import type { CoreServices } from "./create-connection-services";

export function createHealthServices(_core: CoreServices) {
  return {};
}
