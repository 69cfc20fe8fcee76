import { calculateLockoutSec, formatCountdown, hashPin } from "~/lib/lock/pin";
import { createFakeLockAdapters } from "~/test/fakes/fake-lock-adapters";

const { pinCrypto } = createFakeLockAdapters();

it.each([
  [0, 0],
  [4, 0],
  [5, 30],
  [6, 0],
  [10, 60],
  [15, 120],
  [40, 3600],
  [10_000, 3600],
])("follows wrong PIN number %i with a lockout of %i s", (failedPinCount, expected) => {
  expect(calculateLockoutSec(failedPinCount)).toBe(expected);
});

it("salts each hash", async () => {
  const [first, second] = [await hashPin(pinCrypto, "1234"), await hashPin(pinCrypto, "1234")];

  expect(first.hash).not.toBe(second.hash);
});

it.each(["123", "123456789", "12a4"])("refuses the PIN %s", async (pin) => {
  await expect(hashPin(pinCrypto, pin)).rejects.toThrow("pin must be 4-8 digits");
});

it("formats a countdown as minutes and seconds", () => {
  expect([9, 60, 3599].map(formatCountdown)).toEqual(["0:09", "1:00", "59:59"]);
});
