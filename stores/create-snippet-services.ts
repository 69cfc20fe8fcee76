import type { CoreServices } from "./create-connection-services";

export function createSnippetServices(_core: CoreServices) {
  return {};
}
