import { AppError } from "~/lib/errors/app-error";
import type { ImportSource } from "./import-source";
import { readOpenSshConfig } from "./openssh-config-source";
import { parseServerList } from "./server-list-file";

const JSON_PATTERN = /^[{[]|"servers"\s*:/;

/** Reads an exported server list or an OpenSSH config. */
export function parseImportFile(text: string): ImportSource {
  // `trim` also removes a byte order mark.
  const content = text.trim();
  const source = JSON_PATTERN.test(content) ? parseServerList(content) : readOpenSshConfig(content);
  if (source.candidates.length > 0) return source;

  throw new AppError("importEmpty", 'the file has no entry under "servers" and no Host alias');
}
