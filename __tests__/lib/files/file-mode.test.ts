import { formatSymbolicMode, parseOctalMode } from "~/lib/files/file-mode";

it.each([
  [0o640, "rw-r-----"],
  [0o4755, "rwsr-xr-x"],
  [0o2640, "rw-r-S---"],
  [0o1777, "rwxrwxrwt"],
])("formats the mode %d as %s", (mode, expectedText) => {
  expect(formatSymbolicMode(mode)).toBe(expectedText);
});

it.each(["", "64", "648", "07555", "rwx"])("rejects the octal mode %j", (text) => {
  expect(parseOctalMode(text)).toBeNull();
});
