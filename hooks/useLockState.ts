import { useStore } from "zustand";
import { useServices } from "./useServices";

export function useLockState() {
  return useStore(useServices().lockStore);
}
