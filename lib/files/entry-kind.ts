import { detectSyntax } from "~/lib/editor/syntax";
import { type DirectoryEntry, isDirectory } from "./directory-entries";

const EXECUTE_BITS = 0o111;

const NAME_PATTERNS = [
  [/\.(7z|bz2|deb|gz|img|iso|jar|rar|rpm|tar|tgz|xz|zip|zst)$/i, "archive"],
  [/\.(avif|gif|heic|ico|jpe?g|png|svg|webp)$/i, "image"],
  [/\.(ba|z)?sh$/i, "executable"],
] as const;

export type EntryKind = ReturnType<typeof getEntryKind>;

/** Returns the category that selects an entry's icon. */
export function getEntryKind(entry: DirectoryEntry) {
  if (entry.link?.isBroken) return "brokenLink";
  if (entry.type === "link") return isDirectory(entry) ? "directoryLink" : "link";
  if (entry.type !== "file") return entry.type;

  const [, kind] = NAME_PATTERNS.find(([pattern]) => pattern.test(entry.name)) ?? [];
  if (kind) return kind;
  if (detectSyntax(entry.path, "")) return "code";
  return entry.mode & EXECUTE_BITS ? "executable" : "file";
}
