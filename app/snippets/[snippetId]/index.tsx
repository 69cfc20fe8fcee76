import { SnippetDetail } from "~/components/snippets/SnippetDetail";
import { SnippetScreen } from "~/components/snippets/SnippetScreen";

export default function SnippetDetailRoute() {
  return <SnippetScreen>{(snippet) => <SnippetDetail snippet={snippet} />}</SnippetScreen>;
}
