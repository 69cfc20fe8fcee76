import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { buildServer } from "~/test/test-services";
import { flushUpdates, pressControl, renderApp } from "./render-app";

/** Renders the Files tab. Each value of `entries` is a file's text, or the arguments of `addEntry`. */
export async function renderFiles(entries = {}, options = {}) {
  const adapters = createTestAdapters();
  const { fileSystem } = adapters.sshClient;
  for (const [path, entry] of Object.entries(entries)) fileSystem.addEntry(path, ...[entry].flat());

  const app = await renderApp({
    initialUrl: "/files",
    adapters,
    servers: [buildServer()],
    ...options,
  });
  return { ...app, fileSystem, localFiles: adapters.localFiles };
}

export async function pressEntry(name: string, eventName = "press") {
  fireEvent(screen.getAllByText(name)[0], eventName);
  await flushUpdates();
}

export async function pressMenuItem(menuName: string, itemName: string) {
  await pressControl(menuName);
  await pressControl(itemName);
}

/** Acts as the editor page in the newest fake WebView, and reports that it has loaded. */
export async function loadEditorPage(adapters) {
  const page = adapters.webViewPages.at(-1);
  const getLastMessage = (type: string) =>
    page.receivedMessages
      .map((json) => JSON.parse(json))
      .findLast((message) => message.type === type);

  async function sendEvent(event: object) {
    act(() => page.sendMessage(JSON.stringify(event)));
    await flushUpdates();
  }

  await sendEvent({ type: "ready" });
  return {
    getLastMessage,
    prependText: (insert: string) =>
      sendEvent({
        type: "change",
        revision: getLastMessage("load").revision,
        changes: [{ from: 0, to: 0, insert }],
      }),
  };
}
