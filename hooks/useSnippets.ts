import { useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Snippet } from "~/lib/snippets/snippet";
import type { SnippetRun } from "~/lib/snippets/snippet-run";
import type { LiveSnapshot } from "~/stores/snippets/snippet-run-store";
import { useServices } from "./useServices";

/** Returns all saved snippets, sorted by title. */
export function useSnippets(): Snippet[] {
  return useStore(useServices().snippetStore, (state) => state.snippets);
}

export function useSnippet(snippetId: string | undefined): Snippet | undefined {
  return useSnippets().find(({ id }) => id === snippetId);
}

/** Returns the id of the snippet's newest active run. */
export function useActiveRunId(snippetId: string): string | undefined {
  return useStore(
    useServices().snippetRunStore,
    (state) => state.listActiveRuns().find((run) => run.snippetId === snippetId)?.id
  );
}

/** Returns the stored runs, newest first. `useLiveSnapshot` has the current state of an active one. */
export function useStoredRuns(snippetId: string): SnippetRun[] {
  const { subscribe, getRuns } = useServices().snippetHistory;
  return useSyncExternalStore(subscribe, () => getRuns(snippetId));
}

export function useLiveSnapshot(runId: string): LiveSnapshot | undefined {
  return useStore(useServices().snippetRunStore, ({ snapshots }) =>
    snapshots.find(({ run }) => run.id === runId)
  );
}

/** Returns a run and its outputs, from memory or else from the history. */
export function useRunSnapshot(snippetId: string, runId: string): LiveSnapshot | undefined {
  const { loadSnapshot } = useServices().snippetHistory;
  const liveSnapshot = useLiveSnapshot(runId);
  const storedRun = useStoredRuns(snippetId).find(({ id }) => id === runId);

  return useMemo(
    () => liveSnapshot ?? (storedRun && loadSnapshot(storedRun)),
    [liveSnapshot, loadSnapshot, storedRun]
  );
}
