import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

/** Keeps the screen on while `isEnabled`. Each caller holds its own wake lock. */
export function useScreenAwake(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;

    const tag = crypto.randomUUID();
    // Android rejects both calls while it has no activity, and then has no screen to keep on.
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void Promise.allSettled([activation.then(() => deactivateKeepAwake(tag))]);
  }, [isEnabled]);
}
