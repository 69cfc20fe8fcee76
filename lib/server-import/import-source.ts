import { BYTES_PER_MEGABYTE } from "~/lib/byte-units";
import { AppError } from "~/lib/errors/app-error";

export const MAX_IMPORT_BYTES = 5 * BYTES_PER_MEGABYTE;
const MAX_IMPORT_SERVER_COUNT = 5000;

/** One server as a file describes it, before validation. */
export interface ImportCandidate {
  /** The name by which other entries of the file refer to this one. */
  reference: string | null;
  jumpReference: string | null;
  /** Input for `serverFieldsSchema`. An undefined value takes the default. */
  fields: Record<string, unknown>;
  /** The server is reached by a local command, which the app cannot run. */
  needsProxyCommand?: boolean;
}

export interface ImportSource {
  candidates: ImportCandidate[];
  /** The options of an OpenSSH config that the import does not apply. */
  ignoredOptions: string[];
}

export function assertServerCountWithinLimit(serverCount: number): void {
  if (serverCount <= MAX_IMPORT_SERVER_COUNT) return;

  const message = `the file lists ${serverCount} servers, limit ${MAX_IMPORT_SERVER_COUNT}`;
  throw new AppError("importTooLarge", message);
}
