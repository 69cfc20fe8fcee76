import { z } from "zod";

export const DEFAULT_SSH_PORT = 22;

/** The stored form of a server. The rules for user input are in `server-form.ts`. */
export const serverSchema = z.object({
  id: z.string(),
  name: z.string(),
  host: z.string(),
  port: z.int(),
  username: z.string(),
  authType: z.enum(["password", "key"]),
  keyId: z.string().nullable(),
  tags: z.array(z.string()),
  pollSec: z.int().positive(),
  /** The saved server through which this one is reached. */
  jumpServerId: z.string().nullable(),
  /** Runs at the start of each terminal session. */
  startupCommand: z.string().nullable(),
  usesSudoForDocker: z.boolean(),
  /** The server asks for a one-time code, so only a user action may start a login. */
  needsSignIn: z.boolean(),
  hostKeyType: z.string().nullable(),
  hostKeyFingerprint: z.string().nullable(),
  createdAt: z.iso.datetime(),
  lastSeenAt: z.iso.datetime().nullable(),
  status: z.enum(["unknown", "online", "offline", "authFailed", "hostKeyMismatch"]),
});

export type Server = z.infer<typeof serverSchema>;

/** The fields that the user edits. */
export type ServerSettings = Pick<
  Server,
  | "name"
  | "host"
  | "port"
  | "username"
  | "authType"
  | "keyId"
  | "tags"
  | "pollSec"
  | "jumpServerId"
  | "startupCommand"
>;

export function createServer(settings: ServerSettings): Server {
  return {
    ...settings,
    id: crypto.randomUUID(),
    usesSudoForDocker: false,
    needsSignIn: false,
    hostKeyType: null,
    hostKeyFingerprint: null,
    createdAt: new Date().toISOString(),
    lastSeenAt: null,
    status: "unknown",
  };
}

function hasSameEndpoint(first: ServerSettings, second: ServerSettings): boolean {
  return first.host.toLowerCase() === second.host.toLowerCase() && first.port === second.port;
}

/** Returns true when a connection that was opened with `first` is also valid for `second`. */
export function hasSameLogin(first: ServerSettings, second: ServerSettings): boolean {
  return (
    hasSameEndpoint(first, second) &&
    first.username === second.username &&
    first.authType === second.authType &&
    first.keyId === second.keyId &&
    first.jumpServerId === second.jumpServerId
  );
}

/** An edit ends `authFailed`. A new host or port also clears the trusted host key. */
export function applyServerSettings(server: Server, settings: ServerSettings): Server {
  const editedServer: Server = {
    ...server,
    ...settings,
    needsSignIn: server.needsSignIn && hasSameLogin(server, settings),
    status: server.status === "authFailed" ? "unknown" : server.status,
  };
  if (hasSameEndpoint(server, settings)) return editedServer;

  return {
    ...editedServer,
    hostKeyType: null,
    hostKeyFingerprint: null,
    lastSeenAt: null,
    status: "unknown",
  };
}

/** "example.com:22" or "[::1]:22". */
export function formatEndpoint({ host, port }: Pick<Server, "host" | "port">): string {
  return host.includes(":") ? `[${host}]:${port}` : `${host}:${port}`;
}

/** "deploy@example.com", with the port when it is not 22. */
export function formatLogin(server: Pick<Server, "host" | "port" | "username">): string {
  const address = server.port === DEFAULT_SSH_PORT ? server.host : formatEndpoint(server);
  return `${server.username}@${address}`;
}
