import { hasTimeoutElapsed } from "~/lib/lock/lock-timeout";

it.each([
  ["59 s pass", 59_000, 59_000, false],
  ["60 s pass", 60_000, 60_000, true],
  ["the device sleeps for an hour", 3_600_000, 1000, true],
  ["the clock is set to the past", -3_600_000, 5000, true],
  ["the clock is set back by part of the time", 10_000, 40_000, true],
  ["the network corrects the clock by 1 s", 9000, 10_000, false],
])("with a timeout of 60 s, when %s", (_name, wallMs, monotonicMs, expected) => {
  const start = { wallMs: 0, monotonicMs: 0 };

  expect(hasTimeoutElapsed(start, { wallMs, monotonicMs }, 60_000)).toBe(expected);
});
