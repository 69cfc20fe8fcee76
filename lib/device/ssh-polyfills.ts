// ssh2 and tweetnacl read these globals and functions while they load, so import this file first.
import { Buffer as PackageBuffer } from "buffer";
import QuickCrypto, { install } from "react-native-quick-crypto";
import { addEncodingMethods } from "./buffer-encoding-methods";
import { createPoly1305Mac, normalizeAlgorithmNames } from "./crypto-polyfills";

install();

addEncodingMethods(globalThis.Buffer.prototype);
addEncodingMethods(PackageBuffer.prototype);

const { getCiphers, getHashes } = QuickCrypto;

Object.assign(QuickCrypto, {
  getCiphers: () => normalizeAlgorithmNames(getCiphers()),
  getHashes: () => normalizeAlgorithmNames(getHashes()),
  getMacs: () => ["poly1305"],
  createMac: (_name: "poly1305", key: Uint8Array) => createPoly1305Mac(key),
});
