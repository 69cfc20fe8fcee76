import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { createOutputStorage } from "~/lib/snippets/output-storage";
import {
  markPendingAsUnknown,
  retainServers,
  type RunSnapshot,
  type SnippetRun,
  snippetRunSchema,
} from "~/lib/snippets/snippet-run";
import type { DocumentStorage } from "~/lib/storage/document-storage";

const MAX_RUN_COUNT = 20;

export type SnippetHistory = ReturnType<typeof createSnippetHistory>;

function getRunsKey(snippetId: string): string {
  return `snippetRuns.${snippetId}`;
}

/** The stored runs. A snippet's runs load on first use, and a run's outputs when it is opened. */
export function createSnippetHistory(storage: DocumentStorage) {
  const outputStorage = createOutputStorage(storage);
  const cachedRuns = new Map<string, SnippetRun[]>();
  const revisionStore = createStore(() => 0);

  /** Newest first. The array keeps its identity until the history changes. */
  function getRuns(snippetId: string): SnippetRun[] {
    const runs =
      cachedRuns.get(snippetId) ??
      storage.loadDocument(getRunsKey(snippetId), z.array(snippetRunSchema)) ??
      [];
    cachedRuns.set(snippetId, runs);
    return runs;
  }

  function replaceRuns(snippetId: string, runs: SnippetRun[]): void {
    if (runs.length > 0) storage.saveDocument(getRunsKey(snippetId), runs);
    else storage.deleteDocument(getRunsKey(snippetId));
    outputStorage.pruneOutputs(snippetId, runs);
    cachedRuns.set(snippetId, runs);
    revisionStore.setState((revision) => revision + 1);
  }

  function loadSnapshot(run: SnippetRun): RunSnapshot {
    return { run, outputs: outputStorage.loadOutputs(run.id) };
  }

  /** Adds or replaces a run. A run without results is deleted. An unreadable history stays as it is. */
  function saveSnapshot({ run, outputs }: RunSnapshot): void {
    const savedRuns = getRuns(run.snippetId);
    if (!storage.isWritable(getRunsKey(run.snippetId))) return;

    const runs = [markPendingAsUnknown(run), ...savedRuns.filter(({ id }) => id !== run.id)]
      .filter(({ results }) => results.length > 0)
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    if (outputs) outputStorage.saveOutputs(run, outputs);
    replaceRuns(run.snippetId, runs.slice(0, MAX_RUN_COUNT));
  }

  return {
    subscribe: revisionStore.subscribe,
    getRuns,
    loadSnapshot,
    saveSnapshot,
    clearRuns: (snippetId: string) => replaceRuns(snippetId, []),

    removeServer(snippetId: string, serverId: string): void {
      getRuns(snippetId)
        .filter(({ results }) => results.some((result) => result.serverId === serverId))
        .forEach((run) => saveSnapshot(retainServers(loadSnapshot(run), (id) => id !== serverId)));
    },
  };
}
