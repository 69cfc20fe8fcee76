import { Buffer } from "buffer";
import { BYTES_PER_MEGABYTE } from "~/lib/byte-units";
import { AppError } from "~/lib/errors/app-error";
import { encodeUtf8 } from "~/lib/text/utf8";

export const MAX_TEXT_FILE_BYTES = BYTES_PER_MEGABYTE;
const BYTE_ORDER_MARK = "\ufeff";

export interface TextFile {
  bytes: Uint8Array;
  /** Without the byte order mark, and with each `lineEnding` as LF. */
  text: string;
  /** LF for a file with mixed endings, whose CRs stay in `text` as characters. */
  lineEnding: "\n" | "\r\n" | "\r";
  hasByteOrderMark: boolean;
  /** When false, `text` has replacement characters and must not be saved. */
  isValidUtf8: boolean;
}

/** `from` and `to` are UTF-16 offsets into the text before any change of the same list. */
export interface TextChange {
  from: number;
  to: number;
  insert: string;
}

export function hasSameBytes(first: Uint8Array, second: Uint8Array): boolean {
  return (
    first.length === second.length && Buffer.compare(Buffer.from(first), Buffer.from(second)) === 0
  );
}

function detectLineEnding(content: string): TextFile["lineEnding"] {
  if (!content.includes("\r")) return "\n";
  if (!content.includes("\n")) return "\r";
  return /[\r\n]/.test(content.replaceAll("\r\n", "")) ? "\n" : "\r\n";
}

export function decodeTextFile(bytes: Uint8Array): TextFile {
  const decodedText = new TextDecoder("utf-8", { ignoreBOM: true }).decode(bytes);
  if (decodedText.includes("\0")) throw new AppError("binaryFile", "the file contains a NUL byte");

  const hasByteOrderMark = decodedText.startsWith(BYTE_ORDER_MARK);
  const content = hasByteOrderMark ? decodedText.slice(1) : decodedText;
  const lineEnding = detectLineEnding(content);
  return {
    bytes,
    text: content.replaceAll(lineEnding, "\n"),
    lineEnding,
    hasByteOrderMark,
    isValidUtf8: !decodedText.includes("\ufffd") || hasSameBytes(encodeUtf8(decodedText), bytes),
  };
}

/** Returns `draft` with the byte order mark, the line ending and the final newline of `file`. */
export function encodeDraft(file: TextFile, draft: string): Uint8Array {
  if (!file.isValidUtf8) throw new RangeError("file.isValidUtf8 must be true");

  // A new file gets one too: cron ignores a file whose last line has no newline.
  const requiresFinalNewline = file.text === "" || file.text.endsWith("\n");
  const lacksFinalNewline = requiresFinalNewline && draft !== "" && !draft.endsWith("\n");
  const content = (lacksFinalNewline ? `${draft}\n` : draft).replaceAll("\n", file.lineEnding);
  const bytes = encodeUtf8(file.hasByteOrderMark ? BYTE_ORDER_MARK + content : content);
  if (bytes.length <= MAX_TEXT_FILE_BYTES) return bytes;
  throw new AppError(
    "draftTooLarge",
    `the draft has ${bytes.length} bytes, limit ${MAX_TEXT_FILE_BYTES}`
  );
}

/** `changes` are in ascending order and do not overlap. */
export function applyTextChanges(text: string, changes: TextChange[]): string {
  return changes.reduceRight(
    (result, { from, to, insert }) => result.slice(0, from) + insert + result.slice(to),
    text
  );
}
