import { parseAnsi, stripAnsi } from "~/lib/logs/ansi";
import {
  buildOutputLines,
  buildOutputPreview,
  buildPlainText,
  hasSudoPasswordError,
} from "~/lib/snippets/output-text";
import { ANSI_COLORS } from "~/lib/terminal/ansi-colors";

const [, RED, GREEN] = ANSI_COLORS;

function buildOutput(text, stream = "stdout") {
  return { head: [{ stream, text }], omittedByteCount: 0, tail: [] };
}

const TRUNCATED_OUTPUT = {
  ...buildOutput("\x1b[32mstart"),
  omittedByteCount: 9,
  tail: buildOutput("end").head,
};

function getLineTexts(output) {
  return buildOutputLines(output, "[cut]").map(({ text }) => text);
}

it("puts the marker between the start and the end", () => {
  expect(getLineTexts(TRUNCATED_OUTPUT)).toEqual(["start", "[cut]", "end"]);
});

it("copies the marker, and no control sequence", () => {
  expect(buildPlainText(TRUNCATED_OUTPUT, "[cut]")).toBe("start\n[cut]\nend");
});

it("carries a colour over to the next line", () => {
  const [, secondLine] = buildOutputLines(buildOutput("\x1b[32mone\ntwo\n"), "");

  expect(parseAnsi(secondLine.ansiText)).toMatchObject([{ text: "two", color: GREEN }]);
});

it("marks stderr with a colour and a bar", () => {
  const [line] = buildOutputLines(buildOutput("denied\n", "stderr"), "");

  expect(parseAnsi(line.ansiText)).toMatchObject([{ text: "▎denied", color: RED }]);
});

it("shows the last state of a progress bar on stderr", () => {
  expect(getLineTexts(buildOutput("10%\r100%\r\n", "stderr"))).toEqual(["▎100%"]);
});

it("splits a very long line without losing text", () => {
  const lengths = getLineTexts(buildOutput("x".repeat(4_500))).map(({ length }) => length);

  expect(lengths).toEqual([2_000, 2_000, 500]);
});

it("expands tabs to every eighth column", () => {
  expect(getLineTexts(buildOutput("\x1b[1m412M\x1b[0m\t/var\tlog"))).toEqual([
    "412M    /var    log",
  ]);
});

it.each([
  ["Filesystem  Size\n/dev/vda1    80G\n", true],
  [" 10:02:11 up 3 days,  1 user,  load average: 0.10\n", false],
])("detects a table in %j: %s", (text, expected) => {
  expect(buildOutputPreview(buildOutput(text), "").isTable).toBe(expected);
});

it("previews the first and last lines of a long output", () => {
  const { ansiText, isComplete } = buildOutputPreview(
    buildOutput([..."abcdefghijklmnopqrst"].join("\n")),
    ""
  );

  expect([stripAnsi(ansiText).replaceAll("\n", ""), isComplete]).toEqual(["abc…nopqrst", false]);
});

it.each([
  ["sudo: a password is required", true],
  ["sudo: no tty present and no askpass program specified", true],
  ["sudo: ein Terminal ist erforderlich; richten Sie ein Askpass-Programm ein", true],
  ["sudo-rs: interactive authentication is required", true],
  ["sudo: unable to resolve host web-01", false],
  ["psql: a password is required", false],
])("detects a missing sudo password in %j: %s", (text, expected) => {
  expect(hasSudoPasswordError(buildOutput(`${text}\n`, "stderr"))).toBe(expected);
});
