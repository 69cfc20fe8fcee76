import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { FakeCommands } from "~/test/fakes/fake-commands";
import { answerSecretPrompt } from "~/test/prompts";
import { buildServer, createTestServices, TEST_SECRET } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

async function createRunner() {
  const adapters = createTestAdapters();
  const services = createTestServices(adapters);
  const commands = new FakeCommands(adapters.sshClient);
  commands.sudoPassword = "correct";
  commands.addResponse(/sleep/, () => undefined);
  const server = buildServer();
  await services.serverActions.saveServer(server, TEST_SECRET);

  const collectOutput = ({ isInteractive = true, ...request } = {}) =>
    services.commandRunner.collectOutput(
      { serverId: server.id, isInteractive },
      { command: "id", mode: "stop", ...request }
    );
  const runWithSudo = (options = {}) => collectOutput({ usesSudo: true, ...options });
  const signInToSudo = () => Promise.all([runWithSudo(), answerSecretPrompt(services, "correct")]);
  return { ...adapters, services, server, commands, collectOutput, runWithSudo, signInToSudo };
}

describe("streamOutput", () => {
  it("joins a character that is split across chunks", async () => {
    const { services, server, commands } = await createRunner();
    commands.addResponse(/cat/, ({ channel }) => {
      channel.emitData(Uint8Array.of(0x41, 0xe4, 0xb9));
      return { stdout: Uint8Array.of(0xa6, 0x42) };
    });
    const texts = [];

    await services.commandRunner.streamOutput(
      { serverId: server.id, isInteractive: true },
      { command: "cat", mode: "stop", onOutput: (text) => texts.push(text) }
    );

    expect(texts).toEqual(["A", "书B"]);
  });
});

describe("collectOutput", () => {
  it("stops the command after the timeout", async () => {
    const { collectOutput, commands } = await createRunner();

    await expect(collectOutput({ command: "sleep", timeoutMs: 1 })).rejects.toMatchObject({
      code: "timeout",
    });

    expect(commands.startedCommands[0].isStopped).toBe(true);
  });

  it("stops the command when it is cancelled", async () => {
    const { collectOutput, commands } = await createRunner();
    const controller = new AbortController();

    const output = collectOutput({
      command: "sleep",
      signal: controller.signal,
      onStart: () => controller.abort(),
    });

    await expect(output).rejects.toMatchObject({ code: "cancelled" });
    expect(commands.startedCommands[0].isStopped).toBe(true);
  });

  it("sends no script when it is cancelled during the login", async () => {
    const { collectOutput, sshClient } = await createRunner();
    const controller = new AbortController();

    const output = collectOutput({ signal: controller.signal });
    controller.abort();

    await expect(output).rejects.toMatchObject({ code: "cancelled" });
    await waitUntil(() => sshClient.execChannels[0]?.isClosed);
    expect(sshClient.execChannels[0].input).toBe("");
  });

  it("fails when the output exceeds maxOutputBytes", async () => {
    const { collectOutput, commands } = await createRunner();
    commands.addResponse(/id/, { stdout: "12345" });

    await expect(collectOutput({ maxOutputBytes: 4 })).rejects.toMatchObject({
      code: "outputTooLarge",
    });
  });

  it.each([
    ["command", { command: "x".repeat(122_881) }],
    ["input", { input: new Uint8Array(2_097_153) }],
  ])("refuses an oversized %s without connecting", async (_name, request) => {
    const { collectOutput, sshClient } = await createRunner();

    await expect(collectOutput(request)).rejects.toMatchObject({ code: "commandTooLarge" });

    expect(sshClient.connectAttempts).toHaveLength(0);
  });
});

describe("sudo", () => {
  it("sends a wrong password once for concurrent commands", async () => {
    const { services, commands, runWithSudo } = await createRunner();

    const outputs = Promise.all([runWithSudo(), runWithSudo(), runWithSudo()]);
    await answerSecretPrompt(services, "wrong");
    const secondPrompt = await answerSecretPrompt(services, "correct");
    await outputs;

    expect(secondPrompt.isRetry).toBe(true);
    expect(commands.passwordAttempts).toEqual(["wrong", "correct", "correct", "correct"]);
  });

  it("cancels concurrent commands with one cancelled prompt", async () => {
    const { services, sshClient, runWithSudo } = await createRunner();

    const results = Promise.allSettled([runWithSudo(), runWithSudo()]);
    await waitUntil(() => sshClient.execChannels.length === 2);
    await answerSecretPrompt(services, null);

    expect((await results).map(({ reason }) => reason.code)).toEqual(["cancelled", "cancelled"]);
  });

  it("uses the remembered password for an automatic command", async () => {
    const { runWithSudo, signInToSudo } = await createRunner();
    await signInToSudo();

    expect(await runWithSudo({ isInteractive: false })).toMatchObject({ exitCode: 0 });
  });

  it("sends the input but no password when sudo does not ask", async () => {
    const { commands, runWithSudo, signInToSudo } = await createRunner();
    await signInToSudo();
    commands.sudoPassword = null;

    await runWithSudo({ input: Buffer.from("content\n") });

    expect(commands.startedCommands[1].input).toBe("content\n");
    expect(commands.startedCommands[1].channel.input).not.toContain("correct");
  });

  it("never repeats a remembered password that was rejected", async () => {
    const { commands, runWithSudo, signInToSudo } = await createRunner();
    await signInToSudo();
    commands.sudoPassword = "changed";

    await Promise.allSettled([
      runWithSudo({ isInteractive: false }),
      runWithSudo({ isInteractive: false }),
    ]);

    expect(commands.passwordAttempts).toEqual(["correct", "correct"]);
  });

  it("never sends a password that contains a newline", async () => {
    const { services, commands, runWithSudo } = await createRunner();

    const output = runWithSudo();
    await answerSecretPrompt(services, "correct\nstop");
    await Promise.all([output, answerSecretPrompt(services, "correct")]);

    expect(commands.passwordAttempts).toEqual(["correct"]);
  });

  it.each([
    ["the app locks", ({ appStatusStore }) => appStatusStore.setState({ isLocked: true })],
    [
      "the host changes",
      ({ serverStore }, id) => serverStore.getState().updateServer(id, { host: "other.localhost" }),
    ],
  ])("forgets the password when %s", async (_name, applyChange) => {
    const { services, server, runWithSudo, signInToSudo } = await createRunner();
    await signInToSudo();

    applyChange(services, server.id);

    await expect(runWithSudo({ isInteractive: false })).rejects.toMatchObject({
      code: "sudoPasswordRequired",
    });
  });
});
