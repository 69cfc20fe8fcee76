import { writeFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { encodeUtf8 } from "~/lib/text/utf8";
import { attachRecordingView } from "~/test/fakes/attach-recording-view";
import { startDropbearServer } from "~/test/servers/dropbear-server";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { startTcpProxy } from "~/test/servers/tcp-proxy";
import { createServicesForLogin } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

async function openSession(sshd, { startupCommand = null, command } = {}) {
  const proxy = await startTcpProxy(sshd.port);
  const { adapters, services, server } = await createServicesForLogin(
    { ...sshd, port: proxy.port },
    { startupCommand }
  );
  const session = services.terminalStore.getState().openSession({ serverId: server.id, command });
  const getText = attachRecordingView(session);
  const getStatus = session.statusStore.getState;
  const states = [];
  session.statusStore.subscribe(({ state }) => state !== states.at(-1) && states.push(state));
  await waitUntil(getText);

  return {
    adapters,
    proxy,
    session,
    states,
    getStatus,
    getText,
    enterLine: (line) => session.writeInput(encodeUtf8(`${line}\r`)),
    waitForState: (state) => waitUntil(() => getStatus().state === state),
    /** Resolves to the first capture group of `pattern`. */
    waitForOutput: async (pattern) => (await waitUntil(() => pattern.exec(getText())))[1],
  };
}

describe("a shell", () => {
  it.each([
    ["OpenSSH", startOpenSshServer],
    ["Dropbear", startDropbearServer],
  ])("follows a resize in stty size on %s", async (_name, startServer) => {
    const { session, enterLine, waitForOutput } = await openSession(await startServer());

    session.resize({ cols: 101, rows: 17 });
    enterLine("stty size");

    expect(await waitForOutput(/(\d+ \d+)\r\n/)).toBe("17 101");
  });

  it("closes on exit, with its exit code", async () => {
    const { enterLine, waitForState, getStatus } = await openSession(await startOpenSshServer());

    enterLine("exit 3");
    await waitForState("closed");

    expect(getStatus().exitCode).toBe(3);
  });

  it("is replaced by a command, which has a PTY", async () => {
    const { waitForState, getText } = await openSession(await startOpenSshServer(), {
      command: "tty",
    });

    await waitForState("closed");

    expect(getText()).toMatch(/^\/dev\/pts\/\d+\r\n$/);
  });

  it("delivers every byte of a large output", async () => {
    const { waitForState, getText } = await openSession(await startOpenSshServer(), {
      command: "seq 400000",
    });
    const expectedText = Array.from({ length: 400_000 }, (_, index) => `${index + 1}\r\n`).join("");

    await waitForState("closed");
    await waitUntil(() => getText().endsWith("400000\r\n"));

    expect(getText() === expectedText).toBe(true);
  });
});

describe("the startup command", () => {
  it.each(["/bin/bash", "/usr/bin/zsh", "/usr/bin/fish", "/usr/bin/tcsh"])(
    "changes the directory of %s",
    async (loginShell) => {
      const sshd = await startOpenSshServer({ loginShell });
      writeFileSync(`${sshd.homeDirectory}/.zshrc`, "");
      const { enterLine, waitForOutput } = await openSession(sshd, { startupCommand: "cd /usr" });

      enterLine('echo "<$PWD>"');

      expect(await waitForOutput(/<(\/.*)>/)).toBe("/usr");
    }
  );

  it("leaves a shell when its program is missing", async () => {
    const { enterLine, waitForOutput } = await openSession(await startOpenSshServer(), {
      startupCommand: "missing-tmux new-session",
    });

    enterLine("echo status=$?");

    expect(await waitForOutput(/status=(\d+)\r/)).toBe("127");
  });

  it("returns to the same tmux shell after a reconnect", async () => {
    const terminal = await openSession(await startOpenSshServer(), {
      startupCommand: "TMUX_TMPDIR=$HOME tmux new-session -A -s hostglass",
    });
    await terminal.waitForOutput(/\[hostglass/);
    terminal.enterLine("VALUE=$((6 * 7)); echo before=$VALUE");
    await terminal.waitForOutput(/before=42/);

    terminal.proxy.cutConnections();
    await terminal.waitForState("reconnecting");
    terminal.proxy.restoreLink();
    terminal.session.reconnect();
    await terminal.waitForOutput(/New shell.*\[hostglass/s);
    terminal.enterLine('echo "after=<$((VALUE))>"; sleep 1; exit');

    expect(await terminal.waitForOutput(/after=<(\d+)>/)).toBe("42");
  });
});

describe("faults", () => {
  it("acceptance 8: is reconnecting, then open, when the connection is cut for 5 s", async () => {
    const { proxy, states, enterLine, waitForState, waitForOutput } = await openSession(
      await startOpenSshServer()
    );

    proxy.cutConnections();
    await sleep(5_000);
    proxy.restoreLink();
    await waitForState("open");
    enterLine("echo sum=$((20 + 22))");

    expect(await waitForOutput(/New shell.*sum=(\d+)\r/s)).toBe("42");
    expect(states).toEqual(["open", "reconnecting", "open"]);
  });

  it("detects a stalled connection without any event", async () => {
    const { proxy, states, waitForState } = await openSession(await startOpenSshServer());

    proxy.stallConnections();
    await waitForState("reconnecting");

    expect(states).toEqual(["open", "reconnecting"]);
  });

  it("detects a stalled connection on a network change", async () => {
    const { adapters, proxy, states, waitForState } = await openSession(await startOpenSshServer());

    proxy.stallConnections();
    adapters.networkMonitor.emitChange(true);
    await waitForState("reconnecting");

    expect(states).toEqual(["open", "reconnecting"]);
  });

  it("replaces a connection that stalled in the background", async () => {
    const { adapters, proxy, states } = await openSession(await startOpenSshServer());

    adapters.appStateMonitor.emitChange(false);
    proxy.stallConnections();
    proxy.restoreLink();
    adapters.appStateMonitor.emitChange(true);
    await waitUntil(() => states.length === 3);

    expect(states).toEqual(["open", "reconnecting", "open"]);
  });

  it("opens a new shell after a server restart", async () => {
    const sshd = await startOpenSshServer();
    const { proxy, states } = await openSession(sshd);

    await sshd.stopDaemon();
    proxy.cutConnections();
    proxy.restoreLink();
    await sshd.startDaemon();
    await waitUntil(() => states.length === 3);

    expect(states).toEqual(["open", "reconnecting", "open"]);
  });

  it("stops at the first retry when the server returns with another host key", async () => {
    const sshd = await startOpenSshServer();
    const { proxy, getStatus, waitForState } = await openSession(sshd);

    await sshd.stopDaemon();
    await startOpenSshServer({ port: sshd.port });
    proxy.cutConnections();
    proxy.restoreLink();
    await waitForState("failed");

    expect(getStatus()).toMatchObject({ retries: 1, error: { code: "hostKeyMismatch" } });
  });
});
