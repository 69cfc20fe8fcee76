import { act, fireEvent, screen } from "@testing-library/react-native";
import { registerCleanup } from "~/test/cleanup";
import { fillField, flushUpdates, pressControl } from "~/test/jest/render-app";
import { renderDockerSegment } from "~/test/jest/render-docker";

const FOLLOW_PATTERN = /docker logs .* -f /;

async function renderLogs(response = { stdout: "error one\nok\nerror two\n" }) {
  const host = await renderDockerSegment();
  host.commands.addResponse(/docker logs/, response);
  host.commands.addResponse(FOLLOW_PATTERN, ({ channel }) => channel.emitData("first\n"));
  await pressControl("Actions for web");
  await pressControl("Logs");
  return host;
}

async function renderFollowedLogs() {
  const host = await renderLogs();
  await pressControl("Follow", "checkbox");
  // Stops the follower before the services close its connection.
  registerCleanup(() => act(() => host.services.appStatusStore.setState({ isForeground: false })));
  return { ...host, follower: host.commands.findCommands(FOLLOW_PATTERN)[0] };
}

it("requests the selected line count with timestamps", async () => {
  const { commands } = await renderLogs();

  await pressControl("100 lines");
  await pressControl("500 lines", "radio");
  await pressControl("Time", "checkbox");

  expect(commands.startedCommands.at(-1).command).toMatch(
    /docker logs --tail 500 --timestamps -- a0 2>&1$/
  );
});

it("marks a truncated line", async () => {
  await renderLogs({ stdout: "x".repeat(2_050) });

  expect(screen.getByText("… 50 more characters")).toBeOnTheScreen();
});

it("steps through search matches from the latest one", async () => {
  await renderLogs();

  await pressControl("Search");
  await fillField("Search logs", "ERROR");
  expect(screen.getByText("2/2")).toBeOnTheScreen();
  await pressControl("Previous match");

  expect(screen.getByText("1/2")).toBeOnTheScreen();
});

it("explains a failed command", async () => {
  await renderLogs({ stdout: "Error response from daemon: No such container: a0\n", exitCode: 1 });

  expect(screen.getByText("Container not found")).toBeOnTheScreen();
});

it("holds back new lines after a scroll, until the jump to the latest", async () => {
  const { follower } = await renderFollowedLogs();

  fireEvent(screen.getByTestId("log-list"), "scrollBeginDrag");
  follower.channel.emitData("second\n");
  await flushUpdates();
  expect(screen.queryByText("second")).toBeNull();
  await pressControl("Jump to latest");

  expect(screen.getByText("second")).toBeOnTheScreen();
});

it("ends the remote process when the screen is left", async () => {
  const { follower } = await renderFollowedLogs();

  await pressControl("Back");

  expect(follower.isStopped).toBe(true);
});

it("follows again after the background", async () => {
  const { services, commands } = await renderFollowedLogs();

  act(() => services.appStatusStore.setState({ isForeground: false }));
  act(() => services.appStatusStore.setState({ isForeground: true }));
  await flushUpdates();

  expect(commands.findCommands(FOLLOW_PATTERN)).toMatchObject([
    { isStopped: true },
    { isStopped: false },
  ]);
});

it("keeps the lines when the connection is lost", async () => {
  const { sshClient } = await renderFollowedLogs();

  await act(async () => sshClient.dropConnections());
  await flushUpdates();

  expect(screen.getByText("Connection lost")).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
});
