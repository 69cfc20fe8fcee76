import { waitForPrompt } from "~/test/prompts";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { findFreePort } from "~/test/servers/sockets";
import { addSshServer, createServicesForLogin, pollServer } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

async function startChain({ jumpLogin, jumpFields, targetFields, configLines } = {}) {
  const [jumpSshd, targetSshd] = await Promise.all([
    startOpenSshServer({ configLines }),
    startOpenSshServer(),
  ]);
  const { services, server: jumpServer } = await createServicesForLogin(
    { ...jumpSshd, ...jumpLogin },
    { name: "bastion", ...jumpFields }
  );
  const addTarget = () =>
    addSshServer(services, targetSshd, { jumpServerId: jumpServer.id, ...targetFields });
  const server = await addTarget();
  return {
    services,
    server,
    jumpServer,
    jumpSshd,
    targetSshd,
    addTarget,
    target: { serverId: server.id, isInteractive: true },
  };
}

it("reads metrics through the jump host", async () => {
  const { services, server, jumpSshd } = await startChain();

  const { sample } = await pollServer(services, server);

  expect(sample.cpuPct).toEqual(expect.any(Number));
  expect(jumpSshd.getLog()).toContain("Accepted password");
});

it("opens a shell through the jump host", async () => {
  const { services, target, targetSshd } = await startChain();
  let output = "";

  await new Promise((onClose) =>
    services.connectionPool.openShell(
      target,
      { cols: 80, rows: 24, command: "pwd" },
      { onData: (chunk) => (output += chunk), onClose }
    )
  );

  expect(output.trim()).toBe(targetSshd.homeDirectory);
});

it("opens SFTP through the jump host", async () => {
  const { services, target, targetSshd } = await startChain();

  const homePath = await services.sftpSessions.runWithSession(target, (sftp) => sftp.realpath("."));

  expect(homePath).toBe(targetSshd.homeDirectory);
});

it("shares one jump host login among the servers behind it", async () => {
  const { services, server, jumpSshd, addTarget } = await startChain();

  await services.metricsPoller.checkServers([server.id, (await addTarget()).id]);

  expect(jumpSshd.getLog().match(/Accepted/g)).toHaveLength(1);
});

it("checks the host key of each hop", async () => {
  const untrusted = { hostKeyFingerprint: null };
  const { services, server, jumpSshd, targetSshd } = await startChain({
    jumpFields: untrusted,
    targetFields: untrusted,
  });
  void services.serverActions.connectServer(server.id);

  const firstPrompt = await waitForPrompt(services);
  firstPrompt.resolve(true);
  const secondPrompt = await waitForPrompt(services);

  expect([firstPrompt.hostKey, secondPrompt.hostKey]).toEqual([
    jumpSshd.hostKey,
    targetSshd.hostKey,
  ]);
});

it("names the jump host whose login was rejected", async () => {
  const { services, server } = await startChain({ jumpLogin: { password: "wrong" } });

  await expect(pollServer(services, server)).resolves.toMatchObject({
    status: "offline",
    error: { code: "authFailed", options: { jumpHost: { name: "bastion" } } },
  });
});

it("attributes a closed port behind the jump host to the target", async () => {
  const { services, server } = await startChain({ targetFields: { port: await findFreePort() } });

  const { error } = await pollServer(services, server);

  expect([error.code, error.options.jumpHost]).toEqual(["refused", undefined]);
});

it("explains a jump host that does not forward", async () => {
  const { services, server } = await startChain({ configLines: ["AllowTcpForwarding no"] });

  expect((await pollServer(services, server)).error.code).toBe("forwardingDenied");
});

it("closes the target's connection with the jump host's", async () => {
  const { services, server, jumpServer } = await startChain();
  await pollServer(services, server);

  services.connectionPool.disconnectServer(jumpServer.id);

  await expect(
    waitUntil(() => !services.connectionPool.isConnected(server.id), 4000)
  ).resolves.toBe(true);
});
