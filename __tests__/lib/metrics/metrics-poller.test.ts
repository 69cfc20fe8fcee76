import { POLL_SCRIPT_PATTERN } from "~/test/fakes/fake-ssh-client";
import { buildPollOutput } from "~/test/fixtures/poll-output";
import { addFakeServer, createServicesWithServer } from "~/test/test-services";

async function startPolling() {
  const app = await createServicesWithServer();
  return {
    ...app,
    stopWatching: app.services.metricsPoller.watchServer(app.server.id),
    getMetrics: () => app.services.metricsStores.getStore(app.server.id).getState(),
    getStatus: () => app.services.serverStore.getState().getServer(app.server.id).status,
  };
}

beforeEach(() => void jest.useFakeTimers());

it("has a CPU value 300 ms after the first poll", async () => {
  const { getMetrics } = await startPolling();

  await jest.advanceTimersByTimeAsync(300);

  expect(getMetrics().latestSample.cpuPct).toBe(25);
});

it("opens one channel for each poll interval, on one connection", async () => {
  const { sshClient } = await startPolling();

  await jest.advanceTimersByTimeAsync(300 + 10 * 5000);

  expect([sshClient.connectAttempts.length, sshClient.execChannels.length]).toEqual([1, 12]);
});

it("keeps the last 60 samples", async () => {
  const { getMetrics } = await startPolling();

  await jest.advanceTimersByTimeAsync(100 * 5000);

  expect(getMetrics().samples).toHaveLength(60);
});

it.each([
  ["the server leaves the screen", ({ stopWatching }) => stopWatching()],
  ["the app is in the background", ({ adapters }) => adapters.appStateMonitor.emitChange(false)],
  ["the app is locked", ({ services }) => services.appStatusStore.setState({ isLocked: true })],
  ["the device has no network", ({ adapters }) => adapters.networkMonitor.emitChange(false)],
])("stops polling when %s", async (_condition, applyCondition) => {
  const app = await startPolling();
  await jest.advanceTimersByTimeAsync(300);

  applyCondition(app);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.getMetrics().samples).toHaveLength(2);
});

it("polls at once on a return to the foreground", async () => {
  const { adapters, getMetrics } = await startPolling();
  await jest.advanceTimersByTimeAsync(300);
  adapters.appStateMonitor.emitChange(false);

  adapters.appStateMonitor.emitChange(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(getMetrics().samples).toHaveLength(3);
});

it("marks a server offline when a poll takes over 10 s", async () => {
  const { sshClient, getStatus } = await startPolling();
  sshClient.addResponse(POLL_SCRIPT_PATTERN, () => undefined);

  await jest.advanceTimersByTimeAsync(10_001);

  expect(getStatus()).toBe("offline");
});

it("starts no second poll while one is running", async () => {
  const { services, server, sshClient } = await startPolling();
  sshClient.addResponse(POLL_SCRIPT_PATTERN, () => undefined);
  await jest.advanceTimersByTimeAsync(6000);

  void services.metricsPoller.checkServers([server.id]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(sshClient.execChannels).toHaveLength(1);
});

it("stays online with stale disks while df hangs", async () => {
  const { sshClient, getMetrics, getStatus } = await startPolling();
  await jest.advanceTimersByTimeAsync(300);
  sshClient.addResponse(/df -P -k/, (channel) =>
    channel.emitData(buildPollOutput(2, { disks: "" }))
  );

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStatus()).toBe("online");
  expect(getMetrics().latestSample).toMatchObject({
    cpuPct: 25,
    areDisksStale: true,
    disks: [{ usedPct: 40 }],
  });
});

it("backs off for an offline server", async () => {
  const { server, sshClient } = await startPolling();
  sshClient.connectFailures.set(server.host, "refused");

  await jest.advanceTimersByTimeAsync((5 + 10 + 20 + 40 + 60) * 1000);

  expect(sshClient.connectAttempts).toHaveLength(6);
});

it("polls a server while another one does not answer", async () => {
  const { services, server, sshClient } = await startPolling();
  sshClient.connectFailures.set(server.host, "stalled");
  const otherServer = await addFakeServer(services, { host: "other.localhost" });

  services.metricsPoller.watchServer(otherServer.id);
  await jest.advanceTimersByTimeAsync(300);

  expect(services.metricsStores.getStore(otherServer.id).getState().latestSample.cpuPct).toBe(25);
});

it("checks five servers at a time", async () => {
  const { services, server, sshClient } = await createServicesWithServer();
  sshClient.connectFailures.set(server.host, "stalled");
  const servers = await Promise.all(Array.from({ length: 8 }, () => addFakeServer(services)));

  void services.metricsPoller.checkServers(servers.map(({ id }) => id));
  await jest.advanceTimersByTimeAsync(1000);

  expect(sshClient.connectAttempts).toHaveLength(5);
});

it("notifies no shared store for a steady sample", async () => {
  const { services } = await startPolling();
  await jest.advanceTimersByTimeAsync(300);
  const listener = jest.fn();
  services.serverStore.subscribe(listener);
  services.checkStore.subscribe(listener);

  await jest.advanceTimersByTimeAsync(4 * 5000);

  expect(listener).not.toHaveBeenCalled();
});
