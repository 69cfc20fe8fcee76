import { randomBytes, randomInt } from "node:crypto";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { runScript } from "~/lib/ssh/run-script";
import { quoteShellArgument } from "~/lib/ssh/shell-quote";
import { answerSecretPrompt } from "~/test/prompts";
import { startDropbearServer } from "~/test/servers/dropbear-server";
import { listProcessIds } from "~/test/servers/list-processes";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { buildSudoFiles } from "~/test/servers/sudo-rules";
import { startTcpProxy } from "~/test/servers/tcp-proxy";
import { createServicesForLogin } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

async function createCommandClient(login) {
  const { services, target } = await createServicesForLogin(login);
  const collectOutput = (command, options = {}) =>
    services.commandRunner.collectOutput(target, { command, mode: "stop", ...options });

  /** Starts a `sleep` with a unique duration, by which its process is found. */
  async function startSleep({ prefix = "", ...options } = {}) {
    const command = `sleep 60.${randomInt(1e9)}`;
    const controller = new AbortController();
    const outcome = services.commandRunner.streamOutput(target, {
      command: `${prefix}${command}; true`,
      mode: "continue",
      signal: controller.signal,
      onOutput() {},
      ...options,
    });
    const isRunning = () => listProcessIds(`^${command}`).length > 0;
    await waitUntil(isRunning);
    return { outcome, controller, waitForExit: () => waitUntil(() => !isRunning()) };
  }

  return { ...login, services, target, collectOutput, startSleep };
}

function startServerWithPrograms(programNames) {
  return startOpenSshServer({
    configLines: ["SetEnv PATH=/run/bin"],
    setupScript: `mkdir /run/bin; for name in ${programNames}; do ln -s /usr/bin/$name /run/bin; done`,
  });
}

describe.each([
  ["/bin/bash", ".bashrc"],
  ["/usr/bin/zsh", ".zshenv"],
  ["/usr/bin/fish", ".config/fish/config.fish"],
  ["/usr/bin/tcsh", ".cshrc"],
])("login shell %s with a greeting in %s", (loginShell, rcPath) => {
  async function connectWithGreeting() {
    const sshd = await startOpenSshServer({ loginShell });
    mkdirSync(dirname(`${sshd.homeDirectory}/${rcPath}`), { recursive: true, mode: 0o777 });
    writeFileSync(`${sshd.homeDirectory}/${rcPath}`, "echo Welcome\n");
    return createCommandClient(sshd);
  }

  it("returns only the command's output and exit code", async () => {
    const { collectOutput } = await connectWithGreeting();
    const text = "a\\\\b hi!x\n'quoted'";

    const output = await collectOutput(`printf %s ${quoteShellArgument(text)}; echo e >&2; exit 3`);

    expect(output).toMatchObject({ stdout: text, stderr: "e\n", exitCode: 3 });
  });

  it("runs a command in the user's shell", async () => {
    const { collectOutput } = await connectWithGreeting();

    const output = await collectOutput("sh -c 'cat /proc/$PPID/comm'; true", {
      interpreter: "userShell",
    });

    expect(output.stdout).toBe(`${loginShell.split("/").at(-1)}\n`);
  });

  it("runs an inline script", async () => {
    const { services, target } = await connectWithGreeting();
    const script = 'format="{{json .}}"; echo "$format"';

    const result = await runScript(services.connectionPool, target, script, { isInline: true });

    expect(result.stdout).toBe("{{json .}}\n");
  });
});

describe.each([
  ["OpenSSH", startOpenSshServer],
  ["Dropbear with BusyBox", startDropbearServer],
  ["a host without setsid", () => startServerWithPrograms("sh cat head sleep pgrep")],
])("%s", (_name, startServer) => {
  it("stops one command and leaves another running", async () => {
    const { startSleep } = await createCommandClient(await startServer());
    const [first, second] = [await startSleep(), await startSleep()];

    first.controller.abort();
    await first.waitForExit();

    expect(await first.outcome).toEqual({ status: "stopped" });
    expect(await Promise.race([second.outcome, "running"])).toBe("running");
    second.controller.abort();
    await second.outcome;
  });

  it("passes binary input through unchanged", async () => {
    const { collectOutput } = await createCommandClient(await startServer());
    const input = randomBytes(20_000);

    const { stdoutBytes } = await collectOutput("cat", { input });

    expect(input.equals(stdoutBytes)).toBe(true);
  });
});

it("kills a command that ignores SIGTERM", async () => {
  const { startSleep } = await createCommandClient(await startOpenSshServer());
  const { controller, waitForExit } = await startSleep({ prefix: "trap '' TERM; " });

  controller.abort();

  expect(await waitForExit()).toBe(true);
});

it("gives EOF to a command that reads stdin", async () => {
  const { collectOutput } = await createCommandClient(await startOpenSshServer());

  expect(await collectOutput("read -r line")).toMatchObject({ exitCode: 1 });
});

describe("after a cut connection", () => {
  async function connectThroughProxy(link = {}) {
    const sshd = await startOpenSshServer();
    const proxy = await startTcpProxy(sshd.port, link);
    return { proxy, ...(await createCommandClient({ ...sshd, port: proxy.port })) };
  }

  it("finishes a verbose command in the mode continue, and reports an unknown outcome", async () => {
    const { proxy, collectOutput, homeDirectory } = await connectThroughProxy();

    const output = collectOutput("sleep 0.3; seq 200000 && touch finished", {
      mode: "continue",
      onStart: proxy.cutConnections,
    });

    await expect(output).rejects.toMatchObject({ code: "outcomeUnknown" });
    await waitUntil(() => existsSync(`${homeDirectory}/finished`));
  });

  it("never runs a command whose input is incomplete", async () => {
    const { proxy, collectOutput, homeDirectory } = await connectThroughProxy({
      bytesPerSecond: 200_000,
    });

    const output = collectOutput(`cat >${homeDirectory}/saved`, {
      mode: "continue",
      input: randomBytes(1_000_000),
      onStart: () => setTimeout(proxy.cutConnections, 500),
    });

    await expect(output).rejects.toMatchObject({ code: "outcomeUnknown" });
    await waitUntil(() => listProcessIds(`${homeDirectory}/saved`).length === 0);
    expect(existsSync(`${homeDirectory}/saved`)).toBe(false);
  });
});

describe("sudo", () => {
  async function connectWithSudo(rule?) {
    return createCommandClient(await startOpenSshServer({ etcFiles: buildSudoFiles(rule) }));
  }

  it("runs as root after a wrong and a correct password", async () => {
    const { services, collectOutput, password } = await connectWithSudo();

    const output = collectOutput("id -u", { usesSudo: true });
    await answerSecretPrompt(services, "wrong");
    await answerSecretPrompt(services, password);

    expect(await output).toMatchObject({ stdout: "0\n", stderr: "", exitCode: 0 });
  });

  it("reports a rejection after sudo's last attempt", async () => {
    const { services, collectOutput } = await connectWithSudo();

    const output = collectOutput("id -u", { usesSudo: true });
    for (const password of ["one", "two", "three"]) await answerSecretPrompt(services, password);

    await expect(output).rejects.toMatchObject({ code: "sudoRejected" });
  });

  it("keeps 1 MB of input apart from the password", async () => {
    const { services, collectOutput, password } = await connectWithSudo();
    const input = randomBytes(1024 * 1024);

    const output = collectOutput("cat", { usesSudo: true, input });
    await answerSecretPrompt(services, password);

    expect(input.equals((await output).stdoutBytes)).toBe(true);
  });

  it("stops a root process without a prompt under NOPASSWD", async () => {
    const { startSleep } = await connectWithSudo("ALL=(ALL) NOPASSWD: ALL");
    const { controller, outcome, waitForExit } = await startSleep({ usesSudo: true });

    controller.abort();

    expect(await outcome).toEqual({ status: "stopped" });
    await waitForExit();
  });

  it("fails an automatic command that needs the password", async () => {
    const { services, target } = await connectWithSudo();

    const output = services.commandRunner.collectOutput(
      { ...target, isInteractive: false },
      { command: "true", mode: "stop", usesSudo: true }
    );

    await expect(output).rejects.toMatchObject({ code: "sudoPasswordRequired" });
  });

  it("reports a rule that does not allow the command", async () => {
    const { services, collectOutput, password } = await connectWithSudo("ALL=(ALL) /usr/bin/id");

    const output = collectOutput("true", { usesSudo: true });
    await answerSecretPrompt(services, password);

    await expect(output).rejects.toMatchObject({ code: "sudoDenied" });
  });

  it("reports a host without sudo", async () => {
    const { collectOutput } = await createCommandClient(await startServerWithPrograms("sh"));

    await expect(collectOutput("true", { usesSudo: true })).rejects.toMatchObject({
      code: "sudoMissing",
    });
  });
});
