import { formatName, validateFileName } from "~/lib/files/file-name";

it.each([
  [" ", "required"],
  ["..", "fileName"],
  ["../a", "fileName"],
  ["书".repeat(86), "tooLong"],
  ["-a 'b'\n...", undefined],
])("validates the name %j", (name, expectedMessage) => {
  expect(validateFileName(name)).toBe(expectedMessage);
});

it("makes a newline and a direction override visible", () => {
  expect(formatName("a\nb\u202ec")).toBe("a␊b\ufffdc");
});
