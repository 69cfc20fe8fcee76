import { useStore } from "zustand";
import { useServices } from "./useServices";

export function useAppStatus() {
  return useStore(useServices().appStatusStore);
}
