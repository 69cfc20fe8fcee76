import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { enterPin, setForeground } from "~/test/jest/lock-actions";
import {
  advanceTime,
  fillField,
  flushUpdates,
  pressBackButton,
  pressControl,
  renderApp,
} from "~/test/jest/render-app";
import { buildServer, createTestServices } from "~/test/test-services";

const PIN = "2468";

async function createLockedAdapters({ pin = PIN, usesBiometrics = false } = {}) {
  const adapters = createTestAdapters();
  const { appLock, dispose } = createTestServices(adapters);
  await appLock.setPin(pin);
  await appLock.setBiometrics(usesBiometrics);
  await appLock.setLockTimeout(0);
  dispose();
  adapters.biometrics.enrolledKind = "faceId";
  return adapters;
}

async function renderLockedApp(options) {
  return renderApp({
    adapters: await createLockedAdapters(),
    servers: [buildServer()],
    ...options,
  });
}

async function requestPassword({ promptStore }) {
  const request = { kind: "password", subjectName: "web-01", isRetry: false };
  act(() => void promptStore.getState().requestSecrets(request));
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

it("shows only the lock at launch", async () => {
  await renderLockedApp();

  expect(screen.getByRole("heading")).toHaveTextContent("Enter your PIN");
  expect(screen.queryByText("web-01")).toBeNull();
});

it("uses a window overlay on iOS only, to cover an open share sheet", async () => {
  await renderLockedApp();

  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(
    Platform.OS === "ios" ? 1 : 0
  );
});

it("contacts no server while it is locked", async () => {
  const { sshClient } = await renderLockedApp();

  await advanceTime(10_000);

  expect(sshClient.connectAttempts).toEqual([]);
});

it("hides the content from the app switcher", async () => {
  const { adapters } = await renderLockedApp();

  expect(adapters.screenPrivacy.isEnabled).toBe(true);
});

it("acceptance 11: starts a 30 s lockout after five wrong PINs", async () => {
  const { adapters } = await renderLockedApp();
  await enterPin(PIN);
  await setForeground(adapters, false);
  await setForeground(adapters, true);

  for (let attempt = 0; attempt < 5; attempt += 1) await enterPin("1111");

  expect(screen.getByText("Too many attempts. Try again in 0:30.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

it("shows the remaining attempts", async () => {
  await renderLockedApp();

  await enterPin("1111");

  expect(screen.getByText("Wrong PIN. 4 attempts left.")).toBeOnTheScreen();
});

it("returns to the same screen with its typed text", async () => {
  const { adapters } = await renderLockedApp({ initialUrl: "/servers/new" });
  await enterPin(PIN);
  await fillField("Name", "draft");
  await setForeground(adapters, false);
  await setForeground(adapters, true);

  await enterPin(PIN);

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("draft");
});

it("accepts no keyboard input below the lock", async () => {
  await renderLockedApp({ initialUrl: "/servers/new" });

  expect(screen.getByLabelText("Name", { includeHiddenElements: true })).toBeDisabled();
});

it("holds a prompt back until the unlock", async () => {
  const { services } = await renderLockedApp();

  await requestPassword(services);
  expect(screen.queryByText("Password for web-01")).toBeNull();

  await enterPin(PIN);
  expect(screen.getByText("Password for web-01")).toBeOnTheScreen();
});

it("keeps the back button from a sheet that opens below the lock", async () => {
  const { services } = await renderLockedApp();
  await requestPassword(services);
  const isHandled = await pressBackButton();

  expect(isHandled).toBe(true);
  expect(services.promptStore.getState().prompts).toHaveLength(1);
});

it("erases all data for a forgotten PIN", async () => {
  const { adapters } = await renderLockedApp();

  await pressControl("Forgot PIN?");
  await pressControl("Erase all data");

  expect(screen.getByText("Your servers, in your pocket.")).toBeOnTheScreen();
  expect(adapters.secureStore.items.size).toBe(0);
});

describe("biometrics", () => {
  it.each([
    ["succeed", PIN, { enrolledKind: "faceId" }, "Dashboard"],
    ["are cancelled", PIN, { answerPrompt: async () => false }, "Enter your PIN"],
    ["are not enrolled", PIN, { enrolledKind: null }, "Enter your PIN"],
    ["are cancelled", null, { answerPrompt: async () => false }, "Hostglass is locked"],
    ["fall back to the device's passcode", null, { enrolledKind: null }, "Dashboard"],
  ])("that %s, with the PIN %s", async (_name, pin, deviceState, expectedHeading) => {
    const adapters = await createLockedAdapters({ pin, usesBiometrics: true });
    Object.assign(adapters.biometrics, deviceState);

    await renderApp({ adapters });

    expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe("an unreadable secure store", () => {
  async function renderWithReadFailure() {
    const adapters = await createLockedAdapters();
    jest
      .spyOn(adapters.secureStore, "getItem")
      .mockRejectedValueOnce(new Error("keystore failure"));
    await renderApp({ adapters });
  }

  it("keeps the app locked", async () => {
    await renderWithReadFailure();

    expect(screen.getByRole("heading")).toHaveTextContent("Hostglass is locked");
  });

  it("leads to the PIN once a retry succeeds", async () => {
    await renderWithReadFailure();

    await pressControl("Try again");

    expect(screen.getByRole("heading")).toHaveTextContent("Enter your PIN");
  });
});
