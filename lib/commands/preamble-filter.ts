import { Buffer } from "buffer";
import { COMMAND_START_MARKER } from "./supervisor";

const MARKER_LINE = `${COMMAND_START_MARKER}\n`;
const MAX_PREAMBLE_BYTES = 16_384;

/** Separates one stream into the preamble, which precedes the start marker, and the output. */
export function createPreambleFilter() {
  let preamble = Buffer.alloc(0);
  let hasSeenMarker = false;

  /** Discards the preamble up to the end of `marker`. Returns false when `marker` is absent. */
  function skipPast(marker: string): boolean {
    const markerIndex = preamble.indexOf(marker);
    if (markerIndex !== -1) preamble = preamble.slice(markerIndex + marker.length);
    return markerIndex !== -1;
  }

  return {
    skipPast,
    getPreamble: () => preamble.toString(),

    /** Returns the part of `chunk` that follows the start marker, or null before the marker. */
    filterChunk(chunk: Uint8Array): Uint8Array | null {
      if (hasSeenMarker) return chunk;

      preamble = Buffer.concat([preamble.slice(-MAX_PREAMBLE_BYTES), Buffer.from(chunk)]);
      hasSeenMarker = skipPast(MARKER_LINE);
      return hasSeenMarker ? preamble : null;
    },
  };
}
