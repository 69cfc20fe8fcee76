import { utils } from "ssh2";
import { connectToTestServer } from "~/test/servers/connect-to-test-server";
import { startSshServer } from "~/test/servers/ssh2-server";

const PASSWORD = "stored-password";
const CODE = "123456";
const INTERACTIVE = "keyboard-interactive";

/** `rounds` maps each round's prompts to the expected answers. */
async function startInteractiveServer(rounds, firstFactor = null) {
  const receivedAnswers = [];
  let isFirstFactorDone = firstFactor === null;

  async function runRounds(context) {
    const answers = [];
    for (const round of rounds) {
      const prompts = Object.keys(round).map((prompt) => ({ prompt, echo: false }));
      answers.push(await new Promise((resolve) => context.prompt(prompts, resolve)));
    }
    receivedAnswers.push(...answers);
    const isCorrect = JSON.stringify(answers) === JSON.stringify(rounds.map(Object.values));
    return isCorrect ? context.accept() : context.reject([INTERACTIVE]);
  }

  function handleAuth(context) {
    if (isFirstFactorDone && context.method === INTERACTIVE) return runRounds(context);
    if (context.method !== firstFactor) return context.reject([firstFactor ?? INTERACTIVE]);
    if (context.method === "publickey" && !context.signature) return context.accept();

    isFirstFactorDone = true;
    context.reject([INTERACTIVE], true);
  }

  return { ...(await startSshServer({ password: PASSWORD, handleAuth })), receivedAnswers };
}

it("makes one failed login for a wrong password", async () => {
  const sshServer = await startSshServer({
    handleAuth: (context) => context.reject(["password", INTERACTIVE]),
  });

  await expect(connectToTestServer(sshServer)).rejects.toMatchObject({ code: "authFailed" });

  expect(sshServer.authAttempts).toEqual(["password"]);
});

it("sends no password to a server that allows only keys", async () => {
  const sshServer = await startSshServer({
    handleAuth: (context) => context.reject(["publickey"]),
  });

  await expect(connectToTestServer(sshServer)).rejects.toMatchObject({ code: "authMethodDenied" });

  expect(sshServer.authAttempts).toEqual([]);
});

it("answers a password round, a code round and an empty round", async () => {
  const sshServer = await startInteractiveServer([
    { "Password: ": PASSWORD },
    { "Code: ": CODE },
    {},
  ]);

  await connectToTestServer(sshServer, { answerChallenge: async () => [CODE] });

  expect(sshServer.receivedAnswers).toEqual([[PASSWORD], [CODE], []]);
});

it("asks only for the code when one round holds both prompts", async () => {
  const sshServer = await startInteractiveServer([{ "Code: ": CODE, "Password: ": PASSWORD }]);
  const answerChallenge = jest.fn().mockResolvedValue([CODE]);

  await connectToTestServer(sshServer, { answerChallenge });

  expect(answerChallenge.mock.calls).toMatchObject([[{ prompts: ["Code: "] }]]);
});

it.each(["Code: ", "One-time password (OATH) for `me': ", "OTP password: ", "New password: "])(
  "never sends the stored password for the prompt %j",
  async (prompt) => {
    const sshServer = await startInteractiveServer([{ [prompt]: CODE }]);

    await connectToTestServer(sshServer, { answerChallenge: async () => [CODE] });

    expect(sshServer.receivedAnswers).toEqual([[CODE]]);
  }
);

it("reports a wrong password over keyboard-interactive after one attempt", async () => {
  const sshServer = await startInteractiveServer([{ "Password: ": "another-password" }]);

  await expect(connectToTestServer(sshServer)).rejects.toMatchObject({ code: "authFailed" });

  expect(sshServer.authAttempts).toEqual([INTERACTIVE]);
});

it.each([
  ["password", { type: "password", password: PASSWORD }],
  ["publickey", { type: "key", privateKey: utils.generateKeyPairSync("ed25519").private }],
])("asks for a code after the first factor %s", async (firstFactor, credentials) => {
  const sshServer = await startInteractiveServer([{ "Code: ": CODE }], firstFactor);

  await connectToTestServer(sshServer, { credentials, answerChallenge: async () => [CODE] });

  expect(sshServer.receivedAnswers).toEqual([[CODE]]);
});

it("asks again after a wrong code", async () => {
  const sshServer = await startInteractiveServer([{ "Code: ": CODE }], "password");
  const answerChallenge = jest.fn().mockResolvedValueOnce(["000000"]).mockResolvedValue([CODE]);

  await connectToTestServer(sshServer, { answerChallenge });

  expect(answerChallenge.mock.calls).toMatchObject([[{ isRetry: false }], [{ isRetry: true }]]);
});

it("stops after three wrong codes without reporting authFailed", async () => {
  const sshServer = await startInteractiveServer([{ "Code: ": CODE }], "password");

  const connection = connectToTestServer(sshServer, { answerChallenge: async () => ["000000"] });

  await expect(connection).rejects.toMatchObject({ code: "codeRejected" });
});

it("reports an unanswered challenge as signInRequired", async () => {
  const sshServer = await startInteractiveServer([{ "Code: ": CODE }], "password");

  await expect(connectToTestServer(sshServer)).rejects.toMatchObject({ code: "signInRequired" });
});
