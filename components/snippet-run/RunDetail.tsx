import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CommandCard } from "~/components/snippets/CommandCard";
import { ErrorNotice } from "~/components/ui/ErrorNotice";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { VirtualList } from "~/components/ui/VirtualList";
import { useServices } from "~/hooks/useServices";
import { describeRun } from "~/lib/snippets/describe-run";
import type { Snippet } from "~/lib/snippets/snippet";
import { filterResults, isRunActive, type ResultCategory } from "~/lib/snippets/snippet-run";
import type { LiveSnapshot } from "~/stores/snippets/snippet-run-store";
import { RerunActions } from "./RerunActions";
import { RunSummary } from "./RunSummary";
import { ServerPane } from "./ServerPane";
import { StopButton } from "./StopButton";

/** One run: its command, its summary and a pane for each server. */
export function RunDetail({ snapshot, snippet }: { snapshot: LiveSnapshot; snippet: Snippet }) {
  const { t } = useTranslation();
  const { formatDateTime } = useServices().dateFormatter;
  const { run, outputs, saveError } = snapshot;
  const [category, setCategory] = useState<ResultCategory | null>(null);
  const isActive = isRunActive(run);
  const subtitle = isActive ? describeRun(run, t) : formatDateTime(Date.parse(run.startedAt));

  const header = (
    <View className="gap-3">
      <CommandCard command={run.command} usesSudo={run.usesSudo} />
      {saveError && <ErrorNotice error={saveError} />}
      {!isActive && run.results.length > 1 && (
        <RunSummary run={run} selectedCategory={category} onSelectCategory={setCategory} />
      )}
    </View>
  );

  return (
    <>
      <NavigationBar title={snippet.title} subtitle={subtitle}>
        {isActive && <StopButton runId={run.id} />}
      </NavigationBar>
      <View className="w-full max-w-[880px] flex-1 self-center">
        <VirtualList
          data={category ? filterResults(run, category) : run.results}
          keyExtractor={({ serverId }) => serverId}
          renderItem={({ item }) => (
            <ServerPane
              snippetId={snippet.id}
              runId={run.id}
              result={item}
              output={outputs?.[item.serverId]}
              isOutputEvicted={outputs === null}
            />
          )}
          ListHeaderComponent={header}
        />
      </View>
      {!isActive && <RerunActions snippet={snippet} run={run} />}
    </>
  );
}
