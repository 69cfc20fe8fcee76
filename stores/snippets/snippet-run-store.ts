import { createStore } from "zustand/vanilla";
import { AppError, getErrorMessage } from "~/lib/errors/app-error";
import { executeRun, type RunExecution } from "~/lib/snippets/execute-run";
import type { Snippet } from "~/lib/snippets/snippet";
import {
  createSnippetRun,
  isRunActive,
  retainServers,
  type RunSnapshot,
  type SnippetRun,
} from "~/lib/snippets/snippet-run";
import { isSameRequest } from "~/lib/snippets/targets";
import type { CommandServices } from "~/stores/create-command-services";
import { subscribeToServerDeletion } from "~/stores/servers/server-store";
import type { SnippetHistory } from "./snippet-history";

export interface LiveSnapshot extends RunSnapshot {
  /** Why the history does not hold this snapshot. */
  saveError?: AppError;
}

interface SnippetRunState {
  /** Newest first: the active runs, and those that have finished since the last start. */
  snapshots: LiveSnapshot[];
  listActiveRuns(): SnippetRun[];
  /** Returns the active run instead when it has the same request, so a double tap runs once. */
  startRun(snippet: Snippet, serverIds: string[]): SnippetRun;
  stopRun(runId: string): void;
  removeSnapshots(snippetId: string): void;
}

/** The runs in memory. They belong to no screen, so they continue when the user navigates. */
export function createSnippetRunStore(services: CommandServices, history: SnippetHistory) {
  const { addDisposer, appStatusStore, commandRunner, serverStore } = services;
  const executions = new Map<string, RunExecution>();

  function removeDeletedServers(snapshot: RunSnapshot): RunSnapshot {
    return retainServers(snapshot, (serverId) => serverStore.getState().serversById.has(serverId));
  }

  /** A storage failure must not hide the result of a command that has run. */
  function saveSnapshot(snapshot: RunSnapshot): LiveSnapshot {
    try {
      history.saveSnapshot(snapshot);
      return snapshot;
    } catch (error) {
      return { ...snapshot, saveError: new AppError("runNotSaved", getErrorMessage(error)) };
    }
  }

  return createStore<SnippetRunState>((set, get) => {
    function listActiveSnapshots(): LiveSnapshot[] {
      return get().snapshots.filter(({ run }) => isRunActive(run));
    }

    function handleSnapshot(publishedSnapshot: RunSnapshot): void {
      const { id } = publishedSnapshot.run;
      let snapshot = removeDeletedServers(publishedSnapshot);
      if (!isRunActive(snapshot.run) && executions.delete(id)) snapshot = saveSnapshot(snapshot);
      set({ snapshots: get().snapshots.map((other) => (other.run.id === id ? snapshot : other)) });
    }

    addDisposer(() => executions.forEach(({ detachRun }) => detachRun()));
    addDisposer(
      subscribeToServerDeletion(serverStore, () => {
        const snapshots = get().snapshots.map(removeDeletedServers);
        set({ snapshots: snapshots.filter(({ run }) => run.results.length > 0) });
      })
    );
    // The OS can end the app in the background without notice.
    addDisposer(
      appStatusStore.subscribe(({ isForeground }, previousState) => {
        if (previousState.isForeground && !isForeground) {
          listActiveSnapshots().forEach(saveSnapshot);
        }
      })
    );

    return {
      snapshots: [],
      listActiveRuns: () => listActiveSnapshots().map(({ run }) => run),

      startRun(snippet, serverIds) {
        const activeSnapshots = listActiveSnapshots();
        const duplicate = activeSnapshots.find(({ run }) => isSameRequest(run, snippet, serverIds));
        if (duplicate) return duplicate.run;

        const run = createSnippetRun(snippet, serverIds);
        executions.set(run.id, executeRun(commandRunner, run, handleSnapshot));
        set({ snapshots: [saveSnapshot({ run, outputs: {} }), ...activeSnapshots] });
        return run;
      },

      stopRun: (runId) => executions.get(runId)?.stopRun(),

      removeSnapshots: (snippetId) =>
        set({ snapshots: get().snapshots.filter(({ run }) => run.snippetId !== snippetId) }),
    };
  });
}
