import { useRouter } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "~/components/ui/Badge";
import { Card } from "~/components/ui/Card";
import { Text } from "~/components/ui/Text";
import { useServer } from "~/hooks/useServers";
import { describeResult } from "~/lib/snippets/describe-run";
import type { RunOutput } from "~/lib/snippets/run-output";
import { getResultCategory, type ServerResult } from "~/lib/snippets/snippet-run";
import { CopyOutputButton } from "./CopyOutputButton";
import { OutputPreview } from "./OutputPreview";
import { ResultDuration } from "./ResultDuration";
import { ResultNote } from "./ResultNote";
import { CATEGORY_STYLES } from "./category-styles";

interface ServerPaneProps {
  snippetId: string;
  runId: string;
  result: ServerResult;
  output: RunOutput | undefined;
  isOutputEvicted: boolean;
}

export const ServerPane = memo(function ServerPane({
  snippetId,
  runId,
  result,
  output,
  isOutputEvicted,
}: ServerPaneProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const server = useServer(result.serverId);
  if (!server) return null;

  function renderOutput() {
    const outputPath = `/snippets/${snippetId}/runs/${runId}/${result.serverId}`;
    if (output) return <OutputPreview output={output} onOpen={() => router.navigate(outputPath)} />;
    if (result.status !== "running" && result.status !== "exited") return null;

    const emptyKey = result.status === "running" ? "waiting" : "none";
    return (
      <View className="border-t border-border bg-background px-4 py-3">
        <Text variant="caption">
          {t(`snippets.output.${isOutputEvicted ? "evicted" : emptyKey}`)}
        </Text>
      </View>
    );
  }

  return (
    <View className="pt-3">
      <Card testID={`pane-${server.name}`}>
        <View className="min-h-[46px] flex-row items-center gap-2 px-4">
          <Text variant="bodyStrong" role="heading" numberOfLines={2} className="flex-1 py-1">
            {server.name}
          </Text>
          <ResultDuration result={result} />
          <Badge
            color={CATEGORY_STYLES[getResultCategory(result)].color}
            label={describeResult(result, t)}
          />
          {output && (
            <View className="-ml-2 -mr-3.5">
              <CopyOutputButton output={output} serverName={server.name} />
            </View>
          )}
        </View>
        {/* The list recycles a pane, and the key resets its scroll offset and its open details. */}
        <View key={server.id}>
          {renderOutput()}
          <ResultNote snippetId={snippetId} server={server} result={result} output={output} />
        </View>
      </Card>
    </View>
  );
});
