import { START_MARKER } from "~/lib/ssh/run-script";
import { buildPsOutput } from "~/test/fixtures/docker-output";
import { createTestAdapters } from "./create-test-adapters";
import { FakeCommands } from "./fake-commands";

/** Matches `docker ps` without sudo, which is a script and not a supervised command. */
export const PS_SCRIPT_PATTERN = new RegExp(`${START_MARKER}.*docker ps`);

/** Returns adapters whose host lists `host.rows` as its containers. */
export function createFakeDockerHost(rows: Parameters<typeof buildPsOutput>[0] = [{}]) {
  const adapters = createTestAdapters();
  const { sshClient } = adapters;
  const commands = new FakeCommands(sshClient);
  const host = {
    adapters,
    sshClient,
    commands,
    rows,
    countListReads: () =>
      sshClient.execChannels.filter(({ input }) => input.includes("docker ps")).length,
  };

  const listRows = () => ({ stdout: buildPsOutput(host.rows) });
  sshClient.addResponse(PS_SCRIPT_PATTERN, listRows);
  commands.addResponse(/docker ps/, listRows);
  return host;
}
