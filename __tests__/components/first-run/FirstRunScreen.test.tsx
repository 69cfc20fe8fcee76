import { screen } from "@testing-library/react-native";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { enterPin } from "~/test/jest/lock-actions";
import { pressControl, renderApp } from "~/test/jest/render-app";

async function choosePin(pin) {
  const app = await renderApp({ isSetupComplete: false });
  await pressControl("Continue");
  await pressControl(/^PIN/);
  await enterPin(pin);
  await pressControl("Continue");
  return app;
}

it("acceptance 1: ends on the empty Dashboard", async () => {
  await renderApp({ isSetupComplete: false });

  await pressControl("Continue");
  await pressControl("Continue without a lock");

  expect(screen.getByText("Add your first server")).toBeOnTheScreen();
});

it.each([
  ["zh-TW", "繁體中文"],
  ["zh-HK", "繁體中文"],
  ["pt-BR", "English"],
])("preselects the language of a %s device", async (languageTag, expected) => {
  const adapters = { ...createTestAdapters(), getLanguageTags: () => [languageTag] };

  await renderApp({ adapters, isSetupComplete: false });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("sets a PIN that is entered twice", async () => {
  const { services } = await choosePin("13572468");

  await enterPin("13572468");

  expect(services.lockStore.getState().settings.pin).toMatchObject({ length: 8 });
});

it("starts again when the second PIN differs", async () => {
  await choosePin("1357");

  await enterPin("1358");

  expect(screen.getByText("The PINs did not match. Start again.")).toBeOnTheScreen();
});

it("does not continue with three digits", async () => {
  await choosePin("135");

  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("reports corrupt settings in place of the first run", async () => {
  const adapters = createTestAdapters();
  adapters.keyValueStore.setItem("settings", "{");

  await renderApp({ adapters, isSetupComplete: false });

  expect(screen.getByText("Some saved data cannot be read")).toBeOnTheScreen();
});
