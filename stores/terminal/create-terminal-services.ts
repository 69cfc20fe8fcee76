import type { CoreServices } from "~/stores/create-connection-services";
import { subscribeToServerDeletion } from "~/stores/servers/server-store";
import { createTerminalStore } from "./terminal-store";

export function createTerminalServices(core: CoreServices) {
  const terminalStore = createTerminalStore(core);

  function closeServerSessions(serverId: string): void {
    const { sessions, closeSession } = terminalStore.getState();
    sessions.filter((session) => session.serverId === serverId).forEach(closeSession);
  }

  core.addDisposer(subscribeToServerDeletion(core.serverStore, closeServerSessions));
  core.addDisposer(() => terminalStore.getState().sessions.forEach((session) => session.dispose()));
  return { terminalStore };
}
