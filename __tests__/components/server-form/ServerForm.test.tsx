import { screen } from "@testing-library/react-native";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { FAKE_HOST_KEY } from "~/test/fakes/fake-ssh-client";
import { fillField, pressControl, renderApp } from "~/test/jest/render-app";
import { buildServer, createTestServices } from "~/test/test-services";

async function renderNewForm() {
  const app = await renderApp({ initialUrl: "/servers/new" });
  await fillField("Host", "ssh -p 2222 deploy@api.localhost");
  return app;
}

async function renderEditForm({ otherServers = [], adapters } = {}) {
  const servers = [buildServer({ id: "web" }), ...otherServers];
  const { services } = await renderApp({ initialUrl: "/servers/web/edit", servers, adapters });
  return () => services.serverStore.getState().serversById.get("web");
}

describe("a new server", () => {
  it("takes its host, port and username from a pasted ssh command", async () => {
    const { services } = await renderNewForm();

    await pressControl("Save");

    expect(services.serverStore.getState().servers).toMatchObject([
      { host: "api.localhost", port: 2222, username: "deploy" },
    ]);
  });

  it("acceptance 3: shows an error for port 70000 and saves nothing", async () => {
    const { adapters, services } = await renderNewForm();
    await fillField("Password", "secret");
    await fillField("Port", "70000");

    await pressControl("Save");

    expect(screen.getByText("Enter a port from 1 to 65535.")).toBeOnTheScreen();
    expect(services.serverStore.getState().servers).toEqual([]);
    expect(adapters.secureStore.items.size).toBe(0);
  });

  it("needs a key for key sign-in", async () => {
    await renderNewForm();
    await pressControl("SSH key", "tab");

    await pressControl("Save");

    expect(screen.getByText("Choose a key.")).toBeOnTheScreen();
  });

  it.each([
    ["Keep editing", "New server"],
    ["Discard", "Dashboard"],
  ])("asks before it is left, and %s shows %s", async (answer, expectedHeading) => {
    await renderNewForm();

    await pressControl("Back");
    await pressControl(answer);

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe("a saved server", () => {
  it.each([
    ["Host", "other.localhost", null],
    ["Port", "2222", null],
    ["Name", "renamed", FAKE_HOST_KEY.fingerprint],
  ])("after %s changes to %s, trusts the host key %s", async (label, text, expected) => {
    const getServer = await renderEditForm();
    await fillField(label, text);

    await pressControl("Save");

    expect(getServer().hostKeyFingerprint).toBe(expected);
  });

  it("switches to a saved key", async () => {
    const adapters = createTestAdapters();
    const key = await createTestServices(adapters).keyActions.generateKey("Phone key");
    const getServer = await renderEditForm({ adapters });
    await pressControl("SSH key", "tab");
    await pressControl("Choose a key");
    await pressControl(/^Phone key/, "radio");

    await pressControl("Save");

    expect(getServer()).toMatchObject({ authType: "key", keyId: key.id });
  });

  it("takes the tmux preset as its startup command", async () => {
    const getServer = await renderEditForm();
    await pressControl(/^Startup command/);
    await pressControl("Keep my session (tmux)", "switch");
    await pressControl("Done");

    await pressControl("Save");

    expect(getServer().startupCommand).toBe("tmux new-session -A -s hostglass");
  });

  it("is deleted after a confirmation", async () => {
    await renderEditForm();

    await pressControl("Delete server");
    await pressControl("Delete");

    expect(screen.getByText("Add your first server")).toBeOnTheScreen();
  });
});

describe("tags", () => {
  async function openTagEditor() {
    const otherServers = [buildServer({ name: "db", tags: ["production"] })];
    const getServer = await renderEditForm({ otherServers });
    await pressControl(/^Tags/);
    return getServer;
  }

  it("takes a tag of another server", async () => {
    const getServer = await openTagEditor();
    await pressControl("production", "checkbox");
    await pressControl("Done");

    await pressControl("Save");

    expect(getServer().tags).toEqual(["production"]);
  });

  it("adds a typed tag on Done", async () => {
    const getServer = await openTagEditor();
    await fillField("New tag", " staging ");
    await pressControl("Done");

    await pressControl("Save");

    expect(getServer().tags).toEqual(["staging"]);
  });
});

describe("jump host", () => {
  const otherServers = [
    buildServer({ id: "bastion", name: "bastion", host: "bastion.localhost" }),
    buildServer({ name: "db", host: "db.localhost", jumpServerId: "web" }),
  ];

  it("is saved", async () => {
    const getServer = await renderEditForm({ otherServers });
    await pressControl(/^Jump host/);
    await pressControl(/bastion/, "radio");

    await pressControl("Save");

    expect(getServer().jumpServerId).toBe("bastion");
  });

  it("cannot be the server itself or a server behind it", async () => {
    await renderEditForm({ otherServers });

    await pressControl(/^Jump host/);

    expect(screen.queryByRole("radio", { name: /web-01|db/ })).toBeNull();
  });

  it("cannot be deleted, and names the servers behind it", async () => {
    await renderEditForm({ otherServers });

    await pressControl("Delete server");

    expect(screen.getByText("First change or delete the servers behind it: db.")).toBeOnTheScreen();
  });
});
