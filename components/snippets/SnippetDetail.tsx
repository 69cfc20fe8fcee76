import { useRouter } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListChecks from "lucide-react-native/icons/list-checks";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";
import { NavigationBar } from "~/components/ui/NavigationBar";
import { VirtualListCard } from "~/components/ui/VirtualListCard";
import { useServer } from "~/hooks/useServers";
import { useStoredRuns } from "~/hooks/useSnippets";
import type { Snippet } from "~/lib/snippets/snippet";
import { CommandCard } from "./CommandCard";
import { HistoryHeader } from "./HistoryHeader";
import { HistoryRow } from "./HistoryRow";
import { useRunLauncher } from "./useRunLauncher";
import { useSnippetMenu } from "./useSnippetMenu";

/** A snippet's command, its run buttons and its history. */
export function SnippetDetail({ snippet }: { snippet: Snippet }) {
  const { t } = useTranslation();
  const router = useRouter();
  const runs = useStoredRuns(snippet.id);
  const defaultServer = useServer(snippet.defaultServerId);
  const { runOnDefaultServer, openTargetSelection } = useRunLauncher(snippet, "navigate");
  const showSnippetMenu = useSnippetMenu(snippet, router.back);

  const header = (
    <View className="gap-3">
      <CommandCard command={snippet.command} usesSudo={snippet.usesSudo} />
      <View className="gap-2">
        {defaultServer && (
          <Button
            icon={Play}
            label={t("snippets.runOn", { name: defaultServer.name })}
            onPress={runOnDefaultServer}
          />
        )}
        <Button
          variant={defaultServer ? "outline" : "primary"}
          icon={ListChecks}
          label={t("snippets.targets.title")}
          onPress={openTargetSelection}
        />
      </View>
      <HistoryHeader snippet={snippet} isEmpty={runs.length === 0} />
    </View>
  );

  return (
    <>
      <NavigationBar title={snippet.title}>
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t("common.moreActions")}
          onPress={showSnippetMenu}
        />
      </NavigationBar>
      <VirtualListCard
        items={runs}
        header={header}
        renderRow={(run) => <HistoryRow storedRun={run} />}
      />
    </>
  );
}
