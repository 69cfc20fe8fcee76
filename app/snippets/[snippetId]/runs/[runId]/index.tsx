import { RunDetail } from "~/components/snippet-run/RunDetail";
import { RunScreen } from "~/components/snippet-run/RunScreen";

export default function SnippetRunRoute() {
  return (
    <RunScreen>
      {(snapshot, snippet) => <RunDetail snapshot={snapshot} snippet={snippet} />}
    </RunScreen>
  );
}
