import { applyServerSettings } from "~/lib/servers/server";
import { EMPTY_SERVER_SECRET } from "~/lib/servers/server-secret";
import { FAKE_HOST_KEY } from "~/test/fakes/fake-ssh-client";
import { waitForPrompt } from "~/test/prompts";
import { startSshServer } from "~/test/servers/ssh2-server";
import {
  addFakeServer,
  createServicesForLogin,
  createServicesWithServer,
  createTestServices,
  pollServer,
  TEST_SECRET,
} from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

const UNTRUSTED = { hostKeyType: null, hostKeyFingerprint: null };
const CHANGED_KEY = { hostKeyFingerprint: "SHA256:previous" };

afterEach(() => jest.useRealTimers());

describe("sharing", () => {
  it("opens one connection for concurrent requests", async () => {
    const { services, sshClient, target } = await createServicesWithServer();

    await Promise.all([1, 2, 3].map(() => services.connectionPool.getConnection(target)));

    expect(sshClient.connectAttempts).toHaveLength(1);
  });

  it("closes a connection after two idle minutes", async () => {
    jest.useFakeTimers();
    const { services, sshClient, target } = await createServicesWithServer();
    await services.connectionPool.getConnection(target);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(sshClient.openConnections.size).toBe(0);
  });

  it("keeps a connection with an open shell while locked and in the background", async () => {
    jest.useFakeTimers();
    const { adapters, services, sshClient, target } = await createServicesWithServer();
    await services.connectionPool.openShell(
      target,
      { cols: 80, rows: 24 },
      { onData() {}, onClose() {} }
    );

    adapters.appStateMonitor.emitChange(false);
    services.appStatusStore.setState({ isLocked: true });
    await jest.advanceTimersByTimeAsync(600_000);

    expect(sshClient.openConnections.size).toBe(1);
  });

  it("logs in again after renewLogin", async () => {
    const { services, sshClient, target } = await createServicesWithServer();
    await services.connectionPool.getConnection(target);

    services.connectionPool.renewLogin(target.serverId);
    await services.connectionPool.getConnection(target);

    expect([sshClient.connectAttempts.length, sshClient.openConnections.size]).toEqual([2, 1]);
  });
});

describe("status", () => {
  it.each([
    ["refused", "offline"],
    ["timeout", "offline"],
    ["authFailed", "authFailed"],
  ])("stores the failure %s as %s", async (errorCode, expectedStatus) => {
    const { services, server, sshClient } = await createServicesWithServer();
    sshClient.connectFailures.set(server.host, errorCode);

    await expect(pollServer(services, server)).resolves.toMatchObject({ status: expectedStatus });
  });

  it("does not contact a server whose login was rejected", async () => {
    const { services, sshClient, target } = await createServicesWithServer({
      status: "authFailed",
    });

    await expect(services.connectionPool.getConnection(target)).rejects.toMatchObject({
      code: "authFailed",
    });

    expect(sshClient.connectAttempts).toEqual([]);
  });

  it("logs in again once a rejected server is edited", async () => {
    const { services, server } = await createServicesWithServer({ status: "authFailed" });

    await services.serverActions.saveServer(applyServerSettings(server, server), TEST_SECRET);

    await expect(pollServer(services, server)).resolves.toMatchObject({ status: "online" });
  });
});

describe("host keys", () => {
  it("does not poll a server that is not trusted yet", async () => {
    const { services, server, sshClient } = await createServicesWithServer(UNTRUSTED);

    await expect(pollServer(services, server)).resolves.toMatchObject({
      error: { code: "hostKeyUntrusted" },
    });

    expect(sshClient.connectAttempts).toEqual([]);
  });

  it("queues the prompts of several servers", async () => {
    const { services, server } = await createServicesWithServer({ ...UNTRUSTED, name: "first" });
    const secondServer = await addFakeServer(services, { ...UNTRUSTED, name: "second" });

    void services.serverActions.connectServer(server.id);
    void services.serverActions.connectServer(secondServer.id);

    await waitUntil(() => services.promptStore.getState().prompts[1]);
    expect(services.promptStore.getState().prompts.map((prompt) => prompt.server.name)).toEqual([
      "first",
      "second",
    ]);
  });

  it("stays blocked when the user declines a changed key", async () => {
    const { services, target } = await createServicesWithServer(CHANGED_KEY);
    const connection = services.connectionPool.getConnection(target);

    (await waitForPrompt(services)).resolve(null);

    await expect(connection).rejects.toMatchObject({ code: "hostKeyMismatch" });
  });

  it("stores a changed key that the user accepts", async () => {
    const { services, server, target } = await createServicesWithServer(CHANGED_KEY);
    const connection = services.connectionPool.getConnection(target);

    (await waitForPrompt(services)).resolve(true);
    await connection;

    expect(services.serverStore.getState().getServer(server.id)).toMatchObject({
      hostKeyFingerprint: FAKE_HOST_KEY.fingerprint,
      status: "online",
    });
  });
});

describe("a missing secret", () => {
  async function createServicesWithoutSecret() {
    const app = await createServicesWithServer();
    await app.services.serverActions.saveServer(app.server, EMPTY_SERVER_SECRET);
    return app;
  }

  it("never tries an empty password", async () => {
    const { services, server, sshClient } = await createServicesWithoutSecret();

    await expect(pollServer(services, server)).resolves.toMatchObject({
      error: { code: "credentialsMissing" },
    });

    expect(sshClient.connectAttempts).toEqual([]);
  });

  it("is requested by a user's action", async () => {
    const { services, sshClient, target } = await createServicesWithoutSecret();
    const connection = services.connectionPool.getConnection(target);

    (await waitForPrompt(services)).resolve(["typed-password"]);
    await connection;

    expect(sshClient.connectAttempts).toMatchObject([
      { credentials: { password: "typed-password" } },
    ]);
  });
});

describe("a one-time code", () => {
  async function createServicesWithCode() {
    const app = await createServicesWithServer();
    app.sshClient.oneTimeCode = "123456";
    return app;
  }

  it("is never requested by a poll", async () => {
    const { services, server } = await createServicesWithCode();

    await expect(pollServer(services, server)).resolves.toMatchObject({
      status: "unknown",
      error: { code: "signInRequired" },
    });
  });

  it("stops further unattended logins, also after a restart", async () => {
    const { adapters, services, server, sshClient } = await createServicesWithCode();
    await pollServer(services, server);

    await pollServer(createTestServices(adapters), server);

    expect(sshClient.connectAttempts).toHaveLength(1);
  });

  it("is requested by a user's action that joins a poll's login", async () => {
    const { services, target } = await createServicesWithCode();
    const logins = [false, true].map((isInteractive) =>
      services.connectionPool.getConnection({ ...target, isInteractive })
    );
    const outcomes = Promise.allSettled(logins);

    (await waitForPrompt(services)).resolve(["123456"]);

    await expect(outcomes).resolves.toMatchObject([
      { status: "rejected" },
      { status: "fulfilled" },
    ]);
  });

  it("is sent on a new connection when the socket closed during the prompt", async () => {
    const sshServer = await startSshServer({
      handleAuth(context) {
        if (context.method !== "keyboard-interactive") {
          return context.reject(["keyboard-interactive"]);
        }
        context.prompt("Code:", (answers) => answers[0] === "123456" && context.accept());
      },
    });
    const { adapters, services, target } = await createServicesForLogin(sshServer);
    const connect = jest.spyOn(adapters.sshClient, "connect");
    const connection = services.connectionPool.getConnection(target);
    const prompt = await waitForPrompt(services);
    sshServer.destroySockets();
    await Promise.allSettled([connect.mock.results[0].value]);

    prompt.resolve(["123456"]);

    await expect(connection).resolves.toMatchObject({ id: 1 });
  });
});
