/** A network time correction can move the wall clock back by this much. */
const CLOCK_TOLERANCE_MS = 2000;

export interface ClockTimes {
  /** The user can set this clock. */
  wallMs: number;
  /** The user cannot set this clock, but it can stop while the device sleeps. */
  monotonicMs: number;
}

export function readClocks(): ClockTimes {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Returns true when either clock has advanced by `timeoutMs`, or the wall clock was set back. */
export function hasTimeoutElapsed(start: ClockTimes, end: ClockTimes, timeoutMs: number): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;

  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= timeoutMs;
}
