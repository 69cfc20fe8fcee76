import { act, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { flushUpdates, pressControl } from "~/test/jest/render-app";
import { renderSnippets } from "~/test/jest/render-snippets";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function getPane(serverName) {
  return within(screen.getByTestId(`pane-${serverName}`));
}

async function renderWithResponse(response, overrides = {}) {
  const app = await renderSnippets({ confirm: false, ...overrides });
  app.commands.addResponse(/uptime/, response);
  jest.clearAllMocks();
  return app;
}

async function runOnDefaultServer(response, overrides = {}) {
  const app = await renderWithResponse(response, { defaultServerId: "db", ...overrides });
  await pressControl("Run Uptime");
  return app;
}

async function requestRunOnTag() {
  await pressControl("Run Uptime");
  await pressControl("web", "checkbox");
  await pressControl("Run on 2 servers");
}

it("acceptance 10: shows two panes, each with exit code 0", async () => {
  await renderWithResponse({ stdout: "up 3 days\n" });
  await requestRunOnTag();

  await pressControl("Run");

  expect(screen.getAllByText("up 3 days")).toHaveLength(2);
  expect(getPane("web-01").getByText("Exit 0")).toBeOnTheScreen();
  expect(getPane("web-02").getByText("Exit 0")).toBeOnTheScreen();
});

it("shows the command and the servers before a run on several servers", async () => {
  const { commands } = await renderWithResponse({});

  await requestRunOnTag();

  expect(screen.getByLabelText("Dialog")).toHaveTextContent(/uptime.*web-01.*web-02/);
  expect(commands.startedCommands).toEqual([]);
});

it("runs nothing when the confirmation is cancelled", async () => {
  const { commands } = await runOnDefaultServer({}, { confirm: true });

  await pressControl("Cancel");

  expect(commands.startedCommands).toEqual([]);
});

it("runs again on the failed server only", async () => {
  const { commands } = await renderWithResponse({});
  commands.addResponse(/uptime/, () => ({
    exitCode: commands.startedCommands.length === 2 ? 1 : 0,
  }));
  await requestRunOnTag();
  await pressControl("Run");
  expect(screen.getByRole("checkbox", { name: "1 succeeded" })).toBeOnTheScreen();

  await pressControl("Run again on 1 failed server");

  expect(getPane("web-02").getByText("Exit 0")).toBeOnTheScreen();
  expect(commands.startedCommands).toHaveLength(3);
});

it("copies the output without colours", async () => {
  await runOnDefaultServer({ stdout: "\x1b[32mok\x1b[0m\n", stderr: "warning\n" });

  await pressControl("Copy the output of db");

  expect(setStringAsync).toHaveBeenCalledWith("ok\nwarning\n");
});

it("shows the start, the marker, the end and the exit code of a long output", async () => {
  await runOnDefaultServer({ stdout: `first\n${"line\n".repeat(20_000)}last\n`, exitCode: 3 });

  expect(screen.getByTestId("pane-db")).toHaveTextContent(/Exit 3.*first.*34 kB truncated.*last/);
});

it("names the sudo setting when sudo needs a password", async () => {
  await runOnDefaultServer({ stderr: "sudo: a password is required\n", exitCode: 1 });

  expect(getPane("db").getByText(/Turn on “Run with sudo”/)).toBeOnTheScreen();
});

describe("a running command", () => {
  const startCommand = () => runOnDefaultServer(({ channel }) => channel.emitData("step 1\n"));

  it("continues when the user leaves, and can be opened again", async () => {
    const { commands } = await startCommand();

    await pressControl("Back");
    await pressControl("Show the run of Uptime");

    expect(screen.getByTestId("pane-db")).toHaveTextContent(/Running.*step 1/);
    expect(commands.startedCommands).toMatchObject([{ isStopped: false }]);
  });

  it("keeps the screen awake on another screen", async () => {
    await startCommand();

    await pressControl("Back");

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it("ends with Stop", async () => {
    await startCommand();

    await pressControl("Stop");

    expect(getPane("db").getByText("Stopped")).toBeOnTheScreen();
  });

  it("has an unknown outcome after a disconnect, and is not repeated", async () => {
    const { commands, sshClient } = await startCommand();

    act(() => sshClient.dropConnections());
    await flushUpdates();

    expect(getPane("db").getByText("Outcome unknown")).toBeOnTheScreen();
    expect(commands.startedCommands).toHaveLength(1);
  });
});
