import { screen } from "@testing-library/react-native";
import { PROCESS_SCRIPT_PATTERN } from "~/test/fakes/fake-health";
import { buildProcessOutput } from "~/test/fixtures/health-output";
import { advanceTime, fillField, flushUpdates, pressControl } from "~/test/jest/render-app";
import { renderOverview } from "~/test/jest/render-overview";

const PROCESSES = [
  {
    pid: 10,
    name: "postgres",
    cpuTicks: 5,
    memoryKB: 900_000,
    commandLine: "postgres -D /srv/data",
  },
  { pid: 20, name: "zstd", cpuTicks: 80, commandLine: "zstd -19 dump" },
];

async function openProcesses() {
  const host = await renderOverview();
  host.sshClient.addResponse(PROCESS_SCRIPT_PATTERN, { stdout: buildProcessOutput(PROCESSES) });
  await pressControl("Processes");
  return host;
}

function getFirstRow() {
  return screen.getAllByRole("button", { name: /root/ })[0];
}

it("sorts by CPU", async () => {
  await openProcesses();

  expect(getFirstRow()).toHaveTextContent(/^zstd.*80\.0%/);
});

it("sorts by memory", async () => {
  await openProcesses();

  await pressControl("Memory", "radio");

  expect(getFirstRow()).toHaveTextContent(/^postgres.*879 MB/);
});

it("searches command lines", async () => {
  await openProcesses();

  await pressControl("Search");
  await fillField("Name, user, PID or command", "/SRV");
  await flushUpdates();

  expect(screen.getByRole("button", { name: /root/ })).toHaveTextContent(/^postgres/);
});

it.each([
  ["Terminate", /kill -s TERM 20$/],
  ["Kill", /kill -s KILL 20$/],
])("sends the signal of %s after a confirmation", async (label, pattern) => {
  const { commands } = await openProcesses();
  await pressControl(/zstd/);
  await pressControl(label);
  expect(commands.startedCommands).toEqual([]);

  await pressControl(label);

  expect(commands.findCommands(pattern)).toMatchObject([{ usesSudo: false }]);
});

it("keeps the list beside the error when the server goes offline", async () => {
  const { sshClient, server } = await openProcesses();

  sshClient.connectFailures.set(server.host, "refused");
  sshClient.dropConnections();
  await advanceTime(6000);

  expect(screen.getByText("Connection refused")).toBeOnTheScreen();
  expect(getFirstRow()).toHaveTextContent(/^zstd/);
});

it("stops reading when the screen closes", async () => {
  const { countScripts } = await openProcesses();

  await pressControl("Back");
  await advanceTime(11_000);

  expect(countScripts(PROCESS_SCRIPT_PATTERN)).toBe(1);
});
