import { once } from "node:events";
import { WebSocket } from "ws";
import { startBridge } from "~/dev/bridge/bridge-server";
import { openLoopbackSocket } from "~/test/servers/sockets";

const PREVIEW_ORIGIN = "http://localhost:8082";
const OTHER_ORIGIN = "http://localhost:9999";

async function startTestBridge() {
  const port = await startBridge({
    port: 0,
    previewOrigin: PREVIEW_ORIGIN,
    demoLogins: [],
    openSocket: openLoopbackSocket,
  });
  const requestSession = (origin) => fetch(`http://127.0.0.1:${port}/`, { headers: { origin } });
  const { token } = await (await requestSession(PREVIEW_ORIGIN)).json();
  const openWebSocket = (origin, path) =>
    once(new WebSocket(`ws://127.0.0.1:${port}/${path}`, { origin }), "open");
  return { token, requestSession, openWebSocket };
}

it("gives its token to no other origin", async () => {
  const { requestSession } = await startTestBridge();

  expect((await requestSession(OTHER_ORIGIN)).status).toBe(403);
});

it("accepts the preview with the token", async () => {
  const { token, openWebSocket } = await startTestBridge();

  await expect(openWebSocket(PREVIEW_ORIGIN, token)).resolves.toHaveLength(0);
});

it("refuses a wrong token", async () => {
  const { openWebSocket } = await startTestBridge();

  await expect(openWebSocket(PREVIEW_ORIGIN, "wrong")).rejects.toThrow("401");
});

it("refuses another origin that has the token", async () => {
  const { token, openWebSocket } = await startTestBridge();

  await expect(openWebSocket(OTHER_ORIGIN, token)).rejects.toThrow("401");
});
