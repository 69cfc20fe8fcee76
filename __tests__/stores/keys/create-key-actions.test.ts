import { serializeServerList } from "~/lib/server-import/server-list-file";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { generateEncryptedKey, TEST_PASSPHRASE } from "~/test/fixtures/private-keys";
import { answerSecretPrompts } from "~/test/prompts";
import { buildServer, createTestServices, pollServer, TEST_SECRET } from "~/test/test-services";

const { privateKey: KEY_TEXT } = generateEncryptedKey();

/** Imports an encrypted key for two servers, and restarts the app so that the key is locked. */
async function createServicesWithKey(passphrase = null) {
  const adapters = createTestAdapters();
  const firstRun = createTestServices(adapters);
  answerSecretPrompts(firstRun, [TEST_PASSPHRASE]);
  const key = await firstRun.keyActions.importKey(KEY_TEXT, "laptop");
  const servers = ["db", "web"].map((name) =>
    buildServer({ name, authType: "key", keyId: key.id })
  );
  for (const server of servers) {
    await firstRun.serverActions.saveServer(server, { password: null, passphrase });
  }
  firstRun.dispose();
  return { adapters, key, servers, services: createTestServices(adapters) };
}

describe("storage", () => {
  it("holds a key as it was imported", async () => {
    const { adapters, key } = await createServicesWithKey();

    expect(JSON.parse(adapters.secureStore.items.get(`key.${key.id}`)).data).toBe(KEY_TEXT);
  });

  it("lets no secret reach the key-value store or an export", async () => {
    const { adapters, key, servers, services } = await createServicesWithKey(TEST_PASSPHRASE);
    await services.serverActions.saveServer(buildServer(), TEST_SECRET);
    await services.appLock.setPin("24681357");
    await pollServer(services, servers[0]);
    const secrets = [
      TEST_SECRET.password,
      TEST_PASSPHRASE,
      "PRIVATE KEY",
      KEY_TEXT.split("\n").at(-4),
      services.keyring.getUnlockedKey(key.id).split("\n").at(-4),
      "24681357",
      services.lockStore.getState().settings.pin.hash,
    ];

    const exportText = serializeServerList(services.serverStore.getState().servers);

    const plainText = [...adapters.keyValueStore.items, exportText].join();
    expect(secrets.filter((secret) => plainText.includes(secret))).toEqual([]);
  });

  it("holds nothing when the passphrase prompt is cancelled", async () => {
    const services = createTestServices();
    answerSecretPrompts(services, []);

    await Promise.allSettled([services.keyActions.importKey(KEY_TEXT, "laptop")]);

    expect(services.adapters.secureStore.items.size).toBe(0);
  });

  it("names the saved key when the same key is imported again", async () => {
    const { services } = await createServicesWithKey();
    answerSecretPrompts(services, [TEST_PASSPHRASE]);

    await expect(services.keyActions.importKey(KEY_TEXT, "copy")).rejects.toMatchObject({
      code: "keyDuplicate",
      options: { values: { name: "laptop" } },
    });
  });

  it("refuses to delete a key that servers use", async () => {
    const { key, services } = await createServicesWithKey();

    await expect(services.keyActions.deleteKey(key.id)).rejects.toMatchObject({ code: "keyInUse" });
  });

  it("holds no secret of a deleted server or key", async () => {
    const { adapters, key, servers, services } = await createServicesWithKey(TEST_PASSPHRASE);

    for (const { id } of servers) await services.serverActions.deleteServer(id);
    await services.keyActions.deleteKey(key.id);

    expect([...adapters.secureStore.items.keys()]).toEqual(["index"]);
  });
});

describe("passphrase", () => {
  it("is taken from the server's secret", async () => {
    const { servers, services } = await createServicesWithKey(TEST_PASSPHRASE);

    expect((await pollServer(services, servers[0])).status).toBe("online");
  });

  it.each([null, "wrong"])("stops a poll when the saved one is %s", async (passphrase) => {
    const { servers, services } = await createServicesWithKey(passphrase);

    expect((await pollServer(services, servers[0])).error.code).toBe("credentialsMissing");
  });

  it("is asked once for all servers that share the key", async () => {
    const { servers, services } = await createServicesWithKey();
    const prompts = answerSecretPrompts(services, [TEST_PASSPHRASE]);

    const logins = servers.map(({ id }) => services.serverActions.connectServer(id));

    expect(await Promise.all(logins)).toEqual([true, true]);
    expect(prompts).toHaveLength(1);
  });

  it("unblocks the other servers that share the key", async () => {
    const { servers, services } = await createServicesWithKey();
    await pollServer(services, servers[1]);
    answerSecretPrompts(services, [TEST_PASSPHRASE]);

    await services.serverActions.connectServer(servers[0].id);

    expect(services.checkStore.getState().checks[servers[1].id]).toBeUndefined();
  });

  it("is checked when a form supplies it, even for an unlocked key", async () => {
    const { servers, services } = await createServicesWithKey(TEST_PASSPHRASE);
    await pollServer(services, servers[0]);
    const secret = { password: null, passphrase: "wrong" };

    const result = services.credentialSource.resolveDraftCredentials(servers[0], secret);

    await expect(result).rejects.toMatchObject({ code: "passphraseRejected" });
  });

  it("is asked again when it is wrong, without contacting the server", async () => {
    const { adapters, servers, services } = await createServicesWithKey();
    const prompts = answerSecretPrompts(services, ["wrong"]);

    await services.serverActions.connectServer(servers[0].id);

    expect(prompts.map(({ isRetry }) => isRetry)).toEqual([false, true]);
    expect(adapters.sshClient.connectAttempts).toEqual([]);
  });
});

describe("a restored backup", () => {
  it("asks for a missing password, and never tries an empty one", async () => {
    const services = createTestServices();
    await services.serverActions.saveServer(buildServer({ id: "web" }), TEST_SECRET);
    services.adapters.secureStore.items.clear();
    answerSecretPrompts(services, ["typed"]);

    await services.serverActions.connectServer("web");

    expect(services.adapters.sshClient.connectAttempts).toMatchObject([
      { credentials: { password: "typed" } },
    ]);
  });

  it("reports the missing private key", async () => {
    const { adapters, servers, services } = await createServicesWithKey();
    adapters.secureStore.items.clear();

    expect((await pollServer(services, servers[0])).error.code).toBe("privateKeyMissing");
  });

  it("works again once the key is imported", async () => {
    const { adapters, servers, services } = await createServicesWithKey();
    adapters.secureStore.items.clear();
    answerSecretPrompts(services, [TEST_PASSPHRASE]);

    await services.keyActions.importKey(KEY_TEXT, "");

    expect((await pollServer(services, servers[0])).status).toBe("online");
  });
});
