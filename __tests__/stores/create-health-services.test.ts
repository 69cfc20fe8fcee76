import { createFakeHealthHost } from "~/test/fakes/fake-health";
import { addFakeServer, createTestServices } from "~/test/test-services";

const NO_EVENTS = { hasRebooted: false, oomKillCount: 0 };

async function startFirstVisit() {
  const host = createFakeHealthHost();
  const services = createTestServices(host.adapters);
  const { id: serverId } = await addFakeServer(services);

  async function readEvents(sections, appServices = services) {
    host.sections = sections;
    return (await appServices.readHealthReport({ serverId, isInteractive: false })).sinceLastVisit;
  }
  return { ...host, services, serverId, readEvents, firstEvents: await readEvents({}) };
}

afterEach(() => jest.restoreAllMocks());

it("reports no events on the first visit", async () => {
  expect((await startFirstVisit()).firstEvents).toEqual(NO_EVENTS);
});

it("counts the kills since the previous run of the app", async () => {
  const { adapters, services, readEvents } = await startFirstVisit();
  services.dispose();

  const events = await readEvents({ oomKills: "oom_kill 6" }, createTestServices(adapters));

  expect(events).toEqual({ hasRebooted: false, oomKillCount: 2 });
});

it("counts kills from 0 after a reboot", async () => {
  const { readEvents } = await startFirstVisit();

  expect(await readEvents({ bootId: "boot-2", oomKills: "oom_kill 1" })).toEqual({
    hasRebooted: true,
    oomKillCount: 1,
  });
});

it("retains the events for the whole visit", async () => {
  const { readEvents } = await startFirstVisit();

  await readEvents({ bootId: "boot-2" });

  expect(await readEvents({ bootId: "boot-2" })).toEqual({ hasRebooted: true, oomKillCount: 4 });
});

it("starts a new visit after 30 minutes without a read", async () => {
  const { readEvents } = await startFirstVisit();
  await readEvents({ bootId: "boot-2" });

  jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + 31 * 60_000);

  expect(await readEvents({ bootId: "boot-2" })).toEqual(NO_EVENTS);
});

it("reports no reboot when the boot id is unreadable", async () => {
  const { readEvents } = await startFirstVisit();

  expect(await readEvents({ bootId: "" })).toEqual(NO_EVENTS);
});

it("deletes the stored counters with the server", async () => {
  const { adapters, services, serverId } = await startFirstVisit();
  expect(adapters.keyValueStore.getItem(`health.${serverId}`)).toContain("boot-1");

  await services.serverActions.deleteServer(serverId);

  expect(adapters.keyValueStore.getItem(`health.${serverId}`)).toBeNull();
});
