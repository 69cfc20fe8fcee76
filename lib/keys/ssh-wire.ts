import { Buffer } from "buffer";
import { AppError } from "~/lib/errors/app-error";

const UINT32_LENGTH = 4;

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(UINT32_LENGTH);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

/** Encodes each value as a `string` of RFC 4251: a 32-bit length, then the bytes. */
export function encodeStrings(...values: (string | Uint8Array)[]): Buffer {
  const buffers = values.map((value) => Buffer.from(value));
  return Buffer.concat(buffers.flatMap((buffer) => [encodeUint32(buffer.length), buffer]));
}

/** Reads the fields of a key in order. A read past the end throws `keyDamaged`. */
export function createWireReader(bytes: Uint8Array) {
  let offset = 0;

  function readBytes(length: number): Buffer {
    const endOffset = offset + length;
    if (endOffset > bytes.length) {
      throw new AppError("keyDamaged", `a field ends at byte ${endOffset} of ${bytes.length}`);
    }
    const field = Buffer.from(bytes.subarray(offset, endOffset));
    offset = endOffset;
    return field;
  }

  const readUint32 = () => readBytes(UINT32_LENGTH).readUInt32BE(0);
  const readString = () => readBytes(readUint32());

  return { readBytes, readUint32, readString, readText: () => readString().toString() };
}
