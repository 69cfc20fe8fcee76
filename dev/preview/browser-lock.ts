import { Buffer } from "buffer";
import type { Biometrics, PinCrypto } from "~/lib/adapters";

/** A browser has no biometrics: a confirmation dialog stands in for the Face ID prompt. */
export const browserBiometrics: Biometrics = {
  getEnrolledKind: async () => "faceId",
  hasDevicePasscode: async () => true,
  authenticate: async ({ promptMessage }) => confirm(promptMessage),
};

export const browserPinCrypto: PinCrypto = {
  generateSalt: () => crypto.randomUUID(),
  calculateSha256: async (text) =>
    Buffer.from(await crypto.subtle.digest("SHA-256", Buffer.from(text))).toString("hex"),
};
