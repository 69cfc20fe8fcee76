import { countResults } from "~/lib/snippets/snippet-run";
import { createFakeFleet } from "~/test/fakes/create-fake-fleet";
import { waitUntil } from "~/test/wait-until";

const FIVE_RUNNING = Array(5).fill("running");

/** Starts a command that never exits on seven servers. */
async function startEndlessRun() {
  const fleet = await createFakeFleet(7);
  fleet.commands.addResponse(/uptime/, () => undefined);
  const run = fleet.startRun();
  await waitUntil(() => run.getStatuses()[4] === "running");
  return { ...fleet, ...run };
}

it("runs on 5 servers at once, and queues the rest", async () => {
  const { commands, getStatuses } = await startEndlessRun();

  expect(getStatuses()).toEqual([...FIVE_RUNNING, "queued", "queued"]);
  expect(commands.startedCommands).toHaveLength(5);
});

it("starts one queued server when one finishes", async () => {
  const { commands, getStatuses } = await startEndlessRun();

  commands.startedCommands[0].channel.emitClose({ exitCode: 0 });
  await waitUntil(() => getStatuses()[5] === "running");

  expect(getStatuses()).toEqual(["exited", ...FIVE_RUNNING, "queued"]);
});

it("never starts a queued server after Stop", async () => {
  const { commands, getStatuses, stopRun, waitForEnd } = await startEndlessRun();

  stopRun();
  await waitForEnd();

  expect(getStatuses()).toEqual([...Array(5).fill("stopped"), "skipped", "skipped"]);
  expect(commands.startedCommands.map(({ isStopped }) => isStopped)).toEqual(Array(5).fill(true));
});

it("neither stops nor starts a command when the services are disposed", async () => {
  const { commands, services } = await startEndlessRun();

  services.dispose();
  await new Promise(setImmediate);

  expect(commands.startedCommands.map(({ isStopped }) => isStopped)).toEqual(Array(5).fill(false));
});

it("refuses to delete a snippet that is running", async () => {
  const { services, snippet } = await startEndlessRun();

  expect(() => services.snippetActions.deleteSnippet(snippet.id)).toThrow("has an active run");
});

it("runs once for a double tap", async () => {
  const { commands, startRun } = await createFakeFleet(1);

  startRun();
  await startRun().waitForEnd();

  expect(commands.startedCommands).toHaveLength(1);
});

it("finishes the other servers when one is unreachable", async () => {
  const { adapters, startRun } = await createFakeFleet(7);
  adapters.sshClient.connectFailures.set("node-0.localhost", "timeout");

  const { run } = await startRun().waitForEnd();

  expect(countResults(run)).toMatchObject({ succeeded: 6, failed: 1 });
});

it("counts a missing exit status as unknown", async () => {
  const { commands, startRun } = await createFakeFleet(1);
  commands.addResponse(/uptime/, { stdout: "up\n", exitCode: null });

  const { run } = await startRun().waitForEnd();

  expect(countResults(run)).toMatchObject({ succeeded: 0, failed: 0, unknown: 1 });
});

it("joins a character that is split across two chunks", async () => {
  const { commands, startRun } = await createFakeFleet(1);
  commands.addResponse(/uptime/, ({ channel }) => {
    channel.emitData(Uint8Array.of(0x41, 0xe4, 0xb9));
    return { stdout: Uint8Array.of(0xa6, 0x42) };
  });

  const { getTexts, waitForEnd } = startRun();
  await waitForEnd();

  expect(getTexts()).toEqual(["A书B"]);
});

it("keeps the result and reports the failure when storage is full", async () => {
  const { adapters, startRun } = await createFakeFleet(1);
  const { setItem } = adapters.keyValueStore;
  adapters.keyValueStore.setItem = (key, value) => {
    if (key.startsWith("snippet")) throw new Error("no space left on device");
    setItem(key, value);
  };

  const { run, saveError } = await startRun().waitForEnd();

  expect([run.results[0].exitCode, saveError.code]).toEqual([0, "runNotSaved"]);
});
