import { createOutputReader } from "~/lib/commands/output-reader";
import { COMMAND_START_MARKER, SUDO_PROMPT_MARKER } from "~/lib/commands/supervisor";

/** Feeds each text one byte at a time, and returns the events as one string. */
function readBytes(streamTexts) {
  let events = "";
  const reader = createOutputReader("sh", {
    onSudoPrompt: () => (events += "<prompt>"),
    onStart: () => (events += "<start>"),
    onData: (chunk) => (events += Buffer.from(chunk)),
  });
  for (const [stream, text] of streamTexts) {
    Buffer.from(text).forEach((byte) => reader.readChunk(Uint8Array.of(byte), stream));
  }
  return events;
}

it("finds markers that are split across chunks", () => {
  const events = readBytes([
    ["stderr", `lecture\n${SUDO_PROMPT_MARKER}Sorry\n${SUDO_PROMPT_MARKER}`],
    ["stdout", `Welcome\n${COMMAND_START_MARKER}\noutput`],
  ]);

  expect(events).toBe("<prompt><prompt><start>output");
});

it("drops an rc file's stderr that arrives after the start", () => {
  const events = readBytes([
    ["stdout", `${COMMAND_START_MARKER}\n`],
    ["stderr", `Could not chdir to home directory\n${COMMAND_START_MARKER}\nerror`],
  ]);

  expect(events).toBe("<start>error");
});

it("treats a prompt marker that the command prints as output", () => {
  const events = readBytes([["stderr", `${COMMAND_START_MARKER}\n${SUDO_PROMPT_MARKER}`]]);

  expect(events).toBe(`<start>${SUDO_PROMPT_MARKER}`);
});
