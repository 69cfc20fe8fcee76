import { createCommandRunner } from "~/lib/commands/command-runner";
import { createSudoPasswords } from "~/lib/commands/sudo-passwords";
import { hasSameLogin, type Server } from "~/lib/servers/server";
import type { CoreServices } from "./create-connection-services";

/** The core services, with the runner for stoppable commands and sudo. */
export type CommandServices = CoreServices & ReturnType<typeof createCommandServices>;

function isSameAccount(previousServer: Server, server: Server | undefined): boolean {
  if (server === previousServer) return true;
  return (
    server?.hostKeyFingerprint === previousServer.hostKeyFingerprint &&
    hasSameLogin(previousServer, server)
  );
}

/** Calls `listener` when a server is deleted, or gets another login or host key. */
export function subscribeToAccountChange(
  serverStore: CoreServices["serverStore"],
  listener: (serverId: string) => void
) {
  return serverStore.subscribe(({ serversById }, previousState) => {
    previousState.servers
      .filter((server) => !isSameAccount(server, serversById.get(server.id)))
      .forEach(({ id }) => listener(id));
  });
}

export function createCommandServices(core: CoreServices) {
  const { addDisposer, appStatusStore, connectionPool, promptStore, serverStore } = core;

  const sudoPasswords = createSudoPasswords(async (serverId, isRetry) => {
    const subjectName = serverStore.getState().getServer(serverId).name;
    const { requestSecrets } = promptStore.getState();
    const answers = await requestSecrets({ kind: "sudo", subjectName, isRetry });
    return answers?.[0] ?? null;
  });

  addDisposer(sudoPasswords.forgetAllPasswords);
  addDisposer(subscribeToAccountChange(serverStore, sudoPasswords.forgetPassword));
  addDisposer(
    appStatusStore.subscribe(({ isLocked }) => {
      if (isLocked) sudoPasswords.forgetAllPasswords();
    })
  );

  return { commandRunner: createCommandRunner({ connectionPool, sudoPasswords }) };
}
