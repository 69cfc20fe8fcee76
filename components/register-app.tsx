import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import "~/global.css";
import type { Adapters } from "~/lib/adapters";
import { createAppInstanceStore } from "~/stores/app-instance-store";
import { ServicesProvider } from "./root/ServicesProvider";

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
