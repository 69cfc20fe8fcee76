import { createUtf8Decoder } from "~/lib/text/utf8";
import type { TerminalSession } from "~/stores/terminal/terminal-session";

/** Attaches a view that acknowledges each batch in a later task. Returns the getter of its text. */
export function attachRecordingView({ output }: TerminalSession): () => string {
  const decodeChunk = createUtf8Decoder();
  let text = "";

  output.attachView({
    resetScreen: () => (text = ""),
    writeBatch({ bytes, endOffset }) {
      text += decodeChunk(bytes);
      setImmediate(() => output.acknowledgeOutput(endOffset, []));
    },
  });
  return () => text;
}
