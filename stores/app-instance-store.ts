import { createStore } from "zustand/vanilla";
import { createServices, type Services } from "./create-services";
import type { Adapters } from "~/lib/adapters";

export interface AppInstance extends Services {
  /** Increases with each restart. The root layout uses it as a key, to discard all screen state. */
  instanceId: number;
  /** Disposes these services and builds new ones from storage. */
  restartApp(): void;
}

export type AppInstanceStore = ReturnType<typeof createAppInstanceStore>;

export function createAppInstanceStore(adapters: Adapters) {
  return createStore<AppInstance>((set, get) => ({
    ...createServices(adapters),
    instanceId: 0,

    restartApp() {
      get().dispose();
      set({ ...createServices(adapters), instanceId: get().instanceId + 1 });
    },
  }));
}
