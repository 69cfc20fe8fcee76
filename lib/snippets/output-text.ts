import { applyCarriageReturns, getActiveStyle, stripAnsi } from "~/lib/logs/ansi";
import type { LogLine } from "~/lib/logs/log-buffer";
import { type OutputSegment, type RunOutput, truncateOutput } from "./run-output";

const RESET_STYLE = "\x1b[0m";
const STDERR_STYLE = "\x1b[0;31m";
const MARKER_STYLE = "\x1b[0;33m";
/** Marks a line of stderr for a reader who cannot tell its colour. */
const STDERR_PREFIX = "▎";

/** A much taller text view can exceed the GPU's texture size. */
const MAX_LINE_LENGTH = 2_000;
const LINE_PART_PATTERN = new RegExp(`[^]{1,${MAX_LINE_LENGTH}}`, "gu");

const TAB_WIDTH = 8;
const MAX_TABLE_WIDTH = 160;
const COLUMN_GAP_PATTERN = /\S {2,}\S/;

const MAX_PREVIEW_BYTES = 1_400;
const MAX_PREVIEW_LINE_COUNT = 14;
const PREVIEW_HEAD_LINE_COUNT = 3;
const PREVIEW_TAIL_LINE_COUNT = 7;

/** sudo translates its messages, but leaves the word "askpass" in them. */
const SUDO_PASSWORD_PATTERN =
  /^sudo(-rs)?\s?[:：].*(askpass|(password|terminal|authentication) is required)/im;

function splitLongLine(ansiText: string): string[] {
  if (ansiText.length <= MAX_LINE_LENGTH) return [ansiText];
  return stripAnsi(ansiText).match(LINE_PART_PATTERN) ?? [""];
}

/** iOS and Android place tab stops by points, not by columns. */
function expandTabs(ansiText: string): string {
  const cells = ansiText.split("\t");
  const paddedCells = cells
    .slice(0, -1)
    .map((cell) => cell + " ".repeat(TAB_WIDTH - (stripAnsi(cell).length % TAB_WIDTH)));
  return paddedCells.join("") + cells.at(-1);
}

function markAsStderr(ansiText: string): string {
  return STDERR_STYLE + STDERR_PREFIX + ansiText.replace(/\x1b\[0*m/g, STDERR_STYLE);
}

/** Returns lines that each start with the style which is in effect on their stream. */
function splitLines(segments: OutputSegment[]): string[] {
  const activeStyles = { stdout: "", stderr: "" };

  return segments.flatMap(({ stream, text }) => {
    const lines = text
      .replace(/\n$/, "")
      .split("\n")
      .flatMap((line) => {
        const style = activeStyles[stream];
        activeStyles[stream] = getActiveStyle(style + line);
        return splitLongLine(style + expandTabs(applyCarriageReturns(line)));
      });
    return stream === "stderr" ? lines.map(markAsStderr) : lines;
  });
}

/** Returns every line. `marker` is the line that stands for the omitted bytes. */
export function buildOutputLines(output: RunOutput, marker: string): LogLine[] {
  const markerLines = output.omittedByteCount > 0 ? [MARKER_STYLE + marker] : [];
  return [...splitLines(output.head), ...markerLines, ...splitLines(output.tail)].map(
    (ansiText) => ({ ansiText, text: stripAnsi(ansiText), timestamp: null, omittedLength: 0 })
  );
}

/** Returns true for aligned columns, as from `df`, which wrapping would make unreadable. */
function hasTableLayout(ansiLines: string[]): boolean {
  const lines = ansiLines.map(stripAnsi);
  const rowCount = lines.filter((line) => COLUMN_GAP_PATTERN.test(line)).length;
  return rowCount > 1 && lines.every(({ length }) => length <= MAX_TABLE_WIDTH);
}

/** Returns a short output in full, and the first and last lines of a long one. */
export function buildOutputPreview(output: RunOutput, marker: string) {
  const { head, omittedByteCount, tail } = truncateOutput(output, MAX_PREVIEW_BYTES);
  const headLines = splitLines(head);
  const tailLines = omittedByteCount > 0 ? splitLines(tail) : headLines;
  const isComplete = omittedByteCount === 0 && headLines.length <= MAX_PREVIEW_LINE_COUNT;

  const edgeLines = [
    ...headLines.slice(0, PREVIEW_HEAD_LINE_COUNT),
    MARKER_STYLE + (output.omittedByteCount > 0 ? marker : "…"),
    ...tailLines.slice(-PREVIEW_TAIL_LINE_COUNT),
  ];
  const lines = isComplete ? headLines : edgeLines;
  return { ansiText: lines.join(`${RESET_STYLE}\n`), isComplete, isTable: hasTableLayout(lines) };
}

function joinSegments(segments: OutputSegment[]): string {
  return stripAnsi(segments.map(({ text }) => text).join(""));
}

/** Returns the output without control sequences, for the clipboard. */
export function buildPlainText(
  { head, omittedByteCount, tail }: RunOutput,
  marker: string
): string {
  if (omittedByteCount === 0) return joinSegments(head);
  return [joinSegments(head), marker, joinSegments(tail)].join("\n");
}

/** Returns true when a sudo inside the command could not ask for its password. */
export function hasSudoPasswordError({ head, tail }: RunOutput): boolean {
  return [...head, ...tail].some(({ text }) => SUDO_PASSWORD_PATTERN.test(text));
}
