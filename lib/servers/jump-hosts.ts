import { createInUseError } from "./in-use-error";
import type { Server } from "./server";

const MAX_JUMP_HOST_COUNT = 8;

export type JumpLink = Pick<Server, "id" | "jumpServerId">;

/** Follows the jump hosts of `server`. Returns null when they end at a directly reachable one. */
export function findJumpProblem(
  server: JumpLink,
  linksById: ReadonlyMap<string, JumpLink>
): "jumpHostCycle" | "jumpHostMissing" | null {
  let { jumpServerId } = server;

  for (let hopCount = 0; jumpServerId !== null; hopCount += 1) {
    if (jumpServerId === server.id || hopCount === MAX_JUMP_HOST_COUNT) return "jumpHostCycle";

    const jumpHost = linksById.get(jumpServerId);
    if (!jumpHost) return "jumpHostMissing";
    jumpServerId = jumpHost.jumpServerId;
  }
  return null;
}

/** Returns the servers that can be the jump host of `serverId`, which is undefined for a new one. */
export function listJumpHostOptions(servers: Server[], serverId = ""): Server[] {
  const serversById = new Map(servers.map((server) => [server.id, server]));
  return servers.filter(
    ({ id }) => findJumpProblem({ id: serverId, jumpServerId: id }, serversById) === null
  );
}

export function assertIsNoJumpHost(servers: Server[], serverId: string): void {
  const dependentServers = servers.filter((server) => server.jumpServerId === serverId);
  if (dependentServers.length > 0) throw createInUseError("jumpHostInUse", dependentServers);
}
