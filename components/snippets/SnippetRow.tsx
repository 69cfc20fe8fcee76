import { useRouter } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Play from "lucide-react-native/icons/play";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServerStatusDot } from "~/components/servers/ServerStatusDot";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useServer } from "~/hooks/useServers";
import { useActiveRunId } from "~/hooks/useSnippets";
import { type Snippet, summarizeCommand } from "~/lib/snippets/snippet";
import { useRunLauncher } from "./useRunLauncher";
import { useSnippetMenu } from "./useSnippetMenu";

export const SnippetRow = memo(function SnippetRow({ snippet }: { snippet: Snippet }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, title } = snippet;
  const defaultServer = useServer(snippet.defaultServerId);
  const activeRunId = useActiveRunId(id);
  const { runOnDefaultServer } = useRunLauncher(snippet, "navigate");
  const showSnippetMenu = useSnippetMenu(snippet);

  return (
    <View className="flex-row items-center">
      <Touchable
        className="flex-1 gap-0.5 py-3 pl-4 pr-2"
        onPress={() => router.navigate(`/snippets/${id}`)}
        onLongPress={showSnippetMenu}
      >
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="monoCaption" numberOfLines={1}>
          {summarizeCommand(snippet.command)}
        </Text>
        <View className="flex-row items-center gap-1.5 pt-1">
          {defaultServer && <ServerStatusDot server={defaultServer} />}
          <Text variant="caption" numberOfLines={1} className="shrink">
            {defaultServer?.name ?? t("snippets.noDefaultServer")}
          </Text>
          {snippet.usesSudo && (
            <Text variant="monoCaption" color="warning">
              sudo
            </Text>
          )}
          {activeRunId !== undefined && (
            <Text variant="caption" color="primary">
              {t("snippets.status.running")}
            </Text>
          )}
        </View>
      </Touchable>
      {activeRunId === undefined ? (
        <IconButton
          icon={Play}
          iconSize={18}
          color="primary"
          label={t("snippets.runNamed", { title })}
          onPress={runOnDefaultServer}
        />
      ) : (
        <IconButton
          variant="primary"
          icon={Activity}
          iconSize={18}
          label={t("snippets.showRun", { title })}
          onPress={() => router.navigate(`/snippets/${id}/runs/${activeRunId}`)}
        />
      )}
      <IconButton
        variant="plain"
        icon={EllipsisVertical}
        label={t("snippets.menu", { title })}
        onPress={showSnippetMenu}
      />
    </View>
  );
});
