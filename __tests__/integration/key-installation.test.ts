import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { startDropbearServer } from "~/test/servers/dropbear-server";
import { startOpenSshServer } from "~/test/servers/openssh-server";
import { createServicesForLogin, pollServer } from "~/test/test-services";

async function prepareInstallation(sshd, keyName = "phone") {
  const { services, server } = await createServicesForLogin(sshd);
  const key = await services.keyActions.generateKey(keyName);
  const directoryPath = `${sshd.homeDirectory}/.ssh`;
  const filePath = `${directoryPath}/authorized_keys`;

  return {
    services,
    server,
    key,
    directoryPath,
    filePath,
    installKey: () => services.keyLoginActions.installKey(server.id, key),
    readAuthorizedKeys: () => readFileSync(filePath, "utf8"),
    writeAuthorizedKeys(content) {
      mkdirSync(directoryPath);
      writeFileSync(filePath, content);
      execFileSync("chown", ["-R", String(sshd.userId), directoryPath]);
    },
  };
}

it.each([
  ["OpenSSH", startOpenSshServer],
  ["OpenSSH with tcsh", () => startOpenSshServer({ loginShell: "/usr/bin/tcsh" })],
  ["Dropbear with BusyBox", startDropbearServer],
])("switches a server with %s from its password to the key", async (_name, startServer) => {
  const { services, server, key, installKey } = await prepareInstallation(await startServer());

  await installKey();
  await services.keyLoginActions.switchServerToKey(server.id, key.id);

  services.connectionPool.disconnectServer(server.id);
  expect((await pollServer(services, server)).error).toBeNull();
});

it("creates the directory with mode 700 and the file with mode 600", async () => {
  const setup = await prepareInstallation(await startOpenSshServer());

  await setup.installKey();

  const modes = [setup.directoryPath, setup.filePath].map((path) => statSync(path).mode & 0o777);
  expect(modes).toEqual([0o700, 0o600]);
});

it("appends once, after a last line without a newline", async () => {
  const setup = await prepareInstallation(await startOpenSshServer());
  setup.writeAuthorizedKeys("ssh-rsa AAAA laptop");

  await setup.installKey();
  await setup.installKey();

  expect(setup.readAuthorizedKeys()).toBe(`ssh-rsa AAAA laptop\n${setup.key.publicKey} phone\n`);
});

it("appends a key that the file holds only in a comment", async () => {
  const setup = await prepareInstallation(await startOpenSshServer());
  const { publicKey } = setup.key;
  setup.writeAuthorizedKeys(`# ${publicKey}\n`);

  await setup.installKey();

  expect(setup.readAuthorizedKeys()).toBe(`# ${publicKey}\n${publicKey} phone\n`);
});

it("writes the key's name as text on one line", async () => {
  const setup = await prepareInstallation(await startOpenSshServer(), "it's $(id)\n书 \\n %s");

  await setup.installKey();

  expect(setup.readAuthorizedKeys()).toBe(`${setup.key.publicKey} it's $(id) 书 \\n %s\n`);
});

it("reports a server that accepts no keys", async () => {
  const sshd = await startOpenSshServer({ configLines: ["PubkeyAuthentication no"] });
  const { installKey } = await prepareInstallation(sshd);

  await expect(installKey()).rejects.toMatchObject({ code: "keyNotAccepted" });
});

it("reports a directory that the account cannot write", async () => {
  const { installKey, directoryPath } = await prepareInstallation(await startOpenSshServer());
  mkdirSync(directoryPath);

  await expect(installKey()).rejects.toMatchObject({ code: "keyInstallFailed" });
});
