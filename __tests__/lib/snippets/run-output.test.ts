import fc from "fast-check";
import { createOutputBuffer, truncateOutput, truncateOutputs } from "~/lib/snippets/run-output";

function collectOutput(...texts) {
  const buffer = createOutputBuffer();
  texts.forEach((text) => buffer.appendSegment({ stream: "stdout", text }));
  return buffer.flushOutput();
}

function joinText(segments) {
  return segments.map(({ text }) => text).join("");
}

it("keeps exactly 64 KB in full", () => {
  expect(collectOutput("a".repeat(65_536))).toMatchObject({ omittedByteCount: 0, tail: [] });
});

it("omits the middle byte of 64 KB and one byte", () => {
  const { head, omittedByteCount, tail } = collectOutput(
    "a".repeat(32_768),
    "b",
    "c".repeat(32_768)
  );

  expect([joinText(head), omittedByteCount, joinText(tail)]).toEqual([
    "a".repeat(32_768),
    1,
    "c".repeat(32_768),
  ]);
});

it.each([
  ["书", 10_922],
  ["😀", 8_191],
])("cuts a stream of %s at character boundaries", (character, characterCount) => {
  const { head, tail } = collectOutput("a", ...Array(50).fill(character.repeat(10_000)), "z");

  expect(joinText(head)).toBe(`a${character.repeat(characterCount)}`);
  expect(joinText(tail)).toBe(`${character.repeat(characterCount)}z`);
});

it("keeps a prefix and a suffix of any text, and accounts for every byte", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom("a", "é", "书", "😀", "\n"),
    maxLength: 40,
  });

  fc.assert(
    fc.property(textArbitrary, fc.nat(30), (text, maxBytes) => {
      const output = truncateOutput(collectOutput(text), maxBytes);
      const [head, tail] = [joinText(output.head), joinText(output.tail)];

      expect(text.startsWith(head) && text.endsWith(tail)).toBe(true);
      expect(Buffer.byteLength(head + tail)).toBeLessThanOrEqual(maxBytes);
      expect(Buffer.byteLength(head + tail) + output.omittedByteCount).toBe(
        Buffer.byteLength(text)
      );
    })
  );
});

it("keeps the order of the two streams", () => {
  const buffer = createOutputBuffer();
  const segments = ["stdout", "stderr", "stdout"].map((stream, index) => ({
    stream,
    text: `${index}`,
  }));

  segments.forEach(buffer.appendSegment);

  expect(buffer.flushOutput().head).toEqual(segments);
});

it("does not change an output that it has returned", () => {
  const buffer = createOutputBuffer();
  buffer.appendSegment({ stream: "stdout", text: "a" });
  const firstOutput = buffer.flushOutput();

  buffer.appendSegment({ stream: "stdout", text: "b" });
  buffer.flushOutput();

  expect(joinText(firstOutput.head)).toBe("a");
});

it("gives a long output the share that a short one does not use", () => {
  const outputs = truncateOutputs(
    { long: collectOutput("x".repeat(200)), short: collectOutput("0123456789") },
    100
  );

  expect([outputs.short.omittedByteCount, outputs.long.omittedByteCount]).toEqual([0, 110]);
});
