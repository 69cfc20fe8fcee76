import { createFakeHealthHost } from "~/test/fakes/fake-health";
import { buildServer } from "~/test/test-services";
import { advanceTime, renderApp } from "./render-app";

/** Renders the Overview of a server that `host` answers for. */
export async function renderOverview(host = createFakeHealthHost()) {
  const server = buildServer();
  await renderApp({
    adapters: host.adapters,
    servers: [server],
    initialUrl: `/servers/${server.id}`,
  });
  await advanceTime(1000);
  return Object.assign(host, { server });
}
