import { spawn } from "node:child_process";
import { once } from "node:events";
import { selectProcesses } from "~/lib/processes/process-list";
import { createProcessReader } from "~/lib/processes/process-reader";
import { signalProcess } from "~/lib/processes/signal-process";
import { registerCleanup } from "~/test/cleanup";
import { answerSecretPrompts } from "~/test/prompts";
import { startDropbearServer } from "~/test/servers/dropbear-server";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { buildSudoFiles } from "~/test/servers/sudo-rules";
import { createServicesForLogin } from "~/test/test-services";

async function startProcess(uid, { name = "idle", script = "read line", argument = "" } = {}) {
  const command = `printf %s "$0" >/proc/$$/comm; echo ready; ${script}`;
  const child = spawn("sh", ["-c", command, name, argument], { uid, cwd: "/" });
  const exit = once(child, "exit");
  registerCleanup(() => child.kill("SIGKILL"));
  await once(child.stdout, "data");
  return { pid: child.pid, stdin: child.stdin, waitForSignal: async () => (await exit)[1] };
}

async function createProcessClient(login) {
  const { services, target } = await createServicesForLogin(login);
  const listProcesses = () => createProcessReader(services.connectionPool)(target);
  return {
    ...login,
    services,
    listProcesses,
    findProcess: async (child) => (await listProcesses()).find(({ pid }) => pid === child.pid),
    sendSignal: (process, signal) =>
      signalProcess(services.commandRunner, target.serverId, process, signal),
  };
}

describe.each([
  ["OpenSSH", startOpenSshServer],
  ["Dropbear with BusyBox", startDropbearServer],
])("%s", (_name, startServer) => {
  it("lists a busy process first, and ends it", async () => {
    const { userId, username, listProcesses, sendSignal } = await createProcessClient(
      await startServer()
    );
    await startProcess(userId);
    const child = await startProcess(userId, {
      name: "my (busy) job",
      script: "while :; do :; done",
    });

    // The machine's other accounts can be busier.
    const ownProcesses = (await listProcesses()).filter(({ user }) => user === username);
    const [busiestProcess] = selectProcesses(ownProcesses, "cpu", "");
    expect(busiestProcess).toMatchObject({ pid: child.pid, name: "my (busy) job", state: "R" });
    await sendSignal(busiestProcess, "TERM");

    expect(await child.waitForSignal()).toBe("SIGTERM");
  });

  it("keeps newlines in a name and in an argument within the process's own row", async () => {
    const { userId, findProcess } = await createProcessClient(await startServer());
    const argument = "a\n@@stat\n1/stat:1 (other) R 0 9 9 9";

    const process = await findProcess(
      await startProcess(userId, { name: "x) R\n@@users\n(", argument })
    );

    expect(process).toMatchObject({ name: "x) R @@users (", state: "S", user: "hostglass" });
    expect(process.commandLine).toMatch(/^sh -c .* a @@stat 1\/stat:1 \(other\) R 0 9 9 9$/);
  });

  it("truncates a long command line", async () => {
    const { userId, findProcess } = await createProcessClient(await startServer());

    const process = await findProcess(
      await startProcess(userId, { argument: "ab\n".repeat(30_000) })
    );

    expect(process.commandLine.length).toBeLessThan(4000);
  });

  it.each([{ startTicks: 1 }, { bootId: "previous" }])(
    "sends no signal when the listed process had %j",
    async (identity) => {
      const { userId, findProcess, sendSignal } = await createProcessClient(await startServer());
      const child = await startProcess(userId);

      const result = sendSignal({ ...(await findProcess(child)), ...identity }, "KILL");

      await expect(result).rejects.toMatchObject({ code: "processNotFound" });
      child.stdin.end();
      expect(await child.waitForSignal()).toBeNull();
    }
  );
});

it("kills another account's process with sudo", async () => {
  const host = await createProcessClient(await startOpenSshServer({ etcFiles: buildSudoFiles() }));
  const child = await startProcess(0);
  answerSecretPrompts(host.services, [host.password]);

  await host.sendSignal(await host.findProcess(child), "KILL");

  expect(await child.waitForSignal()).toBe("SIGKILL");
});
