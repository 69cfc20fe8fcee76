import { buildPlainText } from "~/lib/snippets/output-text";
import {
  DEFAULT_SNIPPET_SETTINGS,
  type Snippet,
  type SnippetSettings,
} from "~/lib/snippets/snippet";
import { isRunActive } from "~/lib/snippets/snippet-run";
import type { Services } from "~/stores/create-services";
import { waitUntil } from "./wait-until";

export function addSnippet(services: Services, overrides: Partial<SnippetSettings> = {}): Snippet {
  const settings = { ...DEFAULT_SNIPPET_SETTINGS, title: "Uptime", command: "uptime" };
  return services.snippetStore.getState().saveSnippet({ ...settings, ...overrides });
}

/** Starts a run, and returns functions that observe it. */
export function startSnippetRun(
  { snippetRunStore }: Services,
  snippet: Snippet,
  servers: { id: string }[]
) {
  const serverIds = servers.map(({ id }) => id);
  const runId = snippetRunStore.getState().startRun(snippet, serverIds).id;

  function getSnapshot() {
    const snapshot = snippetRunStore.getState().snapshots.find(({ run }) => run.id === runId);
    if (!snapshot) throw new Error(`run ${runId} is not in memory`);
    return snapshot;
  }

  return {
    getStatuses: () => getSnapshot().run.results.map(({ status }) => status),
    stopRun: () => snippetRunStore.getState().stopRun(runId),

    /** Returns the plain text of each server that printed something. */
    getTexts: () =>
      Object.values(getSnapshot().outputs ?? {}).map((output) =>
        buildPlainText(output, "[truncated]")
      ),

    async waitForEnd() {
      await waitUntil(() => !isRunActive(getSnapshot().run), 600_000);
      return getSnapshot();
    },
  };
}
