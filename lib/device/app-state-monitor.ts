import { AppState } from "react-native";
import type { AppStateMonitor } from "~/lib/adapters";

export const appStateMonitor: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" || state === "background") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
