import { buildHealthOutput } from "~/test/fixtures/health-output";
import { createTestAdapters } from "./create-test-adapters";
import { FakeCommands } from "./fake-commands";

export const HEALTH_SCRIPT_PATTERN = /\/proc\/pressure/;
export const PROCESS_SCRIPT_PATTERN = /\/cmdline/;

/** Returns adapters whose host answers the health script with `host.sections` as overrides. */
export function createFakeHealthHost(sections: Record<string, string> = {}) {
  const adapters = createTestAdapters();
  const { sshClient } = adapters;
  const countScripts = (pattern: RegExp) =>
    sshClient.execChannels.filter(({ input }) => pattern.test(input)).length;
  const host = {
    adapters,
    sshClient,
    sections,
    countScripts,
    commands: new FakeCommands(sshClient),
  };

  sshClient.addResponse(HEALTH_SCRIPT_PATTERN, () => ({
    stdout: buildHealthOutput(host.sections),
  }));
  return host;
}
