import { createHash, randomUUID } from "node:crypto";
import type { BiometricKind, BiometricPrompt, Biometrics, PinCrypto } from "~/lib/adapters";

class FakeBiometrics implements Biometrics {
  enrolledKind: BiometricKind | null = null;
  isPasscodeSet = true;
  /** Decides the outcome of each prompt. */
  answerPrompt = async () => true;
  readonly prompts: BiometricPrompt[] = [];

  getEnrolledKind = async () => this.enrolledKind;
  hasDevicePasscode = async () => this.isPasscodeSet;

  authenticate(prompt: BiometricPrompt): Promise<boolean> {
    this.prompts.push(prompt);
    return this.answerPrompt();
  }
}

const pinCrypto: PinCrypto = {
  generateSalt: () => randomUUID(),
  calculateSha256: async (text) => createHash("sha256").update(text).digest("hex"),
};

export function createFakeLockAdapters() {
  const screenPrivacy = { isEnabled: false };

  return {
    biometrics: new FakeBiometrics(),
    pinCrypto,
    screenPrivacy,
    async setScreenPrivacy(isEnabled: boolean): Promise<void> {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
}
