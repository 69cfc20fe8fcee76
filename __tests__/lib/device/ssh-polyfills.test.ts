import { Buffer as NodeBuffer } from "node:buffer";
import { getCiphers, getHashes } from "node:crypto";
import { Buffer as PackageBuffer } from "buffer/index.js";
import QuickCrypto, { install } from "react-native-quick-crypto";
import "~/lib/device/ssh-polyfills";

jest.mock("buffer", () => jest.requireActual("buffer/index.js"));
jest.mock("react-native-quick-crypto", () => ({
  __esModule: true,
  default: {
    getCiphers: () => ["AES-128-GCM", "ChaCha20"],
    getHashes: () => ["SHA2-256", "SHA2-512", "SHA1"],
  },
  install: jest.fn(() => {
    globalThis.Buffer = class QuickBuffer extends jest.requireActual("buffer/index.js").Buffer {};
  }),
}));

const TEXT_BY_ENCODING = { utf8: "A书B", latin1: "café", hex: "00ff10ab", base64: "aG9zdA==" };

it("installs quick-crypto's globals", () => {
  expect(install).toHaveBeenCalledTimes(1);
});

it("adds the encoding methods to the global Buffer too", () => {
  expect(Object.keys(globalThis.Buffer.prototype)).toEqual(
    expect.arrayContaining(["utf8Slice", "latin1Write"])
  );
});

describe.each(Object.entries(TEXT_BY_ENCODING))("%s", (encoding, text) => {
  it.each([[[]], [[1]], [[1, 3]]])("slices with the arguments %j as Node does", (range) => {
    const sliceText = (BufferClass) =>
      BufferClass.from(text, encoding)[`${encoding}Slice`](...range);

    expect(sliceText(PackageBuffer).replace(/\ufffd+/g, "?")).toBe(
      sliceText(NodeBuffer).replace(/\ufffd+/g, "?")
    );
  });

  it.each([[[]], [[2]], [[2, 4]]])("writes with the arguments %j as Node does", (range) => {
    function writeText(BufferClass) {
      const buffer = BufferClass.alloc(10);
      return [buffer[`${encoding}Write`](text, ...range), ...buffer];
    }

    expect(writeText(PackageBuffer)).toEqual(writeText(NodeBuffer));
  });
});

it("lists ciphers under Node's names", () => {
  expect(getCiphers()).toEqual(expect.arrayContaining(QuickCrypto.getCiphers()));
});

it("lists hashes under Node's names", () => {
  expect(getHashes()).toEqual(expect.arrayContaining(QuickCrypto.getHashes()));
});

it("computes the Poly1305 tag of RFC 8439, section 2.5.2", () => {
  const key = PackageBuffer.from(
    "85d6be7857556d337f4452fe42d506a80103808afb0db2fd4abff6af4149f51b",
    "hex"
  );

  const tag = QuickCrypto.createMac("poly1305", key)
    .update(PackageBuffer.from("Cryptographic Forum"))
    .update(PackageBuffer.from(" Research Group"))
    .final();

  expect(tag.toString("hex")).toBe("a8061dc1305136c6c22b8baf0c0127a9");
});
