import { act } from "@testing-library/react-native";
import { buildServer } from "~/test/test-services";
import { flushUpdates, pressControl, renderApp } from "./render-app";

/** Acts as the terminal page in the newest fake WebView, and reports that it has loaded. */
export async function loadFakePage(adapters) {
  const page = adapters.webViewPages.at(-1);
  const getMessages = (type: string) =>
    page.receivedMessages
      .map((json) => JSON.parse(json))
      .filter((message) => message.type === type);

  async function sendEvent(event: object, viewId = getMessages("reset").at(-1)?.viewId ?? 0) {
    act(() => page.sendMessage(JSON.stringify({ viewId, event })));
    await flushUpdates();
  }

  await sendEvent({ type: "ready" });
  return { getMessages, sendEvent, clearMessages: () => page.receivedMessages.splice(0) };
}

/** Renders the Terminal tab with an open session on the server web-01. */
export async function renderTerminal(options = {}) {
  const server = buildServer();
  const app = await renderApp({ initialUrl: "/terminal", servers: [server], ...options });
  await pressControl(/web-01/);
  const page = await loadFakePage(app.adapters);
  return { ...app, server, page, channel: app.sshClient.shellChannels[0] };
}
