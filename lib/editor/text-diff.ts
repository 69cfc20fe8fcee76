import { structuredPatch } from "diff/lib/patch/create.js";

const CONTEXT_LINE_COUNT = 2;
const MAX_ROW_COUNT = 200;
const MAX_ROW_LENGTH = 400;
/** The number of characters that a shortened row keeps before its first difference. */
const LEADING_CONTEXT_LENGTH = 40;
/** The cost of a diff is quadratic in this. A larger edit is shown as one replaced block. */
const MAX_EDIT_LENGTH = 1000;

const ROW_TYPES: Record<string, DiffRow["type"]> = {
  "+": "added",
  "-": "removed",
  "\\": "noNewline",
};

export interface DiffRow {
  type: "added" | "removed" | "context" | "noNewline" | "gap";
  /** In the old text for a removed line, and in the new text otherwise. */
  lineNumber: number;
  text: string;
}

export interface TextDiff {
  rows: DiffRow[];
  omittedRowCount: number;
  addedCount: number;
  removedCount: number;
}

interface Hunk {
  oldStart: number;
  newStart: number;
  /** In the unified format. */
  lines: string[];
}

function countCommonPrefix(first: ArrayLike<string>, second: ArrayLike<string>): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

/** Diffs only the range from the first to the last changed line, which is short for most edits. */
function findHunks(oldText: string, newText: string): Hunk[] {
  const [oldLines, newLines] = [oldText.split("\n"), newText.split("\n")];
  const prefixCount = countCommonPrefix(oldLines, newLines);
  const suffixCount = countCommonPrefix(
    oldLines.slice(prefixCount).reverse(),
    newLines.slice(prefixCount).reverse()
  );
  // The last line of the prefix can still differ in whether a newline follows it.
  const startIndex = Math.max(0, prefixCount - CONTEXT_LINE_COUNT - 1);
  const cutCount = Math.max(0, suffixCount - CONTEXT_LINE_COUNT);
  const getRange = (lines: string[]) =>
    lines.slice(startIndex, lines.length - cutCount).join("\n") + (cutCount > 0 ? "\n" : "");
  const markChangedLines = (lines: string[], sign: string) =>
    lines.slice(prefixCount, lines.length - suffixCount).map((line) => sign + line);

  const patch = structuredPatch("", "", getRange(oldLines), getRange(newLines), "", "", {
    context: CONTEXT_LINE_COUNT,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!patch) {
    const lines = markChangedLines(oldLines, "-").concat(markChangedLines(newLines, "+"));
    return [{ oldStart: prefixCount + 1, newStart: prefixCount + 1, lines }];
  }
  return patch.hunks.map(({ oldStart, newStart, lines }) => ({
    oldStart: oldStart + startIndex,
    newStart: newStart + startIndex,
    lines,
  }));
}

function convertHunk({ oldStart, newStart, lines }: Hunk): DiffRow[] {
  let [oldLineNumber, newLineNumber] = [oldStart, newStart];

  return lines.map((line) => {
    const type = ROW_TYPES[line.charAt(0)] ?? "context";
    const lineNumber = type === "removed" ? oldLineNumber : newLineNumber;
    if (type === "context" || type === "removed") oldLineNumber += 1;
    if (type === "context" || type === "added") newLineNumber += 1;
    return { type, lineNumber, text: line.slice(1) };
  });
}

/** Cuts a long line to the part where it starts to differ from `counterpart`. */
function shortenLine(line: string, counterpart = ""): string {
  if (line.length <= MAX_ROW_LENGTH) return line;

  const start = Math.max(0, countCommonPrefix(line, counterpart) - LEADING_CONTEXT_LENGTH);
  const end = start + MAX_ROW_LENGTH;
  return `${start > 0 ? "…" : ""}${line.slice(start, end)}${end < line.length ? "…" : ""}`;
}

export function calculateTextDiff(oldText: string, newText: string): TextDiff {
  const gapRow: DiffRow = { type: "gap", lineNumber: 0, text: "" };
  const hunks = findHunks(oldText, newText);
  const rows = hunks.flatMap((hunk) => [gapRow].concat(convertHunk(hunk))).slice(1);
  const addedRows = rows.filter(({ type }) => type === "added");
  const removedRows = rows.filter(({ type }) => type === "removed");

  function shortenRow(row: DiffRow): DiffRow {
    const counterpart = addedRows[removedRows.indexOf(row)] ?? removedRows[addedRows.indexOf(row)];
    return { ...row, text: shortenLine(row.text, counterpart?.text) };
  }

  return {
    rows: rows.slice(0, MAX_ROW_COUNT).map(shortenRow),
    omittedRowCount: Math.max(0, rows.length - MAX_ROW_COUNT),
    addedCount: addedRows.length,
    removedCount: removedRows.length,
  };
}
