import type { CommandRequest, OutputStream } from "./command";
import { createPreambleFilter } from "./preamble-filter";
import { SUDO_PROMPT_MARKER } from "./supervisor";

interface OutputListener {
  onSudoPrompt(): void;
  onStart(): void;
  onData(chunk: Uint8Array, stream: OutputStream): void;
}

/** Turns the supervisor's raw streams into events. After the start, no output counts as a prompt. */
export function createOutputReader(
  interpreter: CommandRequest["interpreter"],
  listener: OutputListener
) {
  const filters = { stdout: createPreambleFilter(), stderr: createPreambleFilter() };
  const userShellFilter = createPreambleFilter();
  let hasStarted = false;

  function readChunk(chunk: Uint8Array, stream: OutputStream): void {
    const output = filters[stream].filterChunk(chunk);
    if (!output) {
      if (!hasStarted && filters.stderr.skipPast(SUDO_PROMPT_MARKER)) listener.onSudoPrompt();
      return;
    }

    if (!hasStarted) {
      hasStarted = true;
      listener.onStart();
    }
    const hasSecondMarker = interpreter === "userShell" && stream === "stdout";
    const commandOutput = hasSecondMarker ? userShellFilter.filterChunk(output) : output;
    if (commandOutput?.length) listener.onData(commandOutput, stream);
  }

  return {
    readChunk,
    /** Returns the text that explains why the supervisor did not start. */
    getPreamble: () => filters.stderr.getPreamble().trim() || filters.stdout.getPreamble(),
  };
}
