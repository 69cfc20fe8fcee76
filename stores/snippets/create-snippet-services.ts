import { AppError } from "~/lib/errors/app-error";
import type { CommandServices } from "~/stores/create-command-services";
import { subscribeToServerDeletion } from "~/stores/servers/server-store";
import { createSnippetHistory } from "./snippet-history";
import { createSnippetRunStore } from "./snippet-run-store";
import { createSnippetStore } from "./snippet-store";

export function createSnippetServices(services: CommandServices) {
  const { addDisposer, documentStorage, serverStore } = services;
  const snippetStore = createSnippetStore(documentStorage);
  const snippetHistory = createSnippetHistory(documentStorage);
  const snippetRunStore = createSnippetRunStore(services, snippetHistory);

  /** Throws `snippetRunning` during a run, which would otherwise lose its Stop button. */
  function clearHistory(snippetId: string): void {
    const { listActiveRuns, removeSnapshots } = snippetRunStore.getState();
    if (listActiveRuns().some((run) => run.snippetId === snippetId)) {
      throw new AppError("snippetRunning", `snippet ${snippetId} has an active run`);
    }

    snippetHistory.clearRuns(snippetId);
    removeSnapshots(snippetId);
  }

  function deleteSnippet(snippetId: string): void {
    clearHistory(snippetId);
    snippetStore.getState().removeSnippet(snippetId);
  }

  addDisposer(
    subscribeToServerDeletion(serverStore, (serverId) => {
      const { snippets, clearDefaultServer } = snippetStore.getState();
      clearDefaultServer(serverId);
      snippets.forEach(({ id }) => snippetHistory.removeServer(id, serverId));
    })
  );

  return {
    snippetStore,
    snippetHistory,
    snippetRunStore,
    snippetActions: { clearHistory, deleteSnippet },
  };
}
