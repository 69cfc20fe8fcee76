import { screen } from "@testing-library/react-native";
import LICENSES from "~/assets/licenses.json";
import { dependencies, version } from "~/package.json";
import { enterPin } from "~/test/jest/lock-actions";
import { fillField, pressControl, renderApp } from "~/test/jest/render-app";
import { buildServer } from "~/test/test-services";

function renderSettings() {
  return renderApp({ initialUrl: "/settings", servers: [buildServer()] });
}

async function choosePinTwice(pin) {
  await enterPin(pin);
  await pressControl("Continue");
  await enterPin(pin);
}

async function openPinAction(action) {
  const { services } = await renderSettings();
  await pressControl(/^PIN/);
  await choosePinTwice("2468");
  await pressControl(/^PIN/);
  await pressControl(action);
  return services.lockStore;
}

it("acceptance 12: changes the tab labels to German without a restart", async () => {
  await renderSettings();

  await pressControl(/^Language/);
  await pressControl("Deutsch", "radio");

  expect(screen.getByRole("tab", { name: "Übersicht" })).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Einstellungen" })).toBeOnTheScreen();
});

it("saves the default poll interval", async () => {
  const { services } = await renderSettings();

  await pressControl(/^Refresh every/);
  await fillField("Seconds", "30");
  await pressControl("Done");

  expect(services.settingsStore.getState().settings.defaultPollSec).toBe(30);
});

it("saves the terminal font size", async () => {
  const { services } = await renderSettings();

  await pressControl(/^Terminal font size/);
  await pressControl("Larger text");

  expect(services.settingsStore.getState().settings.fontSize).toBe(14);
});

describe("PIN", () => {
  it.each(["Change PIN", "Remove PIN"])("refuses %s for a wrong current PIN", async (action) => {
    await openPinAction(action);

    await enterPin("1111");

    expect(screen.getByText("Wrong PIN. 4 attempts left.")).toBeOnTheScreen();
  });

  it("is changed after the current one", async () => {
    const lockStore = await openPinAction("Change PIN");

    await enterPin("2468");
    await choosePinTwice("135790");

    expect(lockStore.getState().settings.pin).toMatchObject({ length: 6 });
  });

  it("is removed after the current one", async () => {
    const lockStore = await openPinAction("Remove PIN");

    await enterPin("2468");

    expect(lockStore.getState().settings.pin).toBeNull();
  });
});

it("shares the server list as a JSON file", async () => {
  const { adapters } = await renderSettings();

  await pressControl("Export servers");
  await pressControl("Export 1 server");

  const [{ name, content }] = adapters.localFiles.sharedFiles;
  expect(name).toBe("hostglass-servers.json");
  expect(JSON.parse(content).servers).toMatchObject([{ name: "web-01" }]);
});

it("returns to the first run and then the empty Dashboard after erasing all data", async () => {
  await renderSettings();

  await pressControl("Erase all data");
  await pressControl("Erase all data");
  await pressControl("Continue");
  await pressControl("Continue without a lock");

  expect(screen.getByText("Add your first server")).toBeOnTheScreen();
});

describe("About", () => {
  it("shows the version", async () => {
    await renderSettings();

    await pressControl("About Hostglass");

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it("shows the text of a licence", async () => {
    await renderApp({ initialUrl: "/licenses" });

    await pressControl(/^JetBrains Mono/);

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  });

  it("lists each dependency (npm run build:licenses)", () => {
    const listedNames = LICENSES.map(({ name }) => name);

    expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
  });
});
