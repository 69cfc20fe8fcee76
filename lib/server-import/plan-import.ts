import { findJumpProblem, type JumpLink } from "~/lib/servers/jump-hosts";
import { createServer, formatLogin, type Server } from "~/lib/servers/server";
import {
  createServerFormInput,
  type ServerFormInput,
  serverFieldsSchema,
  splitServerFormOutput,
} from "~/lib/servers/server-form";
import { EMPTY_SERVER_SECRET } from "~/lib/servers/server-secret";
import type { ImportCandidate } from "./import-source";

const MAX_QUOTED_LENGTH = 100;
/** No server has this id, so a link to it is reported as a missing jump host. */
const UNRESOLVED_SERVER_ID = "unresolved";

export type ImportProblem =
  | { code: "invalidField"; field: string; value: string; message: string }
  | { code: "jumpHostCycle" | "jumpHostMissing" | "proxyCommand" };

/** The `server` of a duplicate is the saved server, or the earlier entry, that has the same login. */
export type ImportEntry = { label: string } & (
  { status: "new" | "duplicate"; server: Server } | { status: "invalid"; problem: ImportProblem }
);

export interface ImportDefaults {
  pollSec: number;
  /** For entries without a username. */
  username: string;
}

function getLoginKey(server: Server): string {
  return formatLogin({ ...server, host: server.host.toLowerCase() });
}

function validateCandidate(
  { fields, needsProxyCommand }: ImportCandidate,
  index: number,
  defaultInput: ServerFormInput
): ImportEntry {
  const presentFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  const result = serverFieldsSchema.safeParse({
    ...defaultInput,
    ...Object.fromEntries(presentFields),
  });
  const name = [fields.name, fields.host].find((value) => typeof value === "string");
  const label = name?.trim().slice(0, MAX_QUOTED_LENGTH) || `#${index + 1}`;

  if (needsProxyCommand) return { label, status: "invalid", problem: { code: "proxyCommand" } };
  if (result.success) {
    const server = createServer(splitServerFormOutput(result.data).settings);
    return { label: server.name, status: "new", server };
  }

  const { path = [], message = "" } = result.error.issues[0] ?? {};
  const field = String(path[0]);
  const value =
    fields[field] === undefined ? "" : JSON.stringify(fields[field]).slice(0, MAX_QUOTED_LENGTH);
  return { label, status: "invalid", problem: { code: "invalidField", field, value, message } };
}

function markDuplicates(entries: ImportEntry[], savedServers: Server[]): ImportEntry[] {
  const serversByLogin = new Map(savedServers.map((server) => [getLoginKey(server), server]));

  return entries.map((entry) => {
    if (entry.status !== "new") return entry;

    const loginKey = getLoginKey(entry.server);
    const earlierServer = serversByLogin.get(loginKey);
    if (earlierServer) return { ...entry, status: "duplicate", server: earlierServer };
    serversByLogin.set(loginKey, entry.server);
    return entry;
  });
}

/** `entries` and `candidates` correspond by index. */
function linkJumpHosts(entries: ImportEntry[], candidates: ImportCandidate[]): ImportEntry[] {
  const serverIdsByReference = new Map<string | null | undefined, string>();
  entries.forEach((entry, index) => {
    const reference = candidates[index]?.reference;
    const serverId = entry.status === "invalid" ? UNRESOLVED_SERVER_ID : entry.server.id;
    const isAmbiguous = (serverIdsByReference.get(reference) ?? serverId) !== serverId;
    serverIdsByReference.set(reference, isAmbiguous ? UNRESOLVED_SERVER_ID : serverId);
  });

  return entries.map((entry, index) => {
    const jumpReference = candidates[index]?.jumpReference ?? null;
    if (entry.status !== "new" || jumpReference === null) return entry;

    const jumpServerId = serverIdsByReference.get(jumpReference) ?? UNRESOLVED_SERVER_ID;
    return { ...entry, server: { ...entry.server, jumpServerId } };
  });
}

/** A server whose jump host is unusable is refused: its address may name another host from here. */
function refuseBrokenLinks(entries: ImportEntry[], savedServers: Server[]): ImportEntry[] {
  const linksById = new Map<string, JumpLink>(
    [...savedServers, ...listNewServers(entries)].map((server) => [server.id, server])
  );

  return entries.map((entry) => {
    const code = entry.status === "new" && findJumpProblem(entry.server, linksById);
    return code ? { label: entry.label, status: "invalid", problem: { code } } : entry;
  });
}

export function listNewServers(entries: ImportEntry[]): Server[] {
  return entries.flatMap((entry) => (entry.status === "new" ? [entry.server] : []));
}

/** Decides what an import would do with each candidate. It changes nothing. */
export function planImport(
  candidates: ImportCandidate[],
  savedServers: Server[],
  defaults: ImportDefaults
): ImportEntry[] {
  const defaultInput = createServerFormInput(defaults, EMPTY_SERVER_SECRET);
  const entries = candidates.map((candidate, index) =>
    validateCandidate(candidate, index, defaultInput)
  );
  const linkedEntries = linkJumpHosts(markDuplicates(entries, savedServers), candidates);
  return refuseBrokenLinks(linkedEntries, savedServers);
}
