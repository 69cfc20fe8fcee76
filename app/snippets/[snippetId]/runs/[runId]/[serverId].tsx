import { useLocalSearchParams } from "expo-router";
import { OutputViewer } from "~/components/snippet-run/OutputViewer";
import { RunScreen } from "~/components/snippet-run/RunScreen";
import { MissingContent } from "~/components/snippets/MissingContent";

export default function SnippetOutputRoute() {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();

  return (
    <RunScreen>
      {({ outputs }, { title }) => {
        const output = outputs?.[serverId];
        if (!output) return <MissingContent />;
        return <OutputViewer serverId={serverId} snippetTitle={title} output={output} />;
      }}
    </RunScreen>
  );
}
