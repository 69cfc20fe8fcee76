import { screen } from "@testing-library/react-native";
import { generateEd25519Key } from "~/lib/keys/openssh-format";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { fillField, pressControl, renderApp } from "~/test/jest/render-app";
import { buildServer, createTestServices } from "~/test/test-services";

/** The fingerprint comes from Node's thread pool, which fake timers do not advance. */
function findKeyDetail(name) {
  return screen.findByRole("heading", { name }, { timeout: 600_000 });
}

async function openSavedKey(getServers = () => []) {
  const adapters = createTestAdapters();
  const key = await createTestServices(adapters).keyActions.generateKey("Phone key");
  const app = await renderApp({ adapters, initialUrl: "/keys", servers: getServers(key) });
  await pressControl(/^Phone key/);
  return { ...app, key };
}

describe("adding a key", () => {
  it("generates an Ed25519 key", async () => {
    await renderApp({ initialUrl: "/keys" });
    await pressControl("Generate a new key");
    await fillField("Key name", "Tablet");

    await pressControl("Generate");

    await findKeyDetail("Tablet");
    expect(screen.getByText(/^ssh-ed25519 AAAA\S+ Tablet$/)).toBeOnTheScreen();
  });

  it("imports a file under the file's name", async () => {
    const { adapters } = await renderApp({ initialUrl: "/keys" });
    adapters.localFiles.queuePickedFile("id_ed25519", generateEd25519Key());
    await pressControl("Import a key");

    await pressControl("Choose a file");

    expect(await findKeyDetail("id_ed25519")).toBeOnTheScreen();
  });

  it("explains a pasted public key", async () => {
    await renderApp({ initialUrl: "/keys" });
    await pressControl("Import a key");
    await fillField("Or paste the private key", "ssh-ed25519 AAAAC3Nza me@laptop");

    await pressControl("Import");

    expect(screen.getByText("This is a public key")).toBeOnTheScreen();
  });
});

describe("a saved key", () => {
  it("is renamed", async () => {
    await openSavedKey();
    await pressControl("Rename key");
    await fillField("Key name", "Work");

    await pressControl("Save");

    expect(screen.getByRole("heading", { name: "Work" })).toBeOnTheScreen();
  });

  it("shares its public key", async () => {
    const { adapters, key } = await openSavedKey();

    await pressControl("Share public key");

    expect(String(adapters.localFiles.sharedFiles[0].content)).toBe(`${key.publicKey} Phone key\n`);
  });

  it("is deleted after a confirmation", async () => {
    await openSavedKey();

    await pressControl("Delete key");
    await pressControl("Delete");

    expect(screen.getByText("No keys yet")).toBeOnTheScreen();
  });

  it("names the servers that block its deletion", async () => {
    await openSavedKey((key) => [buildServer({ authType: "key", keyId: key.id })]);

    await pressControl("Delete key");

    expect(screen.getByText("First change the sign-in of: web-01.")).toBeOnTheScreen();
  });
});

describe("installing a key", () => {
  async function chooseServer() {
    const app = await openSavedKey(() => [buildServer({ id: "web" })]);
    await pressControl("Install on a server");
    await pressControl(/web-01/);
    return app;
  }

  it("switches the server and forgets its password", async () => {
    const { adapters, key, services } = await chooseServer();
    await pressControl("Install key");

    await pressControl("Switch to this key");

    expect(services.serverStore.getState().getServer("web").keyId).toBe(key.id);
    expect(adapters.secureStore.items.has("server.web")).toBe(false);
  });

  it("keeps the password when the offer is declined", async () => {
    const { services } = await chooseServer();
    await pressControl("Install key");

    await pressControl("Not now");

    expect(services.serverStore.getState().getServer("web").authType).toBe("password");
  });

  it("offers no switch when the script fails", async () => {
    const { sshClient } = await chooseServer();
    sshClient.addResponse(/authorized_keys/, { stderr: "Read-only file system", exitCode: 1 });

    await pressControl("Install key");

    expect(screen.getByText("The key could not be added")).toBeOnTheScreen();
    expect(screen.queryByText("Switch to this key")).toBeNull();
  });
});
