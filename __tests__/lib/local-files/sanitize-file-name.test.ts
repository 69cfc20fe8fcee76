import { sanitizeFileName } from "~/lib/local-files/sanitize-file-name";

it.each([
  ["报告 2027.pdf", "报告 2027.pdf"],
  [".bashrc", ".bashrc"],
  ["../../mmkv/hostglass", ".._.._mmkv_hostglass"],
  ["..\\config", ".._config"],
  ["..", "_"],
  [" . ", "_"],
  ["", "_"],
  ["a\nb\0c", "a_b_c"],
  ["log[1].txt", "log_1_.txt"],
  ["photo\u202egpj.apk", "photo_gpj.apk"],
])("turns %j into %j", (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

it("shortens a long name at a character boundary, and keeps its extension", () => {
  expect(sanitizeFileName(`${"书".repeat(200)}.tar.gz`)).toBe(`${"书".repeat(51)}.tar.gz`);
});
