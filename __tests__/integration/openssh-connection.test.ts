import { rmSync, writeFileSync } from "node:fs";
import { runScript } from "~/lib/ssh/run-script";
import { quoteShellArgument } from "~/lib/ssh/shell-quote";
import { waitForPrompt } from "~/test/prompts";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { generateKeyPair } from "~/test/servers/ssh-keygen";
import { createServicesForLogin, createTestServices, pollServer } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

const IGNORING_LISTENER = { onData() {}, onClose() {} };
const UNTRUSTED = { hostKeyType: null, hostKeyFingerprint: null };

describe("host keys", () => {
  it.each(["ed25519", "ecdsa", "rsa"])(
    "shows the fingerprint that ssh-keygen prints for an %s key",
    async (type) => {
      const hostKey = generateKeyPair(["-t", type]);
      const { services, server } = await createServicesForLogin(
        await startOpenSshServer({ hostKeys: [hostKey] }),
        UNTRUSTED
      );

      void services.serverActions.connectServer(server.id);

      expect((await waitForPrompt(services)).hostKey.fingerprint).toBe(hostKey.fingerprint);
    }
  );

  it("acceptance 2: is online with a CPU value once its key is trusted", async () => {
    const { services, server } = await createServicesForLogin(
      await startOpenSshServer(),
      UNTRUSTED
    );
    const connection = services.serverActions.connectServer(server.id);

    (await waitForPrompt(services)).resolve(true);
    await connection;

    expect(services.serverStore.getState().getServer(server.id).status).toBe("online");
    expect(services.metricsStores.getStore(server.id).getState().latestSample.cpuPct).toEqual(
      expect.any(Number)
    );
  });

  it("acceptance 4: blocks a server whose host key has changed", async () => {
    const firstSshd = await startOpenSshServer();
    const { services, server } = await createServicesForLogin(firstSshd);
    await firstSshd.stopDaemon();
    const secondSshd = await startOpenSshServer({ port: firstSshd.port });

    const { status } = await pollServer(services, server);

    expect(status).toBe("hostKeyMismatch");
    expect(secondSshd.getLog()).not.toContain(secondSshd.username);
  });

  it("stays online when a server trusted with RSA gains an Ed25519 key", async () => {
    const sshd = await startOpenSshServer({
      hostKeys: [generateKeyPair(["-t", "rsa"]), generateKeyPair()],
    });
    const { services, server } = await createServicesForLogin(sshd);

    await expect(pollServer(services, server)).resolves.toMatchObject({ status: "online" });
  });

  it("continues through a rekey", async () => {
    const { services, target } = await createServicesForLogin(
      await startOpenSshServer({ configLines: ["RekeyLimit 64K"] })
    );

    const { stdout } = await runScript(services.connectionPool, target, "yes | head -c 2000000");

    expect(stdout).toHaveLength(2_000_000);
  });
});

describe("login", () => {
  it("works with keyboard-interactive only", async () => {
    const configLines = ["PasswordAuthentication no", "KbdInteractiveAuthentication yes"];
    const { services, server } = await createServicesForLogin(
      await startOpenSshServer({ configLines })
    );

    await expect(pollServer(services, server)).resolves.toMatchObject({ status: "online" });
  });

  it("fails once for a wrong password, across three screens, a refresh and a restart", async () => {
    const sshd = await startOpenSshServer({ configLines: ["KbdInteractiveAuthentication yes"] });
    const { adapters, services, server, target } = await createServicesForLogin({
      ...sshd,
      password: "wrong",
    });

    await Promise.allSettled([1, 2, 3].map(() => services.connectionPool.getConnection(target)));
    await pollServer(services, server);
    await pollServer(createTestServices(adapters), server);

    await waitUntil(() => sshd.getLog().includes("[preauth]"));
    expect(sshd.getLog().match(/Failed \S+ for/g)).toEqual(["Failed password for"]);
  });

  it("stays online at MaxSessions 2 with two shells open", async () => {
    const { services, server, target } = await createServicesForLogin(
      await startOpenSshServer({ configLines: ["MaxSessions 2"] })
    );
    await services.connectionPool.openShell(target, { cols: 80, rows: 24 }, IGNORING_LISTENER);
    await services.connectionPool.openShell(target, { cols: 80, rows: 24 }, IGNORING_LISTENER);

    await expect(pollServer(services, server)).resolves.toMatchObject({
      status: "online",
      error: null,
    });
  });

  it("stays online without a home directory", async () => {
    const sshd = await startOpenSshServer();
    rmSync(sshd.homeDirectory, { recursive: true });
    const { services, server } = await createServicesForLogin(sshd);

    await expect(pollServer(services, server)).resolves.toMatchObject({
      status: "online",
      error: null,
    });
  });

  it("ignores a greeting from .bashrc", async () => {
    const sshd = await startOpenSshServer();
    writeFileSync(`${sshd.homeDirectory}/.bashrc`, "printf 'Welcome back'");
    const { services, target } = await createServicesForLogin(sshd);

    await expect(runScript(services.connectionPool, target, "echo ok")).resolves.toMatchObject({
      stdout: "ok\n",
    });
  });
});

describe.each(["/usr/bin/fish", "/usr/bin/tcsh", "/usr/bin/zsh"])(
  "login shell %s",
  (loginShell) => {
    it("passes arguments unchanged", async () => {
      const { services, target } = await createServicesForLogin(
        await startOpenSshServer({ loginShell })
      );
      const argument = "a\\\\b hi!x 'quoted'\nsecond line";

      const { stdout } = await runScript(
        services.connectionPool,
        target,
        `printf %s ${quoteShellArgument(argument)}`
      );

      expect(stdout).toBe(argument);
    });

    it("reads metrics", async () => {
      const { services, server } = await createServicesForLogin(
        await startOpenSshServer({ loginShell })
      );

      await expect(pollServer(services, server)).resolves.toMatchObject({
        sample: { cpuPct: expect.any(Number) },
      });
    });
  }
);
