import {
  buildPastePreview,
  needsPasteConfirmation,
  sanitizePastedText,
} from "~/lib/terminal/paste-text";

it("removes control characters, except tabs and line breaks", () => {
  expect(sanitizePastedText("a\x1b[201~\x03\x9b\tb\r\n书")).toBe("a[201~\tb\r\n书");
});

it.each([
  ["ls", false, false],
  ["ls\n", false, true],
  ["ls\rid", false, true],
  ["ls\nid", true, false],
])("for %j with bracketed paste %s, needs confirmation: %s", (text, isBracketed, expected) => {
  expect(needsPasteConfirmation(text, isBracketed)).toBe(expected);
});

it("marks a preview that omits lines", () => {
  expect(buildPastePreview("1\n2\n3\n4\n5\n6\n7")).toBe("1\n2\n3\n4\n5\n6\n…");
});
