import { addSnippet, startSnippetRun } from "~/test/snippets";
import { addFakeServer, createTestServices } from "~/test/test-services";
import { createTestAdapters } from "./create-test-adapters";
import { FakeCommands } from "./fake-commands";

/** Builds the app's services with `serverCount` fake servers and the snippet `uptime`. */
export async function createFakeFleet(serverCount: number) {
  const adapters = createTestAdapters();
  const services = createTestServices(adapters);
  const commands = new FakeCommands(adapters.sshClient);
  const servers = await Promise.all(
    Array.from({ length: serverCount }, (_, index) =>
      addFakeServer(services, { name: `node-${index}`, host: `node-${index}.localhost` })
    )
  );
  const snippet = addSnippet(services, { defaultServerId: servers[0]?.id ?? null });
  const startRun = (targets = servers) => startSnippetRun(services, snippet, targets);

  return { adapters, services, commands, servers, snippet, startRun };
}
