import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import "~/global.css";
import { ServicesProvider } from "./root/ServicesProvider";
import type { Adapters } from "~/lib/adapters";
import { createAppInstanceStore } from "~/stores/app-instance-store";

/** Starts the app on the given adapters. Each entry point calls it once. */
export function registerApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  const appInstanceStore = createAppInstanceStore(adapters);
  const routes = require.context("../app");

  registerRootComponent(function App() {
    return (
      <ServicesProvider appInstanceStore={appInstanceStore}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  });
}
