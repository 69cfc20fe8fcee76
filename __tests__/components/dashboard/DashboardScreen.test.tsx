import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { POLL_SCRIPT_PATTERN } from "~/test/fakes/fake-ssh-client";
import { buildDfOutput, buildPollOutput } from "~/test/fixtures/poll-output";
import {
  advanceTime,
  fillField,
  PHONE_WINDOW,
  pressBackButton,
  pressControl,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
} from "~/test/jest/render-app";
import { buildServer, createTestServices, pollServer, TEST_SECRET } from "~/test/test-services";

async function renderDashboard(options) {
  const app = await renderApp({ servers: [buildServer()], ...options });
  await advanceTime(1000);
  return app;
}

function buildServers(count) {
  return Array.from({ length: count }, (_, index) => buildServer({ name: `node-${index}` }));
}

function createAdaptersWithPollOutput(overrides) {
  const adapters = createTestAdapters();
  adapters.sshClient.addResponse(POLL_SCRIPT_PATTERN, { stdout: buildPollOutput(1, overrides) });
  return adapters;
}

describe("cards", () => {
  it("prompts for the first server", async () => {
    await renderApp();

    expect(screen.getByText("Add your first server")).toBeOnTheScreen();
  });

  it("shows the metrics of an online server", async () => {
    await renderDashboard();

    expect(screen.getByRole("button", { name: /web-01/ })).toHaveTextContent(
      /CPU25%RAM50%Disk40%2.0 kB\/s1.0 kB\/sLoad1.32/
    );
  });

  it("names a fuller disk in place of the root disk", async () => {
    const disks = buildDfOutput([
      "/dev/vda1 1000 400 600 40% /",
      "/dev/vdb1 1000 800 200 80% /data",
    ]);

    await renderDashboard({ adapters: createAdaptersWithPollOutput({ disks }) });

    expect(screen.getByText("/data is 80% full")).toBeOnTheScreen();
  });

  it.each([
    ["refused", "Connection refused", "Try again"],
    ["timeout", "Timed out", "Try again"],
    ["authFailed", "Sign-in failed", "Edit server"],
    ["signInRequired", "Code needed", "Tap to sign in"],
    ["hostKeyMismatch", "Host key changed", "Review key"],
    ["hostKeyUntrusted", "Not trusted yet", "Verify"],
    ["credentialsMissing", "Credentials missing", "Sign in"],
  ])("gives the reason and the remedy for %s", async (errorCode, reason, remedy) => {
    const adapters = createTestAdapters();
    adapters.sshClient.connectFailures.set("web-01.localhost", errorCode);

    await renderDashboard({ adapters });

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: remedy })).toBeOnTheScreen();
  });

  it("says that a host without /proc has no metrics", async () => {
    await renderDashboard({ adapters: createAdaptersWithPollOutput({ cpu: "", memory: "" }) });

    expect(screen.getByText("Metrics unavailable")).toBeOnTheScreen();
  });

  it("shows last-known metrics after a restart, before the server answers", async () => {
    const adapters = createTestAdapters();
    const previousRun = createTestServices(adapters);
    const server = buildServer();
    await previousRun.serverActions.saveServer(server, TEST_SECRET);
    await pollServer(previousRun, server);
    adapters.sshClient.connectFailures.set(server.host, "stalled");

    await renderApp({ adapters });

    expect(screen.getByRole("button", { name: /web-01/ })).toHaveTextContent(/ConnectingCPU25%/);
  });

  it("opens a menu on a long press", async () => {
    await renderDashboard();

    fireEvent(screen.getByRole("button", { name: /web-01/ }), "longPress");
    await pressControl("Duplicate");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("web-01 copy");
  });
});

describe("without a network", () => {
  it("shows a banner above the last-known metrics", async () => {
    const { adapters } = await renderDashboard();

    await act(async () => adapters.networkMonitor.emitChange(false));

    expect(screen.getByText("No network connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /web-01/ })).toHaveTextContent(/No networkCPU25%/);
  });
});

describe("a long list", () => {
  it("connects only to the servers on screen", async () => {
    const { sshClient } = await renderDashboard({ servers: buildServers(200) });

    expect(sshClient.connectAttempts).toHaveLength(6);
  });

  it("checks every server on a tap on the unchecked count", async () => {
    await renderDashboard({ servers: buildServers(20) });

    await pressControl("14 not checked");
    await advanceTime(2000);

    expect(screen.getByText("20 of 20 online")).toBeOnTheScreen();
  });
});

describe("filters", () => {
  const servers = [buildServer({ name: "db", tags: ["production"] }), buildServer({ name: "pi" })];

  it("filters by tag", async () => {
    await renderDashboard({ servers });

    await pressControl("production", "radio");

    expect(screen.getAllByText(/^(db|pi)$/).map(({ props }) => props.children)).toEqual(["db"]);
  });

  it("says when a search matches nothing", async () => {
    await renderDashboard({ servers });

    await pressControl("Search");
    await fillField("Search servers", "mail");

    expect(screen.getByText("No matches")).toBeOnTheScreen();
  });

  it("closes the search on Android's back button", async () => {
    await renderDashboard({ servers });
    await pressControl("Search");

    await pressBackButton();

    expect(screen.queryByLabelText("Search servers")).toBeNull();
  });
});

describe("on a tablet", () => {
  it("keeps the selection through split view", async () => {
    await renderDashboard({ servers: buildServers(2), window: TABLET_WINDOW });
    await pressControl(/node-1/);

    await resizeWindow(PHONE_WINDOW);
    await resizeWindow(TABLET_WINDOW);

    expect(screen.getByRole("heading", { name: "node-1" })).toBeOnTheScreen();
  });
});

it("reports stored data that cannot be read", async () => {
  const adapters = createTestAdapters();
  adapters.keyValueStore.setItem("servers", "{corrupt");

  await renderApp({ adapters });

  expect(screen.getByText("Some saved data cannot be read")).toBeOnTheScreen();
});
