import { readFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { advanceTime, fillField, pressControl, renderApp } from "~/test/jest/render-app";
import { createTestServices } from "~/test/test-services";

const SERVER_LIST = readFileSync("test/fixtures/server-list-v1.json", "utf8");

async function previewFile(content, adapters = createTestAdapters()) {
  const app = await renderApp({ adapters });
  adapters.localFiles.queuePickedFile("servers", content);
  await pressControl("Import a server list");
  await pressControl("Choose a file");
  return app;
}

it("saves nothing during the preview", async () => {
  const { services } = await previewFile(SERVER_LIST);

  expect(screen.getByText("via bastion")).toBeOnTheScreen();
  expect(services.serverStore.getState().servers).toEqual([]);
});

it.each([
  ["Enter a port from 1 to 65535.", "Host a\nUser me\nPort 70000"],
  ["Same host, port and username as a.", "Host a b\nHostName c\nUser me"],
  ["ForwardAgent", "Host a\nUser me\nForwardAgent yes"],
  ["This file is too large", SERVER_LIST.padEnd(5 * 1024 * 1024 + 1)],
])("reports: %s", async (expectedText, content) => {
  await previewFile(content);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("takes a username for hosts without one", async () => {
  await previewFile("Host nas");

  await pressControl("Username for hosts without one");
  await fillField("Username", "admin");
  await pressControl("Done");

  expect(screen.getByText("admin@nas")).toBeOnTheScreen();
});

it("shows imported servers as missing credentials, and contacts none", async () => {
  const { sshClient } = await previewFile(SERVER_LIST);

  await pressControl("Import 2 servers");
  await pressControl("Not now");
  await advanceTime(10_000);

  expect(screen.getAllByText("Credentials missing")).toHaveLength(2);
  expect(sshClient.connectAttempts).toEqual([]);
});

it("assigns one key to the selected servers only", async () => {
  const adapters = createTestAdapters();
  const key = await createTestServices(adapters).keyActions.generateKey("Phone key");
  const { services } = await previewFile(SERVER_LIST, adapters);
  await pressControl("Import 2 servers");
  await pressControl("Choose a key");
  await pressControl(/^Phone key/, "radio");
  await pressControl(/db-replica/, "checkbox");

  await pressControl("Use key for 1 server");

  expect(services.serverStore.getState().servers.map(({ keyId }) => keyId)).toEqual([null, key.id]);
});
