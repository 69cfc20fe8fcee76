import { encodeKey } from "~/lib/terminal/encode-key";

const NONE = { ctrl: false, alt: false };

it.each([
  ["Esc", "\x1b"],
  ["Tab", "\t"],
  ["|", "|"],
  ["Up", "\x1b[A"],
  ["Home", "\x1b[H"],
  ["PgDn", "\x1b[6~"],
  ["F1", "\x1bOP"],
  ["F12", "\x1b[24~"],
])("encodes %s", (key, expected) => {
  expect(encodeKey(key, NONE)).toBe(expected);
});

it.each([
  ["Left", "\x1bOD"],
  ["End", "\x1bOF"],
  ["PgUp", "\x1b[5~"],
])("encodes %s in application cursor mode", (key, expected) => {
  expect(encodeKey(key, NONE, true)).toBe(expected);
});

it.each([
  ["c", "\x03"],
  ["C", "\x03"],
  [" ", "\0"],
  ["[", "\x1b"],
  ["/", "\x1f"],
  ["书", "书"],
  ["Right", "\x1b[1;5C"],
  ["F5", "\x1b[15;5~"],
])("encodes Ctrl with %j", (key, expected) => {
  expect(encodeKey(key, { ...NONE, ctrl: true }, true)).toBe(expected);
});

it.each([
  [".", "\x1b."],
  ["Left", "\x1b[1;3D"],
])("encodes Alt with %j", (key, expected) => {
  expect(encodeKey(key, { ...NONE, alt: true })).toBe(expected);
});
