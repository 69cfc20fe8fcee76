import type { CoreServices } from "./create-connection-services";

export function createDockerServices(_core: CoreServices) {
  return {};
}
