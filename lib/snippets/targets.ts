import type { Snippet } from "./snippet";
import { getRunCategory, type SnippetRun } from "./snippet-run";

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
