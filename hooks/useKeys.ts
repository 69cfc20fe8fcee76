import { useStore } from "zustand";
import type { SshKey } from "~/lib/keys/ssh-key";
import { useServices } from "./useServices";

export function useKeys(): SshKey[] {
  return useStore(useServices().keyStore, (state) => state.keys);
}

/** Returns undefined once the key is deleted. */
export function useKey(keyId: string | null): SshKey | undefined {
  return useStore(useServices().keyStore, (state) => state.findKey(keyId));
}
