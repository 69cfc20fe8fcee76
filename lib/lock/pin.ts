import type { PinCrypto } from "~/lib/adapters";
import type { StoredPin } from "./lock-settings";

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

const ATTEMPTS_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_SEC = 30;
const MAX_LOCKOUT_SEC = 3600;

export async function hashPin(pinCrypto: PinCrypto, pin: string): Promise<StoredPin> {
  if (!/^\d+$/.test(pin) || pin.length < MIN_PIN_LENGTH || pin.length > MAX_PIN_LENGTH) {
    throw new RangeError(`pin must be ${MIN_PIN_LENGTH}-${MAX_PIN_LENGTH} digits`);
  }
  const salt = pinCrypto.generateSalt();
  return { salt, hash: await pinCrypto.calculateSha256(salt + pin), length: pin.length };
}

export async function matchesPin(
  pinCrypto: PinCrypto,
  pin: string,
  { salt, hash }: StoredPin
): Promise<boolean> {
  return (await pinCrypto.calculateSha256(salt + pin)) === hash;
}

/** Returns the lockout that starts with wrong PIN number `failedPinCount`, or 0 for none. */
export function calculateLockoutSec(failedPinCount: number): number {
  const lockoutNumber = failedPinCount / ATTEMPTS_PER_LOCKOUT;
  if (lockoutNumber < 1 || !Number.isInteger(lockoutNumber)) return 0;

  return Math.min(FIRST_LOCKOUT_SEC * 2 ** (lockoutNumber - 1), MAX_LOCKOUT_SEC);
}

export function countRemainingAttempts(failedPinCount: number): number {
  return ATTEMPTS_PER_LOCKOUT - (failedPinCount % ATTEMPTS_PER_LOCKOUT);
}

/** "0:30" or "16:00". */
export function formatCountdown(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, "0")}`;
}
