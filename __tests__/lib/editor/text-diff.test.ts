import { calculateTextDiff } from "~/lib/editor/text-diff";

const buildLines = (count) => Array.from({ length: count }, (_, index) => `line ${index + 1}\n`);

it("numbers the changed lines and their context", () => {
  expect(calculateTextDiff("a\nb\nc\n", "a\nx\ny\nc\n").rows).toEqual([
    { type: "context", lineNumber: 1, text: "a" },
    { type: "removed", lineNumber: 2, text: "b" },
    { type: "added", lineNumber: 2, text: "x" },
    { type: "added", lineNumber: 3, text: "y" },
    { type: "context", lineNumber: 4, text: "c" },
  ]);
});

it("numbers a change in the middle of a long file", () => {
  const oldText = buildLines(1000).join("");

  const { rows } = calculateTextDiff(oldText, oldText.replace("line 500\n", "changed\n"));

  expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([498, 499, 500, 500, 501, 502]);
});

it("reports an added final newline", () => {
  expect(calculateTextDiff("a", "a\n").rows.map(({ type }) => type)).toEqual([
    "removed",
    "noNewline",
    "added",
  ]);
});

it("shows the changed part of a long line", () => {
  const padding = "x".repeat(5000);

  const { rows } = calculateTextDiff(`${padding}old${padding}\n`, `${padding}new${padding}\n`);

  expect(rows[1].text).toMatch(/^…x{40}newx+…$/);
});

it("limits the rows of a large edit, and counts all of its lines", () => {
  const lines = buildLines(2000);

  const diff = calculateTextDiff(lines.join(""), lines.toReversed().join(""));

  expect(diff).toMatchObject({ addedCount: 2000, removedCount: 2000, omittedRowCount: 3800 });
});
