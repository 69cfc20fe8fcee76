import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { waitWithTimeout } from "~/lib/async/wait-with-timeout";
import type { BcryptParameters, DeriveBcryptKey } from "~/lib/keys/key-crypto";

/** Enough for the highest accepted round count on a slow phone. */
const DERIVATION_TIMEOUT_MS = 180_000;

export interface BcryptRequest {
  id: string;
  parameters: BcryptParameters;
  resolve(key: number[]): void;
}

interface BcryptState {
  /** `BcryptHost` mounts a WebView while this is set. */
  request: BcryptRequest | null;
  deriveBcryptKey: DeriveBcryptKey;
}

export function createBcryptStore() {
  const runExclusively = pLimit(1);

  return createStore<BcryptState>((set) => ({
    request: null,

    deriveBcryptKey: (parameters) =>
      runExclusively(() => {
        const result = new Promise<number[]>((resolve) =>
          set({ request: { id: crypto.randomUUID(), parameters, resolve } })
        );
        return waitWithTimeout(result, DERIVATION_TIMEOUT_MS).finally(() => set({ request: null }));
      }),
  }));
}
