import { randomInt } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { hasSudoPasswordError } from "~/lib/snippets/output-text";
import { answerSecretPrompts } from "~/test/prompts";
import { listProcessIds } from "~/test/servers/list-processes";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { buildSudoFiles } from "~/test/servers/sudo-rules";
import { startTcpProxy } from "~/test/servers/tcp-proxy";
import { addSnippet, startSnippetRun } from "~/test/snippets";
import { addSshServer, createLoopbackAdapters, createTestServices } from "~/test/test-services";
import { waitUntil } from "~/test/wait-until";

async function runSnippet(logins, settings) {
  const services = createTestServices(createLoopbackAdapters());
  const servers = await Promise.all(logins.map((login) => addSshServer(services, login)));
  answerSecretPrompts(services, [logins[0].password]);
  return startSnippetRun(services, addSnippet(services, settings), servers);
}

it("acceptance 10: runs uptime on two servers, each with exit code 0", async () => {
  const logins = [await startOpenSshServer(), await startOpenSshServer()];
  const { getTexts, waitForEnd } = await runSnippet(logins, { command: "uptime" });

  const { run } = await waitForEnd();

  expect(run.results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  expect(getTexts()).toEqual(Array(2).fill(expect.stringContaining("load average")));
});

it("caps the output at character boundaries, and reports the exit code", async () => {
  const command = "printf start:; yes 书 | head -n 1000000 | tr -d '\\n'; printf :end; exit 7";
  const { getTexts, waitForEnd } = await runSnippet([await startOpenSshServer()], { command });

  const { run } = await waitForEnd();

  expect(getTexts()[0]).toMatch(/^start:书{10920}\n\[truncated\]\n书{10921}:end$/);
  expect(run.results[0].exitCode).toBe(7);
});

it("gives EOF to a command that waits for input", async () => {
  const { getTexts, waitForEnd } = await runSnippet([await startOpenSshServer()], {
    command: "# Reads twice.\ncat\nread -r answer || echo EOF",
  });

  await waitForEnd();

  expect(getTexts()).toEqual(["EOF\n"]);
});

it("leaves no process after Stop", async () => {
  const sleepCommand = `sleep 60.${randomInt(1e9)}`;
  const logins = [await startOpenSshServer(), await startOpenSshServer()];
  const { getStatuses, stopRun, waitForEnd } = await runSnippet(logins, {
    command: `${sleepCommand} & ${sleepCommand} | cat`,
  });
  await waitUntil(() => listProcessIds(`^${sleepCommand}`).length === 4);

  stopRun();
  await waitForEnd();

  expect(getStatuses()).toEqual(["stopped", "stopped"]);
  await waitUntil(() => listProcessIds(sleepCommand).length === 0);
});

it.each(["cutConnections", "stallConnections"])(
  "finishes a verbose command once after %s, with an unknown outcome",
  async (fault) => {
    const sshd = await startOpenSshServer();
    const proxy = await startTcpProxy(sshd.port);
    const { getStatuses, getTexts, waitForEnd } = await runSnippet(
      [{ ...sshd, port: proxy.port }],
      {
        command:
          "echo started | tee -a starts; until [ -e resume ]; do sleep 0.1; done; seq 500000 && touch finished",
      }
    );
    await waitUntil(() => getTexts().length > 0);

    proxy[fault]();
    proxy.restoreLink();
    writeFileSync(`${sshd.homeDirectory}/resume`, "");
    await waitForEnd();
    await waitUntil(() => existsSync(`${sshd.homeDirectory}/finished`));

    expect([getStatuses(), getTexts()]).toEqual([["unknown"], ["started\n"]]);
    expect(readFileSync(`${sshd.homeDirectory}/starts`, "utf8")).toBe("started\n");
  }
);

describe("sudo with a password", () => {
  const startSudoServer = () => startOpenSshServer({ etcFiles: buildSudoFiles() });

  it("runs every line as root with the sudo setting", async () => {
    const { getTexts, waitForEnd } = await runSnippet([await startSudoServer()], {
      command: "id -u\nid -u",
      usesSudo: true,
    });

    await waitForEnd();

    expect(getTexts()).toEqual(["0\n0\n"]);
  });

  it("fails with a recognized message without the sudo setting", async () => {
    const { waitForEnd } = await runSnippet([await startSudoServer()], { command: "sudo id" });

    const { outputs } = await waitForEnd();

    expect(Object.values(outputs).map(hasSudoPasswordError)).toEqual([true]);
  });
});
