import { z } from "zod";
import { AppError, getErrorMessage } from "~/lib/errors/app-error";
import type { Server } from "~/lib/servers/server";
import { TMUX_STARTUP_COMMAND } from "~/lib/servers/server-form";
import {
  assertServerCountWithinLimit,
  type ImportCandidate,
  type ImportSource,
} from "./import-source";

const FORMAT_NAME = "hostglass-servers";
const FORMAT_VERSION = 1;

export const EXPORT_FILE_NAME = `${FORMAT_NAME}.json`;

const headerSchema = z.object({ version: z.coerce.number() });
const entriesSchema = z.array(z.unknown());
const fileSchema = z.union([
  entriesSchema,
  z.object({ servers: entriesSchema }).transform(({ servers }) => servers),
]);
const entrySchema = z.record(z.string(), z.unknown()).catch({});

/**
 * Lists each exported field, so that a new field of `Server` stays out. A startup command can hold
 * a secret and would run on the importer's servers, so only the tmux preset is kept, as a flag.
 */
export function serializeServerList(servers: Server[]): string {
  const entries = servers.map((server) => ({
    id: server.id,
    name: server.name,
    host: server.host,
    port: server.port,
    username: server.username,
    authType: server.authType,
    tags: server.tags,
    pollSec: server.pollSec,
    jumpServerId: server.jumpServerId,
    usesTmux: server.startupCommand === TMUX_STARTUP_COMMAND,
  }));
  const file = { format: FORMAT_NAME, version: FORMAT_VERSION, servers: entries };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** The form's rules take numbers as text. Null and empty text count as absent. */
function convertToFieldInput(value: unknown): unknown {
  if (value === null || value === "") return undefined;
  return typeof value === "number" ? String(value) : value;
}

function convertToReference(value: unknown): string | null {
  const reference = convertToFieldInput(value);
  return reference === undefined ? null : JSON.stringify(reference);
}

function createCandidate(value: unknown): ImportCandidate {
  const entry = entrySchema.parse(value);
  return {
    reference: convertToReference(entry.id),
    jumpReference: convertToReference(entry.jumpServerId),
    fields: {
      name: convertToFieldInput(entry.name),
      host: convertToFieldInput(entry.host),
      port: convertToFieldInput(entry.port),
      username: convertToFieldInput(entry.username),
      authType: convertToFieldInput(entry.authType),
      tags: convertToFieldInput(entry.tags),
      pollSec: convertToFieldInput(entry.pollSec),
      startupCommand: entry.usesTmux === true ? TMUX_STARTUP_COMMAND : undefined,
    },
  };
}

function parseDocument(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError("importSyntax", getErrorMessage(error));
  }
}

export function parseServerList(text: string): ImportSource {
  const document = parseDocument(text);
  const version = headerSchema.safeParse(document).data?.version ?? FORMAT_VERSION;
  if (version > FORMAT_VERSION) {
    throw new AppError("importTooNew", `version is ${version}, expected ${FORMAT_VERSION}`);
  }

  const { data: entries = [] } = fileSchema.safeParse(document);
  assertServerCountWithinLimit(entries.length);
  return { candidates: entries.map(createCandidate), ignoredOptions: [] };
}
