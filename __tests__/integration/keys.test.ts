import { execFileSync } from "node:child_process";
import { generateKeyPairSync } from "node:crypto";
import { writeFileSync } from "node:fs";
import { generateEd25519Key } from "~/lib/keys/openssh-format";
import { TEST_PASSPHRASE } from "~/test/fixtures/private-keys";
import { buildPuttyKey } from "~/test/fixtures/putty-key";
import { createNodeKeyParser } from "~/test/node-key-parser";
import { answerSecretPrompts } from "~/test/prompts";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { generateKeyPair } from "~/test/servers/ssh-keygen";
import { createTemporaryDirectory } from "~/test/temporary-directory";
import {
  addSshServer,
  createLoopbackAdapters,
  createTestServices,
  pollServer,
} from "~/test/test-services";

async function importAndLogIn(keyText) {
  const services = createTestServices(createLoopbackAdapters());
  answerSecretPrompts(services, [TEST_PASSPHRASE]);
  const key = await services.keyActions.importKey(keyText, "test");
  const sshd = await startOpenSshServer({
    authorizedKeys: [key.publicKey],
    configLines: ["PasswordAuthentication no"],
  });
  const server = await addSshServer(services, sshd, { authType: "key", keyId: key.id });

  return { fingerprint: key.fingerprint, status: (await pollServer(services, server)).status };
}

describe.each(["", TEST_PASSPHRASE])("with the passphrase %j", (passphrase) => {
  it.each([
    "-t ed25519",
    "-t ecdsa -b 521 -Z aes256-gcm@openssh.com",
    "-t rsa -b 2048 -Z aes256-cbc",
    "-t rsa -b 2048 -m PEM",
    "-t ecdsa -m PEM",
    "-t rsa -b 2048 -m PKCS8",
    "-t ecdsa -b 384 -m PKCS8",
  ])("a key from ssh-keygen %s has its fingerprint and logs in", async (options) => {
    const keyPair = generateKeyPair([...options.split(" "), "-a", "2", "-N", passphrase]);

    expect(await importAndLogIn(keyPair.privateKey)).toEqual({
      fingerprint: keyPair.fingerprint,
      status: "online",
    });
  });
});

it.each([
  ["a generated key", generateEd25519Key],
  [
    "an Ed25519 key in PKCS#8",
    () => generateKeyPairSync("ed25519").privateKey.export({ format: "pem", type: "pkcs8" }),
  ],
  [
    "a PuTTY RSA key",
    () => buildPuttyKey(generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey),
  ],
])("%s logs in", async (_name, generateKeyText) => {
  expect((await importAndLogIn(generateKeyText())).status).toBe("online");
});

it("a generated key gives ssh-keygen -y the public key that the app shows", async () => {
  const keyText = generateEd25519Key();
  const keyPath = `${createTemporaryDirectory()}/key`;
  writeFileSync(keyPath, keyText, { mode: 0o600 });

  const publicKey = execFileSync("ssh-keygen", ["-y", "-f", keyPath]).toString().trim();

  expect(await createNodeKeyParser().parsePrivateKey(keyText)).toMatchObject({ publicKey });
});
