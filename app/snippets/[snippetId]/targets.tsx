import { SnippetScreen } from "~/components/snippets/SnippetScreen";
import { TargetSelection } from "~/components/snippets/TargetSelection";

export default function SnippetTargetsRoute() {
  return <SnippetScreen>{(snippet) => <TargetSelection snippet={snippet} />}</SnippetScreen>;
}
