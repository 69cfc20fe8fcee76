import { createFakeDockerHost } from "~/test/fakes/fake-docker";
import { buildServer } from "~/test/test-services";
import { pressControl, renderApp } from "./render-app";

/** Renders the Docker segment of a server that `host` answers for. */
export async function renderDockerSegment(host = createFakeDockerHost(), serverOverrides = {}) {
  const server = buildServer(serverOverrides);
  const { services } = await renderApp({
    adapters: host.adapters,
    servers: [server],
    initialUrl: `/servers/${server.id}`,
  });
  await pressControl("Docker", "tab");
  return Object.assign(host, { services, server });
}
