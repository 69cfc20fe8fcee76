import { act } from "@testing-library/react-native";
import { flushUpdates, renderApp } from "~/test/jest/render-app";

const PARAMETERS = { passphrase: "secret", salt: [1, 2], rounds: 16, keyLength: 2 };

async function startDerivation() {
  const { adapters, services } = await renderApp();
  const result = services.bcryptStore.getState().deriveBcryptKey(PARAMETERS);
  await flushUpdates();
  return { result, pages: adapters.webViewPages };
}

it("sends the parameters once the page is ready", async () => {
  const { pages } = await startDerivation();

  pages[0].sendMessage('{"type":"ready"}');

  expect(pages[0].receivedMessages).toEqual([JSON.stringify(PARAMETERS)]);
});

it("returns the page's result and unmounts the page", async () => {
  const { pages, result } = await startDerivation();

  await act(async () => pages[0].sendMessage('{"type":"result","key":[7,8]}'));

  expect(await result).toEqual([7, 8]);
  expect(pages).toEqual([]);
});
