import { type CommandServices, subscribeToAccountChange } from "./create-command-services";
import { createDockerHost, type DockerHost } from "./create-docker-host";
import { createDockerClient } from "~/lib/docker/docker-client";

export function createDockerServices(services: CommandServices) {
  const { addDisposer, appStatusStore, commandRunner, connectionPool, serverStore } = services;
  const { getServer, updateServer } = serverStore.getState();
  const hosts = new Map<string, DockerHost>();
  let isDisposed = false;

  const dockerClient = createDockerClient({
    connectionPool,
    commandRunner,
    usesSudo: (serverId) => getServer(serverId).usesSudoForDocker,
  });

  function getPollIntervalMs(serverId: string): number | null {
    const { isForeground, isLocked, hasNetwork } = appStatusStore.getState();
    const server = serverStore.getState().serversById.get(serverId);
    const isEnabled = isForeground && hasNetwork && !isLocked && !isDisposed;
    return server && isEnabled ? server.pollSec * 1000 : null;
  }

  function getHost(serverId: string): DockerHost {
    const host =
      hosts.get(serverId) ?? createDockerHost({ dockerClient, getPollIntervalMs }, serverId);
    hosts.set(serverId, host);
    return host;
  }

  addDisposer(appStatusStore.subscribe(() => hosts.forEach((host) => host.updatePolling())));
  addDisposer(
    subscribeToAccountChange(serverStore, (serverId) => {
      const host = hosts.get(serverId);
      host?.resetHost();
      // The pool closes the previous login's connection after this listener returns.
      void Promise.resolve().then(host?.updatePolling);
    })
  );
  addDisposer(() => {
    isDisposed = true;
    hosts.forEach((host) => host.resetHost());
  });

  const dockerHosts = {
    getHost,

    /** A change of the account's groups applies only to a new login. */
    retryWithNewLogin(serverId: string): Promise<void> {
      connectionPool.renewLogin(serverId);
      return getHost(serverId).refreshList(true);
    },

    async setUsesSudo(serverId: string, usesSudoForDocker: boolean): Promise<void> {
      updateServer(serverId, { usesSudoForDocker });
      await getHost(serverId).refreshList(true);
    },
  };

  return { dockerClient, dockerHosts };
}
