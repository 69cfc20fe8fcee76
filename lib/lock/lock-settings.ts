import { z } from "zod";

export const LOCK_SECRET_KEY = "lock";

export const LOCK_TIMEOUTS_MIN = [0, 1, 5, 15] as const;

const storedPinSchema = z.object({ salt: z.string(), hash: z.string(), length: z.int() });

export const lockSettingsSchema = z.object({
  pin: storedPinSchema.nullable(),
  biometrics: z.boolean(),
  lockTimeoutMin: z.literal(LOCK_TIMEOUTS_MIN),
  failedPinCount: z.int().nonnegative(),
  /** A duration and not a deadline, so that setting the clock cannot end a lockout. */
  lockoutRemainingSec: z.int().nonnegative(),
});

export type StoredPin = z.infer<typeof storedPinSchema>;
export type LockSettings = z.infer<typeof lockSettingsSchema>;

export const DEFAULT_LOCK_SETTINGS: LockSettings = {
  pin: null,
  biometrics: false,
  lockTimeoutMin: 1,
  failedPinCount: 0,
  lockoutRemainingSec: 0,
};

export function isLockEnabled({ pin, biometrics }: LockSettings): boolean {
  return pin !== null || biometrics;
}
