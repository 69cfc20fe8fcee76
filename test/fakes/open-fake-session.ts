import type { Server } from "~/lib/servers/server";
import type { TerminalRequest } from "~/stores/terminal/terminal-session";
import { buildServer, createTestServices, TEST_SECRET } from "~/test/test-services";
import { createTestAdapters } from "./create-test-adapters";

/** Builds the services with one server, and opens a terminal session on `FakeSshClient`. */
export async function openFakeSession(
  serverOverrides: Partial<Server> = {},
  request: Partial<TerminalRequest> = {}
) {
  const adapters = createTestAdapters();
  const services = createTestServices(adapters);
  const server = buildServer(serverOverrides);
  await services.serverActions.saveServer(server, TEST_SECRET);

  const session = services.terminalStore
    .getState()
    .openSession({ serverId: server.id, ...request });
  await new Promise((resolve) => session.statusStore.subscribe(resolve));

  const { sshClient } = adapters;
  return { adapters, services, server, session, sshClient, channel: sshClient.shellChannels[0] };
}
