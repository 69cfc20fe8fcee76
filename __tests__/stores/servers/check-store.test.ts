import { AppError } from "~/lib/errors/app-error";
import { createServicesWithServer, createTestServices } from "~/test/test-services";

const REFUSED = new AppError("refused", "ECONNREFUSED");

afterEach(() => jest.useRealTimers());

it("records the last contact of a server that goes offline", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-01T10:00:00Z") });
  const { services, server } = await createServicesWithServer();
  const { recordCheck } = services.checkStore.getState();

  for (const error of [null, null, REFUSED]) {
    recordCheck(server.id, error);
    jest.advanceTimersByTime(60_000);
  }

  expect(services.serverStore.getState().getServer(server.id).lastSeenAt).toBe(
    "2027-01-01T10:01:00.000Z"
  );
});

it("keeps a host key mismatch while the server is offline", async () => {
  const { services, server } = await createServicesWithServer({ status: "hostKeyMismatch" });

  services.checkStore.getState().recordCheck(server.id, REFUSED);

  expect(services.serverStore.getState().getServer(server.id).status).toBe("hostKeyMismatch");
});

it("stores the status when the app goes to the background", async () => {
  const { adapters, services, server } = await createServicesWithServer();
  services.checkStore.getState().recordCheck(server.id, null);

  adapters.appStateMonitor.emitChange(false);

  expect(createTestServices(adapters).serverStore.getState().getServer(server.id).status).toBe(
    "online"
  );
});
