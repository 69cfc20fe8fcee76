import type { TextSpan } from "./ansi";
import type { LogLine } from "./log-buffer";

function createLiteralPattern(query: string, flags: string): RegExp {
  return new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"), flags);
}

/** Returns the index of each line that contains `query`, in any letter case. */
export function findMatchingLines(lines: LogLine[], query: string): number[] {
  if (!query) return [];

  const pattern = createLiteralPattern(query, "i");
  const lineIndexes: number[] = [];
  lines.forEach(({ text }, index) => pattern.test(text) && lineIndexes.push(index));
  return lineIndexes;
}

/** Returns the match before or after `lineIndex`, and wraps around. Null stands for the log's end. */
export function findAdjacentMatch(
  matchIndexes: number[],
  lineIndex: number | null,
  direction: "previous" | "next"
): number | undefined {
  const origin = lineIndex ?? Infinity;
  if (direction === "next") return matchIndexes.find((index) => index > origin) ?? matchIndexes[0];
  return matchIndexes.findLast((index) => index < origin) ?? matchIndexes.at(-1);
}

function sliceSpans(spans: TextSpan[], start: number, end: number): TextSpan[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
    offset += span.text.length;
    return text ? [{ ...span, text }] : [];
  });
}

/** Applies `style` to each occurrence of `query`, including one that crosses spans. */
export function highlightMatches(
  spans: TextSpan[],
  query: string,
  style: Omit<TextSpan, "text">
): TextSpan[] {
  if (!query) return spans;

  const lineText = spans.map(({ text }) => text).join("");
  const result: TextSpan[] = [];
  let offset = 0;
  for (const match of lineText.matchAll(createLiteralPattern(query, "gi"))) {
    result.push(...sliceSpans(spans, offset, match.index));
    offset = match.index + match[0].length;
    result.push(...sliceSpans(spans, match.index, offset).map((span) => ({ ...span, ...style })));
  }
  return [...result, ...sliceSpans(spans, offset, lineText.length)];
}
