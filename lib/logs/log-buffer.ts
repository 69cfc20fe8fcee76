import { getActiveStyle, stripAnsi } from "./ansi";

const MAX_LINE_COUNT = 10_000;
const MAX_LINE_LENGTH = 2_000;
/** Android passes the clipboard through a 1 MB Binder buffer. */
const MAX_CLIPBOARD_LENGTH = 200_000;

const TIMESTAMP_PREFIX_PATTERN = /^(\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-][\d:]+)) /;
const SPLIT_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

export interface LogLine {
  /** The line without control sequences and without its timestamp. */
  text: string;
  /** As `text`, with its style sequences and those that earlier lines left in effect. */
  ansiText: string;
  /** ISO 8601, as the server printed it. */
  timestamp: string | null;
  /** The number of characters past `MAX_LINE_LENGTH`. */
  omittedLength: number;
}

/** Splits streamed text into lines, and retains the last `MAX_LINE_COUNT`. */
export function createLogBuffer(hasTimestamps: boolean) {
  let lines: LogLine[] = [];
  let pendingText = "";
  let pendingLength = 0;
  let activeStyle = "";

  function buildPendingLine(): LogLine {
    const isTruncated = pendingLength > pendingText.length;
    const rawText = isTruncated ? pendingText.replace(SPLIT_SURROGATE_PATTERN, "") : pendingText;
    const [prefix = "", timestamp = null] =
      (hasTimestamps && TIMESTAMP_PREFIX_PATTERN.exec(rawText)) || [];
    const message = rawText.slice(prefix.length);
    return {
      text: stripAnsi(message),
      ansiText: activeStyle + message,
      timestamp,
      omittedLength: pendingLength - rawText.length,
    };
  }

  function completeLine(): void {
    const line = buildPendingLine();
    lines.push(line);
    // The reset sequence of a truncated line is lost.
    activeStyle = line.omittedLength > 0 ? "" : getActiveStyle(line.ansiText);
    pendingText = "";
    pendingLength = 0;
  }

  return {
    appendText(text: string): void {
      text.split("\n").forEach((fragment, index) => {
        if (index > 0) completeLine();
        pendingText += fragment.slice(0, MAX_LINE_LENGTH - pendingText.length);
        pendingLength += fragment.length;
      });
      // Trimming in batches keeps the cost of a line constant.
      if (lines.length > 1.1 * MAX_LINE_COUNT) lines = lines.slice(-MAX_LINE_COUNT);
    },

    /** Returns a new array, which includes a last line that has no newline yet. */
    getLines: () => (pendingText ? [...lines, buildPendingLine()] : lines).slice(-MAX_LINE_COUNT),
  };
}

/** Returns the lines as plain text. An ellipsis marks a truncated line. */
export function joinLogLines(lines: LogLine[]): string {
  return lines
    .map(({ timestamp, text, omittedLength }) => {
      const message = omittedLength > 0 ? `${text}…` : text;
      return timestamp ? `${timestamp} ${message}` : message;
    })
    .join("\n");
}

/** Returns the last lines that fit the clipboard. A first line with an ellipsis marks an omission. */
export function buildClipboardText(lines: LogLine[]): string {
  const text = joinLogLines(lines);
  if (text.length <= MAX_CLIPBOARD_LENGTH) return text;
  return `…${text.slice(text.indexOf("\n", text.length - MAX_CLIPBOARD_LENGTH))}`;
}
