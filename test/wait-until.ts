import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 5;

/** Resolves to the first truthy result of `getValue`. It needs real timers. */
export async function waitUntil<T>(
  getValue: () => T | Promise<T>,
  timeoutMs = 30_000
): Promise<NonNullable<T>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${getValue}`);
}
