const cleanups: (() => unknown)[] = [];

/** Registers a function that runs after the current test or benchmark. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

/** Takes over the cleanups registered so far, for a server that a `beforeAll` starts. */
export function detachCleanups(): () => Promise<void> {
  const detachedCleanups = cleanups.splice(0);
  return () => {
    cleanups.push(...detachedCleanups);
    return runCleanups();
  };
}
