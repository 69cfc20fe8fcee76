import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "~/components/ui/Screen";
import { useSnippet } from "~/hooks/useSnippets";
import type { Snippet } from "~/lib/snippets/snippet";
import { MissingContent } from "./MissingContent";

/** The `Screen` of a route under `snippets/[snippetId]/`. It resolves that parameter to a snippet. */
export function SnippetScreen({
  children: renderContent,
}: {
  children(snippet: Snippet): ReactNode;
}) {
  const snippet = useSnippet(useLocalSearchParams<{ snippetId: string }>().snippetId);
  return <Screen>{snippet ? renderContent(snippet) : <MissingContent />}</Screen>;
}
