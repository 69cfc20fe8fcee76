const ENCODINGS = ["utf8", "latin1", "hex", "base64"] as const;

/** Adds Node's internal `<encoding>Slice` and `<encoding>Write` methods, which ssh2 calls. */
export function addEncodingMethods(bufferPrototype: object): void {
  for (const encoding of ENCODINGS) {
    Object.assign(bufferPrototype, {
      [`${encoding}Slice`](this: Buffer, start?: number, end?: number): string {
        return this.toString(encoding, start, end);
      },
      [`${encoding}Write`](this: Buffer, text: string, offset = 0, length?: number): number {
        return this.write(text, offset, length ?? this.length - offset, encoding);
      },
    });
  }
}
