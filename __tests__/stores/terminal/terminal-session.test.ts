import { encodeUtf8 } from "~/lib/text/utf8";
import { attachRecordingView } from "~/test/fakes/attach-recording-view";
import { openFakeSession } from "~/test/fakes/open-fake-session";

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Opens a session and drops its connection. Each retry fails with `failureCode`, if it is set. */
async function dropSession(failureCode, serverOverrides) {
  const context = await openFakeSession(serverOverrides);
  context.sshClient.connectFailures.set(context.server.host, failureCode);
  context.sshClient.dropConnections();
  return { ...context, getStatus: context.session.statusStore.getState };
}

beforeEach(() => void jest.useFakeTimers());

describe("reconnect", () => {
  it.each([
    [1_999, 0, "reconnecting"],
    [2_000, 1, "reconnecting"],
    [5_999, 1, "reconnecting"],
    [6_000, 2, "reconnecting"],
    [13_999, 2, "reconnecting"],
    [14_000, 3, "failed"],
    [600_000, 3, "failed"],
  ])("after %i ms has made %i retries and is %s", async (durationMs, retries, state) => {
    const { getStatus } = await dropSession("refused");

    await advanceTime(durationMs);

    expect(getStatus()).toMatchObject({ retries, state });
  });

  it.each(["authFailed", "hostKeyMismatch", "signInRequired"])("stops after %s", async (code) => {
    const { getStatus } = await dropSession(code);

    await advanceTime(60_000);

    expect(getStatus()).toMatchObject({ state: "failed", retries: 1, error: { code } });
  });

  it("keeps the output and marks the new shell", async () => {
    const { session, sshClient, channel } = await openFakeSession();
    const getText = attachRecordingView(session);
    channel.emitData("before");

    sshClient.dropConnections();
    await advanceTime(2_000);
    sshClient.shellChannels[1].emitData("after");

    expect(getText()).toMatch(/^before.*New shell.*after$/s);
  });

  it("opens the new shell at the current size", async () => {
    const { session, sshClient } = await dropSession();

    session.resize({ cols: 100, rows: 12 });
    await advanceTime(2_000);

    expect(sshClient.shellChannels[1].shellOptions).toEqual({ cols: 100, rows: 12 });
  });

  it("never sends keys that were typed while disconnected", async () => {
    const { session, sshClient } = await dropSession();

    session.writeInput(encodeUtf8("reboot\r"));
    await advanceTime(2_000);

    expect(sshClient.shellChannels.map(({ input }) => input)).toEqual(["", ""]);
  });

  it("does not follow exit", async () => {
    const { session, sshClient, channel } = await openFakeSession();

    channel.emitClose({ exitCode: 0 });
    await advanceTime(60_000);

    expect(session.statusStore.getState().state).toBe("closed");
    expect(sshClient.shellChannels).toHaveLength(1);
  });

  it("keeps its retries for the foreground", async () => {
    const { adapters, getStatus } = await dropSession("refused");

    adapters.appStateMonitor.emitChange(false);
    await advanceTime(60_000);
    adapters.appStateMonitor.emitChange(true);
    await advanceTime(2_000);

    expect(getStatus()).toMatchObject({ state: "reconnecting", retries: 1 });
  });

  it("leaves one shell open after two presses of Reconnect", async () => {
    const { session, sshClient } = await dropSession();

    session.reconnect();
    session.reconnect();
    await advanceTime(60_000);

    expect(sshClient.shellChannels.filter(({ isClosed }) => !isClosed)).toHaveLength(1);
  });

  it("refuses keys after a network loss until the server has answered", async () => {
    const { adapters, session, channel } = await openFakeSession();

    adapters.networkMonitor.emitChange(false);
    session.writeInput(encodeUtf8("a"));
    await advanceTime(0);
    session.writeInput(encodeUtf8("b"));

    expect(channel.input).toBe("b");
  });
});

describe("the startup command", () => {
  it("is entered once at the prompt of a new shell", async () => {
    const { sshClient } = await dropSession(undefined, { startupCommand: "cd /srv" });
    await advanceTime(2_000);
    const [, channel] = sshClient.shellChannels;

    channel.emitData("$ ");
    await advanceTime(1_000);
    channel.emitData("$ ");
    await advanceTime(1_000);

    expect(channel.input).toBe("cd /srv\r");
  });

  it("is not entered into a session's own command", async () => {
    const { channel } = await openFakeSession({ startupCommand: "cd /srv" }, { command: "htop" });

    channel.emitData("$ ");
    await advanceTime(1_000);

    expect(channel).toMatchObject({ input: "", shellOptions: { command: "htop" } });
  });
});

it("discards input while the app is locked", async () => {
  const { services, session, channel } = await openFakeSession();
  services.appStatusStore.setState({ isLocked: true });

  session.writeInput(encodeUtf8("id\r"));

  expect(channel.input).toBe("");
});

it("pauses the channel when the view is behind", async () => {
  const { session, channel } = await openFakeSession();
  attachRecordingView(session);

  channel.emitData(new Uint8Array(500_000));

  expect(channel.isPaused).toBe(true);
});

it("closes with its server's deletion", async () => {
  const { services, server, channel } = await openFakeSession();

  await services.serverActions.deleteServer(server.id);

  expect(services.terminalStore.getState().sessions).toEqual([]);
  expect(channel.isClosed).toBe(true);
});

it("makes no retry after the services are disposed", async () => {
  const { services, sshClient } = await dropSession();

  services.dispose();
  await advanceTime(60_000);

  expect(sshClient.connectAttempts).toHaveLength(1);
});
