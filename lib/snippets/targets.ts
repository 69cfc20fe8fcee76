import type { Snippet } from "./snippet";
import { getRunCategory, type SnippetRun } from "./snippet-run";

/** Removes `serverIds` from the selection when it holds all of them, and adds them otherwise. */
export function toggleServerIds(selectedIds: Set<string>, serverIds: string[]): Set<string> {
  if (!serverIds.every((id) => selectedIds.has(id))) return new Set([...selectedIds, ...serverIds]);

  const removedIds = new Set(serverIds);
  return new Set([...selectedIds].filter((id) => !removedIds.has(id)));
}

function hasSameCommand(snippet: Snippet, run: SnippetRun): boolean {
  return snippet.command === run.command && snippet.usesSudo === run.usesSudo;
}

/** `previousRun` is the run that the user repeats. It can have another command, or still be running. */
export function needsRunConfirmation(
  snippet: Snippet,
  serverIds: string[],
  previousRun?: SnippetRun
): boolean {
  if (snippet.confirm || serverIds.length > 1) return true;
  if (!previousRun) return false;

  return !hasSameCommand(snippet, previousRun) || getRunCategory(previousRun) === "unknown";
}

/** Returns true when starting `snippet` on `serverIds` would duplicate `run`. */
export function isSameRequest(run: SnippetRun, snippet: Snippet, serverIds: string[]): boolean {
  return (
    run.snippetId === snippet.id &&
    hasSameCommand(snippet, run) &&
    run.results.map(({ serverId }) => serverId).join() === serverIds.join()
  );
}
