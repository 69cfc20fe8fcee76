import { createFakeFleet } from "~/test/fakes/create-fake-fleet";
import { createTestServices } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

const MEGABYTE = 1024 * 1024;

async function createFleet(serverCount, stdout = "up 3 days\n") {
  const fleet = await createFakeFleet(serverCount);
  const { adapters, commands, snippet, startRun } = fleet;
  commands.addResponse(/uptime/, { stdout });

  return {
    ...fleet,
    listHistoryItems: () =>
      [...adapters.keyValueStore.items].filter(([key]) => /^snippet(Runs|Outputs)\./.test(key)),

    async repeatRun(runCount) {
      const runIds = [];
      while (runIds.length < runCount) runIds.unshift((await startRun().waitForEnd()).run.id);
      return runIds;
    },

    loadAfterRestart() {
      const { getRuns, loadSnapshot } = createTestServices(adapters).snippetHistory;
      return getRuns(snippet.id).map(loadSnapshot);
    },
  };
}

it("restores a run and its output after a restart", async () => {
  const { startRun, loadAfterRestart } = await createFleet(2);

  const snapshot = await startRun().waitForEnd();

  expect(loadAfterRestart()).toEqual([snapshot]);
});

it("keeps the last 20 runs, and the outputs of no others", async () => {
  const { repeatRun, loadAfterRestart, listHistoryItems } = await createFleet(1);

  const runIds = await repeatRun(22);

  expect(loadAfterRestart().map(({ run }) => run.id)).toEqual(runIds.slice(0, 20));
  expect(listHistoryItems()).toHaveLength(21);
});

it("reads no history at start-up", async () => {
  const { adapters, repeatRun } = await createFleet(1);
  await repeatRun(1);
  const getItem = jest.spyOn(adapters.keyValueStore, "getItem");

  createTestServices(adapters);

  expect(getItem.mock.calls.flat().filter((key) => key.startsWith("snippet"))).toEqual([
    "snippets",
  ]);
});

it("stores about 1 MB for a verbose run on 40 servers", async () => {
  const { repeatRun, listHistoryItems } = await createFleet(40, "x".repeat(70_000));

  await repeatRun(1);

  expect(listHistoryItems().join().length / MEGABYTE).toBeCloseTo(1, 1);
});

it("evicts the oldest outputs past 8 MB, and keeps their results", async () => {
  const { repeatRun, loadAfterRestart } = await createFleet(15, "x".repeat(70_000));

  await repeatRun(10);

  expect(loadAfterRestart().map(({ outputs }) => outputs !== null)).toEqual([
    ...Array(8).fill(true),
    false,
    false,
  ]);
});

it("shows an unknown outcome when the app ends in the background during a run", async () => {
  const { adapters, commands, startRun, loadAfterRestart } = await createFleet(2);
  commands.addResponse(/uptime/, () => (commands.startedCommands.length === 1 ? {} : undefined));
  const { getStatuses } = startRun();
  await waitUntil(() => getStatuses()[1] === "running");

  adapters.appStateMonitor.emitChange(false);

  expect(loadAfterRestart()[0].run.results).toMatchObject([{ exitCode: 0 }, { status: "unknown" }]);
});

it.each(["clearHistory", "deleteSnippet"])("%s leaves no run in storage", async (actionName) => {
  const { services, snippet, repeatRun, listHistoryItems } = await createFleet(2);
  await repeatRun(2);

  services.snippetActions[actionName](snippet.id);

  expect(listHistoryItems()).toEqual([]);
});

it("never overwrites an unreadable history", async () => {
  const { adapters, snippet, repeatRun, listHistoryItems } = await createFleet(1);
  adapters.keyValueStore.setItem(`snippetRuns.${snippet.id}`, "{broken");

  await repeatRun(1);

  expect(listHistoryItems()).toEqual([[`snippetRuns.${snippet.id}`, "{broken"]]);
});

describe("deleting a server", () => {
  it("clears it as a default server", async () => {
    const { services, servers } = await createFleet(1);

    await services.serverActions.deleteServer(servers[0].id);

    expect(services.snippetStore.getState().snippets).toMatchObject([{ defaultServerId: null }]);
  });

  it("removes its results and outputs, and keeps those of other servers", async () => {
    const { services, servers, startRun, loadAfterRestart, listHistoryItems } =
      await createFleet(2);
    await startRun().waitForEnd();
    await startRun([servers[0]]).waitForEnd();

    await services.serverActions.deleteServer(servers[0].id);

    expect(listHistoryItems().join()).not.toContain(servers[0].id);
    expect(loadAfterRestart().map(({ outputs }) => Object.keys(outputs))).toEqual([
      [servers[1].id],
    ]);
  });

  it("during a run keeps its result out of the history", async () => {
    const { services, servers, commands, startRun, listHistoryItems } = await createFleet(2);
    commands.addResponse(/uptime/, ({ channel }) => channel.emitData("up\n"));
    const { getTexts, stopRun, waitForEnd } = startRun();
    await waitUntil(() => getTexts().length === 2);

    await services.serverActions.deleteServer(servers[0].id);
    stopRun();
    await waitForEnd();

    expect(listHistoryItems().join()).not.toContain(servers[0].id);
  });
});
