import { BYTES_PER_KILOBYTE } from "~/lib/byte-units";

const BLOCK_SIZE = 32 * BYTES_PER_KILOBYTE;

/** An append-only byte stream in fixed blocks. An offset counts from the start of the stream. */
export function createOutputLog() {
  let lastBlock = new Uint8Array(BLOCK_SIZE);
  const fullBlocks: Uint8Array[] = [];
  let startOffset = 0;
  let endOffset = 0;

  const getBlockIndex = (offset: number) => Math.floor((offset - startOffset) / BLOCK_SIZE);

  return {
    getStartOffset: () => startOffset,
    getEndOffset: () => endOffset,

    appendBytes(bytes: Uint8Array): void {
      for (let index = 0; index < bytes.length;) {
        const blockOffset = endOffset % BLOCK_SIZE;
        const slice = bytes.subarray(index, index + BLOCK_SIZE - blockOffset);
        lastBlock.set(slice, blockOffset);
        index += slice.length;
        endOffset += slice.length;

        if (endOffset % BLOCK_SIZE === 0) {
          fullBlocks.push(lastBlock);
          lastBlock = new Uint8Array(BLOCK_SIZE);
        }
      }
    },

    /** Returns the bytes from `offset` to `limitOffset` or to the end of the block, if that is nearer. */
    readBytes(offset: number, limitOffset: number): Uint8Array {
      const block = fullBlocks[getBlockIndex(offset)] ?? lastBlock;
      const blockOffset = offset % BLOCK_SIZE;
      return block.subarray(blockOffset, blockOffset + limitOffset - offset);
    },

    /** Frees the blocks that end at or before `offset`. */
    discardBefore(offset: number): void {
      startOffset += fullBlocks.splice(0, getBlockIndex(offset)).length * BLOCK_SIZE;
    },
  };
}
