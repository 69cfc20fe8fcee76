import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingContent } from "~/components/snippets/MissingContent";
import { SnippetScreen } from "~/components/snippets/SnippetScreen";
import { useRunSnapshot } from "~/hooks/useSnippets";
import type { Snippet } from "~/lib/snippets/snippet";
import type { LiveSnapshot } from "~/stores/snippets/snippet-run-store";

interface RunScreenProps {
  children(snapshot: LiveSnapshot, snippet: Snippet): ReactNode;
}

/** The `Screen` of a route under `runs/[runId]/`. It resolves that parameter to a run. */
export function RunScreen({ children: renderContent }: RunScreenProps) {
  const { snippetId, runId } = useLocalSearchParams<{ snippetId: string; runId: string }>();
  const snapshot = useRunSnapshot(snippetId, runId);

  return (
    <SnippetScreen key={runId}>
      {(snippet) => (snapshot ? renderContent(snapshot, snippet) : <MissingContent />)}
    </SnippetScreen>
  );
}
