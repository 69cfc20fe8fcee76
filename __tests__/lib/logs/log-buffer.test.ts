import { parseAnsi } from "~/lib/logs/ansi";
import { buildClipboardText, createLogBuffer } from "~/lib/logs/log-buffer";
import { formatLogTime, parseTimestamp } from "~/lib/logs/timestamps";

function readLines(chunks, hasTimestamps = false) {
  const buffer = createLogBuffer(hasTimestamps);
  chunks.forEach(buffer.appendText);
  return buffer.getLines();
}

it("joins lines across chunks, and includes an unterminated one", () => {
  expect(readLines(["a\nb", "c\n\nd"]).map(({ text }) => text)).toEqual(["a", "bc", "", "d"]);
});

it("retains the last 10,000 lines", () => {
  const lines = readLines(Array.from({ length: 25_000 }, (_, index) => `${index}\n`));

  expect([lines.length, lines[0].text, lines.at(-1).text]).toEqual([10_000, "15000", "24999"]);
});

it("truncates a long line at a character boundary", () => {
  const [line] = readLines(["x".repeat(1999), "😀", "y".repeat(500), "\n"]);

  expect(line).toMatchObject({ text: "x".repeat(1999), omittedLength: 502 });
});

it("continues a colour until its reset on a later line", () => {
  const lines = readLines(["\x1b[31ma\nb\x1b[0m\nc\n"]);

  expect(lines.map(({ ansiText }) => parseAnsi(ansiText)[0].color)).toEqual([
    "#f87171",
    "#f87171",
    undefined,
  ]);
});

it.each([
  [true, { timestamp: "2027-01-08T21:17:05.240246802Z", text: "ready" }],
  [false, { timestamp: null, text: "2027-01-08T21:17:05.240246802Z ready" }],
])("separates a leading timestamp if hasTimestamps is %s", (hasTimestamps, expectedLine) => {
  expect(readLines(["2027-01-08T21:17:05.240246802Z ready\n"], hasTimestamps)).toMatchObject([
    expectedLine,
  ]);
});

it("marks clipboard text that omits the oldest lines", () => {
  const lines = readLines([`${"x".repeat(999)}\n`.repeat(300)]);

  expect(buildClipboardText(lines)).toBe(`…${`\n${"x".repeat(999)}`.repeat(200)}`);
});

it.each(["2027-01-08T21:17:05.240246802Z", "2027-01-08T22:17:05+0100"])(
  "parses %s",
  (timestamp) => {
    expect(parseTimestamp(timestamp)).toBe(Date.UTC(2027, 0, 8, 21, 17, 5));
  }
);

it.each([
  [8, "09:05:07"],
  [9, "2027-01-08 09:05:07"],
])("formats a time of January 8 on January %d as %s", (currentDay, expectedText) => {
  const timestamp = new Date(2027, 0, 8, 9, 5, 7).toISOString();

  expect(formatLogTime(timestamp, new Date(2027, 0, currentDay))).toBe(expectedText);
});
