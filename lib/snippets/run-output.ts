import { z } from "zod";
import { BYTES_PER_KILOBYTE } from "~/lib/byte-units";
import { createUtf8Decoder, encodeUtf8 } from "~/lib/text/utf8";

const MAX_OUTPUT_BYTES = 64 * BYTES_PER_KILOBYTE;
/** Truncating in batches keeps the cost of a chunk constant. */
const MAX_PENDING_LENGTH = 4 * MAX_OUTPUT_BYTES;

const segmentSchema = z.object({ stream: z.enum(["stdout", "stderr"]), text: z.string() });

/** One server's output. `tail` is empty unless `omittedByteCount` is positive. */
export const runOutputSchema = z.object({
  head: z.array(segmentSchema),
  omittedByteCount: z.number(),
  tail: z.array(segmentSchema),
});

export type OutputSegment = z.infer<typeof segmentSchema>;
export type RunOutput = z.infer<typeof runOutputSchema>;

function countBytes(segments: OutputSegment[]): number {
  return segments.reduce((sum, { text }) => sum + encodeUtf8(text).length, 0);
}

function countOutputBytes({ head, tail }: RunOutput): number {
  return countBytes(head) + countBytes(tail);
}

function isContinuationByte(byte = 0): boolean {
  return (byte & 0xc0) === 0x80;
}

/** Returns the whole characters within the first or last `byteCount` of `bytes`. */
function decodeEdge(bytes: Uint8Array, edge: "start" | "end", byteCount: number): string {
  const isStart = edge === "start";
  let index = isStart ? byteCount : bytes.length - byteCount;
  while (isContinuationByte(bytes[index])) index += isStart ? -1 : 1;
  return createUtf8Decoder()(isStart ? bytes.subarray(0, index) : bytes.subarray(index));
}

function takeSegments(segments: OutputSegment[], edge: "start" | "end", maxBytes: number) {
  const takenSegments: OutputSegment[] = [];
  let remainingBytes = maxBytes;

  for (const segment of edge === "start" ? segments : [...segments].reverse()) {
    const bytes = encodeUtf8(segment.text);
    if (bytes.length > remainingBytes) {
      const text = decodeEdge(bytes, edge, remainingBytes);
      if (text) takenSegments.push({ ...segment, text });
      break;
    }
    takenSegments.push(segment);
    remainingBytes -= bytes.length;
  }
  return edge === "start" ? takenSegments : takenSegments.reverse();
}

/** Removes the middle of `output`, so that at most `maxBytes` of UTF-8 remain. */
export function truncateOutput(output: RunOutput, maxBytes: number): RunOutput {
  const byteCount = countOutputBytes(output);
  if (byteCount <= maxBytes) return output;

  const edgeBytes = Math.floor(maxBytes / 2);
  const lastSegments = output.omittedByteCount > 0 ? output.tail : output.head;
  const head = takeSegments(output.head, "start", edgeBytes);
  const tail = takeSegments(lastSegments, "end", edgeBytes);
  const removedByteCount = byteCount - countBytes(head) - countBytes(tail);
  return { head, omittedByteCount: output.omittedByteCount + removedByteCount, tail };
}

/** Divides `maxTotalBytes` equally. A short output leaves its unused share to the longer ones. */
export function truncateOutputs(outputs: Record<string, RunOutput>, maxTotalBytes: number) {
  const entries = Object.entries(outputs)
    .map(([key, output]) => ({ key, output, byteCount: countOutputBytes(output) }))
    .sort((first, second) => first.byteCount - second.byteCount);
  const truncatedOutputs: Record<string, RunOutput> = {};
  let remainingBytes = maxTotalBytes;

  entries.forEach(({ key, output, byteCount }, index) => {
    const maxBytes = Math.floor(remainingBytes / (entries.length - index));
    truncatedOutputs[key] = truncateOutput(output, maxBytes);
    remainingBytes -= Math.min(byteCount, maxBytes);
  });
  return truncatedOutputs;
}

function mergeSegments(segments: OutputSegment[]): OutputSegment[] {
  const mergedSegments: OutputSegment[] = [];
  for (const segment of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.stream === segment.stream) lastSegment.text += segment.text;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

export type OutputBuffer = ReturnType<typeof createOutputBuffer>;

/** Collects a stream of any length in constant memory. */
export function createOutputBuffer() {
  let output: RunOutput = { head: [], omittedByteCount: 0, tail: [] };
  let pendingSegments: OutputSegment[] = [];
  let pendingLength = 0;

  function flushOutput(): RunOutput {
    const partName = output.omittedByteCount > 0 ? "tail" : "head";
    const segments = mergeSegments([...output[partName], ...pendingSegments]);
    output = truncateOutput({ ...output, [partName]: segments }, MAX_OUTPUT_BYTES);
    pendingSegments = [];
    pendingLength = 0;
    return output;
  }

  return {
    flushOutput,

    appendSegment(segment: OutputSegment): void {
      pendingSegments.push(segment);
      pendingLength += segment.text.length;
      if (pendingLength > MAX_PENDING_LENGTH) flushOutput();
    },
  };
}
