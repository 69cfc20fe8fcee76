import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Unsubscribe } from "~/lib/adapters";
import { AppError } from "~/lib/errors/app-error";
import { type Server, serverSchema } from "~/lib/servers/server";
import { sortServersByName } from "~/lib/servers/server-list";
import type { DocumentStorage } from "~/lib/storage/document-storage";

const DOCUMENT_KEY = "servers";

interface ServerStoreState {
  /** Sorted by name. */
  servers: Server[];
  serversById: Map<string, Server>;
  /** Throws `serverNotFound` for an unknown id. */
  getServer(serverId: string): Server;
  addServers(servers: Server[]): void;
  updateServer(serverId: string, changes: Partial<Server>): void;
  updateServers(serverIds: string[], changes: Partial<Server>): void;
  /** For a change that may be lost if the app is killed. The next save or `flushChanges` stores it. */
  updateServerDeferred(serverId: string, changes: Partial<Server>): void;
  flushChanges(): void;
  removeServer(serverId: string): void;
}

export type ServerStore = ReturnType<typeof createServerStore>;

function indexServers(servers: Server[]) {
  return { servers, serversById: new Map(servers.map((server) => [server.id, server])) };
}

/** The saved server records. Use `serverActions` for a change that affects secrets or connections. */
export function createServerStore(storage: DocumentStorage) {
  return createStore<ServerStoreState>((set, get) => {
    let hasDeferredChanges = false;

    function saveServers(servers: Server[]): void {
      storage.saveDocument(DOCUMENT_KEY, servers);
      hasDeferredChanges = false;
      set(indexServers(servers));
    }

    return {
      ...indexServers(storage.loadDocument(DOCUMENT_KEY, z.array(serverSchema)) ?? []),

      getServer(serverId) {
        const server = get().serversById.get(serverId);
        if (!server) throw new AppError("serverNotFound", `no server has the id ${serverId}`);
        return server;
      },

      addServers(servers) {
        saveServers(sortServersByName([...get().servers, ...servers]));
      },

      updateServer: (serverId, changes) => get().updateServers([serverId], changes),

      updateServers(serverIds, changes) {
        const changedIds = new Set(serverIds);
        const servers = get().servers.map((server) =>
          changedIds.has(server.id) ? { ...server, ...changes } : server
        );
        saveServers(changes.name === undefined ? servers : sortServersByName(servers));
      },

      updateServerDeferred(serverId, changes) {
        const previousServer = get().getServer(serverId);
        const server = { ...previousServer, ...changes };
        const servers = [...get().servers];
        servers[servers.indexOf(previousServer)] = server;
        hasDeferredChanges = true;
        set({ servers, serversById: new Map(get().serversById).set(serverId, server) });
      },

      flushChanges() {
        if (hasDeferredChanges) saveServers(get().servers);
      },

      removeServer(serverId) {
        saveServers(get().servers.filter((server) => server.id !== serverId));
      },
    };
  });
}

export function subscribeToServerDeletion(
  serverStore: ServerStore,
  listener: (serverId: string) => void
): Unsubscribe {
  return serverStore.subscribe(({ serversById }, previousState) => {
    if (serversById.size >= previousState.serversById.size) return;

    previousState.servers
      .filter(({ id }) => !serversById.has(id))
      .forEach(({ id }) => listener(id));
  });
}
