import { createDockerClient } from "~/lib/docker/docker-client";
import type { CommandServices } from "~/stores/create-command-services";
import { createPollingGroup } from "~/stores/create-polling-group";
import { createDockerHost, type DockerHost } from "./create-docker-host";

export function createDockerServices(services: CommandServices) {
  const { commandRunner, connectionPool, serverStore } = services;
  const { getServer, updateServer } = serverStore.getState();
  const hosts = new Map<string, DockerHost>();
  const { addPoller, getPollIntervalMs } = createPollingGroup(services);

  const dockerClient = createDockerClient({
    connectionPool,
    commandRunner,
    usesSudo: (serverId) => getServer(serverId).usesSudoForDocker,
  });

  function getHost(serverId: string): DockerHost {
    const existingHost = hosts.get(serverId);
    if (existingHost) return existingHost;

    const host = createDockerHost({ dockerClient, getPollIntervalMs }, serverId);
    hosts.set(serverId, host);
    addPoller(host);
    return host;
  }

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
