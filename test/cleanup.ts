const cleanups: (() => unknown)[] = [];

/** Registers a function that runs after the current test or benchmark. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
