import { useStore } from "zustand";
import { useServices } from "./useServices";

export function useSettings() {
  return useStore(useServices().settingsStore);
}
