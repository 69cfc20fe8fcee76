import { SnippetForm } from "~/components/snippet-form/SnippetForm";
import { SnippetScreen } from "~/components/snippets/SnippetScreen";

export default function EditSnippetRoute() {
  return (
    <SnippetScreen>
      {(snippet) => <SnippetForm snippetId={snippet.id} initialValues={snippet} />}
    </SnippetScreen>
  );
}
