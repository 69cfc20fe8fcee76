import { useStore } from "zustand";
import { useScreenAwake } from "~/hooks/useScreenAwake";
import { useServices } from "~/hooks/useServices";

/** Keeps the screen on during a run, whichever screen is open. */
export function SnippetRunWatcher() {
  const { snippetRunStore } = useServices();
  useScreenAwake(useStore(snippetRunStore, (state) => state.listActiveRuns().length > 0));
  return null;
}
