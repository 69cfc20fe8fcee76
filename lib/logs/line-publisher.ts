import { createLogBuffer, type LogLine } from "./log-buffer";

const PUBLISH_INTERVAL_MS = 100;

/** Buffers streamed text, and calls `onLines` at most ten times a second, whatever the input rate. */
export function createLinePublisher(hasTimestamps: boolean, onLines: (lines: LogLine[]) => void) {
  const buffer = createLogBuffer(hasTimestamps);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishLines(): void {
    timer = undefined;
    onLines(buffer.getLines());
  }

  return {
    appendText(text: string): void {
      buffer.appendText(text);
      timer ??= setTimeout(publishLines, PUBLISH_INTERVAL_MS);
    },

    /** Cancels the pending call of `onLines`, and returns all lines. */
    finishLines(): LogLine[] {
      clearTimeout(timer);
      return buffer.getLines();
    },
  };
}
