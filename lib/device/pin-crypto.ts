import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { PinCrypto } from "~/lib/adapters";

export const pinCrypto: PinCrypto = {
  generateSalt: randomUUID,
  calculateSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
