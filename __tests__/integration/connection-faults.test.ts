import { spawnSync } from "node:child_process";
import { runScript } from "~/lib/ssh/run-script";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { startTcpProxy } from "~/test/servers/tcp-proxy";
import { createServicesForLogin, pollServer } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

async function startProxiedServer(linkOptions) {
  const sshd = await startOpenSshServer();
  const proxy = await startTcpProxy(sshd.port, linkOptions);
  const app = await createServicesForLogin({ ...sshd, port: proxy.port });
  return {
    ...app,
    sshd,
    proxy,
    pollStatus: async () => (await pollServer(app.services, app.server)).status,
  };
}

function countResources(resourceType) {
  return process.getActiveResourcesInfo().filter((type) => type === resourceType).length;
}

describe.each(["cutConnections", "stallConnections"])("%s", (fault) => {
  it("during connect gives offline, then recovers", async () => {
    const { proxy, pollStatus } = await startProxiedServer({ roundTripMs: 100 });
    const interruptedPoll = pollStatus();
    await waitUntil(proxy.getConnectionCount);

    proxy[fault]();
    const statusDuringFault = await interruptedPoll;
    proxy.restoreLink();

    expect([statusDuringFault, await pollStatus()]).toEqual(["offline", "online"]);
  });

  it("during a poll gives offline, then recovers", async () => {
    const { proxy, pollStatus } = await startProxiedServer({ roundTripMs: 100 });
    await pollStatus();
    const interruptedPoll = pollStatus();

    proxy[fault]();
    const statusDuringFault = await interruptedPoll;
    proxy.restoreLink();
    await waitUntil(() => proxy.getConnectionCount() === 0);

    expect([statusDuringFault, await pollStatus()]).toEqual(["offline", "online"]);
  });
});

it("recovers from a restart of the server", async () => {
  const { sshd, proxy, pollStatus } = await startProxiedServer();
  await pollStatus();

  await sshd.stopDaemon();
  proxy.cutConnections();
  proxy.restoreLink();
  const statusWhileDown = await pollStatus();
  await sshd.startDaemon();

  expect([statusWhileDown, await pollStatus()]).toEqual(["offline", "online"]);
});

it("never shows offline for a socket that died in the background", async () => {
  const { adapters, proxy, pollStatus } = await startProxiedServer();
  await pollStatus();
  adapters.appStateMonitor.emitChange(false);
  proxy.stallConnections();
  proxy.restoreLink();

  adapters.appStateMonitor.emitChange(true);

  await expect(pollStatus()).resolves.toBe("online");
});

it("stops a script whose output never ends", async () => {
  const { services, target } = await startProxiedServer();

  await expect(runScript(services.connectionPool, target, "yes")).rejects.toMatchObject({
    code: "outputTooLarge",
  });
});

it("leaves no socket, timer or remote process after 200 connect and disconnect cycles", async () => {
  const sshd = await startOpenSshServer();
  const { services, target } = await createServicesForLogin(sshd);
  const listRemoteProcesses = () =>
    spawnSync("pgrep", ["--runstates", "R,S,D", "-u", sshd.userId]).stdout.toString();
  const timerCountBefore = countResources("Timeout");

  for (let cycle = 0; cycle < 200; cycle += 1) {
    await services.connectionPool.exec(target, "cat", { onData() {}, onClose() {} });
    services.connectionPool.disconnectServer(target.serverId);
  }

  await waitUntil(() => listRemoteProcesses() === "" && countResources("TCPSocketWrap") === 0);
  expect(countResources("Timeout")).toBeLessThanOrEqual(timerCountBefore);
}, 240_000);
