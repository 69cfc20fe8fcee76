import { findAdjacentMatch, findMatchingLines, highlightMatches } from "~/lib/logs/log-search";

it("matches the query as literal text in any letter case", () => {
  const lines = [{ text: "[WARN] a.c" }, { text: "w abc" }];

  expect(findMatchingLines(lines, "[warn] a.c")).toEqual([0]);
});

it.each([
  [5, "next", 9],
  [9, "next", 2],
  [2, "previous", 9],
  [null, "previous", 9],
])("moves from line %s to the %s match, %d", (lineIndex, direction, expectedIndex) => {
  expect(findAdjacentMatch([2, 5, 9], lineIndex, direction)).toBe(expectedIndex);
});

it("highlights a match that crosses spans", () => {
  const spans = [{ text: "ab", color: "red" }, { text: "cd" }];

  expect(highlightMatches(spans, "BC", { isBold: true })).toEqual([
    { text: "a", color: "red" },
    { text: "b", color: "red", isBold: true },
    { text: "c", isBold: true },
    { text: "d" },
  ]);
});
