import { parseAnsi, stripAnsi } from "~/lib/logs/ansi";

it.each([
  ["\x1b[31mtext", { color: "#f87171" }],
  ["\x1b[1;4;92mtext", { color: "#6ee7b7", isBold: true, isUnderlined: true }],
  ["\x1b[38;5;208mtext", { color: "rgb(255, 135, 0)" }],
  ["\x1b[38;5;244mtext", { color: "rgb(128, 128, 128)" }],
  ["\x1b[48;2;1;2;3mtext", { backgroundColor: "rgb(1, 2, 3)" }],
  ["\x1b[30mtext", { color: "#74849c" }],
  ["\x1b[31m\x1b[mtext", { color: undefined }],
])("styles %j", (ansiText, expectedStyle) => {
  expect(parseAnsi(ansiText)).toMatchObject([{ text: "text", ...expectedStyle }]);
});

it.each([
  ["\x1b[2K\x1b[?25la\x1b[32mb\x1b[0m", "ab"],
  ["\x1b]0;title\x07a\x1b(B", "a"],
  ["10%\r50%\r100%\r\nnext\r\n", "100%\nnext\n"],
  ["<b>&amp;</b>\ttab", "<b>&amp;</b>\ttab"],
  ["cut\x1b[3", "cut"],
])("shows and searches %j as %j", (ansiText, expectedText) => {
  expect(stripAnsi(ansiText)).toBe(expectedText);
  expect(
    parseAnsi(ansiText)
      .map(({ text }) => text)
      .join("")
  ).toBe(expectedText);
});
