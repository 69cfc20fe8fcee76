import type { Adapters } from "~/lib/adapters";
import { createServer, type Server } from "~/lib/servers/server";
import { createSsh2Client } from "~/lib/ssh/ssh2-client";
import { createServices, type Services } from "~/stores/create-services";
import { registerCleanup } from "./cleanup";
import { createDiskLocalFiles } from "./disk-local-files";
import { createTestAdapters } from "./fakes/create-test-adapters";
import { FAKE_HOST_KEY } from "./fakes/fake-ssh-client";
import { openLoopbackSocket } from "./servers/sockets";
import type { SshLogin } from "./servers/ssh-login";

export const TEST_SECRET = { password: "test-password", passphrase: null };

/** Returns a server that trusts the host key of `FakeSshClient`. */
export function buildServer(overrides: Partial<Server> = {}): Server {
  const server = createServer({
    name: "web-01",
    host: "web-01.localhost",
    port: 22,
    username: "deploy",
    authType: "password",
    keyId: null,
    tags: [],
    pollSec: 5,
    jumpServerId: null,
    startupCommand: null,
  });
  return {
    ...server,
    hostKeyType: FAKE_HOST_KEY.type,
    hostKeyFingerprint: FAKE_HOST_KEY.fingerprint,
    ...overrides,
  };
}

/** Builds the app's services on fakes. The next cleanup disposes them. */
export function createTestServices(adapters: Adapters = createTestAdapters()): Services {
  const services = createServices(adapters);
  registerCleanup(services.dispose);
  return services;
}

/** Returns fake device adapters with real local files, and the real SSH client on loopback. */
export function createLoopbackAdapters() {
  return {
    ...createTestAdapters(),
    sshClient: createSsh2Client(openLoopbackSocket),
    localFiles: createDiskLocalFiles(),
  };
}

/** Saves a running test server, with its password and its host key trusted. */
export async function addSshServer(
  services: Services,
  login: SshLogin,
  overrides: Partial<Server> = {}
): Promise<Server> {
  const server = buildServer({
    host: "127.0.0.1",
    port: login.port,
    username: login.username,
    hostKeyType: login.hostKey.type,
    hostKeyFingerprint: login.hostKey.fingerprint,
    ...overrides,
  });
  await services.serverActions.saveServer(server, { password: login.password, passphrase: null });
  return server;
}

/** Builds the app's services with one saved server: a running test server. */
export async function createServicesForLogin(login: SshLogin, overrides: Partial<Server> = {}) {
  const adapters = createLoopbackAdapters();
  const services = createTestServices(adapters);
  const server = await addSshServer(services, login, overrides);
  return { adapters, services, server, target: { serverId: server.id, isInteractive: true } };
}

/** Polls the server once, and returns what the app then knows about it. */
export async function pollServer(services: Services, { id }: Server) {
  await services.metricsPoller.checkServers([id]);
  return {
    status: services.serverStore.getState().getServer(id).status,
    error: services.checkStore.getState().checks[id]?.error,
    sample: services.metricsStores.getStore(id).getState().latestSample,
  };
}

/** Saves a server that `FakeSshClient` answers for. */
export async function addFakeServer(
  services: Services,
  overrides: Partial<Server> = {}
): Promise<Server> {
  const server = buildServer(overrides);
  await services.serverActions.saveServer(server, TEST_SECRET);
  return server;
}

/** Builds the app's services on fakes, with one saved server. */
export async function createServicesWithServer(overrides: Partial<Server> = {}) {
  const adapters = createTestAdapters();
  const services = createTestServices(adapters);
  const server = await addFakeServer(services, overrides);
  const target = { serverId: server.id, isInteractive: true };
  return { adapters, services, server, target, sshClient: adapters.sshClient };
}
