import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { BackHandler, Dimensions } from "react-native";
import { ServicesProvider } from "~/components/root/ServicesProvider";
import { createAppInstanceStore } from "~/stores/app-instance-store";
import { registerCleanup } from "~/test/cleanup";
import { createTestAdapters } from "~/test/fakes/create-test-adapters";
import { TEST_SECRET } from "~/test/test-services";

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1194, height: 834, scale: 2, fontScale: 1 };

/** Runs the fake timers and the promises that they start. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Finishes pending renders, list layout and sheet animations. */
export async function flushUpdates() {
  await advanceTime(0);
  await advanceTime(200);
  await advanceTime(0);
}

export async function resizeWindow(window: typeof PHONE_WINDOW) {
  act(() => Dimensions.set({ window }));
  await flushUpdates();
}

export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Calls the newest handler of Android's back button, and returns whether it consumed the press. */
export async function pressBackButton() {
  const [, handleBack] = jest.mocked(BackHandler.addEventListener).mock.lastCall;
  const isHandled = await act(async () => handleBack());
  await flushUpdates();
  return isHandled;
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Renders the real routes on fake adapters, with fake timers. */
export async function renderApp({
  initialUrl = "/",
  adapters = createTestAdapters(),
  servers = [],
  window = PHONE_WINDOW,
  isSetupComplete = true,
} = {}) {
  const appInstanceStore = createAppInstanceStore(adapters);
  const services = appInstanceStore.getState();
  registerCleanup(() => act(() => appInstanceStore.getState().dispose()));

  if (isSetupComplete) services.settingsStore.getState().updateSettings({ isSetupComplete });
  for (const server of servers) await services.serverActions.saveServer(server, TEST_SECRET);

  jest.spyOn(BackHandler, "addEventListener");
  Dimensions.set({ window });
  renderRouter("./app", {
    wrapper: ({ children }) => (
      <ServicesProvider appInstanceStore={appInstanceStore}>{children}</ServicesProvider>
    ),
  });
  await flushUpdates();

  // The app ignores the URL that it starts with, so the test navigates as a screen does.
  if (initialUrl !== "/") {
    act(() => router.navigate(initialUrl));
    await flushUpdates();
  }
  return { services, adapters, sshClient: adapters.sshClient };
}
