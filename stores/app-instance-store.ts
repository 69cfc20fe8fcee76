import { createStore } from "zustand/vanilla";
import type { Adapters } from "~/lib/adapters";
import { getPrivateKeySecretKey } from "~/lib/keys/private-key-storage";
import { getServerSecretKey } from "~/lib/servers/server-secret";
import { createServices, type Services } from "./create-services";
import { eraseDeviceData } from "./erase-device-data";

export interface AppInstance extends Services {
  /** Increases with each restart. The root layout uses it as a key, to discard all screen state. */
  instanceId: number;
  /** Disposes these services and builds new ones from storage. */
  restartApp(): void;
  /** Closes every connection, deletes all stored data, and restarts as a new install. */
  eraseAllData(): Promise<void>;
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

    async eraseAllData() {
      const services = get();
      const secretKeys = [
        ...services.serverStore.getState().servers.map(({ id }) => getServerSecretKey(id)),
        ...services.keyStore.getState().keys.map(({ id }) => getPrivateKeySecretKey(id)),
      ];

      services.dispose();
      services.secretStorage.close();
      await eraseDeviceData(services, secretKeys).finally(services.restartApp);
    },
  }));
}
