import { encodeUtf8 } from "~/lib/text/utf8";

/** Below the 255-byte limit of ext4 and APFS, with room for the decomposed form that iOS uses. */
const MAX_NAME_BYTES = 160;

/**
 * Separators, control characters, text direction overrides, and the characters that Android's
 * `java.net.URI` or a FAT volume refuses.
 */
const UNSAFE_CHARACTER_PATTERN = /[\x00-\x1f\x7f/\\:*?"<>|[\]^\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION_PATTERN = /(?:\.tar)?\.\w{1,10}$/;

/** Returns `name` as one valid path segment. A long name is shortened before its extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTER_PATTERN, "_").trim();
  if (/^\.*$/.test(safeName)) return "_";

  const [extension = ""] = EXTENSION_PATTERN.exec(safeName) ?? [];
  const stem = safeName.slice(0, safeName.length - extension.length);
  const characters = Array.from(stem).slice(0, MAX_NAME_BYTES);
  while (encodeUtf8(characters.join("") + extension).length > MAX_NAME_BYTES) characters.pop();
  return characters.join("") + extension;
}
