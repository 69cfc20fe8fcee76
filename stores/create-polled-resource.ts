import { createStore } from "zustand/vanilla";
import { createRefreshLoop, isExpired } from "~/lib/async/refresh-loop";
import { type AppError, convertToAppError, hasErrorCode } from "~/lib/errors/app-error";
import type { ConnectionTarget } from "~/lib/ssh/connection-pool";
import type { PollingGroup } from "./create-polling-group";

interface ResourceState<Value> {
  /** Null before the first answer. Stale while `error` is set. */
  value: Value | null;
  updatedAt: number | null;
  error: AppError | null;
}

export interface ResourceOptions<Value> {
  serverId: string;
  readValue(target: ConnectionTarget): Promise<Value>;
  /** The delay after a successful read. Default: the server's poll interval. */
  intervalMs?: number;
}

/** A value that is read from a server repeatedly while a screen watches it. */
export function createPolledResource<Value>(
  pollingGroup: PollingGroup,
  { serverId, readValue, intervalMs }: ResourceOptions<Value>
) {
  const store = createStore<ResourceState<Value>>(() => ({
    value: null,
    updatedAt: null,
    error: null,
  }));
  const clearStore = () => store.setState(store.getInitialState());

  async function readResult(isInteractive: boolean): Promise<Partial<ResourceState<Value>>> {
    try {
      const value = await readValue({ serverId, isInteractive });
      return { value, updatedAt: Date.now(), error: null };
    } catch (error) {
      return hasErrorCode(error, "cancelled") ? {} : { error: convertToAppError(error) };
    }
  }

  function getIntervalMs(): number | null {
    const pollIntervalMs = pollingGroup.getPollIntervalMs(serverId);
    if (pollIntervalMs === null || store.getState().error) return pollIntervalMs;
    return intervalMs ?? pollIntervalMs;
  }

  const loop = createRefreshLoop({
    readResult,
    getIntervalMs,
    applyResult: (changes) => store.setState(changes),
    onStart() {
      if (isExpired(store.getState().updatedAt)) clearStore();
    },
  });

  function resetState(): void {
    loop.resetLoop();
    clearStore();
  }

  return { ...loop, serverId, store, resetState };
}
