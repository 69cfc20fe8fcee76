import { pressControl, renderApp } from "~/test/jest/render-app";
import { loadFakePage, renderTerminal } from "~/test/jest/render-terminal";
import { buildServer } from "~/test/test-services";

async function loadPageBelowSheet() {
  const { adapters } = await renderApp({ initialUrl: "/terminal", servers: [buildServer()] });
  await pressControl(/web-01/);
  await pressControl("New session");
  return loadFakePage(adapters);
}

it("releases the focus when a sheet opens", async () => {
  const { page } = await renderTerminal();
  page.clearMessages();

  await pressControl("New session");

  expect(page.getMessages("blur")).toHaveLength(1);
});

it("takes no focus from an open sheet", async () => {
  const page = await loadPageBelowSheet();

  expect(page.getMessages("focus")).toEqual([]);
});

it("takes the first focus once the sheet closes", async () => {
  const page = await loadPageBelowSheet();

  await pressControl("Close");

  expect(page.getMessages("focus")).toHaveLength(1);
});
