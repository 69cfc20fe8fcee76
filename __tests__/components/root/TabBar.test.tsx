import { screen } from "@testing-library/react-native";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import storedData from "~/test/fixtures/stored-data-v1.json";
import { pressControl, renderApp } from "~/test/jest/render-app";

const STORED_SETTINGS_TAB = JSON.stringify(storedData.keyValueStore.lastTab);

it("stores the selected tab", async () => {
  const { adapters } = await renderApp();

  await pressControl("Settings", "tab");

  expect(adapters.keyValueStore.getItem("lastTab")).toBe(STORED_SETTINGS_TAB);
});

it("opens the last tab at launch", async () => {
  const adapters = createTestAdapters();
  adapters.keyValueStore.setItem("lastTab", STORED_SETTINGS_TAB);

  await renderApp({ adapters });

  expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
});
