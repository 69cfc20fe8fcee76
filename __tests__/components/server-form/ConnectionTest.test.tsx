import { screen } from "@testing-library/react-native";
import { FAKE_HOST_KEY } from "~/test/fakes/fake-ssh-client";
import { fillField, pressControl, renderApp } from "~/test/jest/render-app";
import { buildServer } from "~/test/test-services";

async function renderFilledForm() {
  const app = await renderApp({ initialUrl: "/servers/new" });
  await fillField("Host", "deploy@api.localhost");
  await fillField("Password", "secret");
  return app;
}

async function testAndTrustServer() {
  const { services } = await renderFilledForm();
  await pressControl("Test connection");
  await pressControl("Trust and connect");
  return services.serverStore;
}

it.each([
  ["hostNotFound", "Host name not found"],
  ["refused", "Connection refused"],
  ["timeout", "Timed out"],
  ["noRouteToHost", "No route to the server"],
  ["notSsh", "Not an SSH server"],
  ["noCommonAlgorithm", "No common algorithm"],
  ["authFailed", "Sign-in failed"],
  ["authMethodDenied", "Sign-in method not allowed"],
])("explains %s", async (errorCode, expectedTitle) => {
  const { sshClient } = await renderFilledForm();
  sshClient.connectFailures.set("api.localhost", errorCode);

  await pressControl("Test connection");

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it("succeeds without saving the server", async () => {
  const serverStore = await testAndTrustServer();

  expect(screen.getByText("Connection works")).toBeOnTheScreen();
  expect(serverStore.getState().servers).toEqual([]);
});

it("hides its result once the login changes", async () => {
  await testAndTrustServer();

  await fillField("Username", "root");

  expect(screen.queryByText("Connection works")).toBeNull();
});

it.each([
  ["22", FAKE_HOST_KEY.fingerprint],
  ["2222", null],
])("after a test of port 22, saves port %s with the host key %s", async (port, expected) => {
  const serverStore = await testAndTrustServer();
  await fillField("Port", port);

  await pressControl("Save");

  expect(serverStore.getState().servers[0].hostKeyFingerprint).toBe(expected);
});

it("stops when the host key is not trusted", async () => {
  await renderFilledForm();
  await pressControl("Test connection");

  await pressControl("Cancel");

  expect(screen.getByText("Not trusted yet")).toBeOnTheScreen();
});

it("warns of a changed host key", async () => {
  const server = buildServer({ id: "web", hostKeyFingerprint: "SHA256:previous" });
  await renderApp({ initialUrl: "/servers/web/edit", servers: [server] });

  await pressControl("Test connection");

  expect(screen.getByText("The host key has changed")).toBeOnTheScreen();
});
