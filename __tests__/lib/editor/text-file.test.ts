import { assert, constantFrom, property, string } from "fast-check";
import { applyTextChanges, decodeTextFile, encodeDraft } from "~/lib/editor/text-file";

function saveDraft(content, editText) {
  const file = decodeTextFile(Buffer.from(content));
  return Buffer.from(encodeDraft(file, editText(file.text))).toString();
}

it("encodes an unchanged draft to the original bytes", () => {
  const contents = string({
    unit: constantFrom("a", "书", "🚀", "\r", "\n", "\r\n", "\ufeff", "\ufffd", "\u2028"),
  });

  assert(
    property(contents, (content) => expect(saveDraft(content, (text) => text)).toBe(content)),
    { seed: 7, numRuns: 500 }
  );
});

it.each([
  ["a\nb\n", "a\nx\nb\n"],
  ["a\r\nb", "a\r\nx\r\nb"],
  ["a\rb\r", "a\rx\rb\r"],
  ["\ufeffa\r\n", "\ufeffa\r\nx\r\n"],
  ["a\nb\r\n", "a\nx\nb\r\n"],
])("adds a line to %j in the file's format", (content, expectedContent) => {
  expect(saveDraft(content, (text) => text.replace("a", "a\nx"))).toBe(expectedContent);
});

it.each([
  ["a\n", "a\nb\n"],
  ["a", "ab"],
])("keeps the presence of the final newline of %j", (content, expectedContent) => {
  expect(saveDraft(content, (text) => `${text}b`)).toBe(expectedContent);
});

it("ends a new file with a newline", () => {
  expect(saveDraft("", () => "a")).toBe("a\n");
});

it("refuses to encode a file that is not valid UTF-8", () => {
  const file = decodeTextFile(Buffer.from("caf\xe9", "latin1"));

  expect(() => encodeDraft(file, file.text)).toThrow("isValidUtf8");
});

it("refuses a draft of over 1 MB", () => {
  expect(() => saveDraft("", () => "书".repeat(350_000))).toThrow(
    expect.objectContaining({ code: "draftTooLarge" })
  );
});

it("applies changes whose offsets refer to the original text", () => {
  const changes = [
    { from: 0, to: 1, insert: "xyz" },
    { from: 2, to: 3, insert: "" },
  ];

  expect(applyTextChanges("abcd", changes)).toBe("xyzbd");
});
